import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { AppKilled } from '../device/TestDisk';
import { simulate } from './simulate';

const SHORT_RUN = 200;
const FULL_RUN_DEVICES = 20;
const LEAST_DEVICES = 4;
const NOTICES_PER_DEVICE = 50;

const count = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  notices: count.default(SHORT_RUN),
  devices: count.optional(),
  seed: z.string().default(() => String(randomInt(1e9))),
});

async function main(): Promise<boolean> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { notices: text, devices: text, seed: text } });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw z.prettifyError(error);
  const { notices, seed } = options;
  const inProportion = Math.max(LEAST_DEVICES, Math.round(notices / NOTICES_PER_DEVICE));
  const devices = options.devices ?? Math.min(FULL_RUN_DEVICES, inProportion);
  console.log(`Simulating with --notices ${notices} --devices ${devices} --seed ${seed}`);

  // A killed app would print nothing, and here its unfinished work goes on to fail.
  const warn = console.warn;
  console.warn = (line) => void (String(line).includes(AppKilled.name) || warn(line));

  const result = await simulate({ notices, devices, seed, report: console.log });
  const passed = result.notices === notices && result.lost + result.duplicated + result.stuck === 0;
  if (!passed) console.log(`Failed with seed ${seed}`);
  console.log(
    `${result.notices} notices, ${result.lost} lost, ${result.duplicated} duplicated, ${result.stuck} stuck`,
  );
  return passed;
}

main().then(
  (passed) => process.exit(passed ? 0 : 1),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
