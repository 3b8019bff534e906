import { writeFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { backOfficeIdFor } from '@field-notices/domain';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_BATCH, deliveryQueue } from '../../src/back-office/deliveryQueue';
import { startBackOfficePush } from '../../src/back-office/startBackOfficePush';
import { createBackOffice } from '../../src/demo/back-office/createBackOffice';
import { listenOnLoopback } from '../../src/demo/listenOnLoopback';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { councilsOnOneDatabase } from '../support/createCouncil';
import { putEvent, putEvidence, withdraw } from '../support/requests';
import { photoBy, printedBy } from '../support/samples';
import { temporaryFolder } from './temporaryFolder';

const newCouncil = councilsOnOneDatabase();
const eventually = (read) => expect.poll(read, { timeout: 60_000 });
const typesOf = (messages) => messages.map(({ type }) => type);

/** A council, its back office, and an `endpoint.handle` that a test can replace. */
async function setUp() {
  const council = await newCouncil();
  const { server, url, close } = await listenOnLoopback();
  onTestFinished(close);
  const backOffice = await createBackOffice(url, await temporaryFolder());
  const endpoint = { handle: backOffice.handle, requests: 0 };
  server.on('request', (request, response) => {
    endpoint.requests++;
    endpoint.handle(request, response);
  });
  const warnings = [];
  const log = { warn: (details) => warnings.push(details) };
  function push(changes = {}) {
    const pushing = startBackOfficePush({ ...council, ...backOffice, log, ...changes });
    onTestFinished(pushing.stop);
    return pushing;
  }
  const query = (text) => council.database.query(text, [council.orgId]);
  return {
    council,
    officer: await council.signIn({ role: 'supervisor' }),
    ...{ backOffice, endpoint, push, warnings, query },
    drained: () => eventually(council.queued).toEqual([]),
    refusals: async () =>
      (await query('select last_error from deliveries where org_id = $1 and refusals > 0')).map(
        (row) => row.last_error,
      ),
  };
}

/** A council's own receiver. `answer` gives a receipt, or a status, for a batch. */
const receiver = (answer) => async (request, response) => {
  const reply = answer((await json(request)).messages);
  response.writeHead(typeof reply === 'number' ? reply : 200).end(JSON.stringify(reply));
};

test('a notice arrives first, then its events and evidence in order, and only for its council', async () => {
  const { officer, backOffice, push, drained } = await setUp();
  const neighbour = await newCouncil();
  await (await neighbour.signIn()).issue();
  const notice = await officer.issue({ penaltyCents: 1 });
  const photo = photoBy(officer, notice);
  await officer.send(putEvent(printedBy(officer, notice)));
  await officer.send(putEvidence(photo));
  await officer.send(withdraw(notice));
  push();
  await drained();

  expect(typesOf(backOffice.messages)).toEqual(['notice', 'event', 'evidence', 'event']);
  expect(backOffice.notices()).toMatchObject([
    {
      notice,
      backOfficeId: backOfficeIdFor(notice.id),
      flags: [{ code: 'differentPenalty' }],
      events: [{ action: 'printed' }, { action: 'withdrawn' }],
      evidence: [photo.evidence],
    },
  ]);
  expect(await backOffice.file(photo.evidence.sha256)).toEqual(photo.bytes);
  expect(await neighbour.queued()).toHaveLength(1);
});

test.each([
  ['is down', (_, response) => response.writeHead(503).end(), 'answered 503'],
  ['drops the connection', (request) => request.socket.destroy(), 'fetch failed'],
  ['is a login page', (_, response) => response.end('<html>Log in'), '200 without a receipt'],
  ['redirects', (_, response) => response.writeHead(307, { location: '/' }).end(), 'redirect'],
])('nothing is lost while the endpoint %s', async (_, handle, reason) => {
  const { council, officer, backOffice, endpoint, push, drained, query } = await setUp();
  const outage = async () =>
    (await query('select last_error from delivery_leases where org_id = $1'))[0]?.last_error;
  endpoint.handle = handle;
  await officer.issue();
  push();
  await eventually(outage).toContain(reason);
  expect(await council.queued()).toHaveLength(1);

  endpoint.handle = backOffice.handle;
  await drained();
  expect(backOffice.messages).toHaveLength(1);
  await eventually(outage).toBeNull();
});

test('a push with the wrong secret is turned away', async () => {
  const { officer, backOffice, push, warnings } = await setUp();
  await officer.issue();
  push({ secret: `whsec_${btoa('not the shared secret at all')}` });
  await eventually(() => warnings).toContainEqual({ reason: 'The back office answered 401' });
  expect(backOffice.messages).toEqual([]);
});

test('a lost receipt causes a repeat, which the back office can drop by its id', async () => {
  const { officer, backOffice, endpoint, push, drained } = await setUp();
  endpoint.handle = (request, response) => {
    if (endpoint.requests === 1) response.end = () => response.destroy();
    backOffice.handle(request, response);
  };
  await officer.issue();
  push();
  await drained();
  expect([endpoint.requests, backOffice.messages.length]).toEqual([2, 1]);
});

test.each([
  ['by name', (id) => ({ accepted: [], refused: [{ id, reason: 'No\0 ward' }] }), 'No ward'],
  ['by leaving it out', () => ({ accepted: [] }), 'The receipt did not mention it'],
  ['by failing its whole batch', () => 500, 'The back office answered 500'],
])('a message refused %s holds up only its own notice', async (_, refuse, reason) => {
  const { council, officer, endpoint, push, drained, refusals, query } = await setUp();
  const notices = [await officer.issue(), await officer.issue(), await officer.issue()];
  for (const notice of notices) await officer.send(putEvent(printedBy(officer, notice)));
  let unwelcome = notices[1].id;
  const taken = [];
  endpoint.handle = receiver((messages) => {
    const others = messages.filter(({ id }) => id !== unwelcome);
    const refusal = others.length < messages.length ? refuse(unwelcome) : {};
    if (typeof refusal === 'number') return refusal;
    taken.push(...others);
    return { ...refusal, accepted: others.map(({ id }) => id) };
  });
  push();
  await eventually(async () => (await council.queued()).map(({ noticeId }) => noticeId)).toEqual([
    unwelcome,
    unwelcome,
  ]);
  expect(await refusals()).toEqual([reason]);

  unwelcome = null;
  await query('update deliveries set retry_at = now() where org_id = $1');
  await drained();
  const late = taken.filter(({ noticeId }) => noticeId === notices[1].id);
  expect(typesOf(late)).toEqual(['notice', 'event']);
});

test('a damaged file is not sent, and does not hold up the withdrawal', async () => {
  const { council, officer, backOffice, push, refusals } = await setUp();
  const notice = await officer.issue();
  const photo = photoBy(officer, notice);
  await officer.send(putEvidence(photo));
  await officer.send(withdraw(notice));
  await writeFile(evidencePath(council.evidenceDir, photo.evidence), 'rot');
  push();
  await eventually(() => typesOf(backOffice.messages)).toEqual(['notice', 'event']);
  expect(await refusals()).toEqual([expect.stringContaining('does not match its hash')]);
});

test('several processes send a backlog once, in full batches', async () => {
  const { officer, backOffice, endpoint, push, drained } = await setUp();
  await Promise.all(Array.from({ length: MAX_BATCH + 1 }, () => officer.issue()));
  for (let process = 0; process < 3; process++) push();
  await drained();
  expect([endpoint.requests, backOffice.messages.length]).toEqual([2, MAX_BATCH + 1]);
});

test('another process takes over from one that died', async () => {
  const { council, officer, push, drained, query } = await setUp();
  await officer.issue();
  const [dead, alive] = [0, 1].map(() => deliveryQueue(council.database, council.orgId));
  expect([await dead.lease(), await alive.lease()]).toEqual([true, false]);
  push();
  await query('update delivery_leases set expires_at = now() where org_id = $1');
  await drained();
});

test('stopping does not wait for an endpoint that hangs', async () => {
  const { council, officer, endpoint, push } = await setUp();
  endpoint.handle = () => undefined;
  await officer.issue();
  const { stop } = push();
  await eventually(() => endpoint.requests).toBe(1);
  await stop();
  expect(await council.queued()).toHaveLength(1);
  expect(await deliveryQueue(council.database, council.orgId).lease()).toBe(true);
});

test("a ranger's words stay text on the stand-in's page", async () => {
  const { officer, backOffice, push, drained } = await setUp();
  await officer.issue({ notes: '<img src=x onerror="alert(1)">' });
  push();
  await drained();
  const page = await (await fetch(backOffice.url)).text();
  expect(page).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
});
