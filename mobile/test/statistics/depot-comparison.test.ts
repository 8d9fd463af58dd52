import { SEVERITIES, type FairnessGroup } from '@vehicle-cases/domain';
import fc from 'fast-check';
import '../../../domain/test/seed';
import { canCompare, latestFirst, findOutliers } from '@/lib/statistics/depot-comparison';
import { evidence } from '@/lib/statistics/excess';

type Outcomes = Partial<Record<'inTime' | 'late' | 'overdue' | 'rejected' | 'open', number>>;

function group(name: string, severity: FairnessGroup['severity'], outcomes: Outcomes): FairnessGroup {
  const { inTime = 0, late = 0, overdue = 0, rejected = 0, open = 0 } = outcomes;
  const count = inTime + late + overdue + rejected + open;
  return {
    depot_id: name,
    depot_name: name,
    severity,
    count,
    resolved_count: inTime + late,
    within_sla_count: inTime,
    rejected_count: rejected,
    overdue_count: overdue,
    slow_start_count: 0,
    needs_triage_count: 0,
    met_count: inTime,
    missed_count: late + overdue,
    missed_seconds: { queue: 0, not_started: 0, work: 0, waiting: 0 },
    median_first_rating_seconds: 600,
    median_first_assignment_seconds: 3600,
    within_sla_percent: inTime + late > 0 ? (100 * inTime) / (inTime + late) : null,
    rejected_percent: (100 * rejected) / count,
  };
}

function verdicts(groups: FairnessGroup[]): string[] {
  return findOutliers(groups).map(({ depot, matter, groups: scope, wrong, expected }) => {
    const severities = scope.map(({ severity }) => severity).join('+');
    return `${depot.depot_name} ${matter} at ${severities}: ${wrong} for ${Math.round(expected)}`;
  });
}

const EAST = SEVERITIES.map((severity) => group('East', severity, { inTime: 18, late: 2 }));

describe('a depot stands out', () => {
  it('when it is late with a few cases of every severity', () => {
    const west = SEVERITIES.map((severity) => group('West', severity, { late: 3 }));
    expect(verdicts([...EAST, ...west])).toEqual(['West late at critical+high+medium+low: 12 for 1']);
  });

  it('when it is late at one severity, however well the rest go', () => {
    const west = [group('West', 'critical', { late: 8 }), group('West', 'low', { inTime: 200 })];
    expect(verdicts([...EAST, ...west])).toEqual(['West late at critical: 8 for 1']);
  });

  it('when it leaves its late cases open, although every resolved one was in time', () => {
    const west = group('West', 'high', { inTime: 2, overdue: 10 });
    expect(verdicts([...EAST, west])).toEqual(['West late at high: 10 for 1']);
  });

  it('when it rejects more, after any depot that is late', () => {
    const others = [group('North', 'high', { inTime: 10, rejected: 12 }), group('West', 'low', { late: 9 })];
    expect(verdicts([...EAST, ...others])).toEqual([
      'West late at low: 9 for 1',
      'North rejected at high: 12 for 0',
    ]);
  });
});

describe('a depot is not blamed', () => {
  it('for a share that rests on a few of its many cases', () => {
    const groups = [...EAST, group('West', 'high', { late: 2, open: 40 })];
    expect(verdicts(groups)).toEqual([]);
    expect(canCompare(groups, 'West')).toBe(false);
  });

  it('when the others have only a handful to set against it', () => {
    const groups = [group('East', 'high', { inTime: 4 }), group('West', 'high', { late: 40 })];
    expect(verdicts(groups)).toEqual([]);
    expect(canCompare(groups)).toBe(false);
  });

  it('for having more of a severity that is late everywhere', () => {
    const groups = [
      group('East', 'critical', { inTime: 5, late: 5 }),
      group('East', 'low', { inTime: 200 }),
      group('West', 'critical', { inTime: 100, late: 100 }),
      group('West', 'low', { inTime: 10 }),
    ];
    expect(verdicts(groups)).toEqual([]);
    expect(canCompare(groups)).toBe(true);
  });

  it('for unrated cases, which have no deadline', () => {
    const unrated = [group('East', null, { open: 20 }), group('West', null, { late: 30 })];
    expect(verdicts([...EAST, ...unrated, group('West', 'high', { inTime: 9, late: 1 })])).toEqual([]);
  });

  it('for a gap that is certain but small', () => {
    const groups = [
      group('East', 'high', { inTime: 9000, late: 1000 }),
      group('West', 'high', { inTime: 8500, late: 1500 }),
    ];
    expect(verdicts(groups)).toEqual([]);
  });

  it.each([3, 50])('for bad luck: fewer than 1 in 10 fleets of %i equal depots name one', (depots) => {
    const fate = fc.noBias(fc.nat(19));
    const outcomes = fc.array(fate, { minLength: 1, maxLength: 30, size: 'max' }).map((fates) => ({
      rejected: fates.filter((one) => one === 0).length,
      late: fates.filter((one) => one > 0 && one < 5).length,
      inTime: fates.filter((one) => one >= 5).length,
    }));
    const length = depots * SEVERITIES.length;
    const fleets = fc.sample(fc.noBias(fc.array(outcomes, { minLength: length, maxLength: length })), 100);
    const blamed = fleets.filter((fleet) => {
      const groups = fleet.map((one, place) => group(`Depot ${place >> 2}`, SEVERITIES[place % 4]!, one));
      return findOutliers(groups).length > 0;
    });
    expect(blamed.length).toBeLessThan(10);
  });
});

test('the evidence for five late cases against five in time is ten halvings', () => {
  expect(evidence([{ own: { wrong: 5, of: 5 }, others: { wrong: 0, of: 5 } }])).toBeCloseTo(10 * Math.LN2);
});

test('the rows begin with the most late cases too many, not with one unlucky case', () => {
  const groups = [
    group('East', 'high', { inTime: 40 }),
    group('North', 'high', { late: 1 }),
    group('South', 'high', { open: 3 }),
    group('West', 'high', { inTime: 10, overdue: 10 }),
  ];
  expect(latestFirst(groups).map(({ depot_name }) => depot_name)).toEqual(['West', 'North', 'South', 'East']);
});
