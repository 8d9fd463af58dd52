import { replay } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { numbers } from './helpers';

const server = await startServer();
afterAll(() => server.close());

const HOURS = { critical: 4, high: 24, medium: 72, low: 168 };
const WEEKDAYS = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [day, [['08:00', '18:00']]]),
);
const AN_HOUR_A_WEEK = { mon: [['08:00', '09:00']] };
/** A time in January 2027 in Stockholm, where the 11th is a Monday. */
const january = (dayAndTime) => new Date(`2027-01-${dayAndTime.replace(' ', 'T')}+01:00`).toISOString();

let org;
const changeNorth = (values) => org.admin.call('PATCH', `/depots/${org.depots[0].id}`, values);
const putSla = (values) => org.admin.call('PUT', '/sla', { ...HOURS, ...values });

beforeEach(async () => {
  server.clock.set(january('11 17:00'));
  org = await makeOrganisation(server);
  succeeded(await changeNorth({ opening_hours: WEEKDAYS }));
});

describe('deadlines', () => {
  test('count plain hours until an admin chooses the severity', async () => {
    const reported = await reportCase(org);
    expect((await readCase(org.handler, reported)).deadlines.critical).toBe(january('11 21:00'));
    succeeded(await putSla({ opening_hours_for: ['critical'] }));
    expect((await readCase(org.handler, reported)).deadlines).toMatchObject({
      critical: january('12 11:00'),
      high: january('12 17:00'),
    });
    const rated = await act(org.handler, reported, 'set_severity', { to: 'critical' });
    expect(rated.due_at).toBe(january('12 11:00'));

    const atSouth = await reportCase(org, { vehicle_id: org.vehicles[2].id });
    expect((await act(org.handler, atSouth, 'set_severity', { to: 'critical' })).due_at).toBe(
      january('11 21:00'),
    );
  });

  test('stalled and due soon count opening hours too, and a change of hours, zone or depot moves nothing', async () => {
    succeeded(await putSla({ opening_hours_for: ['critical'] }));
    let shown = await act(org.handler, await reportCase(org), 'set_severity', { to: 'critical' });
    shown = await act(org.handler, shown, 'take');
    succeeded(await changeNorth({ opening_hours: null }));
    succeeded(await putSla({ opening_hours_for: [] }));
    succeeded(await org.admin.call('PATCH', '/organisation', { time_zone: 'Asia/Tokyo' }));
    shown = await act(org.handler, shown, 'correct', { depot_id: org.depots[1].id, text: 'It stands there' });
    expect(replay(shown.events)).toMatchObject({
      due_at: january('12 11:00'),
      half_time_at: january('12 09:00'),
    });

    async function seenAt(time) {
      server.clock.set(january(time));
      await server.app.worker.runUntilIdle();
      const { items } = succeeded(await org.handler.call('GET', '/alerts'));
      return {
        flagged: (await readCase(org.manager, shown)).flags.includes('stalled'),
        listed: (await numbers(org.manager, 'flag=stalled')).length,
        dueSoon: items.some(({ kind }) => kind === 'due_soon'),
      };
    }
    expect(await seenAt('12 09:00')).toEqual({ flagged: false, listed: 0, dueSoon: false });
    expect(await seenAt('12 09:59')).toEqual({ flagged: true, listed: 1, dueSoon: false });
    expect(await seenAt('12 10:00:01')).toEqual({ flagged: true, listed: 1, dueSoon: true });
  });

  test('a later rating in plain hours drops the times of the earlier one', async () => {
    succeeded(await putSla({ opening_hours_for: ['low'] }));
    let shown = await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
    shown = await act(org.handler, shown, 'set_severity', { to: 'critical' });
    await act(org.handler, shown, 'take');
    server.clock.set(january('11 19:01'));
    expect(await numbers(org.manager, 'flag=stalled')).toEqual([1]);
  });
});

describe('settings', () => {
  test('what a request leaves out stays', async () => {
    succeeded(await putSla({ opening_hours_for: ['low', 'high', 'low'] }));
    expect((await putSla({ low: 100 })).body).toEqual({
      ...HOURS,
      low: 100,
      opening_hours_for: ['high', 'low'],
    });
    succeeded(await changeNorth({ closed_dates: ['2027-12-25', '2027-12-24', '2027-12-25'] }));
    succeeded(await changeNorth({ name: 'Northside' }));
    expect((await org.reporter.call('GET', `/depots/${org.depots[0].id}`)).body).toMatchObject({
      opening_hours: WEEKDAYS,
      closed_dates: ['2027-12-24', '2027-12-25'],
    });
  });

  test('a deadline over five years away is refused, whichever setting comes last', async () => {
    succeeded(await putSla({ low: 8760, opening_hours_for: ['low'] }));
    const created = await org.admin.call('POST', '/depots', { name: 'East', opening_hours: AN_HOUR_A_WEEK });
    for (const { status, body } of [created, await changeNorth({ opening_hours: AN_HOUR_A_WEEK })]) {
      expect([status, body.fields]).toEqual([422, { opening_hours: expect.stringContaining('five years') }]);
    }
    succeeded(await putSla({ low: 260 }));
    succeeded(await changeNorth({ opening_hours: AN_HOUR_A_WEEK }));
    const { status, body } = await putSla({ low: 261 });
    expect([status, body.fields]).toEqual([422, { low: expect.stringContaining('five years') }]);
  });

  test('the log has each change once, in plain values', async () => {
    succeeded(await changeNorth({ opening_hours: WEEKDAYS, closed_dates: [] }));
    succeeded(await changeNorth({ closed_dates: ['2027-12-24', '2027-12-25'] }));
    succeeded(await putSla({ opening_hours_for: ['low', 'medium'] }));
    succeeded(await putSla({ opening_hours_for: ['medium', 'low'] }));
    const { items } = succeeded(await org.admin.call('GET', '/admin-log'));
    expect(items.map(({ before, after }) => [before, after])).toEqual([
      [{ opening_hours_for: null }, { opening_hours_for: 'medium,low' }],
      [{ closed_dates: null }, { closed_dates: '2027-12-24,2027-12-25' }],
      [{ opening_hours: null }, { opening_hours: JSON.stringify(WEEKDAYS) }],
    ]);
  });

  test('the worked example saves nothing', async () => {
    const trial = { ...HOURS, opening_hours_for: ['critical'], depot_id: org.depots[0].id };
    expect((await org.admin.call('POST', '/sla/example', trial)).body).toMatchObject({
      reported: '2027-01-15T15:00:00',
      due: { critical: '2027-01-18T09:00:00', high: '2027-01-16T15:00:00' },
    });
    expect((await org.admin.call('GET', '/sla')).body.opening_hours_for).toEqual([]);
  });
});
