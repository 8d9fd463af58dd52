import {
  byAge,
  byPriority,
  flagOfRating,
  queuePlace,
  type Actor,
  type CaseAction,
  type CaseRow,
  type FullCase,
  type MessageKey,
  type Severity,
} from '@vehicle-cases/domain';
import { actionBlocker, casesPassedOver } from '../cases/action-form';

export const MOST_SELECTED = 200;

export const BULK_FLAGS = ['out_of_turn', 'self_promoted', 'under_rated', 'downgraded'] as const;
type BulkFlag = (typeof BULK_FLAGS)[number];

export type BulkChoice = { type: 'assign'; to: string } | { type: 'set_severity'; to: Severity };

export interface SelectedCase {
  id: string;
  /** What its row showed. Null when it is to be taken as it now is. */
  shown: string | null;
}

/** A selected case as it was read for the review. That version is the one that its action is sent against. */
export interface ReviewedCase {
  item: FullCase;
  /** Whether it differs from the row that was selected. */
  changed: boolean;
}

interface PlannedStep {
  item: FullCase;
  action: CaseAction;
  flags: BulkFlag[];
  passedOver: number;
}

export interface BulkPlan {
  /** In the order in which they must be sent. */
  steps: PlannedStep[];
  leftOut: { item: FullCase; reason: MessageKey }[];
  unchanged: FullCase[];
}

export function selectedCase(row: CaseRow): SelectedCase {
  const { id, status, severity, assignee_id, vehicle_id, category_id, depot_id, off_road } = row;
  return { id, shown: [status, severity, assignee_id, vehicle_id, category_id, depot_id, off_road].join() };
}

/** What would be sent for each case, and what that would record. */
export function planBulk(cases: ReviewedCase[], choice: BulkChoice, actor: Actor, now: Date): BulkPlan {
  const leftOut: BulkPlan['leftOut'] = [];
  const unchanged: FullCase[] = [];
  const wanted: FullCase[] = [];
  for (const { item, changed } of cases) {
    const reason = changed ? 'stale' : actionBlocker(item, choice.type, actor, now);
    if (choice.to === (choice.type === 'assign' ? item.assignee_id : item.severity)) unchanged.push(item);
    else if (reason) leftOut.push({ item, reason });
    else wanted.push(item);
  }
  const steps = choice.type === 'assign' ? assignments(wanted, choice.to, actor) : ratings(wanted, choice.to);
  return { steps, leftOut, unchanged };
}

/** In queue order, so that no case passes over another of the selection. */
function assignments(items: FullCase[], to: string, actor: Actor): PlannedStep[] {
  return [...items].sort(byPriority).map((item) => {
    const leavingToo = items.filter(({ status, depot_id }) => status === 'new' && depot_id === item.depot_id);
    const passedOver = Math.max(0, casesPassedOver(item) - queuePlace(item, leavingToo).passedOver);
    const flags: BulkFlag[] = passedOver > 0 ? ['out_of_turn'] : [];
    if (to === actor.id && item.would_self_promote) flags.push('self_promoted');
    const action = { ...against(item), type: 'assign', to, expected_passed_over: passedOver } as const;
    return { item, action, flags, passedOver };
  });
}

/** Oldest first, as they will stand at one severity, so that none moves past another only for a moment. */
function ratings(items: FullCase[], to: Severity): PlannedStep[] {
  return [...items].sort(byAge).map((item) => {
    const flag = flagOfRating(item, to);
    const flags = flag ? [flag] : [];
    return { item, action: { ...against(item), type: 'set_severity', to }, flags, passedOver: 0 };
  });
}

function against(item: FullCase): { expected_updated_at: string; text: null } {
  return { expected_updated_at: item.updated_at, text: null };
}
