import type { Page } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

type Row = Record<string, unknown>;
const LISTS = ['/depots', '/vehicles', '/categories', '/members', '/invites', '/admin-log'];
const DEPOTS = [
  'alpha',
  'Bravo',
  'bravo',
  'Bravo',
  '100% yard',
  'a_b',
  'axb',
  'back\\slash',
  'Örebro',
  'ΟΔΟΣ',
  'İzmir',
  'Älvsjö',
  'Åre',
];

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
  org = await makeOrganisation(server);
  for (const name of DEPOTS) {
    succeeded(await org.admin.call('POST', '/depots', { name }));
    succeeded(await org.admin.call('POST', '/categories', { kind: 'other', name }));
    succeeded(await org.admin.call('POST', '/invites', { role: 'reporter' }));
    await org.addPerson('reporter', { display_name: name });
  }
  succeeded(await org.admin.call('PATCH', '/organisation', { name: 'Renamed' }));
});
afterAll(() => server.close());

async function list(path: string, query: Record<string, string> = {}): Promise<Page<Row>> {
  return succeeded(await org.admin.call<Page<Row>>('GET', `${path}?${new URLSearchParams(query)}`));
}

it.each(LISTS)('pages through %s without repeating or dropping a row among ties', async (path) => {
  const whole = await list(path, { limit: '1000' });
  const paged: Row[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await list(path, { limit: '1', cursor });
    paged.push(...page.items);
    cursor = page.next_cursor;
  }

  expect(whole.items.length).toBeGreaterThan(2);
  expect(paged).toEqual(whole.items);
});

it('gives 30 rows unless asked for more', async () => {
  const first = await list('/admin-log');

  expect(first.items).toHaveLength(30);
  expect((await list('/admin-log', { cursor: first.next_cursor ?? '' })).items).toHaveLength(10);
});

it('orders names without regard to case', async () => {
  const names = (await list('/depots')).items.map(({ name }) => name);

  expect(names.filter((name) => ['North', 'bravo', 'alpha'].includes(String(name)))).toEqual([
    'alpha',
    'bravo',
    'North',
  ]);
});

it.each([
  ['sv', ['alpha', 'North', 'Åre', 'Älvsjö', 'Örebro']],
  ['en', ['alpha', 'Älvsjö', 'Åre', 'North', 'Örebro']],
])('follows the alphabet of %s, from page to page', async (language, order) => {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await org.admin.call('GET', `/depots?limit=2&cursor=${cursor}`, undefined, {
      'accept-language': language,
    });
    names.push(...body.items.map(({ name }) => name));
    cursor = body.next_cursor;
  }

  expect(names.filter((name) => order.includes(name))).toEqual(order);
});

it.each([
  ['/depots', 'name', 'İzmir', ['İzmir']],
  ['/depots', 'name', '\u200eIZMIR', ['İzmir']],
  ['/depots', 'name', 'yard  100', ['100% yard']],
  ['/members', 'display_name', 'alvsjo', ['Älvsjö']],
  ['/vehicles', 'registration', 'volvo def456', ['DEF-456']],
  ['/admin-log', 'subject', 'sample haulage', ['organisation']],
  ['/admin-log', 'subject', 'created depot izmir', ['depot']],
  ['/depots', 'name', '%', ['100% yard']],
  ['/depots', 'name', 'a_b', ['a_b']],
  ['/depots', 'name', '\\', ['back\\slash']],
  ['/depots', 'name', 'öRE', ['Örebro']],
  ['/depots', 'name', 'O\u0308re', ['Örebro']],
  ['/depots', 'name', 'οδος', ['ΟΔΟΣ']],
  ['/categories', 'name', ' BODY ', ['Bodywork']],
  ['/vehicles', 'registration', 'abc 12', ['ABC-123']],
  ['/vehicles', 'registration', 'äö7', ['ÅÄÖ-789']],
  ['/vehicles', 'registration', 'volvo fh', ['ABC-123', 'DEF-456', 'ÅÄÖ-789']],
  ['/vehicles', 'registration', '-', []],
  ['/vehicles', 'registration', 'VÓLVO a_c', []],
  ['/vehicles', 'registration', 'VÓLVO abc', ['ABC-123']],
  ['/members', 'display_name', 'hanna', ['Hanna Handler']],
  ['/admin-log', 'subject', 'örebro', ['category', 'depot']],
])('searches %s by %s for %j, literally and in any case', async (path, field, q, found) => {
  expect((await list(path, { q })).items.map((row) => row[field]).sort()).toEqual(found);
});

it.each(LISTS)('refuses a bad limit, cursor or search of %s', async (path) => {
  const forged = (key: unknown): string => `cursor=${Buffer.from(JSON.stringify(key)).toString('base64url')}`;
  const queries = [
    'limit=0',
    'limit=1001',
    'limit=many',
    'q=%00',
    'cursor=x',
    forged(['a', 'b']),
    forged(['\0', org.id]),
  ];

  for (const query of queries)
    expect((await org.admin.call('GET', `${path}?${query}`)).status, query).toBe(422);
});

it.each(['', 'scania'])('orders plates with Å before Ä, in a search for %j', async (q) => {
  const { admin, depots } = await makeOrganisation(server);
  for (const registration of ['ÄLG-1', 'ÖL-1', 'ÅKE-1', 'ZZ-1']) {
    succeeded(
      await admin.call('POST', '/vehicles', {
        depot_id: depots[0].id,
        registration,
        make: 'Scania',
        model: 'R450',
      }),
    );
  }
  const { items } = succeeded(await admin.call('GET', `/vehicles?q=${q}`));

  expect(items.filter(({ make }) => make === 'Scania').map(({ registration }) => registration)).toEqual([
    'ZZ-1',
    'ÅKE-1',
    'ÄLG-1',
    'ÖL-1',
  ]);
});
