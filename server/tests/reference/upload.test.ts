import { execFile } from 'node:child_process';
import { request } from 'node:http';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { Database } from '../../src/database/Database';
import { MAX_FILE_BYTES } from '../../src/reference/import/limits';
import { saveOrganisation } from '../../src/reference/organisations';
import { openTestDatabase } from '../support/openTestDatabase';
import { fromRoot, scratchFile, workbook } from './readFile';
import { createCouncil } from './support';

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

const put = (path: string, payload: string | Buffer, headers = {}) =>
  council.app.inject({
    method: 'PUT',
    url: `/reference/${path}`,
    headers: {
      authorization: `Bearer ${council.backOfficeKey}`,
      'content-type': 'text/csv',
      ...headers,
    },
    payload,
  });

async function held(list: 'vehicles' | 'animals' | 'offences') {
  const phone = council.createPhone();
  await phone.pullAll();
  return phone.held(list);
}

const cars = (count: number, make = 'Kia') =>
  `Rego,Make\n${Array.from({ length: count }, (_, n) => `CAR${n},${make}\n`).join('')}`;

test.each(['text/csv', 'text/plain', 'application/json', 'application/x-www-form-urlencoded'])(
  'a file labelled %s reaches phones',
  async (type) => {
    const response = await put('vehicles?set=state=VIC&set=colour=Red', cars(1), {
      'content-type': type,
    });
    expect(response.json()).toMatchObject({
      rows: 1,
      changes: { added: 1 },
      columns: { rego: ['Rego'] },
    });
    expect(await held('vehicles')).toEqual([
      { rego: 'CAR0', state: 'VIC', make: 'Kia', colour: 'Red' },
    ]);
  },
);

test('the same list saved another way changes nothing', async () => {
  await put('vehicles', cars(2));
  const again = await put(
    'vehicles',
    workbook({
      Cars: [
        ['MAKE', 'Plate'],
        ['Kia', 'car 1'],
        ['Kia ', 'CAR-0'],
      ],
    }),
  );
  expect(again.json().changes).toEqual({ added: 0, changed: 0, retired: 0, unchanged: 2 });
});

test('one bad row at the end of a long file leaves the list as it was', async () => {
  await put('vehicles', cars(2));
  const refused = await put('vehicles', `${cars(30_000, 'Ford')}1.2E+05,Ford\n`);
  expect(refused.statusCode).toBe(400);
  expect(refused.json()).toMatchObject({
    code: 'invalid',
    badRows: 1,
    problems: [{ row: 30_002, column: 'Rego', value: '1.2E+05' }],
  });
  expect(await held('vehicles')).toMatchObject([{ make: 'Kia' }, { make: 'Kia' }]);
});

test('a skipped row keeps the record that it would have replaced', async () => {
  await put('animals', 'Tag,Microchip\n1,956000004812377\n2,\n');
  const response = await put('animals?skipBadRows=true', 'Tag,Microchip\n1,9.56E+14\n2,\n3,\n');
  expect(response.json()).toMatchObject({ badRows: 1, changes: { added: 1, retired: 0 } });
  expect(await held('animals')).toMatchObject([
    { microchip: '956000004812377' },
    { tag: '2' },
    { tag: '3' },
  ]);
});

test('a file that would retire over a fifth of the list needs force', async () => {
  await put('vehicles', cars(10));
  expect((await put('vehicles', cars(7))).statusCode).toBe(409);
  expect(await held('vehicles')).toHaveLength(10);
  expect((await put('vehicles?force=true', cars(7))).json().changes.retired).toBe(3);
});

test("the organisation's settings reach phones, and a sample council stays one", async () => {
  await saveOrganisation(database, council.orgId, { name: 'Demo', prefix: 'DC', sample: true });
  await put('organisation', 'Name,Prefix,Due days,Sample\nTest Shire,TS,21,false\n');
  const { organisation } = await council.createPhone().pullPage();
  expect(organisation).toMatchObject({
    name: 'Test Shire',
    prefix: 'TS',
    defaultDueDays: 21,
    sample: true,
  });
});

test('only the back office may upload, and only what the route takes', async () => {
  const responses = await Promise.all([
    put('vehicles', cars(1), { authorization: 'Bearer wrong' }),
    put('vehicles', cars(1), council.ranger.headers),
    put('boats', cars(1)),
    put('vehicles?froce=true', cars(1)),
    put('vehicles', cars(1), { 'content-type': 'multipart/form-data; boundary=x' }),
  ]);
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 401, 400, 400, 415]);
  expect(await held('vehicles')).toEqual([]);
});

async function beginUpload(length: number) {
  const headers = { authorization: `Bearer ${council.backOfficeKey}`, 'content-length': length };
  return request(`${await council.listen()}/reference/vehicles`, { method: 'PUT', headers }).on(
    'error',
    () => {},
  );
}

test('an oversize file is refused before it is sent', async () => {
  const upload = await beginUpload(MAX_FILE_BYTES + 1);
  upload.write('Rego\n');
  expect(
    await new Promise((done) => upload.on('response', ({ statusCode }) => done(statusCode))),
  ).toBe(413);
  upload.destroy();
});

test('an upload that is dropped midway imports nothing, and blocks nothing', async () => {
  const upload = await beginUpload(1_000_000);
  await new Promise(
    (done) => council.app.server.once('request', done).once('error', done) && upload.write(cars(5)),
  );
  upload.destroy();
  expect((await put('vehicles', 'Rego\nNEW1\n')).json().changes).toEqual({
    added: 1,
    changed: 0,
    retired: 0,
    unchanged: 0,
  });
});

describe('the command', () => {
  const run = (args: string[], env = {}) =>
    new Promise<{ failed: boolean; stdout: string; stderr: string }>((done) => {
      const command = ['--import', 'tsx', fromRoot('server/src/cli/main.ts'), 'import', ...args];
      const settings = {
        cwd: fromRoot(''),
        env: { ...process.env, BACK_OFFICE_KEY: council.backOfficeKey, ...env },
      };
      execFile(process.execPath, command, settings, (error, stdout, stderr) =>
        done({ failed: !!error, stdout, stderr }),
      );
    });

  test('sends a file with its options, and says what changed or why not', async () => {
    const file = await scratchFile('No,Text,Cost\n10,Parked,$115\n');
    const args = ['offences', file, '--server', await council.listen(), '--map', 'penalty=Cost'];
    const refused = await run(args);
    expect(refused).toMatchObject({
      failed: true,
      stderr: expect.stringContaining('--set category='),
    });

    const loaded = await run([...args, '--set', 'category=vehicle']);
    expect(loaded).toMatchObject({
      failed: false,
      stdout: expect.stringContaining('1 row: 1 added'),
    });
    expect(await held('offences')).toMatchObject([{ code: '10', penaltyCents: 11500 }]);
  });

  test('explains a wrong key, though the refusal comes while a long file is on its way', async () => {
    const args = [
      'vehicles',
      await scratchFile(cars(1_000_000)),
      '--server',
      await council.listen(),
    ];
    const { failed, stderr } = await run(args, { BACK_OFFICE_KEY: 'wrong' });
    expect([failed, stderr.trim()]).toEqual([true, 'The back-office key is missing or wrong']);
  });

  test('prints only records on a dry run, which needs no key', async () => {
    const { stdout } = await run(['vehicles', await scratchFile(cars(2)), '--dry-run'], {
      BACK_OFFICE_KEY: '',
    });
    expect(stdout).toBe(
      '{"rego":"CAR0","state":"","make":"Kia","colour":""}\n{"rego":"CAR1","state":"","make":"Kia","colour":""}\n',
    );
  });
});
