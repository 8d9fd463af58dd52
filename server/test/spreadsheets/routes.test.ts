import type { AdminLogEntry, CaseRow, ImportResult, Page, Vehicle } from '@vehicle-cases/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';
import { fileForm } from '../../../test-support/upload';
import { recordsIn, workbookOf } from '../../../test-support/workbook';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const send = (file: string | Buffer, query = '') =>
  org.admin.call<ImportResult>('POST', `/vehicles/import?${query}`, fileForm(file));
const list = async <Row>(url: string, by = org.admin) =>
  succeeded(await by.call<Page<Row>>('GET', url)).items;
const download = async (by: Person, url: string, language = 'en') =>
  (await by.call('GET', url, undefined, { 'accept-language': language })).bytes;

describe('an import', () => {
  const FILE = [
    'Reg No.,Fleet no,Make,Year,Depot',
    'abc123,007,,,',
    'DEF 456,,Volvo,2022,north',
    'NEW 1,12E3,,,Harbour',
    'NEW1,,Ford,,North',
    'NEW 2,,Ford,20019,North',
    'NEW 3,,Ford,,',
  ].join('\n');

  it('marks where it has cut a long cell that it quotes', async () => {
    const { problems } = succeeded(await send(`Reg No.;Year\nLONG 1;${'9'.repeat(41)}`, 'preview=true'));
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining(`“${'9'.repeat(40)}…”`) }]);
  });

  it('is previewed, saved and logged, and then changes nothing', async () => {
    const preview = succeeded(await send(FILE, 'preview=true&create_depots=true'));
    expect(preview).toMatchObject({
      created: 1,
      updated: 1,
      unchanged: 1,
      new_depots: ['Harbour'],
      without_depot: 1,
    });
    expect(preview.problems).toEqual([
      { row: 5, message: 'Reg No. “NEW1”: The same vehicle is on row 4.' },
      { row: 6, message: 'Year “20019”: Give a year from 1900 to 2100.' },
      { row: 7, message: expect.stringContaining('A new vehicle needs a depot') },
    ]);
    expect(await list('/admin-log')).toEqual([]);

    expect(succeeded(await send(FILE, 'create_depots=true'))).toEqual(preview);
    expect(await list('/vehicles?q=007')).toMatchObject([{ ...org.vehicles[0], fleet_number: '007' }]);
    const log = await list<AdminLogEntry>('/admin-log');
    expect(log).toMatchObject([
      {
        subject_name: 'NEW-1',
        action: 'created',
        actor_id: org.admin.id,
        after: { fleet_number: '12E3', make: '' },
      },
      {
        subject_name: 'ABC-123',
        action: 'changed',
        before: { fleet_number: null },
        after: { fleet_number: '007' },
      },
      { subject: 'depot', subject_name: 'Harbour' },
    ]);

    expect(succeeded(await send(FILE, 'create_depots=true'))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
    });
    expect(await list('/admin-log')).toEqual(log);
    const { id } = await reportCase(org);
    expect(await list('/cases?q=007')).toMatchObject([{ id }]);
  });

  it('makes no depot unasked, and gives the chosen one only to new vehicles', async () => {
    const result = succeeded(
      await send('Reg;Depot\nABC-123;\nNEW-1;\nNEW-2;Harbour', `depot=${org.depots[1].id}`),
    );
    expect(result).toMatchObject({
      created: 1,
      unchanged: 1,
      problems: [{ row: 4 }],
      new_depots: ['Harbour'],
    });
    expect(await list('/depots')).toHaveLength(2);
    expect(await list('/vehicles?q=new')).toMatchObject([{ depot_id: org.depots[1].id }]);
  });

  it('adds each vehicle once when it is sent twice at the same moment', async () => {
    const answers = await Promise.all(
      [1, 2].map(() => send('Reg,Depot\nNEW-1,Harbour', 'create_depots=true')),
    );
    expect(answers.map((answer) => succeeded(answer).created).sort()).toEqual([0, 1]);
  });

  async function withFarCell(): Promise<Buffer> {
    const parts = unzipSync(await workbookOf({ sheet: [['Reg']] }));
    const path = 'xl/worksheets/sheet1.xml';
    const far = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    return Buffer.from(
      zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]!).replace('</sheetData>', far)) }),
    );
  }

  it.each<[string, () => string | Buffer | Promise<Buffer>, number, string]>([
    ['no registration column', () => 'Make,Model\nVolvo,FH', 422, 'No column of registrations'],
    ['nothing in it', () => '', 422, 'No column of registrations'],
    [
      'its end cut off',
      async () => (await workbookOf({ sheet: [['Reg']] })).subarray(0, 900),
      422,
      'cannot be read',
    ],
    ['over 5 MB', () => Buffer.alloc(5 * 2 ** 20 + 1, 'a'), 413, 'larger than 5 MB'],
    ['over 20,000 rows', () => `Reg\n${'AB1\n'.repeat(20_001)}`, 413, 'more than 20,000 rows'],
    ['billions of empty cells', withFarCell, 413, 'holds too much'],
  ])('refuses a file with %s', async (_, file, status, words) => {
    expect(await send(await file())).toMatchObject({
      status,
      body: { message: expect.stringContaining(words) },
    });
  });
});

it.each(['en', 'sv'])(
  'the fleet’s workbook in %s imports again unchanged, and into another organisation',
  async (language) => {
    const odd = {
      registration: 'AB-1',
      fleet_number: '007123',
      make: '=A1 & <b>',
      year: 1999,
      active: false,
    };
    succeeded(await org.admin.call('POST', '/vehicles', { depot_id: org.depots[1].id, ...odd }));
    const file = await download(org.admin, '/exports/vehicles.xlsx', language);
    expect(succeeded(await send(file))).toMatchObject({ created: 0, updated: 0, unchanged: 4, problems: [] });
    org = await makeOrganisation(server);
    succeeded(await send(file));
    expect(await list<Vehicle>('/vehicles?q=007123')).toMatchObject([
      { ...odd, model: '', depot_id: org.depots[1].id },
    ]);
  },
);

describe('the cases’ workbook', () => {
  it('keeps what users wrote as text, and gives times by the organisation’s clocks', async () => {
    const description = '=1+1 <b>"Å"</b> & _x0041_\n\u000b🚚 end';
    const { created_at } = await reportCase(org, { description, odometer_km: 1234 });
    succeeded(await org.admin.call('PATCH', '/organisation', { time_zone: 'Asia/Kolkata' }));
    const file = await download(org.manager, '/exports/cases.xlsx', 'sv');
    const [record] = await recordsIn(file);
    expect(record).toMatchObject({
      Ärende: 1,
      Beskrivning: description,
      Status: 'Nytt',
      'Mätarställning, km': 1234,
    });
    expect(Number(record!.Anmält) - Date.parse(created_at)).toBeCloseTo(5.5 * 3_600_000, -1);
    expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
  });

  it('holds what the list shows to each reader, in its order, and no notes', async () => {
    const first = await reportCase(org, { description: 'The left mirror is loose' });
    await act(org.handler, await reportCase(org, {}, org.handler), 'set_severity', { to: 'critical' });
    await act(org.handler, await reportCase(org), 'reject', { text: 'Not a fault' });
    succeeded(await org.handler.call('POST', `/cases/${first.id}/notes`, { text: 'For staff only' }));
    for (const reader of [org.reporter, org.manager]) {
      for (const query of [
        '',
        'status=open',
        'status=closed&date=closed&sort=newest',
        'sort=newest',
        'q=mirror left',
        'q=none',
      ]) {
        const records = await recordsIn(await download(reader, `/exports/cases.xlsx?${query}`));
        const listed = await list<CaseRow>(`/cases?${query}`, reader);
        expect(records.map((record) => record.Case)).toEqual(listed.map(({ number }) => number));
        expect(JSON.stringify(records)).not.toContain('For staff only');
      }
    }
  });
});
