import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { readSettings, serveSettingsSchema } from '../../src/serve/settings';
import { runCommand } from '../support/startServe';

const LEAST = {
  DATABASE_URL: 'postgres://notices:secret-password@localhost/notices',
  EVIDENCE_DIR: 'evidence',
  ENTRA_TENANT_ID: randomUUID(),
  ENTRA_CLIENT_ID: randomUUID(),
  BACK_OFFICE_KEY: 'k'.repeat(32),
};
const SECRET = `whsec_${'A'.repeat(32)}`;
const NOT_PEM = fileURLToPath(import.meta.url);
const read = (changes: object) => readSettings(serveSettingsSchema, { ...LEAST, ...changes });

test('by default only this machine can connect, and a blank setting counts as unset', () => {
  expect(read({ PORT: '', BACK_OFFICE_URL: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
});

test.each([
  { HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/24, fd00::1' },
  { DATABASE_URL: 'postgres://db.example/notices?sslmode=verify-full' },
  { DATABASE_URL: 'postgres:///notices?host=/var/run/postgresql' },
  { BACK_OFFICE_URL: 'https://records.example/in', BACK_OFFICE_SECRET: SECRET },
])('accepts %j', (changes) => {
  expect(() => read(changes)).not.toThrow();
});

test.each([
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/notices' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://notices:secret-password@db.example/notices' }],
  ['ENTRA_TENANT_ID', { ENTRA_TENANT_ID: 'common' }],
  ['ENTRA_ISSUER', { ENTRA_ISSUER: 'http://directory.example' }],
  ['BACK_OFFICE_KEY', { BACK_OFFICE_KEY: 'secret-password' }],
  [
    'BACK_OFFICE_URL',
    { BACK_OFFICE_URL: 'http://127.0.0.1.example/in', BACK_OFFICE_SECRET: SECRET },
  ],
  ['BACK_OFFICE_SECRET', { BACK_OFFICE_URL: 'https://records.example/in' }],
  ['HOST', { HOST: '0.0.0.0' }],
  ['PORT', { PORT: 'eighty' }],
  ['SESSION_HOURS', { SESSION_HOURS: '0' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '10.0.0.0/99' }],
  ['TLS_KEY_FILE', { TLS_CERT_FILE: NOT_PEM }],
  ['TLS_KEY_FILE', { TLS_CERT_FILE: NOT_PEM, TLS_KEY_FILE: 'missing.pem' }],
  ['TLS_CERT_FILE', { TLS_CERT_FILE: NOT_PEM, TLS_KEY_FILE: NOT_PEM }],
])('names %s as the fault in %j, without repeating a secret', (name, changes) => {
  expect(() => read(changes)).toThrow(
    new RegExp(`^These settings need attention:\n  ${name}: .+$`),
  );
  expect(() => read(changes)).not.toThrow('secret-password');
});

test('serve with no settings lists every one that it needs, and fails', async () => {
  const { code, output } = await runCommand(['serve'], {});
  expect(code).toBe(1);
  for (const name of Object.keys(LEAST)) expect(output).toContain(`${name}: Required`);
});
