import { TEXT_LIMITS, animalRules, errorReplySchema } from '@field-notices/domain';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_JSON_BYTES } from '../../src/api/buildApi';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { councilsOnOneDatabase, outcomeOf } from '../support/createCouncil';
import { askForBlock, get, getEvidence, putEvidence, putNotice } from '../support/requests';
import { photoBy } from '../support/samples';

const newCouncil = councilsOnOneDatabase();

test.each(['GET', 'HEAD'] as const)('%s /health answers 204 to anyone', async (method) => {
  expect((await (await newCouncil()).callAsNobody(method, '/health')).statusCode).toBe(204);
});

test("Fastify's own refusals come in our error shape", async () => {
  const ranger = await (await newCouncil()).signIn();
  const put = putNotice(ranger.write());
  const cases = [
    ['404 notFound', get('/nowhere')],
    ['404 notFound', { ...put, method: 'DELETE' }],
    ['400 invalid', get('/infringements/%E0%A4%A/evidence/x')],
    ['400 invalid', { ...put, url: '/infringements/%00' }],
    ['400 invalid', { ...put, payload: '{"id":' }],
    ['400 invalid', { ...put, payload: '' }],
    ['400 invalid', { ...put, payload: 'null' }],
    ['400 invalid', { ...put, payload: '['.repeat(100_000) + ']'.repeat(100_000) }],
    ['413 tooLarge', { ...put, payload: ' '.repeat(MAX_JSON_BYTES + 1) }],
    ['415 unsupportedType', { ...put, headers: { 'content-type': 'application/xml' } }],
  ];
  for (const [outcome, request] of cases) {
    const reply = await ranger.send(request);
    errorReplySchema.parse(reply.json());
    expect(outcomeOf(reply)).toBe(outcome);
  }
});

test('a notice whose long texts are all at their limits is accepted', async () => {
  const ranger = await (await newCouncil()).signIn();
  const prose = '\u0001'.repeat(TEXT_LIMITS.prose);
  const { council, offence } = ranger.write();
  const wording = Object.keys(council).filter((key) => /Wording|Instructions/.test(key));
  const notice = ranger.write({
    category: 'animal',
    subject: {
      ...animalRules.fromForm(animalRules.blank),
      ownerName: '㌖'.repeat(TEXT_LIMITS.name),
    },
    notes: prose,
    offence: { ...offence, description: prose },
    council: { ...council, ...Object.fromEntries(wording.map((key) => [key, prose])) },
  });
  expect(outcomeOf(await ranger.send(putNotice(notice)))).toBe('200');
});

test('sign-out revokes the session, and no reply may be cached', async () => {
  const ranger = await (await newCouncil()).signIn();
  expect((await ranger.send(get('/infringements'))).headers['cache-control']).toBe('no-store');
  expect(outcomeOf(await ranger.call('POST', '/auth/sign-out'))).toBe('200');
  expect(outcomeOf(await ranger.send(get('/infringements')))).toBe('401 unauthenticated');
});

test('cleartext from another machine is refused, unless a declared proxy had it over https', async () => {
  const { app } = await newCouncil({ trustedProxies: ['10.0.0.0/24'] });
  const via = (remoteAddress: string, protocol: string, url = '/openapi.json') =>
    app.inject({
      url,
      remoteAddress,
      headers: { 'x-forwarded-for': '203.0.113.9', 'x-forwarded-proto': protocol },
    });
  expect((await via('10.0.0.5', 'https')).headers['strict-transport-security']).toBeDefined();
  expect(outcomeOf(await via('10.0.0.5', 'https'))).toBe('200');
  expect(outcomeOf(await via('10.0.0.5', 'http'))).toBe('403 forbidden');
  expect(outcomeOf(await via('10.0.1.5', 'https'))).toBe('403 forbidden');
  expect(outcomeOf(await via('10.0.1.5', 'http', '/health'))).toBe('204');
});

test('the browser build is served beside the API, and again where sign-in returns', async () => {
  const webRoot = await mkdtemp(join(tmpdir(), 'web-'));
  onTestFinished(() => rm(webRoot, { recursive: true }));
  await writeFile(join(webRoot, 'index.html'), '<p>The app');
  const { callAsNobody } = await newCouncil({ webRoot });
  for (const url of ['/', '/auth?code=1'])
    expect((await callAsNobody('GET', url)).body).toBe('<p>The app');
  expect(outcomeOf(await callAsNobody('GET', '/missing.js'))).toBe('404 notFound');
  expect(outcomeOf(await callAsNobody('GET', '/infringements'))).toBe('401 unauthenticated');
});

test('logs hold no token and no personal detail, even when a request fails', async () => {
  let log = '';
  const council = await newCouncil({ logger: pino({}, { write: (line) => (log += line) }) });
  const ranger = await council.signIn();
  const photo = photoBy(ranger, await ranger.issue({ notes: 'Private note' }));
  await ranger.list({ search: 'Private name' });
  await ranger.send(get('/nowhere', { search: 'Private name' }));
  await ranger.send(putEvidence(photo));
  await rm(evidencePath(council.evidenceDir, photo.evidence));
  expect(outcomeOf(await ranger.send(getEvidence(photo)))).toBe('500 internal');
  // Drizzle's errors quote every value of the statement that failed.
  const refuseDevice = `check (device_id <> '${ranger.deviceId}') not valid`;
  await council.database.query(`alter table number_blocks add constraint fault ${refuseDevice}`);
  expect(outcomeOf(await ranger.send(askForBlock(ranger.deviceId)))).toBe('500 internal');

  expect(log).toContain('"route":"/infringements/:id","status":200');
  expect(log).toContain('ENOENT');
  expect(log).toContain('violates check constraint');
  for (const secret of [
    'Private',
    'ABC123',
    ranger.token,
    ranger.deviceId,
    ranger.user.displayName,
  ]) {
    expect(log).not.toContain(secret);
  }
});
