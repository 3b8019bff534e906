import { formatNoticeNumber } from '@field-notices/domain';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startCluster } from '../../../scripts/postgres-cluster.mjs';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { createDeployment } from '../support/createDeployment';
import { postgresUrl } from '../support/openTestDatabase';
import {
  askForBlock,
  fetchAs,
  putEvent,
  putEvidence,
  putNotice,
  type ApiRequest,
} from '../support/requests';
import { noticeBy, photoBy, printedBy, sha256Of } from '../support/samples';

const CRASHES = 20;
const DEVICES = 6;

/** Devices sync without pause while `crash` runs again and again. Then checks every receipt. */
async function syncThrough(
  deployment,
  address: () => string,
  crash: (round: number) => Promise<unknown>,
) {
  const { database, settings, signIn } = deployment;
  const acknowledged = { number_blocks: [], notices: [], events: [], evidence: [] };
  let [working, interrupted] = [true, 0];
  const abandon = new AbortController();
  onTestFinished(() => abandon.abort());

  async function deliver({ token }, request: ApiRequest) {
    for (;;) {
      const reply = await fetchAs(address(), token, request).catch(() => undefined);
      const body = await reply?.json().catch(() => undefined);
      if (body && reply.ok) return body;
      if (body) expect(reply.status).toBeGreaterThanOrEqual(500);
      interrupted++;
      await sleep(100, undefined, { signal: abandon.signal });
    }
  }

  async function work(device) {
    while (working) {
      const { block } = await deliver(device, askForBlock(device.deviceId));
      acknowledged.number_blocks.push(block);
      const notice = noticeBy(device, formatNoticeNumber('KC', block.start));
      const [event, photo] = [printedBy(device, notice), photoBy(device, notice)];
      await deliver(device, putNotice(notice));
      acknowledged.notices.push(notice);
      await deliver(device, putEvent(event));
      acknowledged.events.push(event);
      await deliver(device, putEvidence(photo));
      acknowledged.evidence.push(photo.evidence);
    }
  }

  async function crashRepeatedly() {
    for (let round = 0; round < CRASHES; round++) {
      const target = acknowledged.evidence.length + DEVICES;
      await vi.waitUntil(() => acknowledged.evidence.length >= target, {
        timeout: 60_000,
        interval: 10,
      });
      await crash(round);
    }
    working = false;
  }

  const devices = await Promise.all(Array.from({ length: DEVICES }, () => signIn()));
  await Promise.all([crashRepeatedly(), ...devices.map(work)]);

  expect(interrupted).toBeGreaterThanOrEqual(CRASHES);
  const ids = (rows) => rows.map(({ id }) => id).sort();
  for (const [table, records] of Object.entries(acknowledged)) {
    expect(ids(await database.query(`select id from ${table}`))).toEqual(ids(records));
  }
  const { number_blocks: blocks, notices, events, evidence } = acknowledged;
  expect(new Set(blocks.map(({ start }) => start)).size).toBe(blocks.length);
  const queued = await database.query('select message from deliveries');
  expect(ids(queued.map(({ message }) => message))).toEqual(
    ids([...notices, ...events, ...evidence]),
  );
  for (const item of evidence) {
    expect(sha256Of(await readFile(evidencePath(settings.EVIDENCE_DIR, item)))).toBe(item.sha256);
  }
}

const slowly = { timeout: 600_000, skip: !postgresUrl };

test('kill -9 of the server, 20 times under load, loses nothing acknowledged', slowly, async () => {
  const deployment = await createDeployment();
  let server = await deployment.serve();
  await syncThrough(
    deployment,
    () => server.url,
    async () => {
      await server.stop('SIGKILL');
      server = await deployment.serve({ PORT: new URL(server.url).port });
    },
  );
});

test(
  'restarting or crashing PostgreSQL, 20 times under load, loses nothing acknowledged',
  slowly,
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.stop);
    const deployment = await createDeployment(cluster.url);
    const server = await deployment.serve();
    await syncThrough(
      deployment,
      () => server.url,
      (round) => cluster.restart(round % 2 === 0 ? 'immediate' : 'fast'),
    );
    expect((await server.stop()).code).toBe(0);
  },
);
