import { randomUUID } from 'node:crypto';
import type { FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

// Every write with only the fields that 0.1.0 knew. Its reads and retries are in database.test.ts.

let server: TestServer;
let org: TestOrganisation;

beforeAll(async () => {
  server = await startServer();
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

test("0.1.0's nine actions and Take next work on a case that holds its vehicle", async () => {
  await reportCase(org, { drivable: false });
  let current = succeeded(await org.handler.call<FullCase>('POST', '/cases/take-next', {}));
  const text = 'A reason for it';
  const steps = [
    ['set_severity', { to: 'high' }, 'assigned', true],
    ['assign', { to: org.manager.id, text }, 'assigned', true],
    ['start', {}, 'in_progress', true],
    ['wait', { text }, 'waiting', true],
    ['comment', { text }, 'waiting', true],
    ['start', {}, 'in_progress', true],
    ['resolve', { text }, 'resolved', false],
    ['reopen', { text }, 'assigned', true],
  ] as const;
  for (const [type, fields, status, holds] of steps) {
    current = await act(org.manager, current, type, { ...fields, client_id: randomUUID() });
    expect([type, current.status, current.off_road_since !== null]).toEqual([type, status, holds]);
  }
  const taken = await act(org.handler, await reportCase(org, { drivable: false }), 'take');
  const rejected = await act(org.handler, taken, 'reject', { text });
  expect(rejected).toMatchObject({ status: 'rejected', off_road_since: taken.created_at });

  // 0.1.0's app cannot show a case with any other type of event.
  const types = new Set([...current.events, ...rejected.events].map(({ type }) => type));
  expect([...types].sort()).toEqual([
    'assigned',
    'comment',
    'created',
    'reopened',
    'severity_set',
    'status_changed',
  ]);
});

const HOURS = { critical: 2, high: 12, medium: 48, low: 96 };

test.each([
  [
    '/depots',
    () => ({ name: 'East' }),
    { opening_hours: { mon: [['07:00', '16:00']] }, closed_dates: ['2030-12-24'] },
  ],
  ['/categories', () => ({ name: 'Horn', kind: 'fault' }), { suggested_severity: 'high' }],
  [
    '/vehicles',
    () => ({ registration: 'XY-1', make: 'Volvo', model: 'FM', year: null, depot_id: org.depots[0].id }),
    { fleet_number: '17' },
  ],
])(
  "0.1.0's form for %s adds a row, and saving it again keeps what it does not know",
  async (url, form, added) => {
    const { id } = succeeded(await org.admin.call<{ id: string }>('POST', url, form()));
    succeeded(await org.admin.call('PATCH', `${url}/${id}`, added));
    const saved = await org.admin.call('PATCH', `${url}/${id}`, form());
    expect(succeeded(saved)).toMatchObject({ ...form(), ...added });
  },
);

test.each([
  ['PUT', '/sla', HOURS, { opening_hours_for: ['low'] }],
  [
    'PATCH',
    '/organisation',
    { name: 'Sample Freight', time_zone: 'Europe/Oslo' },
    { email_domains: ['example.com'] },
  ],
] as const)("0.1.0's %s %s keeps what it does not know", async (method, url, form, added) => {
  succeeded(await org.admin.call(method, url, { ...form, ...added }));
  expect(succeeded(await org.admin.call(method, url, form))).toMatchObject({ ...form, ...added });
});

test("0.1.0's forms for a member and an invite work", async () => {
  const placed = { role: 'handler', depot_id: org.depots[1].id };
  const member = await org.admin.call('PATCH', `/members/${org.otherReporter.id}`, placed);
  const invite = await org.admin.call<{ code: string }>('POST', '/invites', placed);
  expect([succeeded(member), succeeded(invite)]).toMatchObject([placed, placed]);
  expect((await org.admin.call('DELETE', `/invites/${invite.body.code}`)).status).toBe(204);
});
