import type { AdminLogEntry, Category, Depot, Me, Page, Vehicle } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOrganisation } from '../../src/admin/new-organisation';
import { startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import type { Call } from '../../../test-support/call';

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig();
});
afterAll(() => rig.close());

function create(name: string, time_zone: string): ReturnType<typeof createOrganisation> {
  const { database, clock } = rig.server;
  return database.asOwner((db) => createOrganisation(db, { name, time_zone }, clock.now()));
}

async function firstAdmin(): Promise<Call> {
  const { invite } = await create(' Sample Buses ', 'europe/stockholm');
  const { call } = await rig.signIn();
  await call('POST', '/invites/redeem', { code: invite.code });
  return call;
}

it('starts with one admin, the default hours, categories of each kind and nothing else', async () => {
  const call = await firstAdmin();

  expect((await call<Me>('GET', '/me')).body.membership).toMatchObject({
    role: 'admin',
    org_name: 'Sample Buses',
    time_zone: 'Europe/Stockholm',
  });
  expect((await call('GET', '/sla')).body).toEqual({
    critical: 4,
    high: 24,
    medium: 72,
    low: 168,
    opening_hours_for: [],
  });
  const { items: categories } = (await call<Page<Category>>('GET', '/categories')).body;
  expect(new Set(categories.map(({ kind }) => kind))).toEqual(new Set(['fault', 'damage', 'other']));
  for (const empty of ['/depots', '/vehicles', '/invites', '/cases']) {
    expect((await call('GET', empty)).body).toEqual({ items: [], next_cursor: null });
  }
  expect((await call('GET', '/members')).body.items).toHaveLength(1);
});

it("begins its log with the operator's steps", async () => {
  const call = await firstAdmin();
  const { items } = (await call<Page<AdminLogEntry>>('GET', '/admin-log')).body;

  expect(items.map(({ actor_name, action, subject }) => [actor_name, action, subject])).toEqual([
    ['Kim Sample', 'joined', 'member'],
    [null, 'created', 'invite'],
    [null, 'created', 'organisation'],
  ]);
});

it('acceptance check 2: stores a registration in upper case, and refuses it a second time', async () => {
  const call = await firstAdmin();
  const depot = (await call<Depot>('POST', '/depots', { name: 'Harbour' })).body;
  const vehicle = { depot_id: depot.id, make: 'Scania', model: 'R450' };
  const first = await call<Vehicle>('POST', '/vehicles', { ...vehicle, registration: 'ab-123' });
  const second = await call('POST', '/vehicles', { ...vehicle, registration: 'AB-123' });

  expect([first.status, first.body.registration]).toEqual([201, 'AB-123']);
  expect([second.status, second.body.code]).toEqual([422, 'duplicate_registration']);
  expect((await call('GET', '/vehicles')).body.items).toEqual([first.body]);
});

it.each([
  [' ', 'Europe/Stockholm', { name: 'name_length' }],
  ['Sample Buses', 'Europe/Atlantis', { time_zone: 'bad_time_zone' }],
])('refuses the name "%s" with the zone %s', async (name, zone, fields) => {
  await expect(create(name, zone)).rejects.toMatchObject({ refusal: { fields } });
});
