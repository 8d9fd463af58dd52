import type { Actor, CaseEvent, CaseNote, CaseState, Change } from '@vehicle-cases/domain';
import type { MemoryFleet } from './fleet';

/** All that the in-memory API holds. */
export interface MemoryStore {
  fleet: MemoryFleet;
  cases: Map<string, CaseState>;
  events: CaseEvent[];
  notes: (CaseNote & { client_id?: string | null })[];
  /** What each `client_id` of an action stood for, by member and `client_id`. */
  receipts: Map<string, { key: string; caseId: string }>;
}

/** One call: who makes it, and when. */
export interface MemoryCall extends MemoryStore {
  actor: Actor;
  now: Date;
}

export function save(store: MemoryStore, { state, events }: Change): CaseState {
  store.cases.set(state.id, state);
  store.events.push(...events);
  return state;
}

export function newCases({ cases }: MemoryStore, depotId?: string | null): CaseState[] {
  return [...cases.values()].filter(
    ({ status, depot_id }) => status === 'new' && depot_id === (depotId ?? depot_id),
  );
}

export function duplicatesOf({ cases }: MemoryStore, { id }: CaseState): CaseState[] {
  return [...cases.values()].filter(({ duplicate_of }) => duplicate_of === id);
}
