import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findingsIn, leftOutOfComparison, SEVERITIES, type FairnessGroup } from '../src';
import { pValue } from '../src/statistics/exact-test';

type Outcomes = Partial<Record<'inTime' | 'late' | 'overdue' | 'rejected' | 'open' | 'untriaged', number>>;

function group(name: string, severity: FairnessGroup['severity'], outcomes: Outcomes): FairnessGroup {
  const { inTime = 0, late = 0, overdue = 0, rejected = 0, open = 0, untriaged = 0 } = outcomes;
  return {
    depot_id: name,
    depot_name: name,
    severity,
    count: inTime + late + overdue + rejected + open + untriaged,
    resolved_count: inTime + late,
    rejected_count: rejected,
    overdue_count: overdue,
    needs_triage_count: untriaged,
    met_count: inTime,
    missed_count: late + overdue,
    missed_seconds: { queue: 0, not_started: 0, work: late + overdue, waiting: 0 },
  } as FairnessGroup;
}

function verdicts(groups: FairnessGroup[]): string[] {
  return findingsIn(groups).map(({ depot, matter, severity, counts, comparison }) => {
    const beside = comparison ? `for ${Math.round(comparison.expected)}` : 'uncompared';
    return `${depot?.name ?? 'Fleet'} ${matter} at ${severity}: ${counts.wrong} ${beside}`;
  });
}

function leftOut(groups: FairnessGroup[]): string[] {
  return leftOutOfComparison(groups).map(({ depot, severities }) => [depot.name, ...severities].join(' '));
}

const EAST = SEVERITIES.map((severity) => group('East', severity, { inTime: 18, late: 2 }));

describe('a depot is named', () => {
  test('when it is late with a few cases of every severity', () => {
    const west = SEVERITIES.map((severity) => group('West', severity, { late: 3 }));
    expect(verdicts([...EAST, ...west])).toEqual(['West late at all: 12 for 1']);
  });

  test('when it is late at one severity, however well the rest go', () => {
    const west = [group('West', 'critical', { late: 8 }), group('West', 'low', { inTime: 200 })];
    expect(verdicts([...EAST, ...west])).toEqual(['West late at critical: 8 for 1']);
  });

  test('when it leaves its late cases open, although every resolved one was in time', () => {
    expect(verdicts([...EAST, group('West', 'high', { inTime: 2, overdue: 10 })])).toEqual([
      'West late at high: 10 for 1',
    ]);
  });

  test('when it rejects more, after any depot that is late', () => {
    const others = [group('North', 'high', { inTime: 10, rejected: 12 }), group('West', 'low', { late: 9 })];
    expect(verdicts([...EAST, ...others])).toEqual([
      'West late at low: 9 for 1',
      'North rejected at high: 12 for 0',
    ]);
  });

  test('when it rejects cases unrated, and no other depot has an unrated case', () => {
    const west = [group('West', 'high', { inTime: 10 }), group('West', null, { rejected: 10 })];
    expect(verdicts([...EAST, ...west])).toEqual(['West rejected at null: 10 for 0']);
  });

  test('when it leaves cases unrated, however many others it has handled', () => {
    const west = [group('West', 'high', { inTime: 900, late: 100 }), group('West', null, { untriaged: 15 })];
    expect(verdicts([...EAST, ...west])).toEqual(['West unrated at all: 15 uncompared']);
  });

  test('without a comparison, when it misses most deadlines and the others have only a handful', () => {
    const groups = [group('East', 'high', { inTime: 4 }), group('West', 'high', { late: 40 })];
    expect(verdicts(groups)).toEqual(['West late at high: 40 uncompared']);
    expect(leftOut(groups)).toEqual(['East', 'West']);
  });

  test('with every other that is as late, while a third of the depots keep up', () => {
    const groups = Array.from({ length: 9 }, (_, place) =>
      group(`Depot ${place}`, 'high', place < 6 ? { late: 8, inTime: 2 } : { late: 1, inTime: 9 }),
    );
    expect(verdicts(groups)).toEqual(
      [0, 1, 2, 3, 4, 5].map((place) => `Depot ${place} late at high: 8 for 1`),
    );
  });
});

describe('a depot is not blamed', () => {
  test('for a share that rests on a few of its many cases, and is said to be left out', () => {
    const groups = [
      ...EAST,
      group('West', 'high', { late: 2, open: 40 }),
      group('North', 'high', { inTime: 9 }),
    ];
    expect(verdicts(groups)).toEqual([]);
    expect(leftOut(groups)).toEqual(['East critical medium low', 'West']);
  });

  test('for having more of a severity that is late everywhere, which is said of the fleet', () => {
    const groups = [
      group('East', 'critical', { inTime: 4, late: 6 }),
      group('East', 'low', { inTime: 200 }),
      group('West', 'critical', { inTime: 80, late: 120 }),
      group('West', 'low', { inTime: 10 }),
    ];
    expect(verdicts(groups)).toEqual(['Fleet late at critical: 126 uncompared']);
    expect(leftOut(groups)).toEqual([]);
  });

  test('for cases that have only just come in, or for a backlog that every depot has', () => {
    const rated = [...EAST, group('West', 'high', { inTime: 70, late: 8 })];
    expect(verdicts([...rated, group('West', null, { open: 30 })])).toEqual([]);
    const backlog = ['East', 'West'].map((name) => group(name, null, { untriaged: 6 }));
    expect(verdicts([...rated, ...backlog])).toEqual(['Fleet unrated at all: 12 uncompared']);
  });

  test('for a gap that is certain but small', () => {
    const groups = [
      group('East', 'high', { inTime: 9000, late: 1000 }),
      group('West', 'high', { inTime: 8500, late: 1500 }),
    ];
    expect(verdicts(groups)).toEqual([]);
  });

  test('for being ordinary beside one depot that is never late', () => {
    const usual = Array.from({ length: 9 }, (_, place) =>
      group(`Depot ${place}`, 'high', { inTime: 80, late: 20 }),
    );
    expect(verdicts([...usual, group('Best', 'high', { inTime: 100 })])).toEqual([]);
  });
});

describe('in 400 simulated fleets', () => {
  const FLEETS = 400;

  /** Each case is rated at random. The first depot has `firstRate` of missed deadlines, and the others `rate`. */
  function simulate(sizes: number[], rate: number, firstRate = rate): string[][] {
    const seeds = fc.sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 31 - 2 })), FLEETS);
    return seeds.map((seed) => {
      const random = (): number => (seed = (seed * 48_271) % (2 ** 31 - 1)) / (2 ** 31 - 1);
      const groups = sizes.flatMap((size, depot) => {
        const outcomes = [...SEVERITIES, null].map(() => ({ inTime: 0, late: 0, rejected: 0, untriaged: 0 }));
        for (let made = 0; made < size; made++) {
          const rated = outcomes[Math.floor(random() * 4)]!;
          const fate = random();
          if (fate < 0.02) outcomes[4]![fate < 0.01 ? 'untriaged' : 'rejected']++;
          else if (fate < 0.05) rated.rejected++;
          else rated[random() < (depot === 0 ? firstRate : rate) ? 'late' : 'inTime']++;
        }
        return outcomes.map((one, place) => group(`${depot}`, SEVERITIES[place] ?? null, one));
      });
      return findingsIn(groups.filter(({ count }) => count > 0)).flatMap(({ depot }) => depot?.name ?? []);
    });
  }

  const share = (fleets: string[][], has: (named: string[]) => boolean): number =>
    fleets.filter(has).length / FLEETS;
  const equal = (depots: number, cases: number): number[] => new Array(depots).fill(cases);

  test.each([
    ['2 depots of 100 cases', equal(2, 100), 0.2],
    ['3 depots of 20', equal(3, 20), 0.2],
    ['3 depots of 100', equal(3, 100), 0.2],
    ['3 depots of 100, half of them late', equal(3, 100), 0.5],
    ['10 depots of 10 to 400', [10, 15, 20, 30, 50, 80, 100, 150, 250, 400], 0.2],
    ['50 depots of 60', equal(50, 60), 0.2],
    ['50 depots of 60, half of them late', equal(50, 60), 0.5],
  ])('of %s that are all alike, fewer than 1 in 10 name a depot', (_, sizes, rate) => {
    expect(share(simulate(sizes, rate), (named) => named.length > 0)).toBeLessThan(0.1);
  });

  test.each([2, 3, 10, 50])(
    'of %i depots with 100 cases, 8 in 10 name the one that misses 40 in 100 where the others miss 20',
    (depots) => {
      const fleets = simulate(equal(depots, 100), 0.2, 0.4);
      expect(share(fleets, (named) => named.includes('0'))).toBeGreaterThanOrEqual(0.8);
      expect(share(fleets, (named) => named.some((name) => name !== '0'))).toBeLessThan(0.1);
    },
  );
});

describe('the exact test', () => {
  const stratum = (wrong: number, of: number, otherWrong: number, otherOf: number) => ({
    own: { wrong, of },
    others: { wrong: otherWrong, of: otherOf },
  });

  test('gives 1 in 70 for four of four against none of four', () => {
    expect(pValue([stratum(4, 4, 0, 4)])).toBeCloseTo(1 / 70, 12);
  });

  test('equals a count of every way in which the wrong cases could have fallen', () => {
    const side = fc.array(fc.boolean(), { maxLength: 3 });
    const bits = (mask: number): number => mask.toString(2).replaceAll('0', '').length;
    fc.assert(
      fc.property(fc.array(fc.tuple(side, side), { minLength: 1, maxLength: 3 }), (drawn) => {
        const wrong = (cases: boolean[]): number => cases.filter(Boolean).length;
        let ownCounts = [0];
        for (const [own, others] of drawn) {
          const ways = Array.from({ length: 2 ** (own.length + others.length) }, (_, mask) => mask)
            .filter((mask) => bits(mask) === wrong(own) + wrong(others))
            .map((mask) => bits(mask >> others.length));
          ownCounts = ownCounts.flatMap((before) => ways.map((count) => before + count));
        }
        const observed = wrong(drawn.flatMap(([own]) => own));
        const strata = drawn.map(([own, others]) =>
          stratum(wrong(own), own.length, wrong(others), others.length),
        );
        expect(pValue(strata)).toBeCloseTo(
          ownCounts.filter((count) => count >= observed).length / ownCounts.length,
          9,
        );
      }),
    );
  });
});
