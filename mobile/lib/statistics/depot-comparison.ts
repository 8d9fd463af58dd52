import type { FairnessGroup } from '@vehicle-cases/domain';
import { compareNames } from '../i18n';
import { evidence, expectedWrong, total, type Match, type Tally } from './excess';
import { sum } from './sum';

const MIN_CASES_TO_COMPARE = 5;
const MIN_CASES_APART = 3;
const MIN_SHARE_APART = 0.15;
/** The evidence needed for each depot looked at, since among many depots some are always unlucky. */
const ODDS_FOR_EACH_DEPOT = 20;

const MATTERS = ['late', 'rejected'] as const;
type Matter = (typeof MATTERS)[number];

// An open case that is not yet overdue may still go either way, so it is not counted.
const TALLY: Record<Matter, (group: FairnessGroup) => Tally> = {
  late: (group) => ({ wrong: lateCount(group), of: lateCount(group) + group.within_sla_count }),
  rejected: (group) => ({ wrong: group.rejected_count, of: group.count }),
};

/** A depot with clearly more late or rejected cases than the same severities have elsewhere. */
export interface Outlier {
  matter: Matter;
  depot: Pick<FairnessGroup, 'depot_id' | 'depot_name'>;
  /** All of the depot's groups, or the one severity where the gap is clearest. */
  groups: FairnessGroup[];
  wrong: number;
  expected: number;
  evidence: number;
}

/** An unrated case has no deadline to miss. */
export function resolvedLateCount({ severity, resolved_count, within_sla_count }: FairnessGroup): number {
  return severity === null ? 0 : resolved_count - within_sla_count;
}

export function lateCount(group: FairnessGroup): number {
  return resolvedLateCount(group) + group.overdue_count;
}

/** Late depots come first, and the one with the most cases too many leads. */
export function findOutliers(all: FairnessGroup[]): Outlier[] {
  const depots = byDepot(all);
  const needed = Math.log(ODDS_FOR_EACH_DEPOT * depots.length);
  return MATTERS.flatMap((matter) =>
    depots
      .flatMap((groups) =>
        [...groups.map((group) => [group]), groups]
          .flatMap((scope) => significantGap(matter, scope, all))
          .filter((gap) => gap.evidence >= needed)
          .sort((a, b) => b.evidence - a.evidence)
          .slice(0, 1),
      )
      .sort((a, b) => b.wrong - b.expected - (a.wrong - a.expected)),
  );
}

/** Whether there are enough cases for finding nothing to mean anything. */
export function canCompare(all: FairnessGroup[], depotId?: string): boolean {
  const groups = all.filter(({ depot_id }) => (depotId ?? depot_id) === depot_id);
  return byDepot(groups).some((own) => areEnough(matchesOf('late', own, all)));
}

/** The depots of one severity, led by the one with the most late cases beyond the others' rate. */
export function latestFirst(groups: FairnessGroup[]): FairnessGroup[] {
  return groups
    .map((group) => ({ group, excess: lateCount(group) - expectedWrong(matchesOf('late', [group], groups)) }))
    .sort((a, b) => b.excess - a.excess || compareNames(a.group.depot_name, b.group.depot_name))
    .map(({ group }) => group);
}

function significantGap(matter: Matter, groups: FairnessGroup[], all: FairnessGroup[]): Outlier[] {
  const [depot] = groups;
  const matches = matchesOf(matter, groups, all);
  const { wrong, of } = total(matches.map(({ own }) => own));
  const expected = expectedWrong(matches);
  const marked = wrong - expected >= Math.max(MIN_CASES_APART, MIN_SHARE_APART * of);
  return depot && marked && areEnough(matches)
    ? [{ matter, depot, groups, wrong, expected, evidence: evidence(matches) }]
    : [];
}

function matchesOf(matter: Matter, groups: FairnessGroup[], all: FairnessGroup[]): Match[] {
  return groups
    .map((group) => {
      const peers = all.filter((peer) => peer.severity === group.severity && peer !== group);
      return { own: TALLY[matter](group), others: total(peers.map(TALLY[matter])) };
    })
    .filter(({ own }) => own.of > 0);
}

function areEnough(matches: Match[]): boolean {
  const opposed = matches.filter(({ others }) => others.of > 0);
  const sides = [sum(opposed, ({ own }) => own.of), sum(opposed, ({ others }) => others.of)];
  return Math.min(...sides) >= MIN_CASES_TO_COMPARE;
}

function byDepot(all: FairnessGroup[]): FairnessGroup[][] {
  const ids = [...new Set(all.map(({ depot_id }) => depot_id))];
  return ids.map((id) => all.filter(({ depot_id }) => depot_id === id));
}
