import { ACTION_TYPES, FLAGS, SEVERITIES, SORTS, STATUSES } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { PEOPLE } from './worlds';

const HOUR = 3_600_000;
const one = (...values) => fc.constantFrom(...values);
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
const person = one(...PEOPLE, 'handler', 'manager', 'admin');
// Few values, so that retries and reuse both happen.
const clientId = sometimes(fc.nat(5).map((digit) => `00000000-0000-4000-8000-00000000000${digit}`));

const kinds = {
  report: [
    4,
    {
      by: one(...PEOPLE),
      vehicle: one(0, 0, 0, 1, 2),
      kind: one('fault', 'damage', 'other'),
      drivable: fc.boolean(),
      description: one('Brakes grind when cold', 'Växellådan är 100% slut', 'Dent a_b near door 12'),
      client_id: clientId,
    },
  ],
  act: [
    24,
    {
      by: person,
      target: fc.nat(),
      type: one(
        ...ACTION_TYPES,
        'set_severity',
        'set_severity',
        'take',
        'take',
        'start',
        'start',
        'wait',
        'duplicate',
        'resolve',
        'reopen',
      ),
      severity: one(...SEVERITIES),
      assignee: person,
      text: one('A good reason', 'A good reason', 'no', undefined),
      off_road: one(true, false, undefined),
      main: fc.nat(),
      until: sometimes(one('2026-01-01', '2030-01-01')),
      expected_passed_over: sometimes(fc.nat(1)),
      vehicle: sometimes(fc.nat(2)),
      depot: sometimes(fc.nat(1)),
      odometer_km: one(undefined, null, 154_754),
      stale: one(false, false, false, false, false, true),
      client_id: clientId,
    },
  ],
  addNote: [1, { by: person, target: fc.nat(), text: one('Ask the insurer', ' '), client_id: clientId }],
  takeNext: [1, { by: person, depot: sometimes(fc.nat(1)), client_id: clientId }],
  list: [
    5,
    {
      by: person,
      depot: sometimes(fc.nat(1)),
      filters: fc.record({
        status: sometimes(fc.subarray([...STATUSES, 'open', 'closed'], { minLength: 1 })),
        severity: sometimes(fc.subarray([...SEVERITIES, 'none'], { minLength: 1 })),
        assignee: sometimes(fc.constant('me')),
        flag: sometimes(one(...FLAGS)),
        off_road: sometimes(fc.boolean()),
        duplicate: sometimes(fc.boolean()),
        deadline: sometimes(one('met', 'missed')),
        date: sometimes(fc.constant('closed')),
        q: sometimes(
          one('2', '#1', 'abc 1', 'VÄX', '0%', 'a_b', 'åä', 'cold brakes', 'door abc', 'Case #2', '12 near'),
        ),
        sort: one(...SORTS),
      }),
    },
  ],
  overview: [1, { by: person, depot: sometimes(fc.nat(1)) }],
  wait: [3, { ms: one(1, HOUR, 5 * HOUR, 30 * HOUR, 15 * 24 * HOUR) }],
  changeRole: [1, { role: one('reporter', 'handler', 'manager') }],
  changeSla: [
    1,
    { hours: fc.integer({ min: 1, max: 100 }), counted: fc.subarray(['critical', 'high', 'medium', 'low']) },
  ],
  changeHours: [
    1,
    { depot: fc.nat(1), week: one(null, { mon: [['08:00', '16:00']], wed: [['22:00', '06:00']] }) },
  ],
};

/** What people might do in one organisation, as plain data. */
export const moves = fc.array(
  fc.oneof(
    ...Object.entries(kinds).map(([move, [weight, fields]]) => ({
      weight,
      arbitrary: fc.record({ move: fc.constant(move), ...fields }),
    })),
  ),
  { minLength: 1, maxLength: 120, size: 'max' },
);
