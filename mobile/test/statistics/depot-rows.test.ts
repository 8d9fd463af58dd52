import type { FairnessGroup } from '@vehicle-cases/domain';
import { latestFirst, outcomesOf } from '@/lib/statistics/depot-rows';
import { verdictOn } from '@/lib/statistics/verdict';

function group(depot: string, met_count: number, missed_count: number, more = {}): FairnessGroup {
  return {
    depot_id: depot,
    depot_name: depot,
    severity: 'high',
    count: met_count + missed_count,
    resolved_count: met_count + missed_count,
    rejected_count: 0,
    overdue_count: 0,
    needs_triage_count: 0,
    met_count,
    missed_count,
    missed_seconds: { queue: missed_count, not_started: 0, work: 0, waiting: 0 },
    ...more,
  } as FairnessGroup;
}

const GROUPS = [group('East', 40, 0), group('North', 0, 1), group('South', 0, 0), group('West', 10, 10)];

test('the rows begin with the most late cases too many, not with one unlucky case', () => {
  expect(latestFirst(GROUPS).map(({ depot_name }) => depot_name)).toEqual(['West', 'North', 'South', 'East']);
  expect(latestFirst(GROUPS, 'East')[0].depot_name).toBe('East');
});

test('missed deadlines are split by where the case is now', () => {
  const outcomes = outcomesOf(group('East', 1, 9, { resolved_count: 3, overdue_count: 4 }));
  expect(outcomes.map(({ name, count }) => `${name} ${count}`)).toEqual([
    'inTime 1',
    'late 2',
    'rejectedLate 3',
    'overdue 4',
  ]);
});

test('a depot with too few cases, or none, gets no all-clear from the others having been compared', () => {
  const compared = ['East', 'North', 'Nowhere'].map((depot) => verdictOn(GROUPS, depot).compared);
  expect(compared).toEqual([true, false, false]);
  expect(verdictOn(GROUPS).findings).toMatchObject([{ depot: { name: 'West' } }]);
});
