import type { CaseEvent } from '../cases/event';
import type { LastingFlag } from '../cases/flags';
import { stageTimes, withStatus, type StageTimes, type StatusHistory } from '../cases/stages';
import type { CaseState } from '../cases/state';
import { isClosed } from '../cases/status';

/** The part of a case's row that exists so that statistics need not read its events. */
export interface CaseFigures extends StageTimes {
  /** Kept because a new rating moves the deadline, and the stages are then measured again. */
  status_history: StatusHistory;
  /** Its first assignee, if they took it themselves. */
  taken_by: string | null;
  closed_by: string | null;
  /** The first time that each member raised each lasting flag. */
  raised_flags: { flag: LastingFlag; member_id: string; raised_at: string }[];
  last_flagged_at: string | null;
}

export const FIGURES_OF_NEW_CASE: CaseFigures = {
  status_history: [['new', 0]],
  queue_ms: 0,
  not_started_ms: 0,
  work_ms: 0,
  waiting_ms: 0,
  taken_by: null,
  closed_by: null,
  raised_flags: [],
  last_flagged_at: null,
};

export const FIGURE_FIELDS = Object.keys(FIGURES_OF_NEW_CASE) as (keyof CaseFigures)[];

export function figuresChangedBy(
  state: CaseState,
  event: CaseEvent,
  raised: LastingFlag[],
): Partial<CaseFigures> {
  return { ...progressAfter(state, event), ...flagsAfter(state, event, raised) };
}

function progressAfter(state: CaseState, event: CaseEvent): Partial<CaseFigures> {
  const sinceReport = (time: string | null): number =>
    time === null ? 0 : Date.parse(time) - Date.parse(state.created_at);
  switch (event.type) {
    case 'assigned':
      return state.assignee_id === null && event.to_value === event.actor_id
        ? { taken_by: event.actor_id }
        : {};
    case 'severity_set':
      return stageTimes(state.status_history, sinceReport(event.details.to_due_at));
    case 'status_changed':
    case 'reopened': {
      const status_history = withStatus(state.status_history, event.to_value, sinceReport(event.created_at));
      return {
        status_history,
        ...stageTimes(status_history, sinceReport(state.due_at)),
        closed_by: isClosed(event.to_value) ? event.actor_id : null,
      };
    }
    default:
      return {};
  }
}

function flagsAfter(
  { raised_flags, last_flagged_at }: CaseState,
  { actor_id: member_id, created_at: raised_at }: CaseEvent,
  raised: LastingFlag[],
): Partial<CaseFigures> {
  const added = raised
    .filter((flag) => !raised_flags.some((one) => one.flag === flag && one.member_id === member_id))
    .map((flag) => ({ flag, member_id, raised_at }));
  if (added.length === 0) return {};
  return {
    raised_flags: [...raised_flags, ...added],
    last_flagged_at: last_flagged_at && last_flagged_at > raised_at ? last_flagged_at : raised_at,
  };
}
