import type { AdminLogEntry, Page } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { invite } from '../auth/sign-in-rig';
import { succeeded, type Call } from '../../../test-support/call';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { makeNewcomer } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

async function entries(): Promise<AdminLogEntry[]> {
  return succeeded(await org.admin.call<Page<AdminLogEntry>>('GET', '/admin-log')).items.reverse();
}

async function summaries(): Promise<unknown[][]> {
  return (await entries()).map((entry) => [
    entry.action,
    entry.subject,
    entry.subject_name,
    entry.before,
    entry.after,
  ]);
}

async function asAdmin(...requests: Parameters<Call>[]): Promise<void> {
  for (const request of requests) succeeded(await org.admin.call(...request));
}

it('says who made a change and when', async () => {
  await asAdmin(['POST', '/depots', { name: 'Harbour' }]);

  expect(await entries()).toMatchObject([
    { actor_id: org.admin.id, actor_name: 'Ada Admin', created_at: server.clock.now().toISOString() },
  ]);
});

it('holds the values of what was created', async () => {
  const vehicle = { depot_id: org.depots[0].id, registration: 'NEW-1', make: 'Scania', model: 'R450' };
  await asAdmin(
    ['POST', '/depots', { name: 'Harbour' }],
    ['POST', '/vehicles', vehicle],
    ['POST', '/categories', { kind: 'fault', name: 'Tail lift', active: false }],
  );

  expect(await summaries()).toEqual([
    ['created', 'depot', 'Harbour', null, { name: 'Harbour', active: true }],
    ['created', 'vehicle', 'NEW-1', null, { ...vehicle, year: null, active: true }],
    [
      'created',
      'category',
      'Tail lift',
      null,
      { kind: 'fault', name: 'Tail lift', suggested_severity: null, active: false },
    ],
  ]);
});

it('holds the fields that changed, before and after', async () => {
  await asAdmin(
    ['PATCH', `/depots/${org.depots[0].id}`, { name: 'Far North', active: true }],
    ['PATCH', `/vehicles/${org.vehicles[0].id}`, { year: null }],
    ['PATCH', `/categories/${org.categories.other.id}`, { active: false }],
    ['PATCH', `/members/${org.handler.id}`, { role: 'manager' }],
    ['PUT', '/sla', { critical: 4, high: 48, medium: 72, low: 168 }],
    ['PATCH', '/organisation', { time_zone: 'Europe/Helsinki' }],
  );

  expect(await summaries()).toEqual([
    ['changed', 'depot', 'Far North', { name: 'North' }, { name: 'Far North' }],
    ['changed', 'vehicle', 'ABC-123', { year: 2022 }, { year: null }],
    ['changed', 'category', 'Cleaning', { active: true }, { active: false }],
    ['changed', 'member', 'Hanna Handler', { role: 'handler' }, { role: 'manager' }],
    ['changed', 'sla', 'SLA', { high: 24 }, { high: 48 }],
    [
      'changed',
      'organisation',
      org.name,
      { time_zone: 'Europe/Stockholm' },
      { time_zone: 'Europe/Helsinki' },
    ],
  ]);
});

it('follows an invite from its making, through whoever joins with it, to its end', async () => {
  const admin = await org.addPerson('admin', { display_name: 'Second Admin' });
  const { code, expires_at } = await invite({ admin }, { role: 'handler', uses_left: 2 });
  succeeded(await (await makeNewcomer(server)).call('POST', '/invites/redeem', { code }));
  await asAdmin(['PATCH', `/members/${admin.id}`, { active: false }]);
  const terms = { role: 'handler', depot_id: null };

  expect(await summaries()).toEqual([
    ['created', 'invite', code, null, { ...terms, uses_left: 2, expires_at }],
    ['joined', 'member', 'Sample Newcomer', null, { ...terms, code }],
    ['changed', 'member', 'Second Admin', { active: true }, { active: false }],
    ['revoked', 'invite', code, { ...terms, uses_left: 1, expires_at }, null],
  ]);
});

it('has no entry for a change that was refused or changed nothing', async () => {
  await asAdmin(['PATCH', `/depots/${org.depots[0].id}`, { name: 'North' }], ['PATCH', '/organisation', {}]);
  await org.admin.call('PATCH', `/vehicles/${org.vehicles[0].id}`, { registration: 'DEF-456' });

  expect(await entries()).toEqual([]);
});

it.each(["update admin_log set subject_name = 'x'", 'delete from admin_log', 'truncate admin_log'])(
  'refuses "%s" even from the owner',
  async (statement) => {
    await expect(server.database.asOwner((db) => sql.raw(statement).execute(db))).rejects.toThrow(
      'append-only',
    );
  },
);
