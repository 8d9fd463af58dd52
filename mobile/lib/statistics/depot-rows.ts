import {
  expectedWrong,
  groupsByDepot,
  missedCount,
  sum,
  type DepotGroups,
  type FairnessGroup,
  type Finding,
  type Severity,
} from '@vehicle-cases/domain';
import { compareNames } from '../i18n';

export type Outcome = 'inTime' | 'late' | 'rejectedLate' | 'overdue';

/** A group's met deadlines, and its missed ones by where the case is now. An unrated case has no deadline. */
export function outcomesOf(group: FairnessGroup): { name: Outcome; count: number }[] {
  const late = group.severity === null ? 0 : group.resolved_count - group.met_count;
  const outcomes: { name: Outcome; count: number }[] = [
    { name: 'inTime', count: group.met_count },
    { name: 'late', count: late },
    { name: 'rejectedLate', count: group.missed_count - late - group.overdue_count },
    { name: 'overdue', count: group.overdue_count },
  ];
  return outcomes.filter(({ count }) => count > 0);
}

/** The groups of one severity: the chosen depot, then those with the most missed deadlines beyond the others' rate. */
export function latestFirst(groups: FairnessGroup[], depotId?: string): FairnessGroup[] {
  const [missed, met] = [missedCount(groups), sum(groups, ({ met_count }) => met_count)];
  const excess = ({ missed_count, met_count }: FairnessGroup): number => {
    const own = { wrong: missed_count, of: missed_count + met_count };
    const others = { wrong: missed - own.wrong, of: missed + met - own.of };
    return missed_count - expectedWrong([{ own, others }]);
  };
  return [...groups].sort(
    (a, b) =>
      Number(b.depot_id === depotId) - Number(a.depot_id === depotId) ||
      excess(b) - excess(a) ||
      b.needs_triage_count - a.needs_triage_count ||
      compareNames(a.depot_name, b.depot_name),
  );
}

/** The severity to show first: that of the leading finding, or the one with the most missed deadlines. */
export function firstSeverity(groups: FairnessGroup[], depotId?: string, lead?: Finding): Severity | null {
  if (lead?.matter === 'unrated') return null;
  if (lead && lead.severity !== 'all') return lead.severity;
  const own = groups.filter(({ depot_id }) => depot_id === (depotId ?? lead?.depot?.id));
  const [worst] = [...(own.length > 0 ? own : groups)].sort((a, b) => b.missed_count - a.missed_count);
  return worst?.severity ?? null;
}

/** The depots that have missed a deadline: the chosen one, then those that missed the most. */
export function depotsWithMissed(groups: FairnessGroup[], depotId?: string): DepotGroups[] {
  return groupsByDepot(groups)
    .filter((depot) => missedCount(depot.groups) > 0)
    .sort(
      (a, b) =>
        Number(b.id === depotId) - Number(a.id === depotId) ||
        missedCount(b.groups) - missedCount(a.groups) ||
        compareNames(a.name, b.name),
    );
}
