import {
  casesMovedPast,
  holdsAfterReopening,
  isActiveStaff,
  queuePlace,
  suggestedSeverity,
  type CaseAction,
  type CaseState,
  type Facts,
} from '@vehicle-cases/domain';
import { deadlineFor } from '@vehicle-cases/domain/deadline';
import { findById, getById } from './fleet';
import { duplicatesOf, newCases, type MemoryCall } from './store';

export function factsFor(call: MemoryCall, state: CaseState, action: CaseAction): Facts {
  const { members, vehicles, categories, depots } = call.fleet;
  const category_severity = getById(categories, state.category_id).suggested_severity ?? null;
  const main = action.type === 'duplicate' ? call.cases.get(action.to) : undefined;
  const { vehicle_id = null, category_id = null, depot_id = null } = action.type === 'correct' ? action : {};
  const duplicates = duplicatesOf(call, state);
  return {
    deadline:
      action.type === 'set_severity'
        ? deadlineFor(state.created_at, action.to, call.fleet, getById(depots, state.depot_id))
        : null,
    suggestedSeverity: suggestedSeverity({ ...state, category_severity }),
    passedOver: passedOver(call, state, action.type === 'reopen' ? action.off_road : undefined),
    movedPast:
      action.type === 'set_severity' ? casesMovedPast(state, action.to, newCases(call, state.depot_id)) : 0,
    assigneeIsActiveStaff: isActiveStaff(findById(members, state.assignee_id)),
    targetIsActiveStaff: action.type === 'assign' && isActiveStaff(findById(members, action.to)),
    mainCase: main?.vehicle_id === state.vehicle_id ? main : null,
    duplicates,
    hasDuplicates: duplicates.length > 0,
    correction: {
      vehicleDepotId: findById(vehicles, vehicle_id)?.depot_id ?? null,
      categoryExists: findById(categories, category_id) !== undefined,
      depotExists: findById(depots, depot_id) !== undefined,
    },
  };
}

/** What taking a New case would pass over, or reopening a closed one with this answer about its hold. */
export function passedOver(call: MemoryCall, state: CaseState, offRoad?: boolean): number {
  const off_road_since = holdsAfterReopening(state, offRoad) ? call.now.toISOString() : null;
  return queuePlace({ ...state, off_road_since }, newCases(call, state.depot_id)).passedOver;
}
