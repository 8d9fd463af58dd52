import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import '../../../domain/test/seed';
import { workbookOf } from '../../../test-support/workbook';
import { readHeader } from '../../src/admin/import/columns';
import { readRow } from '../../src/admin/import/rows';
import { readTable, type Table } from '../../src/admin/import/table';

const ROWS = [
  ['Regnr', 'Internnr', 'Märke', 'Modell', 'Årsmodell', 'Depå', 'Färg'],
  ['ABC 123', '007123', 'Škoda', 'Octavia, kombi', '2019', 'Västerås', 'Röd'],
  ['def 45g', '12E3', 'Citroën', 'Berlingo', '', 'Malmö', 'Blå'],
];
const VEHICLES = [
  {
    registration: 'ABC-123',
    fleet_number: '007123',
    make: 'Škoda',
    model: 'Octavia, kombi',
    year: 2019,
    depot: 'Västerås',
  },
  { registration: 'DEF-45G', fleet_number: '12E3', make: 'Citroën', model: 'Berlingo', depot: 'Malmö' },
];

const text = (separator: string, newline = '\r\n') =>
  ROWS.map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator)).join(
    newline,
  );
const read = async (file: string | Buffer, most = 100) => (await readTable(Buffer.from(file), most)) as Table;

describe('the same vehicles are read from', () => {
  it.each<[string, () => string | Buffer | Promise<Buffer>, number]>([
    ['a clean CSV file', () => text(',', '\n'), 2],
    [
      'Swedish Excel’s CSV, beneath a title',
      () => iconv.encode(`Fordon, 2026\r\n\r\n${text(';')}`, 'win1252'),
      4,
    ],
    ['a file with a byte-order mark', () => `\ufeff${text(';')}\r\n;;;;;;\r\n`, 2],
    ['Excel’s Unicode text', () => iconv.encode(text('\t'), 'utf16le', { addBOM: true }), 2],
    ['a file whose first line names the separator', () => `sep=;\r\n${text(';')}`, 2],
    ['a file with an old Mac’s line ends', () => text(',', '\r'), 2],
    ['a file that guards its zeros with a formula', () => text(';').replace('007123', '="007123"'), 2],
    [
      'a workbook’s second sheet',
      () => workbookOf({ Info: [['Läs mig']], Fordon: [['Fordon'], [], ...ROWS] }),
      4,
    ],
  ])('%s', async (_, file, firstRow) => {
    const { rows, columns } = await read(await file());
    expect(rows.map(readRow)).toEqual(VEHICLES.map((values) => ({ values })));
    expect(rows.map(({ row }) => row)).toEqual([firstRow, firstRow + 1]);
    expect(columns.filter(({ field }) => !field)).toEqual([{ header: 'Färg', field: null }]);
  });
});

it.each(['Reg No.', 'Licence plate', 'Regnr', 'REG.NR', 'Reg #', 'Registration (required)', 'Reg-\nnummer'])(
  '%j heads the registrations',
  (header) => {
    expect(readHeader(['Registration date', header])?.map(({ field }) => field)).toEqual([
      null,
      'registration',
    ]);
  },
);

it('reads the letters of any Swedish list that Excel saved', async () => {
  const makes = fc.constantFrom('Volvo', 'Scania', 'Ford', 'Citroën', 'Škoda', 'MAN');
  const depots = fc.constantFrom('Västerås', 'Umeå', 'Luleå', 'Växjö', 'Borås', 'Örebro');
  const cells = fc.record({
    registration: fc.stringMatching(/^[A-Z]{3} \d{3}$/),
    make: makes,
    depot: depots,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(cells, { minLength: 1, maxLength: 40, size: 'max' }), async (fleet) => {
      const lines = fleet.map(({ registration, make, depot }) => `${registration};${make};${depot}`);
      const { rows } = await read(iconv.encode(['Regnr;Märke;Depå', ...lines].join('\r\n'), 'win1252'));
      expect(rows.map((row) => row.cells)).toEqual(fleet);
    }),
  );
});

it('reads UTF-8 that has one accent among many English words', async () => {
  const others = 'AB2,Ford,Waiting for the inspection at the station in the morning\n'.repeat(20);
  const { rows } = await read(`Registration,Make,Notes\nAB1,Citroën,\n${others}`);
  expect(rows[0]!.cells.make).toBe('Citroën');
});

it('reads Windows-1252 that has next to no words', async () => {
  const plates = Array.from({ length: 3000 }, (_, index) => `XQ ${index};`);
  const file = iconv.encode(['VRM;Depå', 'XQZ 1;Umeå', ...plates].join('\r\n'), 'win1252');
  expect((await read(file, 5000)).rows[0]!.cells.depot).toBe('Umeå');
});

it.each(['#N/A', '#SAKNAS!', '#REF!', '#VÄRDEFEL!', '#NAME?', '#DIV/0!'])(
  'takes %s for an empty cell',
  async (cell) => {
    const { rows } = await read(`Reg;Make\nAB1;${cell}`);
    expect(rows.map(readRow)).toEqual([{ values: { registration: 'AB1' } }]);
  },
);

it.each(['abc 123;;', 'ABCD 123;;', '123456;Ford;', 'AB1;Ford;Total'])('%j is a vehicle', async (line) => {
  expect(readRow((await read(`Reg;Make;Fuel card\n${line}`)).rows[0]!)).toHaveProperty('values');
});

it('refuses a count whose label is in an ignored column', async () => {
  const { rows } = await read('Nr;Regnr\nAntal:;42');
  expect(rows.map(readRow)).toMatchObject([{ problem: { key: 'row_not_vehicle' } }]);
});

it('takes the plainer of two headings for one field', () => {
  const fields = readHeader(['Location', 'Depot', 'Plate'])?.map(({ field }) => field);
  expect(fields).toEqual([null, 'depot', 'registration']);
});

it.each([
  ['Göteborg;;', 'row_not_vehicle'],
  ['Totalt 2;;2', 'row_not_vehicle'],
  ['42;;', 'row_not_vehicle'],
  ['42;Total;', 'row_not_vehicle'],
  ['42 fordon;;', 'row_not_vehicle'],
  ['Sida 1;;', 'row_not_vehicle'],
  ['2019-05-03;Volvo;2019', 'row_not_vehicle'],
  [';Volvo;2019', 'row_no_registration'],
  ['saknas;Volvo;2019', 'row_no_registration'],
  ['AB/12;Volvo;2019', 'registration_form'],
  ['AB12;Citro\ufffdn;2019', 'cell_garbled'],
  ['AB12;Volvo;19', 'year_range'],
  ['AB12;Volvo;2019/2020', 'year_range'],
  ['AB12;Volvo; FH;2019', 'row_too_wide'],
  ['AB12;"Volvo;2019\nCD34;Ford;2020', 'row_quotes'],
])('refuses the row %j as %s', async (line, key) => {
  expect((await read(`Reg;Make;Year\n${line}`)).rows.map(readRow)).toMatchObject([{ problem: { key } }]);
});

it('counts a cell of several lines as one row, and passes over a repeated header', async () => {
  const { rows } = await read('Reg,Note\nAB1,"one\ntwo"\nReg,Note\nAB2,');
  expect(rows.map(({ row }) => row)).toEqual([2, 4]);
});

it('takes the year of a date, and refuses a model that became one', async () => {
  const date = new Date('2020-09-03');
  const sheet = [
    ['Reg', 'Model', 'Year'],
    ['AB1', 308, date],
    ['AB2', date, 2020],
  ];
  expect((await read(await workbookOf({ sheet }))).rows.map(readRow)).toEqual([
    { values: { registration: 'AB1', model: '308', year: 2020 } },
    { problem: { key: 'cell_date', field: 'model' } },
  ]);
});

it('names the other sheets that list vehicles', async () => {
  expect(await read(await workbookOf({ Norr: ROWS, Söder: ROWS }))).toMatchObject({
    sheet: 'Norr',
    other_sheets: ['Söder'],
  });
});

it('counts only filled rows towards the limit', async () => {
  expect((await read('Reg\nAB1\n\n\n\nAB2\n\n', 2)).rows).toHaveLength(2);
  expect(await read('Reg\nAB1\nAB2\nAB3', 2)).toEqual({ refused: 'import_rows' });
});

it('refuses a workbook by the size that it would unpack to', async () => {
  const parts = unzipSync(await workbookOf({ sheet: ROWS }));
  const file = Buffer.from(
    zipSync({ ...parts, 'xl/more.xml': strToU8(' '.repeat(65 * 2 ** 20)) }, { level: 1 }),
  );
  expect(await read(file)).toEqual({ refused: 'import_unpacked' });
});
