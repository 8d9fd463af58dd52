import type { FairnessGroup } from '@vehicle-cases/domain';
import fc from 'fast-check';
import '../../../domain/test/seed';
import { canCompare, compareDepots, standouts } from '@/components/statistics/depot-comparison';

const HOUR = 3600;

function group(name: string, figures: Partial<FairnessGroup> = {}): FairnessGroup {
  return {
    depot_id: name,
    depot_name: name,
    severity: 'high',
    count: 20,
    median_first_rating_seconds: HOUR,
    median_first_assignment_seconds: 2 * HOUR,
    within_sla_percent: 90,
    rejected_percent: 5,
    ...figures,
  };
}

describe('comparing depots', () => {
  it('puts the late depot first and names the step where it loses time', () => {
    const late = group('West', { within_sla_percent: 40, median_first_assignment_seconds: 9 * HOUR });
    const [first, ...rest] = compareDepots(
      [group('East', { within_sla_percent: 80 }), group('North'), late],
      'high',
    );
    expect(first?.depot_name).toBe('West');
    expect(first?.gaps).toEqual([
      { measure: 'within_sla_percent', value: 40, others: 85 },
      { measure: 'median_first_assignment_seconds', value: 9 * HOUR, others: 2 * HOUR },
    ]);
    expect(rest.flatMap(({ gaps }) => gaps)).toEqual([]);
  });

  it('never compares across severities', () => {
    const groups = [group('East'), group('West', { severity: 'low', within_sla_percent: 10 })];
    expect(standouts(groups)).toEqual([]);
    expect(canCompare(groups)).toBe(false);
  });

  it('draws no conclusion from a handful of cases, on either side', () => {
    expect(standouts([group('East'), group('West', { count: 4, within_sla_percent: 0 })])).toEqual([]);
    expect(standouts([group('East', { count: 4 }), group('West', { within_sla_percent: 0 })])).toEqual([]);
  });

  it('needs a gap in a share to be worth three cases', () => {
    const rejecting = (count: number): FairnessGroup[] => [
      group('East'),
      group('West', { count, rejected_percent: 25 }),
    ];
    expect(standouts(rejecting(14))).toEqual([]);
    expect(standouts(rejecting(15))).toHaveLength(1);
  });

  it('ignores a wait that doubles but stays short, and a figure with no data', () => {
    const quick = group('East', { median_first_rating_seconds: 120 });
    const slower = group('West', { median_first_rating_seconds: 600, within_sla_percent: null });
    expect(standouts([quick, slower])).toEqual([]);
    expect(canCompare([quick, slower])).toBe(true);
  });

  it('lists a missed SLA before a graver depot that only rejects more', () => {
    const found = standouts([
      group('East', { severity: 'critical' }),
      group('West', { severity: 'critical', rejected_percent: 50 }),
      group('East', { severity: 'low', within_sla_percent: 20 }),
      group('West', { severity: 'low' }),
    ]);
    expect(found.map(({ depot_name, severity }) => `${depot_name} ${severity}`)).toEqual([
      'East low',
      'West critical',
    ]);
  });

  it('speaks of a depot once, at the severity where most of its cases are late', () => {
    const groups = [
      group('East', { severity: 'critical' }),
      group('West', { severity: 'critical', count: 5, within_sla_percent: 20 }),
      group('East', { severity: 'low' }),
      group('West', { severity: 'low', count: 40, within_sla_percent: 50 }),
    ];
    expect(standouts(groups)).toMatchObject([{ depot_name: 'West', severity: 'low', alsoAt: ['critical'] }]);
    expect(standouts(groups, 'East')).toEqual([]);
  });

  it('keeps each of up to 50 depots once, in an order that does not depend on the answer’s', () => {
    const shares = fc.array(fc.option(fc.nat(100)), { minLength: 1, maxLength: 50, size: 'max' });
    fc.assert(
      fc.property(shares, (percents) => {
        const groups = percents.map((share, index) => group(`Depot ${index}`, { within_sla_percent: share }));
        const compared = compareDepots(groups, 'high');
        expect(compared.map(({ depot_id }) => depot_id).sort()).toEqual(
          groups.map(({ depot_id }) => depot_id).sort(),
        );
        expect(compareDepots([...groups].reverse(), 'high')).toEqual(compared);
      }),
    );
  });
});
