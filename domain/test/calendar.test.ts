import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, it } from 'vitest';
import {
  canonicalTimeZone,
  dayEnd,
  dayStart,
  localDate,
  statsPeriod,
  utcOffsetMinutes,
  weekStarts,
  wallClock,
} from '../src/calendar';

it('bounds a day by its zone, also when the clocks change or skip midnight', () => {
  expect(dayStart('2026-03-29', 'Europe/Stockholm')).toBe('2026-03-28T23:00:00.000Z');
  expect(dayEnd('2026-03-29', 'Europe/Stockholm')).toBe('2026-03-29T22:00:00.000Z');
  expect(dayStart('2018-11-04', 'America/Sao_Paulo')).toBe('2018-11-04T03:00:00.000Z');
});

it('has the offsets and the first instants that Temporal gives, in every zone', () => {
  const instant = fc.date({ min: new Date('1980-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(instant, zones, fc.integer({ min: -30, max: 30 }), (time, zone, hours) => {
      const drawn = Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(zone);
      const near = (drawn.getTimeZoneTransition('previous') ?? drawn).add({ hours });
      for (const there of [drawn, near]) {
        const date = there.toPlainDate().toString();
        expect(utcOffsetMinutes(new Date(there.epochMilliseconds), zone)).toBe(
          Math.trunc(there.offsetNanoseconds / 60e9),
        );
        expect(
          Math.abs(Date.parse(dayStart(date, zone)) - there.startOfDay().epochMilliseconds),
        ).toBeLessThan(60_000);
      }
    }),
  );
});

it('puts every instant inside its own local date', () => {
  const instant = fc.date({ min: new Date('2015-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const zone = fc.constantFrom(
    'UTC',
    'Europe/Stockholm',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'America/Santiago',
  );
  fc.assert(
    fc.property(instant, zone, (time, name) => {
      const date = localDate(time, name);
      return dayStart(date, name) <= time.toISOString() && time.toISOString() < dayEnd(date, name);
    }),
  );
});

it("counts a period back from the organisation's today, both ends included", () => {
  const now = new Date('2026-11-30T23:30:00Z');
  expect(statsPeriod({}, now, 'UTC')).toEqual({ from: '2026-11-01', to: '2026-11-30' });
  expect(statsPeriod({ period: '12m' }, now, 'Europe/Stockholm')).toEqual({
    from: '2025-12-02',
    to: '2026-12-01',
  });
  expect(statsPeriod({ from: '2001-01-01' }, now, 'UTC').refusal.fields).toEqual({ to: 'period_length' });
});

it('starts weeks on Monday', () => {
  expect(weekStarts({ from: '2026-11-01', to: '2026-11-09' })).toEqual([
    '2026-10-26',
    '2026-11-02',
    '2026-11-09',
  ]);
});

it.each([
  ['europe/stockholm', 'Europe/Stockholm'],
  ['UTC', 'UTC'],
  ['+01:00', null],
  ['Mars/Olympus', null],
])('reads the zone %j as %j', (typed, expected) => expect(canonicalTimeZone(typed)).toBe(expected));

it.each([
  ['2026-03-29T00:59:00Z', '2026-03-29T01:59'],
  ['2026-03-29T01:00:00Z', '2026-03-29T03:00'],
  ['2026-07-01T22:30:00Z', '2026-07-02T00:30'],
  ['2026-10-25T00:59:00Z', '2026-10-25T02:59'],
  ['2026-10-25T01:00:00Z', '2026-10-25T02:00'],
])('at %s the clocks in Stockholm show %s', (time, shown) => {
  expect(wallClock('Europe/Stockholm')(new Date(time)).toISOString()).toBe(`${shown}:00.000Z`);
});
