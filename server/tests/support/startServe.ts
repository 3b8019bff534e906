import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

/** The command as one file, which starts several times sooner. It sits as deep as `MAIN` does. */
export async function bundleCommand() {
  const folder = fileURLToPath(
    new URL(`../../node_modules/.test-${randomUUID()}`, import.meta.url),
  );
  const outfile = `${folder}/main.mjs`;
  await build({
    entryPoints: [MAIN],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    keepNames: true,
    external: ['@electric-sql/pglite'],
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
    logLevel: 'error',
  });
  return { program: [outfile], remove: () => rm(folder, { recursive: true }) };
}

export type Settings = Record<string, string | undefined>;

/** Runs `field-notices` in a process of its own, with only these settings. */
export function spawnCommand(
  args: string[],
  settings: Settings,
  program = ['--import', 'tsx', MAIN],
) {
  const child = spawn(process.execPath, [...program, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return { child, ended, logged: () => output };
}

export const runCommand = (args: string[], settings: Settings, program?: string[]) =>
  spawnCommand(args, settings, program).ended;

/** Starts `field-notices serve`, on a free port unless told otherwise, and waits until it is ready. */
export async function startServe(settings: Settings, program?: string[]) {
  const { child, ended, logged } = spawnCommand(['serve'], { PORT: '0', ...settings }, program);
  const lines = createInterface(child.stdout);
  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => line.includes('"msg":"ready"') && resolve(JSON.parse(line).url));
    void ended.then(({ output }) => reject(new Error(`serve ended early: ${output}`)));
  });
  lines.close();
  child.stdout.resume();
  return {
    url,
    pid: child.pid,
    logged,
    /** Resolves with the exit code and all that was logged. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type Serve = Awaited<ReturnType<typeof startServe>>;
