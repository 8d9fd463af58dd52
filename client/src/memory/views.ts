import {
  can,
  canSeeCase,
  isActiveStaff,
  presentCase,
  queuePlace,
  refusal,
  suggestedSeverity,
  type CaseRow,
  type CaseState,
  type FullCase,
} from '@vehicle-cases/domain';
import { findById, getById } from './fleet';
import { refuse } from './refuse';
import { newCases, type MemoryCall } from './store';

export function visibleCase(call: MemoryCall, id: string): CaseState {
  const state = call.cases.get(id.toLowerCase());
  return state && canSeeCase(call.actor, state) ? state : refuse(refusal('not_found'));
}

export function caseRow({ fleet, actor, now }: MemoryCall, state: CaseState): CaseRow {
  const category = getById(fleet.categories, state.category_id);
  const assignee = findById(fleet.members, state.assignee_id);
  const names = {
    registration: getById(fleet.vehicles, state.vehicle_id).registration,
    depot_name: getById(fleet.depots, state.depot_id).name,
    category_name: category.name,
    category_kind: category.kind,
    reporter_name: getById(fleet.members, state.reporter_id).display_name,
    assignee_name: assignee?.display_name ?? null,
    assignee_is_active_staff: isActiveStaff(assignee),
  };
  return presentCase({ ...state, ...names }, { role: actor.role, now, sla: fleet.sla });
}

export function fullCase(call: MemoryCall, state: CaseState): FullCase {
  const { fleet, actor } = call;
  const row = caseRow(call, state);
  const { make, model } = getById(fleet.vehicles, state.vehicle_id);
  const place = state.status === 'new' ? queuePlace(state, newCases(call, state.depot_id)) : null;
  const nameOf = (id: string | null): string | null => findById(fleet.members, id)?.display_name ?? null;
  return {
    ...row,
    make,
    model,
    events: call.events
      .filter(({ case_id }) => case_id === state.id)
      .map((event) => ({
        ...event,
        actor_name: getById(fleet.members, event.actor_id).display_name,
        from_name: nameOf(event.from_value),
        to_name: nameOf(event.to_value),
      })),
    photos: [],
    suggested_severity: suggestedSeverity(row),
    queue_position: place?.position ?? null,
    would_pass_over: place && can(actor.role, 'handle_cases') ? place.passedOver : null,
    last_seq: state.last_seq,
    fingerprint: state.fingerprint,
  };
}
