import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { isLoopback } from '../api/isLoopback';

const required = (what: string): z.ZodString => z.string({ error: `Required: ${what}` });

const secureUrl = z.string().refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
}, 'Must be an https:// address, unless it is on this machine');

const databaseUrl = required('a postgres:// address').check((context) => {
  const url = URL.parse(context.value);
  const fault = (message: string): void =>
    void context.issues.push({ code: 'custom', message, input: undefined });
  if (!url || !/^postgres(ql)?:$/.test(url.protocol)) return fault('Must be a postgres:// address');
  const host = url.searchParams.get('host') ?? url.hostname;
  const local = /^(\/|%2f|$)/i.test(host) || isLoopback(host);
  if (!local && !url.searchParams.has('sslmode')) {
    fault('Add ?sslmode=verify-full, as the database is on another machine');
  }
});

const fileContents = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code})`);
    return z.NEVER;
  }
});

const wholeNumber = (least: number, most: number): z.ZodCoercedNumber => {
  const error = `Must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
};

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addressList = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .refine(
    (list) =>
      list.every((address) => addressOrRange.safeParse(address).success && !address.endsWith('/0')),
    'Must be IP addresses or ranges such as 10.0.0.0/24, separated by commas',
  );

/** What every command that opens the records needs. */
export const storageSettingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  EVIDENCE_DIR: required('the folder for photos and audio').transform((path) => resolve(path)),
});

const serveShape = storageSettingsSchema.extend({
  ENTRA_TENANT_ID: z.guid('Required: the Directory (tenant) ID, a GUID').toLowerCase(),
  ENTRA_CLIENT_ID: required('the Application (client) ID'),
  ENTRA_ISSUER: secureUrl.optional(),
  OFFICER_NUMBER_CLAIM: z.string().optional(),
  SESSION_HOURS: wholeNumber(1, 720).optional(),
  BACK_OFFICE_KEY: required('a random key').regex(
    /^[!-~]{32,}$/,
    'Must be 32 or more characters, without spaces',
  ),
  BACK_OFFICE_URL: secureUrl.optional(),
  BACK_OFFICE_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'Must be whsec_ and then 24 or more bytes in base64')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TRUSTED_PROXIES: addressList.optional(),
  WEB_ORIGIN: secureUrl.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});
export type ServeSettings = z.infer<typeof serveShape>;

const PAIRS = [
  ['BACK_OFFICE_URL', 'BACK_OFFICE_SECRET'],
  ['BACK_OFFICE_SECRET', 'BACK_OFFICE_URL'],
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
] as const;

export const serveSettingsSchema = serveShape.superRefine((settings, context) => {
  const fault = (name: keyof ServeSettings, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });
  for (const [given, partner] of PAIRS) {
    if (settings[given] && !settings[partner]) fault(partner, `Required with ${given}`);
  }
  const { HOST, TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXIES } = settings;
  if (!isLoopback(HOST) && !cert && !TRUSTED_PROXIES) {
    fault(
      'HOST',
      'Other machines could connect, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
    );
  }
  try {
    if (cert && key) createSecureContext({ cert, key });
  } catch {
    fault('TLS_CERT_FILE', 'Must be a PEM certificate whose key is in TLS_KEY_FILE');
  }
});

/** Reads settings from the environment, where blank means unset. Its error names each one at fault. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment = process.env,
): Settings {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['These settings need attention:', ...faults].join('\n'));
}

/** For a `catch`: says which setting led to an error. */
export const blaming =
  (setting: keyof ServeSettings) =>
  (error: NodeJS.ErrnoException): never => {
    throw new Error(`${setting}: ${error.message || error.code}`, { cause: error });
  };
