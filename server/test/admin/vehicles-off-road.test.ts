import { afterAll, beforeEach, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
let org;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

function stop(index) {
  server.clock.advance(MINUTE);
  return reportCase(org, { vehicle_id: org.vehicles[index].id, drivable: false });
}
/** As a reporter who sees none of the cases. */
const read = async (path) => succeeded(await org.otherReporter.call('GET', path));
const plates = async (query) => (await read(`/vehicles?${query}`)).items.map((row) => row.registration);

test('every answer that gives a vehicle says since when it is off the road, and nothing of the case', async () => {
  const { created_at: off_road_since } = await stop(0);
  await stop(0);
  const [vehicle] = org.vehicles;
  const stopped = { ...vehicle, off_road_since };
  const path = `/vehicles/${vehicle.id}`;
  expect(await read(path)).toEqual(stopped);
  expect((await read('/vehicles?q=abc')).items).toEqual([stopped]);
  expect((await read('/vehicles')).items.map((row) => row.off_road_since)).toEqual([
    off_road_since,
    null,
    null,
  ]);

  const changed = await org.admin.call('PATCH', path, { year: 2023, off_road_since: null });
  expect(changed.body).toEqual({ ...stopped, year: 2023 });
  const [entry] = (await org.admin.call('GET', '/admin-log')).body.items;
  expect(entry.after).toEqual({ year: 2023 });
});

test('the vehicles off the road come longest first, page by page, and can be searched', async () => {
  for (const index of [2, 0, 1, 2]) await stop(index);
  const first = await read('/vehicles?off_road=true&limit=2');
  expect(first.items.map((row) => row.registration)).toEqual(['ÅÄÖ-789', 'ABC-123']);
  expect(await plates(`off_road=true&limit=2&cursor=${first.next_cursor}`)).toEqual(['DEF-456']);
  expect(await plates('off_road=true&limit=1&q=def456')).toEqual(['DEF-456']);

  const byPlate = await read('/vehicles?limit=1');
  const refused = await org.reporter.call('GET', `/vehicles?off_road=true&cursor=${byPlate.next_cursor}`);
  expect(Object.keys(refused.body.fields)).toEqual(['cursor']);
});

test("Overview's number is the length of the list, also for a closed case and a vehicle that is retired or moved", async () => {
  const [north, south] = org.depots;
  await act(org.handler, await stop(0), 'reject', { text: 'Sent to the dealer' });
  await stop(2);
  await org.admin.call('PATCH', `/vehicles/${org.vehicles[0].id}`, { active: false, depot_id: south.id });
  for (const [depot, expected] of [
    ['', ['ABC-123', 'ÅÄÖ-789']],
    [north.id, []],
    [south.id, ['ABC-123', 'ÅÄÖ-789']],
  ]) {
    expect(await plates(`off_road=true&depot=${depot}`)).toEqual(expected);
    expect((await org.manager.call('GET', `/overview?depot=${depot}`)).body.off_road).toBe(expected.length);
  }
  expect(await plates('off_road=false')).toEqual(['DEF-456']);
  expect(await plates('off_road=false&q=volvo')).toEqual(['DEF-456']);
});

test("a category's suggested severity reaches its cases and the log, and can be taken away", async () => {
  const change = (suggested_severity) =>
    org.admin.call('PATCH', `/categories/${org.categories.fault.id}`, { suggested_severity });
  const suggestion = async () => (await reportCase(org, {}, org.handler)).suggested_severity;
  expect((await change('critical')).body.suggested_severity).toBe('critical');
  expect(await suggestion()).toBe('critical');
  expect((await org.admin.call('GET', '/admin-log')).body.items[0]).toMatchObject({
    before: { suggested_severity: null },
    after: { suggested_severity: 'critical' },
  });
  expect((await change('urgent')).status).toBe(422);
  expect((await change(null)).body.suggested_severity).toBeNull();
  expect(await suggestion()).toBeNull();
});
