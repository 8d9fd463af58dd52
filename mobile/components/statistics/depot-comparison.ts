import { SEVERITIES, type FairnessGroup, type Severity } from '@vehicle-cases/domain';

/** With fewer cases than this, one bad day would make a depot stand out. */
export const MIN_CASES_TO_COMPARE = 5;
const MIN_POINTS_APART = 15;
const MIN_CASES_APART = 3;
const MIN_TIMES_LONGER = 1.5;
const MIN_SECONDS_APART = 30 * 60;

export const SEVERITY_GROUPS = [...SEVERITIES, null] as const;

export const MEASURES = [
  'within_sla_percent',
  'median_first_rating_seconds',
  'median_first_assignment_seconds',
  'rejected_percent',
] as const;
export type Measure = (typeof MEASURES)[number];

const STANDS_OUT: Record<Measure, (value: number, others: number, cases: number) => boolean> = {
  within_sla_percent: (value, others, cases) => sharesDiffer(others - value, cases),
  median_first_rating_seconds: waitsLonger,
  median_first_assignment_seconds: waitsLonger,
  rejected_percent: (value, others, cases) => sharesDiffer(value - others, cases),
};

/** A figure that is markedly worse than the median of the other depots. */
interface Gap {
  measure: Measure;
  value: number;
  others: number;
}

export interface ComparedDepot extends FairnessGroup {
  gaps: Gap[];
}

export interface Standout extends ComparedDepot {
  alsoAt: (Severity | null)[];
}

/** The depots of one severity: those that stand out first, then by the lowest share within SLA. */
export function compareDepots(groups: FairnessGroup[], severity: Severity | null): ComparedDepot[] {
  const depots = groups.filter((group) => group.severity === severity);
  return depots
    .map((depot) => ({ ...depot, gaps: gapsOf(depot, depots) }))
    .sort(
      (a, b) =>
        Number(b.gaps.length > 0) - Number(a.gaps.length > 0) ||
        (a.within_sla_percent ?? 101) - (b.within_sla_percent ?? 101) ||
        a.depot_name.localeCompare(b.depot_name),
    );
}

/** One for each depot that stands out, told by the severity where most of its cases are late. */
export function standouts(groups: FairnessGroup[], depotId?: string): Standout[] {
  const found = SEVERITY_GROUPS.flatMap((severity) => compareDepots(groups, severity)).filter(
    ({ gaps, depot_id }) => gaps.length > 0 && (depotId ?? depot_id) === depot_id,
  );
  return [...found]
    .sort((a, b) => lateness(b) - lateness(a))
    .filter(
      (depot, place, ranked) => ranked.findIndex(({ depot_id }) => depot_id === depot.depot_id) === place,
    )
    .map((depot) => ({
      ...depot,
      alsoAt: found
        .filter((other) => other !== depot && other.depot_id === depot.depot_id)
        .map(({ severity }) => severity),
    }));
}

/** Whether finding nothing means equal treatment, and not merely too few cases. */
export function canCompare(groups: FairnessGroup[], depotId?: string): boolean {
  return groups.some(
    (group) => (depotId ?? group.depot_id) === group.depot_id && peersOf(group, groups).length > 0,
  );
}

/** Late, although its cases are rated and given an owner about as soon as elsewhere. */
export function isLateAfterAssignment(depot: ComparedDepot): boolean {
  return isLate(depot) && !depot.gaps.some(({ measure }) => measure.endsWith('_seconds'));
}

export function isLate(depot: ComparedDepot): boolean {
  return lateness(depot) > 0;
}

/** Grows with the number of cases that would have been in time at another depot. */
function lateness({ gaps, count }: ComparedDepot): number {
  const gap = gaps.find(({ measure }) => measure === 'within_sla_percent');
  return gap ? count * (gap.others - gap.value) : 0;
}

function gapsOf(depot: FairnessGroup, groups: FairnessGroup[]): Gap[] {
  const peers = peersOf(depot, groups);
  return MEASURES.flatMap((measure) => {
    const value = depot[measure];
    const others = median(peers.flatMap((peer) => peer[measure] ?? []));
    return value !== null && others !== null && STANDS_OUT[measure](value, others, depot.count)
      ? [{ measure, value, others }]
      : [];
  });
}

function peersOf(depot: FairnessGroup, groups: FairnessGroup[]): FairnessGroup[] {
  if (depot.count < MIN_CASES_TO_COMPARE) return [];
  return groups.filter(
    (peer) =>
      peer.severity === depot.severity &&
      peer.depot_id !== depot.depot_id &&
      peer.count >= MIN_CASES_TO_COMPARE,
  );
}

function sharesDiffer(points: number, cases: number): boolean {
  return points >= MIN_POINTS_APART && (points * cases) / 100 >= MIN_CASES_APART;
}

function waitsLonger(seconds: number, others: number): boolean {
  return seconds >= MIN_TIMES_LONGER * others && seconds - others >= MIN_SECONDS_APART;
}

function median(values: number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const below = sorted[Math.floor((sorted.length - 1) / 2)];
  const above = sorted[Math.floor(sorted.length / 2)];
  return below === undefined || above === undefined ? null : (below + above) / 2;
}
