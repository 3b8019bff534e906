import { randomUUID } from 'node:crypto';
import { createCore } from '@/services/createCore';
import { createLookups } from '@/services/reference/createLookups';
import { createReferenceStore } from '@/services/reference/createReferenceStore';
import type { ReferencePage } from '@field-notices/domain';
import { TEST_ORGANISATION, keyed, referencePage } from '@field-notices/testing/data/referencePage';
import { TestClock } from '@field-notices/testing/device/TestClock';
import { TestDisk } from '@field-notices/testing/device/TestDisk';

const RANGER = {
  id: randomUUID(),
  directoryId: 'r',
  displayName: 'Test Ranger',
  officerNumber: 'R1',
  role: 'ranger' as const,
  orgId: TEST_ORGANISATION.id,
};
const NOTHING_REMOVED = { offences: [], animals: [], vehicles: [], persons: [] };

const vehicle = (rego: string) => ({ rego, state: 'VIC', make: 'Mazda', colour: 'Red' });
const person = (fullName: string, more = {}) => ({
  id: '',
  fullName,
  dob: null,
  address: '',
  ...more,
});
const animal = (more: object) => ({
  tag: '',
  microchip: '',
  species: 'Dog',
  breed: '',
  ownerName: '',
  ownerAddress: '',
  ...more,
});
const offence = (code: string, description: string, more = {}) => ({
  code,
  description,
  category: 'vehicle' as const,
  penaltyCents: 9900,
  legislationRef: '',
  active: true,
  ...more,
});

async function phoneWith(page: Partial<ReferencePage>, disk = new TestDisk()) {
  const core = await createCore({ ...disk.open(), clock: new TestClock(), newId: randomUUID });
  core.viewer.set(RANGER);
  const store = createReferenceStore(core);
  const lookups = createLookups(core);
  await store.applyPage(referencePage(page));
  const plates = async (text: string) => (await lookups.vehicles(text)).map(({ rego }) => rego);
  const names = async (text: string) =>
    (await lookups.persons(text)).map(({ fullName }) => fullName);
  return { ...core, disk, store, lookups, plates, names };
}

describe('a plate', () => {
  const vehicles = keyed(['1AB2CD', 'BO55', 'B055', 'BO555', 'IAN1'].map(vehicle));

  test.each([
    ['1ab·2cd', ['1AB2CD']],
    [' 1AB - 2C', ['1AB2CD']],
    ['BO55', ['BO55', 'B055', 'BO555']],
    ['B055', ['B055', 'BO55', 'BO555']],
    ['1ANI', ['IAN1']],
    ['%', []],
    ['', []],
  ])('typed as "%s" finds %j', async (typed, found) => {
    expect(await (await phoneWith({ vehicles })).plates(typed)).toEqual(found);
  });
});

describe('a name', () => {
  const everyone = [
    "Siobhán O'Brien",
    'Nguyễn Thị Ánh',
    'Jan van der Berg',
    'Đặng Minh',
    'Cher',
    '王小明',
    'John Paul Smith',
    'John Smithers',
    'Smith & Sons Pty. Ltd.',
    'Mary-Jane Vanderhoek',
  ];
  const persons = keyed(everyone.map((name) => person(name)));

  test.each([
    ['obrien', "Siobhán O'Brien"],
    ['o brien siobhan', "Siobhán O'Brien"],
    ['O’BRIEN, Siobhán', "Siobhán O'Brien"],
    ['obr sio', "Siobhán O'Brien"],
    ['anh nguyen', 'Nguyễn Thị Ánh'],
    ['thi nguyen anh', 'Nguyễn Thị Ánh'],
    ['vanderberg', 'Jan van der Berg'],
    ['berg jan', 'Jan van der Berg'],
    ['jan vanderberg', 'Jan van der Berg'],
    ['mary van der hoek', 'Mary-Jane Vanderhoek'],
    ['maryjane', 'Mary-Jane Vanderhoek'],
    ['dang', 'Đặng Minh'],
    ['cher', 'Cher'],
    ['小明', '王小明'],
    ['john smith', 'John Paul Smith'],
    ['smithe j', 'John Smithers'],
    ['smith sons', 'Smith & Sons Pty. Ltd.'],
  ])('typed as "%s" finds %s first', async (typed, name) => {
    expect((await (await phoneWith({ persons })).names(typed))[0]).toBe(name);
  });

  test('is found from the start of each word, among many that start alike', async () => {
    const crowd = Array.from({ length: 300 }, (_, n) => person(`Aaron${n} Smith`));
    const { names } = await phoneWith({ persons: keyed([...crowd, person('Zoe Smith')]) });
    expect(await names('zo smi')).toEqual(['Zoe Smith']);
  });

  test('is found by initials, among many that hold those letters inside a word', async () => {
    const crowd = Array.from({ length: 100 }, (_, n) => person(`Siobhán Bradley${n}`));
    const { names } = await phoneWith({ persons: keyed([...crowd, person("Siobhán D'Angelo")]) });
    expect(await names("Sio D'A")).toEqual(["Siobhán D'Angelo"]);
    expect(await names('sio d')).toEqual(["Siobhán D'Angelo"]);
  });

  test('is found when both of its words start alike', async () => {
    const crowd = Array.from({ length: 100 }, (_, n) => person(`Mara Jones${n}`));
    const { names } = await phoneWith({ persons: keyed([...crowd, person('Mary Martin')]) });
    expect(await names('mar mar')).toEqual(['Mary Martin']);
  });

  test('that is a whole word comes before longer names that sort ahead of it', async () => {
    const crowd = Array.from({ length: 100 }, (_, n) => person(`Liam Abbott${n}`));
    const { names } = await phoneWith({ persons: keyed([...crowd, person('Wei Li')]) });
    expect((await names('li'))[0]).toBe('Wei Li');
  });

  test('shared by many is narrowed by birth date or street', async () => {
    const crowd = Array.from({ length: 100 }, () => person('John Smith', { address: '1 High St' }));
    const wanted = person('John Smith', { dob: '1984-03-07', address: '9 Elm Road' });
    const { lookups } = await phoneWith({ persons: keyed([...crowd, wanted]) });
    for (const typed of ['john smith elm', 'smith john 7/3/1984', 'John Smith 07/03/1984']) {
      expect(await lookups.persons(typed)).toMatchObject([wanted]);
    }
  });
});

describe('an animal', () => {
  const animals = keyed([
    animal({
      tag: 'S107948',
      microchip: '956000012345678',
      ownerName: 'Ana Lopez',
      ownerAddress: 'Unit 2/14 Wattle Street, Kelby',
    }),
    animal({ tag: 's107948', ownerName: 'Ana Lopez' }),
    animal({ tag: '4438/61', microchip: '0006A1B2C3' }),
  ]);

  test.each([
    ['S107948', [1, 2]],
    ['107948', [1, 2]],
    ['4438 61', [3]],
    ['956 000 012 345 678', [1]],
    ['345678', [1]],
    ['0006a1', [3]],
    ['lopez ana', [1, 2]],
    ['14 wattle st', [1]],
    ['wattle st 14', [1]],
    ['unit 2 14 wattle', [1]],
    ['15 wattle st', []],
  ])('typed as "%s" finds %j', async (typed, keys) => {
    const { lookups } = await phoneWith({ animals });
    expect((await lookups.animals(typed)).map(({ key }) => key)).toEqual(keys);
  });
});

describe('an offence', () => {
  const offences = keyed([
    offence('70', 'Stopped in a loading zone'),
    offence('701', 'Parked longer than 70 minutes'),
    offence('80.25(b)', 'Parked in a bus zone'),
    offence('90', 'Parked on a lawn', { active: false }),
    offence('A1', 'Dog in a bus zone', { category: 'animal' }),
  ]);

  test.each([
    ['', ['70', '701', '80.25(b)']],
    ['70', ['70', '701']],
    ['8025B', ['80.25(b)']],
    ['zone BUS', ['80.25(b)']],
    ['lawn', []],
    ['A1', []],
  ])('of a vehicle, typed as "%s", finds %j', async (typed, codes) => {
    const { lookups } = await phoneWith({ offences });
    expect((await lookups.offences('vehicle', typed)).map(({ code }) => code)).toEqual(codes);
  });
});

describe('a later download', () => {
  const vehicles = keyed(['AAA111', 'AAA222', 'AAA333'].map(vehicle));

  test('changes and removes rows, and leaves nothing of them in the index', async () => {
    const { store, plates, database } = await phoneWith({ vehicles });
    await store.applyPage(
      referencePage({
        vehicles: keyed([vehicle('BBB111')]),
        removed: { ...NOTHING_REMOVED, vehicles: [2, 99] },
      }),
    );
    expect([await plates('AAA'), await plates('BBB')]).toEqual([['AAA333'], ['BBB111']]);
    expect(await database.all('SELECT * FROM lookup_index')).toHaveLength(2);
  });

  test('from the beginning keeps the old rows until it ends, then drops those not sent again', async () => {
    const { store, plates, database } = await phoneWith({ vehicles });
    await database.write([], store.restart);
    await store.applyPage(referencePage({ vehicles: vehicles.slice(0, 1), hasMore: true }));
    expect(await plates('AAA')).toHaveLength(3);
    await store.applyPage(referencePage({}));
    expect(await plates('AAA')).toEqual(['AAA111']);
  });

  test('resumes after the app is killed, with the earlier pages searchable at its end', async () => {
    const first = await phoneWith({ vehicles, hasMore: true, cursor: 'half' });
    expect(await first.store.state()).toMatchObject({ cursor: 'half', refreshedAt: null });
    const { plates } = await phoneWith({ vehicles: keyed([vehicle('AAA444')], 4) }, first.disk);
    expect(await plates('AAA')).toHaveLength(4);
  });
});

test('lookups stop once the ranger has lost the role', async () => {
  const { viewer, lookups } = await phoneWith({});
  viewer.set(RANGER, false);
  await expect(lookups.persons('a')).rejects.toMatchObject({ code: 'notEnabled' });
  await expect(lookups.offences('vehicle', '')).rejects.toMatchObject({ code: 'notEnabled' });
});
