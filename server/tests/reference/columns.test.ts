import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { IMPORT_KINDS } from '../../src/reference/import/importOptions';
import { fromRoot, hasRealFiles, read, realFile } from './readFile';

test.each(IMPORT_KINDS)('the example of %s loads with every column used', async (kind) => {
  const result = await read(kind, readFileSync(fromRoot(`docs/examples/${kind}.csv`)));
  expect(result).toMatchObject({ badRows: 0, unusedColumns: [] });
  expect(result.records.length).toBeGreaterThan(0);
});

test.each([
  [
    'offences',
    'code,category,description,penaltyCents,legislationRef,active\nP1,vehicle,Parked,11500,r 205,false',
    {
      code: 'P1',
      category: 'vehicle',
      description: 'Parked',
      penaltyCents: 11500,
      legislationRef: 'r 205',
      active: false,
    },
  ],
  [
    'offences',
    'Offence No,Type,Offence,Penalty Units,Fine ($),Act,Section\nP1,Parking,Parked,0.5,99,Road Act,s 4',
    {
      code: 'P1',
      category: 'vehicle',
      description: 'Parked',
      penaltyCents: 9900,
      legislationRef: 'Road Act s 4',
      active: true,
    },
  ],
  [
    'vehicles',
    'Registration No.,State of Registration,Manufacturer,Color\nNULL,Victoria,NULL,n/a',
    { rego: 'NULL', state: 'VIC', make: '', colour: '' },
  ],
  [
    'persons',
    'Surname,Given Names,Middle Name,Street No,Street Name,Town,Post Code\nNull,Kim,NULL,12A,High St,Kelby,3999',
    { id: '', fullName: 'Kim Null', dob: null, address: '12A High St, Kelby 3999' },
  ],
  [
    'animals',
    "Chip #,Pet Name,Owner First Name,Owner Surname,Owner's Address,Suburb\n012345678,Rex,Kim,Lee,1 Low Rd,Kelby",
    {
      tag: '',
      microchip: '012345678',
      species: '',
      breed: '',
      name: 'Rex',
      ownerName: 'Kim Lee',
      ownerAddress: '1 Low Rd, Kelby',
    },
  ],
] as const)('usual headings of %s need no options', async (kind, text, record) => {
  expect((await read(kind, text)).records).toEqual([record]);
});

test('--map names, joins or drops columns, and --set fills every row', async () => {
  const { records, unusedColumns } = await read(
    'vehicles',
    'Tag,Brand,Badge,Colour\nabc123,Kia,Motors,7\n',
    {
      map: ['rego=tag', 'make=Brand+Badge', 'colour='],
      set: ['state=qld'],
    },
  );
  expect(records).toEqual([{ rego: 'ABC123', state: 'QLD', make: 'Kia Motors', colour: '' }]);
  expect(unusedColumns).toEqual(['Colour']);
});

test.each([
  [{}, '"Penalty", "Fine" could each be penalty. Choose with --map "penalty=Penalty"'],
  [{ map: ['penalty=Cost'] }, 'No column is headed "Cost"'],
  [{ map: ['cost=Fine'] }, 'The fields are code, category, description, penalty'],
  [{ map: ['penaltyCents=Fine'] }, 'Write --map "penalty=Fine". It is read as dollars'],
  [{ map: ['penalty=Fine'], set: ['penalty=5'] }, 'penalty is given twice'],
  [{ map: ['penalty=Fine'], set: ['category=boat'] }, '"boat" is not vehicle, person or animal'],
])('doubt about a column is refused with its remedy: %j', async (options, message) => {
  const text = 'Code,Category,Description,Penalty,Fine\nP1,vehicle,Parked,50,60\n';
  await expect(read('offences', text, options)).rejects.toThrow(message);
});

test('every bad value is reported with its row, column and cause', async () => {
  const text = `Dogs\n\nTag,Microchip,Breed\n1,9.56E+14,Pug\n2,,Pug\n,,Pug\n4,,${'x'.repeat(81)}\n`;
  await expect(read('animals', text)).rejects.toThrow(
    [
      'Row 4, column "Microchip": "9.56E+14" was shortened by a spreadsheet, and its digits are lost. Export this column as text.',
      'Row 6, column "Tag or Microchip": it is empty, and a row needs a tag or microchip.',
      `Row 7, column "Breed": "${'x'.repeat(80)}" is over 80 characters long.`,
      'Nothing was imported: 3 rows could not be read. Correct the file, or add --skip-bad-rows to load the rest.',
    ].join('\n'),
  );
  expect((await read('animals', text, { skipBadRows: true })).records).toMatchObject([
    { tag: '2' },
  ]);
});

test('neither of two different offences with one code is believed', async () => {
  const text = 'Code,Description,Fine\nP1,Parked,50\nP2,Stopped,60\nP1,Parked,55\nP2,Stopped,60\n';
  const { records, problems } = await read('offences', text, {
    set: ['category=vehicle'],
    skipBadRows: true,
  });
  expect(records).toMatchObject([{ code: 'P2' }, { code: 'P2' }]);
  expect(problems).toMatchObject([{ row: 2, cause: expect.stringContaining('row 4') }, { row: 4 }]);
});

test('a file of month-first dates is never half loaded, but one slip can be skipped', async () => {
  const american = 'Name,DOB\nKim,03/04/1980\nPat,12/25/1975\n';
  await expect(read('persons', american, { skipBadRows: true })).rejects.toThrow(
    'Export the dates day first',
  );
  const slip = await read('persons', `${american}Lee,25/12/1975\n`, { skipBadRows: true });
  expect(slip.records.map(({ dob }) => dob)).toEqual(['1980-04-03', '1975-12-25']);
});

describe('the organisation', () => {
  const WORDING = '"Pay online,\nor by post."';
  test.each([
    `Council Name,Prefix,Days to pay,How to pay\nTest Shire,ts,21,${WORDING}\n`,
    `name,Test Shire\nprefix,TS\ndefaultDueDays,21\npaymentInstructions,${WORDING}\n`,
    `Value,Name,Note\nTest Shire,Name,x\nTS,Prefix,x\n21 days,Due days,x\n${WORDING},How to pay,x\n`,
  ])('is read across or down: %j', async (text) => {
    expect((await read('organisation', text)).records).toMatchObject([
      {
        name: 'Test Shire',
        prefix: 'TS',
        defaultDueDays: 21,
        paymentInstructions: 'Pay online,\nor by post.',
      },
    ]);
  });

  test.each([
    [
      'name,Test Shire\nprefix,TSC\n',
      'Row 2, column "prefix": "TSC" is not valid. Two capital letters.',
    ],
    [
      'name,Test Shire\nprefix,TS\nhow to pay,Online, or by post\n',
      'Row 3, column "3": "or by post" is beyond',
    ],
    ['Name,Prefix\nTest Shire,TS\nOther Shire,OS\n', 'must describe one organisation'],
  ])('is refused when it is doubtful: %j', async (text, message) => {
    await expect(read('organisation', text, { skipBadRows: true })).rejects.toThrow(message);
  });
});

describe.skipIf(!hasRealFiles)("real councils' files", () => {
  const real = (kind, name, options?) => read(kind, readFileSync(realFile(name)), options);

  test("Seattle's pets are all kept, with those that share a tag", async () => {
    const { records } = await real('animals', 'seattle-pet-licenses.csv');
    expect(records).toHaveLength(4251);
    expect(records[0]).toMatchObject({
      tag: 'S107948',
      breed: 'Domestic Longhair',
      ownerAddress: '',
    });
    expect(records.filter(({ tag }) => tag === 'S117283')).toHaveLength(2);
  });

  test("New York's codes need a penalty column and a category to be chosen", async () => {
    const name = 'nyc-parking-violation-codes.csv';
    await expect(real('offences', name)).rejects.toThrow(
      /--set category=vehicle[^]*"penalty=MANHATTAN_96_AND_BELOW" or --map "penalty=ALL_OTHER_AREAS"/,
    );
    const { records } = await real('offences', name, {
      map: ['penalty=ALL_OTHER_AREAS'],
      set: ['category=vehicle'],
    });
    expect(records).toHaveLength(86);
    expect(records[0]).toMatchObject({ code: '10', penaltyCents: 11500 });
  });

  test.each([
    ['offences', 'la-violation-codes.csv', 'There is no penalty column'],
    ['animals', 'sunshine-coast-registered-animals.csv', 'There is no tag or microchip column'],
  ])('%s from %s are refused', async (kind, name, message) => {
    await expect(real(kind, name)).rejects.toThrow(message);
  });
});
