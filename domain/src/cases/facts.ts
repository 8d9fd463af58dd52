import type { ActionType } from './action';
import type { Severity } from './severity';
import type { Deadline } from './sla';
import type { CaseState } from './state';

/** What the rules can need to know beyond the case itself. Facts are read under the case's lock. */
export interface Facts {
  /** What the severity that a rating names would give, at the case's depot. Null for other actions. */
  deadline: Deadline | null;
  /** Read only for a case that is unrated or New. */
  suggestedSeverity: Severity | null;
  /** The `queuePlace` count of a case that has never had an assignee, with the hold that the action leaves it. */
  passedOver: number;
  /** The `casesMovedPast` count of a rating. */
  movedPast: number;
  assigneeIsActiveStaff: boolean;
  /** About the member that an assign names. */
  targetIsActiveStaff: boolean;
  /** The case that a duplicate names, locked. Null unless it is on the same vehicle. */
  mainCase: CaseState | null;
  /** The cases that are marked as duplicates of this one, locked. */
  duplicates: CaseState[];
  hasDuplicates: boolean;
  /** The depot of the vehicle that a correction names, and whether its other ids exist. */
  correction: { vehicleDepotId: string | null; categoryExists: boolean; depotExists: boolean };
}
export type FactName = keyof Facts;

/** Only these are read for an action, and its rule can use no others. */
export const ACTION_FACTS = {
  take: ['passedOver'],
  assign: ['passedOver', 'targetIsActiveStaff'],
  set_severity: ['deadline', 'suggestedSeverity', 'movedPast'],
  start: [],
  wait: [],
  resolve: ['duplicates'],
  reject: ['duplicates'],
  reopen: ['assigneeIsActiveStaff', 'passedOver', 'duplicates'],
  comment: [],
  set_off_road: [],
  correct: ['correction', 'hasDuplicates'],
  duplicate: ['mainCase', 'duplicates'],
  hand_back: [],
} as const satisfies Record<ActionType, readonly FactName[]>;

export type FactsFor<Type extends ActionType> = Pick<Facts, (typeof ACTION_FACTS)[Type][number]>;
