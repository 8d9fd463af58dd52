import { SEVERITIES, type ActionType, type FullCase } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, HOUR } from '../../../test-support/clock';
import type { TestOrganisation } from '../../../test-support/organisation';
import type { TestServer } from '../../../test-support/server';

const QUARTER = HOUR / 4;

// Whole quarters of an hour land exactly on deadlines and on local midnights, and 1 ms lands beside them.
function span(longest: number): fc.Arbitrary<number> {
  const quarters = fc.noBias(fc.nat(longest / QUARTER));
  return fc.tuple(quarters, fc.constantFrom(0, 0, 1)).map(([count, extra]) => count * QUARTER + extra);
}

const step = fc.record({
  after: fc.oneof(fc.constantFrom(0, 4 * HOUR, 24 * HOUR), span(2 * DAY)),
  choice: fc.noBias(fc.nat(55)),
  severity: fc.constantFrom(...SEVERITIES),
});

export const histories = fc.array(
  fc.record({
    after: span(20 * DAY),
    vehicle: fc.constantFrom(0, 1, 2),
    kind: fc.constantFrom('fault', 'damage', 'other'),
    byHandler: fc.boolean(),
    steps: fc.array(step, { maxLength: 10, size: 'max' }),
  }),
  { minLength: 8, maxLength: 16, size: 'max' },
);
type Histories = typeof histories extends fc.Arbitrary<infer Value> ? Value : never;

const LIKELY_NEXT: Record<FullCase['status'], ActionType[]> = {
  new: ['set_severity', 'set_severity', 'take', 'take', 'assign', 'reject', 'duplicate'],
  assigned: ['set_severity', 'start', 'start', 'start', 'resolve', 'reject', 'correct'],
  in_progress: ['resolve', 'wait', 'wait', 'set_severity'],
  waiting: ['resolve', 'start', 'start', 'set_severity'],
  resolved: ['reopen', 'comment'],
  rejected: ['reopen', 'comment'],
};

/** Plays each history through the API, and gives the cases as they end up. */
export async function play(
  { clock }: TestServer,
  org: TestOrganisation,
  start: string,
  all: Histories,
): Promise<FullCase[]> {
  const cases: FullCase[] = [];
  for (const { after, vehicle, kind, byHandler, steps } of all) {
    clock.set(new Date(Date.parse(start) + after));
    const by = byHandler ? org.handler : org.reporter;
    await Promise.all([by, org.handler, org.manager].map((person) => person.signInAgain()));
    const report = (): Promise<FullCase> =>
      reportCase(org, { vehicle_id: org.vehicles[vehicle].id, category_id: org.categories[kind].id }, by);
    let item = await report();
    for (const { after: pause, choice, severity } of steps) {
      clock.advance(pause);
      const options = LIKELY_NEXT[item.status];
      const wanted = options[choice % options.length]!;
      const type = wanted === 'start' && !item.severity ? 'set_severity' : wanted;
      if (type === 'duplicate') cases.push(await report());
      const fields = {
        set_severity: { to: severity },
        assign: { to: org.handler.id },
        duplicate: { to: cases.at(-1)?.id },
        correct: { depot_id: org.depots.find(({ id }) => id !== item.depot_id)!.id },
      }[type];
      item = await act(choice < 36 ? org.handler : org.manager, item, type, { ...fields, text: 'As agreed' });
    }
    cases.push(item);
  }
  return cases;
}
