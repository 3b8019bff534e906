import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { MAX_OFFENCES, MAX_WORKBOOK_BYTES } from '../../src/reference/import/limits';
import { read, workbook } from './readFile';

const ROWS = [
  ['ID', 'Name', 'DOB', 'Address'],
  ['007', 'Zoë O’Brien', '04/03/1980', '12 High St, Kelby'],
  ['008', 'Pat "Red" Lee', '', '1 Low Rd'],
];
const PEOPLE = [
  { id: '007', fullName: 'Zoë O’Brien', dob: '1980-03-04', address: '12 High St, Kelby' },
  { id: '008', fullName: 'Pat "Red" Lee', dob: null, address: '1 Low Rd' },
];
const CSV = stringify(ROWS);
const [HEADER, FIRST, SECOND] = CSV.split('\n');
const withCells = (change: (cell: string) => string) =>
  stringify(ROWS.map((row) => row.map(change)));
const plates = (count: number) =>
  Array.from({ length: count }, (_, n) => `P${n},VIC,Kia\r\n`).join('');

test.each<[string, string | Buffer]>([
  ['plain', CSV],
  ['semicolons', stringify(ROWS, { delimiter: ';' })],
  ['tabs', stringify(ROWS, { delimiter: '\t' })],
  ['bars', stringify(ROWS, { delimiter: '|' })],
  ["Excel's separator line", `sep=;\n${stringify(ROWS, { delimiter: ';' })}`],
  ['UTF-8 with a mark', `\ufeff${stringify(ROWS, { quoted: true })}`],
  ['UTF-16 with tabs', iconv.encode(stringify(ROWS, { delimiter: '\t' }), 'utf16')],
  ['UTF-16, big-endian, with a mark', iconv.encode(`\ufeff${CSV}`, 'utf16be')],
  ['UTF-16 with no mark', iconv.encode(CSV, 'utf16le')],
  ['Windows-1252', iconv.encode(CSV, 'win1252')],
  ['separate accents', CSV.normalize('NFD')],
  ['Windows line ends', CSV.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CSV.replaceAll('\n', '\r')],
  ['mixed line ends', `${HEADER}\r\n${FIRST}\n${SECOND}\r`],
  ['no last line end', CSV.trimEnd()],
  ['padded cells', withCells((cell) => ` ${cell}\u00a0  `)],
  ['invisible characters', withCells((cell) => `\u001b[32m${cell}\u001b[0m\u200b`)],
  ['cells guarded from Excel', withCells((cell) => `="${cell.replaceAll('"', '""')}"`)],
  [
    'other case and order',
    stringify([
      ['ADDRESS ', 'd.o.b.', 'name', 'Id'],
      ...ROWS.slice(1).map((row) => row.toReversed()),
    ]),
  ],
  ['a title', `Names and addresses\nPrinted: 1 July, by the office\n\n${CSV}`],
  ['a title over semicolons', `Names, all wards\n\n${stringify(ROWS, { delimiter: ';' })}`],
  ['empty rows', `\n${HEADER}\n--,----,---,---\n${FIRST}\n,,,\n  \n${SECOND}\n\n`],
  ['a code fence', `\`\`\`csv\n${CSV}\`\`\`\n`],
  [
    'pages and a total',
    `${HEADER}\n${FIRST}\nPage 1 of 2\n${HEADER}\n${SECOND}\nTotal,2\n(2 rows affected)`,
  ],
  ['a workbook', workbook({ People: [['Names and addresses'], [], ...ROWS] })],
  ['a workbook with a cover sheet', workbook({ Notes: [['Read me']], People: ROWS })],
])('the same people are read from %s', async (_form, content) => {
  expect((await read('persons', content)).records).toEqual(PEOPLE);
});

test.each(['utf8', 'win1252'])(
  'an accent on the last row of a long %s file is right',
  async (encoding) => {
    const text = `Rego,State,Make\r\n${plates(40_000)}LAST,VIC,Citroën\r\n`;
    const { records } = await read('vehicles', iconv.encode(text, encoding));
    expect(records).toHaveLength(40_001);
    expect(records.at(-1)).toMatchObject({ rego: 'LAST', make: 'Citroën' });
  },
);

test('letters, quotes and row numbers survive the joins between blocks', async () => {
  const rows = Array.from({ length: 30_000 }, (_, n) => [
    `${n}`,
    `Nguyễn "李" ${n}`,
    'Unit 1\r\nLow Rd',
  ]);
  const text = stringify([['ID', 'Name', 'Address'], ...rows, ['x', '', '']], {
    record_delimiter: 'windows',
  });
  const { records, problems } = await read('persons', text, { skipBadRows: true });
  expect(records.map(({ fullName }) => fullName)).toEqual(rows.map((row) => row[1]));
  expect(new Set(records.map(({ address }) => address))).toEqual(new Set(['Unit 1, Low Rd']));
  expect(problems).toMatchObject([{ row: 30_002, column: 'Name' }]);
});

test('any names come back as they were written, whatever the separator and encoding', async () => {
  const name = fc.stringMatching(/^[A-Zé][a-zë’'",;|]{1,8} [A-Z][a-zñ]{1,8}$/);
  const forms = [
    fc.constantFrom(',', ';', '\t', '|'),
    fc.constantFrom('utf8', 'utf16', 'win1252'),
  ] as const;
  await fc.assert(
    fc.asyncProperty(
      fc.array(name, { minLength: 1 }),
      ...forms,
      async (names, delimiter, encoding) => {
        const rows = [
          ['ID', 'Name', 'Address'],
          ...names.map((one, n) => [`0${n}`, one, '1 Low Rd']),
        ];
        const { records } = await read(
          'persons',
          iconv.encode(stringify(rows, { delimiter }), encoding),
        );
        expect(records.map(({ fullName }) => fullName)).toEqual(names);
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});

test('a separator that cannot be guessed can be given', async () => {
  const text = 'Rego~Make\nABC123~Kia\n';
  await expect(read('vehicles', text)).rejects.toThrow('--separator');
  expect((await read('vehicles', text, { separator: '~' })).records).toMatchObject([
    { make: 'Kia' },
  ]);
});

test.each<[string, string | Buffer, string]>([
  ['is empty', '', 'The file is empty'],
  ['has only a header', 'Rego,Make\n', 'no rows'],
  [
    'is a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'neither text nor an xlsx',
  ],
  ['is cut short', 'Rego,State,Make\nA1,VIC,Kia\nB2,VI', 'stops in the middle of row 3'],
  [
    'is a cut workbook',
    workbook({ Cars: [['Rego'], ['A1']] }).subarray(0, 3000),
    'damaged or cut short',
  ],
  ['has an unclosed quote', 'Rego,Make\nA1,"Kia\nB2,Kia\n', 'Row 2 has a quotation mark'],
  [
    'is long, with an unclosed quote',
    `Rego,State,Make\nA1,"VIC\n${plates(80_000)}`,
    'Row 2 has a quotation mark',
  ],
])(
  'a file that %s is refused, even when bad rows may be skipped',
  async (_fault, content, message) => {
    await expect(read('vehicles', content, { skipBadRows: true })).rejects.toThrow(message);
  },
);

test.each([
  ['an unquoted comma', '2,Lee, Pat,1 Low Rd', 'beyond the last heading'],
  ['a space before a quote', '2, "Lee, Pat",', 'split at a separator'],
  ['a stray line', 'Confidential', 'alone on its line'],
  ['letters garbled by an earlier program', '2,ZoÃ« Lee,', 'garbled letters'],
])('a row with %s is reported', async (_fault, line, cause) => {
  const text = `ID,Name,Address\n1,Kim,\n${line}\n`;
  const { records, problems } = await read('persons', text, { skipBadRows: true });
  expect(records).toHaveLength(1);
  expect(problems).toContainEqual(
    expect.objectContaining({ row: 3, cause: expect.stringContaining(cause) }),
  );
});

test('lists past their limits are refused', async () => {
  const rows = Array.from({ length: MAX_OFFENCES + 1 }, (_, n) => `${n},vehicle,Parked,5\n`);
  await expect(
    read('offences', `Code,Category,Description,Fine\n${rows.join('')}`),
  ).rejects.toThrow('at most 20,000 rows');
  const huge = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(MAX_WORKBOOK_BYTES + 1) },
    { level: 1 },
  );
  await expect(read('vehicles', Buffer.from(huge))).rejects.toThrow('Save the sheet as CSV');
});

describe('a workbook', () => {
  const formatted = (v: number, z: string) => ({ t: 'n', v, z });

  test('gives the zeros that a sheet shows, and every digit of a microchip', async () => {
    const rows = [
      ['Tag', 'Microchip'],
      [formatted(417, '00000'), formatted(956000004812377, '0.00E+00')],
    ];
    expect((await read('animals', workbook({ Dogs: rows }))).records).toMatchObject([
      { tag: '00417', microchip: '956000004812377' },
    ]);
  });

  test('gives the amount that a cell holds, and not the rounded one that it shows', async () => {
    const rows = [
      ['Code', 'Description', 'Penalty'],
      [formatted(12.1, '0.00'), 'Parked', formatted(114.5, '0')],
      [13, 'Stopped', formatted(0.1 * 3 * 100, '"$"#,##0.00')],
    ];
    const { records } = await read('offences', workbook({ Fines: rows }), {
      set: ['category=vehicle'],
    });
    expect(records).toMatchObject([
      { code: '12.10', penaltyCents: 11450 },
      { code: '13', penaltyCents: 3000 },
    ]);
  });

  test.each([
    [false, 29284],
    [true, 27822],
  ])('gives dates whatever their format (from 1904: %s)', async (date1904, serial) => {
    const rows = [
      ['Name', 'DOB'],
      ['Kim', formatted(serial, 'm/d/yy')],
    ];
    const { records } = await read(
      'persons',
      workbook({ People: rows }, { WBProps: { date1904 } }),
    );
    expect(records).toMatchObject([{ dob: '1980-03-04' }]);
  });

  test('reports what the spreadsheet has mangled', async () => {
    const rows = [
      ['Tag'],
      ['A1'],
      [formatted(45000, 'd-mmm')],
      [{ t: 'e', v: 0x2a }],
      [12345678901234560],
    ];
    const { problems } = await read('animals', workbook({ Dogs: rows }), { skipBadRows: true });
    expect(problems).toMatchObject([
      { row: 3, cause: expect.stringContaining('turned into a date') },
      { row: 4, cause: expect.stringContaining("spreadsheet's error") },
      { row: 5, cause: expect.stringContaining('digits are lost') },
    ]);
  });

  test('with two sheets that fit asks which, unless one is hidden', async () => {
    const sheets = { Old: [['Rego'], ['OLD1']], New: [['Rego'], ['NEW1']] };
    await expect(read('vehicles', workbook(sheets))).rejects.toThrow('Choose one with --sheet');
    const named = await read('vehicles', workbook(sheets), { sheet: 'new' });
    const hidden = await read('vehicles', workbook(sheets, { Sheets: [{ Hidden: 1 }, {}] }));
    expect([...named.records, ...hidden.records]).toMatchObject([
      { rego: 'NEW1' },
      { rego: 'NEW1' },
    ]);
  });
});
