import type { ActionType } from './action';
import type { Severity } from './severity';
import type { SlaHours } from './sla';

/** What the rules can need to know beyond the case itself. Facts are read under the case's lock. */
export interface Facts {
  sla: SlaHours;
  suggestedSeverity: Severity | null;
  /** How many cases a take or first assign would pass over. */
  passedOver: number;
  assigneeIsActiveStaff: boolean;
  /** About the member that an assign names. */
  targetIsActiveStaff: boolean;
}
export type FactName = keyof Facts;

/** Only these are read for an action, and its rule can use no others. */
export const ACTION_FACTS = {
  take: ['passedOver'],
  assign: ['passedOver', 'targetIsActiveStaff'],
  set_severity: ['sla', 'suggestedSeverity'],
  start: [],
  wait: [],
  resolve: [],
  reject: [],
  reopen: ['assigneeIsActiveStaff'],
  comment: [],
} as const satisfies Record<ActionType, readonly FactName[]>;

export type FactsFor<Type extends ActionType> = Pick<Facts, (typeof ACTION_FACTS)[Type][number]>;
