import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Database } from '../../src/database/Database';
import { replaceList } from '../../src/reference/replaceList';
import { createTestApi } from '../support/createTestApi';
import { openTestDatabase } from '../support/openTestDatabase';
import { asSet, createCouncil, vehicle, vehicles } from './support';

let database: Database;
let council: Awaited<ReturnType<typeof createCouncil>>;
beforeAll(async () => {
  database = await openTestDatabase();
});
beforeEach(async () => {
  council = await createCouncil(database);
});
afterEach(() => council.close());
afterAll(() => database.close());

const load = (list, records, options?) =>
  replaceList(database, council.orgId, list, records, options);

const animal = (tag: string, breed: string) => ({
  tag,
  microchip: '',
  species: 'Dog',
  breed,
  ownerName: 'Nguyễn "Ánh" \\ O\'Brien',
  ownerAddress: 'Unit 1\n2 High St',
});

const offence = (code: string, penaltyCents = 9900) => ({
  code,
  category: 'vehicle',
  description: 'Stopped in a bus zone',
  penaltyCents,
  legislationRef: '',
  active: true,
});

test('a first page carries the organisation, the rows and what remains', async () => {
  await load('offences', [offence('P1')]);
  await load('vehicles', vehicles(3));
  const phone = council.createPhone();

  expect(await phone.pullPage('limit=2&count=true')).toMatchObject({
    organisation: { id: council.orgId, prefix: 'TC', defaultDueDays: 28 },
    offences: [offence('P1')],
    vehicles: [vehicle(0)],
    remaining: { offences: 1, vehicles: 3, animals: 0, persons: 0 },
    hasMore: true,
  });
  expect(await phone.pullPage('limit=2')).toMatchObject({
    vehicles: [vehicle(1), vehicle(2)],
    remaining: null,
    hasMore: false,
  });
});

test('a page is compressed for a phone that accepts it', async () => {
  await load('vehicles', vehicles(1000));
  const headers = { ...council.ranger.headers, 'accept-encoding': 'gzip' };
  const { rawPayload } = await council.app.inject({ url: '/reference', headers });
  const page = gunzipSync(rawPayload);
  expect(JSON.parse(page.toString()).vehicles).toHaveLength(1000);
  expect(rawPayload.length).toBeLessThan(page.length / 4);
});

test('only differences are sent again, and a changed row keeps its key', async () => {
  await load('vehicles', vehicles(10));
  const phone = council.createPhone();
  const first = await phone.pullPage();

  const next = [vehicle(10), ...vehicles(10).slice(2).reverse(), vehicle(0, 'Blue')];
  expect(await load('vehicles', next)).toEqual({ added: 1, changed: 1, retired: 1, unchanged: 8 });
  const second = await phone.pullPage();
  expect(second.vehicles).toMatchObject([
    { ...vehicle(0, 'Blue'), key: first.vehicles[0]!.key },
    vehicle(10),
  ]);
  expect(second.removed.vehicles).toEqual([first.vehicles[1]!.key]);

  await load('vehicles', next);
  expect(await phone.pullPage()).toMatchObject({ vehicles: [], cursor: second.cursor });
});

test('animals that share a tag are all kept, in whatever order they come', async () => {
  const pack = [animal('7', 'Kelpie'), animal('7', 'Pug'), animal('7', 'Boxer')];
  await load('animals', pack);
  expect(await load('animals', pack.toReversed())).toMatchObject({ unchanged: 3, changed: 0 });

  const phone = council.createPhone();
  await phone.pullAll();
  expect(asSet(phone.held('animals'))).toEqual(asSet(pack));
});

test('a new phone is not told of rows that were retired before it began', async () => {
  await load('vehicles', vehicles(10));
  await load('vehicles', vehicles(3), { force: true });
  const phone = council.createPhone();

  const pages = [await phone.pullPage('limit=2&count=true'), await phone.pullPage('limit=2')];
  expect(pages[0]!.remaining!.vehicles).toBe(3);
  expect(pages.flatMap((page) => page.removed.vehicles)).toEqual([]);
  expect(pages[1]!.hasMore).toBe(false);
});

test('retiring over a fifth of a list needs force', async () => {
  await load('vehicles', vehicles(10));
  await expect(load('vehicles', vehicles(7))).rejects.toThrow('retire 3 of the 10 vehicles');
  expect(await load('vehicles', vehicles(8))).toMatchObject({ retired: 2 });
  expect(await load('vehicles', [], { force: true })).toMatchObject({ retired: 8 });
});

test('Field failure 22: 10,000 rows of one commit all arrive, though some change mid-download', async () => {
  await load('vehicles', vehicles(10_000));
  const phone = council.createPhone();
  await phone.pullPage('limit=3000');

  const next = vehicles(10_100)
    .map((record, n) => (n % 7 === 0 ? vehicle(n, 'Blue') : record))
    .filter((_, n) => n % 11 !== 0);
  await load('vehicles', next);
  await phone.pullAll('limit=3000');
  expect(asSet(phone.held('vehicles'))).toEqual(asSet(next));
});

test('a phone that pulls during simultaneous imports misses nothing', async () => {
  const phone = council.createPhone();
  const pack = Array.from({ length: 500 }, (_, n) => animal(String(n), 'Pug'));
  let importing = true;
  const imports = Promise.all([
    load('vehicles', vehicles(5000)),
    load('animals', pack),
    load('offences', [offence('P1')]),
  ]).finally(() => (importing = false));
  while (importing) await phone.pullPage('limit=400');
  await imports;
  await phone.pullAll();

  const sizes = (['vehicles', 'animals', 'offences'] as const).map((l) => phone.held(l).length);
  expect(sizes).toEqual([5000, 500, 1]);
});

test('after any imports and partial downloads, a phone ends with the last list', async () => {
  const list = fc.array(
    fc.tuple(fc.constantFrom('1', '2', '3'), fc.constantFrom('Pug', 'Kelpie', 'Boxer')),
  );
  const steps = fc.array(fc.tuple(list, fc.integer({ min: 1, max: 5 })), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(steps, async (imports) => {
      const phone = council.createPhone();
      let records: unknown[] = [];
      for (const [rows, limit] of imports) {
        records = rows.map(([tag, breed]) => animal(tag, breed));
        await load('animals', records, { force: true });
        await phone.pullPage(`limit=${limit}`);
      }
      await phone.pullAll('limit=2');
      expect(asSet(phone.held('animals'))).toEqual([...new Set(asSet(records))]);
    }),
    { seed: 22, numRuns: 15 },
  );
});

test("one council's lists never reach another", async () => {
  await load('vehicles', vehicles(3));
  const other = await createCouncil(database);
  await replaceList(database, other.orgId, 'vehicles', [vehicle(99)]);

  expect((await other.createPhone().pullPage()).vehicles).toMatchObject([vehicle(99)]);
  expect((await council.createPhone().pullPage()).vehicles).toMatchObject(vehicles(3));
  await other.close();
});

test('a made-up cursor and a council with no settings get clear refusals', async () => {
  const madeUp = await council.ranger.call('GET', '/reference?since=yesterday');
  expect([madeUp.statusCode, madeUp.json().code]).toEqual([400, 'invalid']);

  const bare = await createTestApi({ database });
  const early = await (await bare.signIn()).call('GET', '/reference');
  expect([early.statusCode, early.json().code]).toEqual([409, 'notSetUp']);
  await bare.close();
});
