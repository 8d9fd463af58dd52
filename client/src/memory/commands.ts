import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  actionKey,
  byPriority,
  decide,
  fieldRefusal,
  isActiveStaff,
  openCase,
  queuePlace,
  refusal,
  suggestedSeverity,
  takeNextKey,
  type CaseAction,
  type CaseState,
  type EventContext,
  type Facts,
  type Report,
  type TakeNextRequest,
} from '@vehicle-cases/domain';
import { v4 as uuid } from 'uuid';
import { findById } from './fleet';
import { refuse } from './refuse';
import { newCases, save, type MemoryCall } from './store';
import { caseRow, visibleCase } from './views';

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
  const passedOver = queuePlace(state, newCases(call, state.depot_id)).passedOver;
  return perform(call, state, action, actionKey(state.id, action), passedOver);
}

export function takeNext(call: MemoryCall, request: TakeNextRequest): CaseState | null {
  const { depot_id, client_id } = request;
  const key = takeNextKey(request);
  const receipt = call.receipts.get(receiptId(call, client_id));
  if (receipt)
    return receipt.key === key ? visibleCase(call, receipt.caseId) : refuse(refusal('client_id_reused'));
  if (depot_id && !findById(call.fleet.depots, depot_id)) unknownId('depot_id');
  const [first] = newCases(call, depot_id).sort(byPriority);
  if (!first) return null;
  return perform(
    call,
    first,
    { type: 'take', expected_updated_at: first.updated_at, text: null, client_id },
    key,
    0,
  );
}

function perform(
  call: MemoryCall,
  state: CaseState,
  action: CaseAction,
  key: string,
  passedOver: number,
): CaseState {
  const { members, sla } = call.fleet;
  const receipt = call.receipts.get(receiptId(call, action.client_id));
  const clientId = receipt ? (receipt.key === key ? 'retry' : 'reused') : 'unused';
  const facts: Facts = {
    sla,
    passedOver,
    suggestedSeverity: suggestedSeverity(caseRow(call, state)),
    assigneeIsActiveStaff: isActiveStaff(findById(members, state.assignee_id)),
    targetIsActiveStaff: action.type === 'assign' && isActiveStaff(findById(members, action.to)),
  };
  const decision = decide(state, { action, facts, clientId }, eventContext(call));
  if ('refusal' in decision) refuse(decision.refusal);
  if (action.client_id && decision.events.length > 0) {
    call.receipts.set(receiptId(call, action.client_id), { key, caseId: state.id });
  }
  return save(call, decision);
}

function receiptId({ actor }: MemoryCall, clientId: string | null | undefined): string {
  return `${actor.id} ${clientId}`;
}

function unknownId(field: string): never {
  return refuse(fieldRefusal({ [field]: 'unknown_id' }));
}

function eventContext({ actor, now }: MemoryCall): EventContext {
  return { actor, now, newId: () => uuid(), sha256: (text) => bytesToHex(sha256(utf8ToBytes(text))) };
}
