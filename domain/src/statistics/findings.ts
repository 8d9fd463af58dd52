import type { CaseFilters } from '../cases/query';
import { PRIORITY_ORDER } from '../cases/queue';
import { SEVERITIES, type Severity } from '../cases/severity';
import { groupsByDepot, stageShares, type DepotGroups, type StageShare } from './depot-figures';
import { total, type Proportion } from './exact-test';
import {
  against,
  canCompare,
  findOutliers,
  MIN_CASES_TO_COMPARE,
  opposedCases,
  pool,
  without,
  type Sample,
} from './outliers';
import type { FairnessGroup } from './statistics';
import { sum } from './sum';

export type Matter = 'late' | 'unrated' | 'rejected';
/** The cases of one severity, where null is unrated, or all of them. */
export type SeverityScope = Severity | null | 'all';

/** Something in the period that a manager should look into. */
export interface Finding {
  matter: Matter;
  /** Null when it is true of the fleet. */
  depot: Pick<DepotGroups, 'id' | 'name'> | null;
  severity: SeverityScope;
  /** All cases in its scope, those of them that went wrong, and the late ones that are still open. */
  counts: { cases: number; wrong: number; open: number };
  /** How many would have gone wrong at the rate of the depots that do not stand out. Null if nothing was compared. */
  comparison: { expected: number; othersStandOut: boolean } | null;
  /** The stage that took the most of the late cases' time. */
  stage: StageShare | null;
}

interface Rule {
  /** A depot's cases of one severity, given with all its groups. */
  proportion(group: FairnessGroup | undefined, severity: Severity | null, all: FairnessGroup[]): Proportion;
  /** Each scope's part of the chance of naming a depot in an equal fleet. All parts come to less than 1 in 10. */
  risks: [SeverityScope, number][];
  minShareApart: number;
  /** Whether these cases have gone wrong so often that no comparison is needed. */
  exceedsLimit(proportion: Proportion): boolean;
  filters: CaseFilters;
}

const NONE: Proportion = { wrong: 0, of: 0 };

const RULES: Record<Matter, Rule> = {
  late: {
    proportion: (group) =>
      group ? { wrong: group.missed_count, of: group.missed_count + group.met_count } : NONE,
    risks: [...SEVERITIES.map((severity): [Severity, number] => [severity, 0.005]), ['all', 0.055]],
    minShareApart: 0.1,
    exceedsLimit: ({ wrong, of }) => wrong >= MIN_CASES_TO_COMPARE && wrong > of / 2,
    filters: { deadline: 'missed' },
  },
  unrated: {
    proportion(group, severity, all) {
      if (severity !== null) return NONE;
      const open = group ? group.count - group.resolved_count - group.rejected_count : 0;
      const wrong = group?.needs_triage_count ?? 0;
      return { wrong, of: caseCount(all) - open + wrong };
    },
    risks: [['all', 0.005]],
    minShareApart: 0,
    exceedsLimit: ({ wrong }) => wrong >= MIN_CASES_TO_COMPARE,
    filters: { flag: 'needs_triage' },
  },
  rejected: {
    // Any case could have been rejected before it was rated, so those are set against all of the depot's.
    proportion: (group, severity, all) => ({
      wrong: group?.rejected_count ?? 0,
      of: severity === null ? caseCount(all) : (group?.count ?? 0),
    }),
    risks: [
      ...PRIORITY_ORDER.map((severity): [Severity | null, number] => [severity, 0.0015]),
      ['all', 0.0075],
    ],
    minShareApart: 0.1,
    exceedsLimit: () => false,
    filters: { status: ['rejected'] },
  },
};

/** For each matter the fleet's findings, and then the depots with the most cases too many. */
export function findingsIn(groups: FairnessGroup[]): Finding[] {
  const depots = groupsByDepot(groups);
  return (Object.keys(RULES) as Matter[]).flatMap((matter) => {
    const candidates = [...comparedDepots(matter, depots), ...uncomparedDepots(matter, depots)];
    const named = candidates.filter(
      (finding) => finding === candidates.find(({ depot }) => depot?.id === finding.depot?.id),
    );
    const excess = ({ counts, comparison }: Finding): number => counts.wrong - (comparison?.expected ?? 0);
    return [...fleetFindings(matter, depots, named), ...named.sort((a, b) => excess(b) - excess(a))];
  });
}

/** The filters that list one of a finding's counts, within the period. */
export function findingFilters(
  { matter, depot, severity }: Finding,
  count: keyof Finding['counts'],
): CaseFilters {
  return {
    depot: depot?.id,
    severity: severity === 'all' ? undefined : [severity ?? 'none'],
    duplicate: false,
    ...(count !== 'cases' && RULES[matter].filters),
    ...(count === 'open' && { status: ['open'] }),
  };
}

export interface LeftOut {
  depot: DepotGroups;
  /** Empty when it is the whole depot. */
  severities: Severity[];
}

/** The depots, and the severities at a depot, with too few met and missed deadlines on one side to compare. */
export function leftOutOfComparison(groups: FairnessGroup[]): LeftOut[] {
  const samples = samplesOf('late', 'all', groupsByDepot(groups));
  const everyone = pool(samples);
  return samples.flatMap(({ depot, ...sample }) => {
    const strata = against(sample, without(everyone, sample));
    if (!canCompare(strata)) return [{ depot, severities: [] }];
    const severities = SEVERITIES.filter((severity) => {
      const { own, others } = strata[PRIORITY_ORDER.indexOf(severity)]!;
      return others.of < Math.min(own.of, MIN_CASES_TO_COMPARE);
    });
    return severities.length > 0 ? [{ depot, severities }] : [];
  });
}

/** The clearest gap first. */
function comparedDepots(matter: Matter, depots: DepotGroups[]): Finding[] {
  return RULES[matter].risks
    .flatMap(([scope, risk]) =>
      findOutliers(samplesOf(matter, scope, depots), risk).map((outlier, _, all) => ({
        ...outlier,
        scope,
        othersStandOut: all.length > 1,
      })),
    )
    .sort((a, b) => a.pValue - b.pValue)
    .map(({ sample: { depot }, scope, expected, othersStandOut }) => ({
      ...describe(matter, scope, depot.groups, depot),
      comparison: { expected, othersStandOut },
    }));
}

/** A depot over the limit is named although the others have too few such cases to prove a gap. The worst first. */
function uncomparedDepots(matter: Matter, depots: DepotGroups[]): Finding[] {
  const { risks, exceedsLimit } = RULES[matter];
  return risks
    .flatMap(([scope]) => {
      const samples = samplesOf(matter, scope, depots);
      const everyone = pool(samples);
      const isAlone = (sample: Sample): boolean =>
        matter === 'unrated'
          ? total(without(everyone, sample)).wrong === 0
          : opposedCases(against(sample, without(everyone, sample))).others < MIN_CASES_TO_COMPARE;
      return samples
        .filter((sample) => exceedsLimit(total(sample.proportions)) && isAlone(sample))
        .map(({ depot }) => describe(matter, scope, depot.groups, depot));
    })
    .sort((a, b) => b.counts.wrong - a.counts.wrong);
}

/** Figures over the limit that the named depots do not explain. */
function fleetFindings(matter: Matter, depots: DepotGroups[], named: Finding[]): Finding[] {
  const { risks, exceedsLimit } = RULES[matter];
  const unnamed = depots.filter(({ id }) => !named.some(({ depot }) => depot?.id === id));
  const scopes = risks
    .map(([scope]) => scope)
    .filter((scope) =>
      [depots, unnamed].every((some) => exceedsLimit(total(pool(samplesOf(matter, scope, some))))),
    );
  const groups = depots.flatMap((depot) => depot.groups);
  return (scopes.includes('all') ? ['all' as const] : scopes).map((scope) =>
    describe(matter, scope, groups, null),
  );
}

function describe(
  matter: Matter,
  scope: SeverityScope,
  all: FairnessGroup[],
  depot: DepotGroups | null,
): Finding {
  const groups = all.filter(({ severity }) => scope === 'all' || severity === scope);
  const [first, ...others] = new Set(groups.map(({ severity }) => severity));
  const late = matter === 'late' ? groups : [];
  return {
    matter,
    depot: depot && { id: depot.id, name: depot.name },
    severity: others.length === 0 && first !== undefined ? first : scope,
    counts: {
      cases: caseCount(groups),
      wrong: sum(groups, (group) => RULES[matter].proportion(group, group.severity, []).wrong),
      open: sum(late, ({ overdue_count }) => overdue_count),
    },
    comparison: null,
    stage: stageShares(late).sort((a, b) => b.percent - a.percent)[0] ?? null,
  };
}

function samplesOf(
  matter: Matter,
  scope: SeverityScope,
  depots: DepotGroups[],
): (Sample & { depot: DepotGroups })[] {
  const { proportion, minShareApart } = RULES[matter];
  return depots.map((depot) => {
    const proportions = (scope === 'all' ? PRIORITY_ORDER : [scope]).map((severity) =>
      proportion(
        depot.groups.find((group) => group.severity === severity),
        severity,
        depot.groups,
      ),
    );
    return {
      depot,
      proportions,
      minGap: minShareApart * Math.min(total(proportions).of, caseCount(depot.groups)),
    };
  });
}

function caseCount(groups: FairnessGroup[]): number {
  return sum(groups, ({ count }) => count);
}
