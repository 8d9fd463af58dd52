import {
  can,
  canSeeCase,
  isActiveStaff,
  presentCase,
  presentFullCase,
  queuePlace,
  refusal,
  withPresentNames,
  type CaseEvent,
  type CaseExtras,
  type CaseNote,
  type CaseRow,
  type CaseState,
  type FullCase,
  type NamedCase,
  type NamedNote,
  type TimelineEvent,
  type Viewpoint,
} from '@vehicle-cases/domain';
import { localDate } from '@vehicle-cases/domain/calendar';
import { deadlinesBySeverity } from '@vehicle-cases/domain/deadline';
import { passedOver } from './facts';
import { findById, getById } from './fleet';
import { refuse } from './refuse';
import { duplicatesOf, newCases, type MemoryCall } from './store';

export function visibleCase(call: MemoryCall, id: string): CaseState {
  const state = call.cases.get(id.toLowerCase());
  return state && canSeeCase(call.actor, state) ? state : refuse(refusal('not_found'));
}

export function caseRow(call: MemoryCall, state: CaseState): CaseRow {
  const queue_position = can(call.actor.role, 'see_all_cases') ? null : queuePosition(call, state);
  return presentCase({ ...namedCase(call, state), queue_position }, viewpoint(call));
}

export function fullCase(call: MemoryCall, state: CaseState): FullCase {
  const { fleet, actor } = call;
  const { make, model, active } = getById(fleet.vehicles, state.vehicle_id);
  const named = namedCase(call, state);
  const source = {
    ...state,
    ...named,
    // Nothing is renamed or erased in memory.
    registration_then: named.registration,
    depot_name_then: named.depot_name,
    category_name_then: named.category_name,
    make,
    model,
    vehicle_active: active,
    category_severity: getById(fleet.categories, state.category_id).suggested_severity ?? null,
    events: call.events.filter(({ case_id }) => case_id === state.id).map((event) => namedEvent(call, event)),
    photos: [],
    queue_position: queuePosition(call, state),
    passed_over: state.assignee_id === null ? passedOver(call, state) : null,
    passed_over_without_hold:
      state.assignee_id === null && state.hold_restorable ? passedOver(call, state, false) : null,
    staff: can(actor.role, 'handle_cases') ? staffExtras(call, state) : undefined,
  };
  return presentFullCase(source, actor, viewpoint(call));
}

export function namedNote({ fleet }: MemoryCall, stored: CaseNote & { client_id?: unknown }): NamedNote {
  const { client_id, ...note } = stored;
  const author_name = getById(fleet.members, note.author_id).display_name;
  return { ...note, author_name, author_name_then: author_name, erased: false, erases: null };
}

function viewpoint({ actor, now, fleet }: MemoryCall): Viewpoint {
  return {
    role: actor.role,
    now,
    today: localDate(now, fleet.time_zone),
    dateOf: (time) => localDate(new Date(time), fleet.time_zone),
    sla: fleet.sla,
  };
}

function queuePosition(call: MemoryCall, state: CaseState): number | null {
  return state.status === 'new' ? queuePlace(state, newCases(call, state.depot_id)).position : null;
}

function namedCase({ fleet }: MemoryCall, state: CaseState): NamedCase {
  const vehicle = getById(fleet.vehicles, state.vehicle_id);
  const category = getById(fleet.categories, state.category_id);
  const assignee = findById(fleet.members, state.assignee_id);
  return {
    ...state,
    registration: vehicle.registration,
    fleet_number: vehicle.fleet_number ?? null,
    depot_name: getById(fleet.depots, state.depot_id).name,
    category_name: category.name,
    category_kind: category.kind,
    reporter_name: getById(fleet.members, state.reporter_id).display_name,
    assignee_name: assignee?.display_name ?? null,
    assignee_is_active_staff: isActiveStaff(assignee),
    // Alerts are the server's alone.
    unread: false,
  };
}

function namedEvent(call: MemoryCall, event: CaseEvent): TimelineEvent {
  const nameOf = (id: string | null): string | null => findById(call.fleet.members, id)?.display_name ?? null;
  return withPresentNames({
    ...event,
    actor_name: getById(call.fleet.members, event.actor_id).display_name,
    from_name: nameOf(event.from_value),
    to_name: nameOf(event.to_value),
    names: event.type === 'corrected' ? fleetNames(call, [event.details.before, event.details.after]) : null,
  });
}

function fleetNames({ fleet }: MemoryCall, holders: object[]): Record<string, string> {
  const ids = holders.flatMap(Object.values);
  const vehicles = fleet.vehicles.map(({ id, registration }) => ({ id, name: registration }));
  const named = [...vehicles, ...fleet.categories, ...fleet.depots].filter(({ id }) => ids.includes(id));
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}

function staffExtras(call: MemoryCall, state: CaseState): CaseExtras['staff'] {
  const main = call.cases.get(state.duplicate_of ?? '');
  return {
    notes: call.notes.filter(({ case_id }) => case_id === state.id).map((note) => namedNote(call, note)),
    duplicates: duplicatesOf(call, state).map((duplicate) => {
      const { id, number, description, reporter_name, created_at, photo_count } = namedCase(call, duplicate);
      return { id, number, description, reporter_name, created_at, photo_count };
    }),
    deadlines: deadlinesBySeverity(state.created_at, call.fleet, getById(call.fleet.depots, state.depot_id)),
    main_case: main ? { id: main.id, number: main.number } : null,
    held_by_other_case: [...call.cases.values()].some(
      (other) =>
        other.id !== state.id && other.vehicle_id === state.vehicle_id && other.off_road_since !== null,
    ),
  };
}
