import {
  findingsIn,
  groupsByDepot,
  leftOutOfComparison,
  type FairnessGroup,
  type Finding,
  type LeftOut,
} from '@vehicle-cases/domain';

/** What can be said of the organisation, or of one depot. */
export interface Verdict {
  findings: Finding[];
  /** Whether anything was compared, so that finding nothing says something. */
  compared: boolean;
  leftOut: LeftOut[];
  /** Whether there are unrated cases, which can neither meet nor miss a deadline. */
  hasUnrated: boolean;
}

/** A depot is judged beside all the others, and what is true of the fleet concerns it too. */
export function verdictOn(groups: FairnessGroup[], depotId?: string): Verdict {
  const concerns = (depot: { id: string } | null): boolean => !depotId || !depot || depot.id === depotId;
  const depots = groupsByDepot(groups).filter(concerns);
  const leftOut = leftOutOfComparison(groups).filter(({ depot }) => concerns(depot));
  return {
    findings: findingsIn(groups).filter(({ depot }) => concerns(depot)),
    compared: leftOut.filter(({ severities }) => severities.length === 0).length < depots.length,
    leftOut,
    hasUnrated: depots.some((depot) => depot.groups.some(({ severity }) => severity === null)),
  };
}
