import { formatNoticeNumber, stateOf } from '@field-notices/domain';
import { expect, test, vi } from 'vitest';
import { replaceList } from '../../src/reference/replaceList';
import { createDeployment } from '../support/createDeployment';
import { postgresUrl } from '../support/openTestDatabase';
import {
  askForBlock,
  fetchAs,
  get,
  putEvent,
  putNotice,
  type ApiRequest,
} from '../support/requests';
import { noticeBy, printedBy } from '../support/samples';

const DEVICES = 200;
const IMPORTS = 10;

test.runIf(postgresUrl)(
  'two processes and 200 devices at once: no blocks overlap, and no feed skips a change',
  { timeout: 300_000 },
  async () => {
    const { database, orgId, serve, signIn } = await createDeployment();
    const servers = await Promise.all([serve(), serve()]);
    const supervisor = await signIn({ role: 'supervisor' });
    const devices = [];
    while (devices.length < DEVICES) devices.push(await signIn());
    async function send(turn: number, { token }: { token: string }, request: ApiRequest) {
      const reply = await fetchAs(servers[turn % 2].url, token, request);
      expect(reply.status).toBe(200);
      return reply.json();
    }

    const [printed, plates] = [new Set(), new Set()];
    let changesCursor = (await send(0, supervisor, get('/infringements/changes'))).cursor;
    let referenceCursor = (await send(1, supervisor, get('/reference'))).cursor;
    let polls = 0;
    async function poll() {
      const changes = await send(
        polls++,
        supervisor,
        get('/infringements/changes', { since: changesCursor }),
      );
      const reference = await send(
        polls,
        supervisor,
        get('/reference', { since: referenceCursor, limit: '7' }),
      );
      [changesCursor, referenceCursor] = [changes.cursor, reference.cursor];
      for (const { notice, events } of changes.records)
        if (stateOf(events).printedAt) printed.add(notice.id);
      for (const { rego } of reference.vehicles) plates.add(rego);
      return printed.size === DEVICES && plates.size === IMPORTS * 5;
    }

    async function work(device, turn: number) {
      // The same request reaches both processes, as when a proxy retries.
      const request = askForBlock(device.deviceId);
      const [{ block }, again] = await Promise.all([
        send(0, device, request),
        send(1, device, request),
      ]);
      expect(again.block).toEqual(block);
      const notice = noticeBy(device, formatNoticeNumber('KC', block.start));
      await Promise.all([send(0, device, putNotice(notice)), send(1, device, putNotice(notice))]);
      await send(turn, device, putEvent(printedBy(device, notice)));
      return block;
    }

    async function importVehicles() {
      const vehicles = [];
      while (vehicles.length < IMPORTS * 5) {
        for (let added = 0; added < 5; added++)
          vehicles.push({ rego: `V${vehicles.length}`, state: '', make: '', colour: '' });
        await replaceList(database, orgId, 'vehicles', vehicles);
      }
    }

    const [blocks] = await Promise.all([
      Promise.all(devices.map(work)),
      importVehicles(),
      vi.waitUntil(poll, { timeout: 200_000, interval: 5 }),
    ]);

    const ranges = blocks.map(({ start, end }) => [start, end]).sort(([a], [b]) => a - b);
    expect(ranges).toEqual(devices.map((_, index) => [index * 50 + 1, index * 50 + 50]));
    expect(await database.query('select count(*) from deliveries')).toEqual([
      { count: DEVICES * 2 },
    ]);
    expect(await database.query(`select id from notices where flags::text <> '[]'`)).toEqual([]);
  },
);
