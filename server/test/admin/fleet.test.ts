import type { Page, Vehicle } from '@vehicle-cases/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { succeeded, type Answer } from '../../../test-support/call';
import { readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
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

function addVehicle(values: object): Promise<Answer<Vehicle>> {
  const vehicle = { depot_id: org.depots[0].id, registration: 'NEW-1', make: 'Scania', model: 'R450' };
  return org.admin.call('POST', '/vehicles', { ...vehicle, ...values });
}

describe('a registration', () => {
  it.each([
    ['ab-123', 'AB-123'],
    ['  mlb12a\n', 'MLB12A'],
    ['\u00a0ab-123\u00a0', 'AB-123'],
    ['ab–123', 'AB-123'],
    ['ab\u2011123', 'AB-123'],
    ['mü-ab-1234', 'MÜ-AB-1234'],
    ['mu\u0308-ab-1234', 'MÜ-AB-1234'],
    ['а123вс77', 'А123ВС77'],
    ['ικα-1234', 'ΙΚΑ-1234'],
    ['京a12345', '京A12345'],
    ['a1', 'A1'],
  ])('typed as %j is stored as %s', async (registration, stored) => {
    expect((await addVehicle({ registration })).body.registration).toBe(stored);
  });

  it.each(['AB 123', 'AB\u00a0123', 'AB\t123'])(
    'typed as %j is refused for its space',
    async (registration) => {
      expect((await addVehicle({ registration })).body.fields).toEqual({
        registration: 'A registration has no spaces. Use a hyphen.',
      });
    },
  );

  it.each(['', 'A', 'ABCDEF12345', '--', 'AB_123', 'AB.123', 'AB\u0000', '🚚🚚', 'AB\ud800'])(
    'typed as %j is refused for its form',
    async (registration) => {
      expect((await addVehicle({ registration })).body.fields).toEqual({
        registration: 'Use 2 to 10 letters, digits or hyphens.',
      });
    },
  );

  it('is taken in every spelling, by a deactivated vehicle too, and only within the organisation', async () => {
    const [first, , nordic] = org.vehicles;
    succeeded(await org.admin.call('PATCH', `/vehicles/${nordic.id}`, { active: false }));
    const added = await addVehicle({ registration: 'åäö–789'.normalize('NFD') });
    const renamed = await org.admin.call('PATCH', `/vehicles/${first.id}`, { registration: 'åäö-789' });

    expect([added.body.code, renamed.body.code]).toEqual([
      'duplicate_registration',
      'duplicate_registration',
    ]);
    succeeded(await addVehicle({}));
    org = await makeOrganisation(server);
    expect((await addVehicle({})).status).toBe(201);
  });

  it('finds its cases under the new spelling once it is changed', async () => {
    const { id } = await reportCase(org);
    succeeded(await org.admin.call('PATCH', `/vehicles/${org.vehicles[0].id}`, { registration: 'xy-9' }));

    expect((await org.handler.call('GET', '/cases?q=xy9')).body.items).toMatchObject([{ id }]);
  });
});

describe('a vehicle', () => {
  it.each([
    { make: 'x'.repeat(101) },
    { model: 'x'.repeat(101) },
    { make: 'a\0' },
    { year: 1899 },
    { year: '2020' },
    { active: null },
    { depot_id: 'north' },
  ])('is refused with the field named, and not stored (%#)', async (values) => {
    const { status, body } = await addVehicle(values);

    expect([status, Object.keys(body.fields ?? {})]).toEqual([422, Object.keys(values)]);
    expect((await org.admin.call('GET', '/vehicles')).body.items).toHaveLength(3);
  });

  it('changes only in the fields that are sent', async () => {
    const [vehicle] = org.vehicles;
    for (const change of [{}, { active: false }, { year: null }]) {
      succeeded(await org.admin.call('PATCH', `/vehicles/${vehicle.id}`, change));
    }
    const { items } = (await org.reporter.call<Page<Vehicle>>('GET', '/vehicles')).body;

    expect(items).toContainEqual({ ...vehicle, active: false, year: null, off_road_since: null });
  });

  it('leaves its cases at their depot when it moves', async () => {
    const before = await reportCase(org);
    succeeded(
      await org.admin.call('PATCH', `/vehicles/${before.vehicle_id}`, { depot_id: org.depots[1].id }),
    );

    expect((await readCase(org.admin, before)).depot_name).toBe('North');
    expect((await reportCase(org)).depot_name).toBe('South');
  });
});

it('still shows a deactivated depot, vehicle and category on their cases, and takes a late report', async () => {
  const report = await reportCase(org);
  const paths = [
    `/depots/${report.depot_id}`,
    `/vehicles/${report.vehicle_id}`,
    `/categories/${report.category_id}`,
  ];
  for (const path of paths) {
    expect((await org.admin.call('PATCH', path, { active: false })).body.active).toBe(false);
  }
  const names = { depot_name: 'North', registration: 'ABC-123', category_name: 'Brakes' };

  expect(await readCase(org.reporter, report)).toMatchObject(names);
  expect(await reportCase(org)).toMatchObject(names);
});

it('sets the SLA hours, whole and from 1 to 8,760', async () => {
  const hours = { critical: 1, high: 12, medium: 48, low: 8760 };
  expect((await org.admin.call('PUT', '/sla', hours)).body).toEqual({ ...hours, opening_hours_for: [] });

  for (const low of [0, 8761, 1.5, '24', undefined]) {
    expect((await org.admin.call('PUT', '/sla', { ...hours, low })).status).toBe(422);
  }
  expect((await org.reporter.call('GET', '/sla')).body).toMatchObject(hours);
});

it('changes the time zone to one that exists, in its proper spelling', async () => {
  const change = (time_zone: string): Promise<Answer<object>> =>
    org.admin.call('PATCH', '/organisation', { time_zone });
  succeeded(await change('america/new_york'));

  for (const zone of ['Stockholm', '+02:00', '']) expect((await change(zone)).status).toBe(422);
  expect((await org.reporter.call('GET', '/organisation')).body).toMatchObject({
    name: org.name,
    time_zone: 'America/New_York',
  });
});
