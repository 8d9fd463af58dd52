import type { CaseState } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { numbers, storeCases } from './helpers';

const server = await startServer();
afterAll(() => server.close());

// So few times that most cases tie, and they do not follow the case numbers.
function oneOfFewTimes(day: string): fc.Arbitrary<Date> {
  return fc.integer({ min: 0, max: 2 }).map((ms) => new Date(Date.parse(day) + ms));
}

const sketches = fc.array(
  fc.record({
    createdAt: oneOfFewTimes('2026-05-01'),
    severity: fc.constantFrom(null, 'critical', 'high', 'medium', 'low'),
    rejectedAt: fc.option(oneOfFewTimes('2026-05-02'), { freq: 3 }),
    description: fc.constantFrom('A flat tyre, rear', 'A flat battery', 'A cracked mirror'),
  }),
  { minLength: 55, maxLength: 125, size: 'max' },
);

const RANK = { critical: 1, none: 2, high: 3, medium: 4, low: 5 };

/** Each case's place as a text that sorts, or null where the list leaves it out. */
const LISTS: Record<string, (state: CaseState) => string | null> = {
  'sort=priority': (state) => `${RANK[state.severity ?? 'none']} ${state.created_at}`,
  'sort=priority&status=open': (state) => (state.closed_at ? null : LISTS['sort=priority']!(state)),
  'sort=priority&q=flat': (state) =>
    state.description.includes('flat') ? LISTS['sort=priority']!(state) : null,
  'sort=age': (state) => state.created_at,
  'sort=newest': (state) => state.created_at,
  'sort=age&date=closed': (state) => state.closed_at,
  'sort=newest&date=closed': (state) => state.closed_at,
};

test('paging returns each case once and in order, under every sort, among ties', async () => {
  const property = fc.asyncProperty(sketches, async (drawn) => {
    const org = await makeOrganisation(server);
    const states = await storeCases(server, org, drawn);
    for (const [query, placeOf] of Object.entries(LISTS)) {
      const ascending = states
        .filter(placeOf)
        .map((state) => `${placeOf(state)} ${String(state.number).padStart(3, '0')}`)
        .sort()
        .map((place) => Number(place.slice(-3)));
      const expected = query.includes('newest') ? ascending.reverse() : ascending;
      expect(await numbers(org.handler, query), query).toEqual(expected);
    }
  });
  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});
