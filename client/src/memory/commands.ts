import {
  actionKey,
  byPriority,
  decide,
  decideNote,
  fieldRefusal,
  FULL_AT_EVENTS,
  isSelfPromotion,
  openCase,
  refusal,
  takeNextKey,
  type CaseAction,
  type CaseState,
  type EventContext,
  type NamedNote,
  type NewNote,
  type Report,
  type TakeNextRequest,
} from '@vehicle-cases/domain';
import { v4 as uuid } from 'uuid';
import { sha256 } from '../record/hash';
import { factsFor } from './facts';
import { findById } from './fleet';
import { refuse } from './refuse';
import { newCases, save, type MemoryCall } from './store';
import { namedNote, visibleCase } from './views';

export function fileReport(call: MemoryCall, report: Report): CaseState {
  const { fleet, cases, actor } = call;
  const earlier = [...cases.values()].find(
    ({ reporter_id, client_id }) => reporter_id === actor.id && client_id === report.client_id,
  );
  if (earlier) return earlier;
  const vehicle = findById(fleet.vehicles, report.vehicle_id) ?? unknownId('vehicle_id');
  if (!findById(fleet.categories, report.category_id)) unknownId('category_id');
  const filed = { ...report, number: cases.size + 1, depot_id: vehicle.depot_id };
  return save(call, openCase(fleet.org_id, filed, eventContext(call)));
}

export function act(call: MemoryCall, id: string, action: CaseAction): CaseState {
  const state = visibleCase(call, id);
  return perform(call, state, action, actionKey(state.id, action));
}

export function addNote(call: MemoryCall, id: string, request: NewNote): NamedNote {
  const state = visibleCase(call, id);
  const { client_id } = request;
  const earlier = call.notes.find(
    (note) => client_id && note.client_id === client_id && note.author_id === call.actor.id,
  );
  const count = call.notes.filter(({ case_id }) => case_id === state.id).length;
  const note = decideNote(state, request, { earlier, count }, eventContext(call));
  if ('refusal' in note) refuse(note.refusal);
  if (!earlier) call.notes.push({ ...note, client_id });
  return namedNote(call, note);
}

export function takeNext(call: MemoryCall, request: TakeNextRequest): CaseState | null {
  const { depot_id, client_id } = request;
  const key = takeNextKey(request);
  const receipt = call.receipts.get(receiptId(call, client_id));
  if (receipt)
    return receipt.key === key ? visibleCase(call, receipt.caseId) : refuse(refusal('client_id_reused'));
  if (depot_id && !findById(call.fleet.depots, depot_id)) unknownId('depot_id');
  const [first] = newCases(call, depot_id)
    .filter(({ last_seq }) => last_seq < FULL_AT_EVENTS)
    .sort(byPriority);
  if (!first) return null;
  if (request.expected_self_promotion === false && isSelfPromotion(first, call.actor.id))
    refuse(refusal('self_promotion'));
  return perform(
    call,
    first,
    { type: 'take', expected_updated_at: first.updated_at, text: null, client_id },
    key,
  );
}

function perform(call: MemoryCall, state: CaseState, action: CaseAction, key: string): CaseState {
  const receipt = call.receipts.get(receiptId(call, action.client_id));
  const clientId = receipt ? (receipt.key === key ? 'retry' : 'reused') : 'unused';
  const decision = decide(
    state,
    { action, facts: factsFor(call, state, action), clientId },
    eventContext(call),
  );
  if ('refusal' in decision) refuse(decision.refusal);
  if (action.client_id && decision.events.length > 0) {
    call.receipts.set(receiptId(call, action.client_id), { key, caseId: state.id });
  }
  for (const other of decision.others) save(call, other);
  if (decision.note) call.notes.push(decision.note);
  return save(call, decision);
}

function receiptId({ actor }: MemoryCall, clientId: string | null | undefined): string {
  return `${actor.id} ${clientId}`;
}

function unknownId(field: string): never {
  return refuse(fieldRefusal({ [field]: 'unknown_id' }));
}

function eventContext({ actor, now }: MemoryCall): EventContext {
  return { actor, now, newId: () => uuid(), sha256 };
}
