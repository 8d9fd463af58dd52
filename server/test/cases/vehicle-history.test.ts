import { timesOffRoad } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { get } from '../ledger/helpers';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const noon = (day) => `2027-03-${day}T12:00:00.000Z`;

test('a period has the cases that were open or held the vehicle in it, and they give each time off the road', async () => {
  const on = (day) => server.clock.set(noon(day));
  on('01');
  const org = await makeOrganisation(server);
  const [vehicle, other] = org.vehicles;
  const text = 'It was checked';
  const report = (drivable) => reportCase(org, { drivable });
  const history = (query) => get(org.handler, `/vehicles/${vehicle.id}/history?${query}`);
  const numbers = async (query) => (await history(query)).cases.map(({ number }) => number);

  await act(org.handler, await report(true), 'reject', { text });
  const keptOffRoad = await act(org.handler, await report(false), 'reject', { text });
  on('03');
  const duplicate = await report(false);
  const main = await act(org.handler, await report(true), 'take');
  on('05');
  await act(org.handler, keptOffRoad, 'set_off_road', { off_road: false, text });
  await act(org.handler, duplicate, 'duplicate', { to: main.id });
  on('07');
  await act(org.handler, await get(org.handler, `/cases/${main.id}`), 'resolve', { text });
  on('10');
  const misplaced = await report(false);
  on('11');
  await act(org.handler, misplaced, 'correct', { vehicle_id: other.id, text });
  on('14');
  await report(false);

  expect(await numbers('to=2027-03-02')).toEqual([1, 2]);
  expect(await numbers('from=2027-03-04&to=2027-03-09')).toEqual([2, 3, 4]);
  expect(await numbers('from=2027-03-08')).toEqual([5, 6]);
  expect(await numbers('from=2027-03-12')).toEqual([6]);
  expect(timesOffRoad(vehicle.id, (await history('')).cases)).toEqual([
    { since: noon('01'), until: noon('07'), numbers: [2, 3, 4] },
    { since: noon('10'), until: noon('11'), numbers: [5] },
    { since: noon('14'), until: null, numbers: [6] },
  ]);
  expect(await history('from=2027-03-12')).toMatchObject({
    starts_at: '2027-03-11T23:00:00.000Z',
    ends_at: null,
  });
  expect(
    (await org.handler.call('GET', `/vehicles/${vehicle.id}/history?from=2027-03-02&to=2027-03-01`)).status,
  ).toBe(422);
});
