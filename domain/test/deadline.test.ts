import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { checkInput, DEFAULT_SLA, newDepotSchema, WEEKDAYS } from '../src';
import { deadlineFor, exampleDeadlines, unreachableSeverity } from '../src/deadline';
import './seed';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const everyDay = (spans, days = WEEKDAYS) => Object.fromEntries(days.map((day) => [day, spans]));
const weekdays = (...span) => everyDay([span], WEEKDAYS.slice(0, 5));

function deadline(createdAt, hours, opening_hours, { zone = 'Europe/Stockholm', closed_dates = [] } = {}) {
  const sla = { ...DEFAULT_SLA, low: hours, opening_hours_for: ['low'] };
  return deadlineFor(createdAt, 'low', { sla, time_zone: zone }, { opening_hours, closed_dates });
}

const utc = (time) => new Date(time).toISOString();

afterEach(() => vi.unstubAllEnvs());

describe('examples', () => {
  test('4 hours from Monday 17:00, open 08:00 to 18:00: due on Tuesday at 11:00, and soon at 10:00', () => {
    expect(deadline('2027-01-11T17:00+01:00', 4, weekdays('08:00', '18:00'))).toEqual({
      half_time_at: utc('2027-01-12T09:00+01:00'),
      due_soon_at: utc('2027-01-12T10:00+01:00'),
      due_at: utc('2027-01-12T11:00+01:00'),
    });
  });

  test.each(['2027-01-11T17:00:12.345Z', '2027-03-27T12:00:00.000Z', '2027-10-30T12:00:00.000Z'])(
    'open 00:00 to 24:00 every day, 24 hours from %s end exactly 24 hours later',
    (start) => {
      expect(deadline(start, 24, everyDay([['00:00', '24:00']])).due_at).toBe(utc(Date.parse(start) + DAY));
    },
  );

  // prettier-ignore
  test.each([
    ['is reached at closing time', '2027-01-08T12:00+01:00', 4, weekdays('07:00', '16:00'), [], '2027-01-08T16:00+01:00'],
    ['waits over the weekend', '2027-01-08T15:55+01:00', 4, weekdays('07:00', '16:00'), [], '2027-01-11T10:55+01:00'],
    ['skips a closed Monday', '2027-01-08T16:00+01:00', 1, weekdays('07:00', '16:00'), ['2027-01-11'], '2027-01-12T08:00+01:00'],
    ['counts a night shift into a closed date', '2027-01-09T01:00+01:00', 4, { fri: [['22:00', '06:00']] }, ['2027-01-09'], '2027-01-09T05:00+01:00'],
    ['skips a night shift that starts on one', '2027-01-09T01:00+01:00', 1, { fri: [['22:00', '06:00']] }, ['2027-01-08'], '2027-01-15T23:00+01:00'],
    ['counts overlapping spans once', '2027-01-11T00:00+01:00', 7, { mon: [['10:00', '14:00'], ['08:00', '12:00']] }, [], '2027-01-18T09:00+01:00'],
    ['skips the closed dates of a depot without hours', '2027-01-08T23:00+01:00', 2, null, ['2027-01-09'], '2027-01-10T01:00+01:00'],
    ['gets 9 hours from the autumn night', '2027-10-30T12:00+02:00', 9, { sat: [['22:00', '06:00']] }, [], '2027-10-31T06:00+01:00'],
    ['gets 7 from the spring night', '2027-03-27T12:00+01:00', 8, { sat: [['22:00', '06:00']] }, [], '2027-04-03T23:00+02:00'],
  ])('a deadline %s', (_, start, hours, week, closed_dates, due) => {
    expect(deadline(start, hours, week, { closed_dates }).due_at).toBe(utc(due));
  });

  test('a severity that is not chosen, or a depot that is always open, gets plain hours', () => {
    const settings = { sla: { ...DEFAULT_SLA, opening_hours_for: ['low'] }, time_zone: 'UTC' };
    const depot = { opening_hours: weekdays('07:00', '16:00'), closed_dates: [] };
    const start = '2027-01-08T15:00:00.000Z';
    expect(deadlineFor(start, 'high', settings, depot)).toEqual({ due_at: '2027-01-09T15:00:00.000Z' });
    expect(deadline(start, 24, null)).toEqual({ due_at: '2027-01-09T15:00:00.000Z' });
  });

  test("the worked example is by the clock in the organisation's zone", () => {
    const settings = { sla: { ...DEFAULT_SLA, opening_hours_for: ['critical'] }, time_zone: 'Asia/Tokyo' };
    const depot = { opening_hours: weekdays('07:00', '16:00'), closed_dates: [] };
    expect(exampleDeadlines(new Date('2027-01-08T20:00Z'), settings, depot)).toMatchObject({
      reported: '2027-01-15T15:00:00',
      due: { critical: '2027-01-18T10:00:00', high: '2027-01-16T15:00:00' },
    });
  });
});

describe('limits', () => {
  test('hours that take over 260 weeks are out of reach, and the longest that do not are worked out', () => {
    const sla = { ...DEFAULT_SLA, low: 260, opening_hours_for: ['high', 'low'] };
    const week = { sun: [['23:30', '00:30']] };
    expect(unreachableSeverity(sla, week)).toBeUndefined();
    expect(unreachableSeverity({ ...sla, low: 261 }, week)).toBe('low');
    expect(unreachableSeverity({ ...sla, low: 8760 }, null)).toBeUndefined();
    expect(deadline('2027-01-04T12:00+01:00', 260, week).due_at).toBe(utc('2031-12-29T00:30+01:00'));
  });

  test.each([
    [{}, 'never_open'],
    [{ mon: [] }, 'never_open'],
    [{ monday: [['07:00', '16:00']] }, 'bad_weekday'],
    [{ mon: ['07:00', '16:00'] }, 'bad_span'],
    [{ mon: [['7', '16:00']] }, 'bad_clock_time'],
    [{ mon: [['24:00', '06:00']] }, 'bad_clock_time'],
    [{ mon: [['07:00', '24:01']] }, 'bad_clock_time'],
    [{ mon: [['07:00', '07:00']] }, 'empty_span'],
    [{ mon: Array(7).fill(['07:00', '08:00']) }, 'too_many_spans'],
  ])('%j is refused as %s', (opening_hours, problem) => {
    expect(checkInput(newDepotSchema, { name: 'North', opening_hours })).toEqual({
      ok: false,
      fields: { opening_hours: problem },
    });
  });
});

describe('against a count of every minute', () => {
  // Each zone with the dates on which its clocks change. Lord Howe moves 30 minutes, and Santiago at midnight.
  const ZONES = {
    'Europe/Stockholm': ['2027-03-28', '2027-10-31'],
    'America/New_York': ['2027-03-14', '2027-11-07'],
    'America/Santiago': ['2027-04-04', '2027-09-05'],
    'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
    'Africa/Casablanca': ['2025-02-23', '2025-04-06'],
    'Asia/Kathmandu': ['2027-01-03'],
    'Pacific/Kiritimati': ['2027-01-03'],
  };

  const clock = (minutes) => (minutes === 1440 ? '24:00' : utc(minutes * MINUTE).slice(11, 16));
  // Many spans begin or end in the small hours, where clocks change.
  const minute = fc.oneof(
    fc.nat(1439),
    fc.nat(8).map((halves) => halves * 30),
    fc.constant(1410),
  );
  const span = fc
    .tuple(minute, fc.oneof({ arbitrary: minute, weight: 5 }, { arbitrary: fc.constant(1440), weight: 1 }))
    .filter(([opens, closes]) => opens !== closes)
    .map((ends) => ends.map(clock));
  const week = fc
    .record(everyDay(fc.array(span, { maxLength: 3 })))
    .filter((days) => !unreachableSeverity({ low: 40 * 260, opening_hours_for: ['low'] }, days));

  /** Asks Intl what the local clock shows in each minute, and counts the minutes in which the depot is open. */
  function countMinutes(start, hours, days, closed, localClock) {
    const spansOn = (date) =>
      closed.includes(date) ? [] : days[WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7]];
    const reached = [];
    for (let at = start, open = 0; reached.length < 3; at += MINUTE) {
      const [date, time] = localClock(at).split(' ');
      const isOpen =
        spansOn(date).some(([opens, closes]) => opens <= time && (time < closes || closes < opens)) ||
        spansOn(utc(Date.parse(date) - DAY).slice(0, 10)).some(
          ([opens, closes]) => closes < opens && time < closes,
        );
      if (isOpen && [30, 45, 60].includes(++open / hours)) reached.push(utc(at + MINUTE));
    }
    return { half_time_at: reached[0], due_soon_at: reached[1], due_at: reached[2] };
  }

  function clockIn(timeZone) {
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const known = new Map();
    return (at) => known.get(at) ?? known.set(at, format(at)).get(at);
  }

  test.each(Object.entries(ZONES))('%s, whatever the host zone', (zone, changes) => {
    const localClock = clockIn(zone);
    const situation = fc.record({
      change: fc.constantFrom(...changes),
      minutesBefore: fc.integer({ min: -300, max: 2400 }),
      hours: fc.integer({ min: 1, max: 40 }),
      days: week,
      closedAfter: fc.uniqueArray(fc.integer({ min: -3, max: 6 }), { maxLength: 2 }),
      hostZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
    });
    fc.assert(
      fc.property(situation, ({ change, minutesBefore, hours, days, closedAfter, hostZone }) => {
        vi.stubEnv('TZ', hostZone);
        const start = Date.parse(change) - minutesBefore * MINUTE;
        const closed_dates = closedAfter.map((count) => utc(Date.parse(change) + count * DAY).slice(0, 10));
        expect(deadline(utc(start), hours, days, { zone, closed_dates })).toEqual(
          countMinutes(start, hours, days, closed_dates, localClock),
        );
      }),
      { numRuns: 40 },
    );
  });
});
