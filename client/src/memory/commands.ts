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
  type Circumstances,
  type Pen,
  type Report,
  type TakeNextRequest,
} from '@vehicle-cases/domain';
import { v4 as uuid } from 'uuid';
import { findById } from './fleet';
import { refuse } from './refuse';
import { newCases, save, type Visit } from './store';
import { caseRow, visibleCase } from './views';

export function fileReport(visit: Visit, report: Report): CaseState {
  const { fleet, cases, actor } = visit;
  const earlier = [...cases.values()].find(
    ({ reporter_id, client_id }) => reporter_id === actor.id && client_id === report.client_id,
  );
  if (earlier) return earlier;
  const vehicle = findById(fleet.vehicles, report.vehicle_id) ?? unknownId('vehicle_id');
  if (!findById(fleet.categories, report.category_id)) unknownId('category_id');
  const filed = { ...report, number: cases.size + 1, depot_id: vehicle.depot_id };
  return save(visit, openCase(fleet.org_id, filed, pen(visit)));
}

export function act(visit: Visit, id: string, action: CaseAction): CaseState {
  const state = visibleCase(visit, id);
  const passedOver = queuePlace(state, newCases(visit, state.depot_id)).passedOver;
  return perform(visit, state, action, actionKey(state.id, action), passedOver);
}

export function takeNext(visit: Visit, request: TakeNextRequest): CaseState | null {
  const { depot_id, client_id } = request;
  const key = takeNextKey(request);
  const receipt = visit.receipts.get(receiptId(visit, client_id));
  if (receipt)
    return receipt.key === key ? visibleCase(visit, receipt.caseId) : refuse(refusal('client_id_reused'));
  if (depot_id && !findById(visit.fleet.depots, depot_id)) unknownId('depot_id');
  const [first] = newCases(visit, depot_id).sort(byPriority);
  if (!first) return null;
  return perform(
    visit,
    first,
    { type: 'take', expected_updated_at: first.updated_at, text: null, client_id },
    key,
    0,
  );
}

function perform(
  visit: Visit,
  state: CaseState,
  action: CaseAction,
  key: string,
  passedOver: number,
): CaseState {
  const { members, sla } = visit.fleet;
  const receipt = visit.receipts.get(receiptId(visit, action.client_id));
  const circumstances: Circumstances = {
    sla,
    passedOver,
    suggestedSeverity: suggestedSeverity(caseRow(visit, state)),
    clientId: receipt ? (receipt.key === key ? 'retry' : 'reused') : 'unused',
    assigneeIsActiveStaff: isActiveStaff(findById(members, state.assignee_id)),
    targetIsActiveStaff: action.type === 'assign' && isActiveStaff(findById(members, action.to)),
  };
  const decision = decide(state, action, circumstances, pen(visit));
  if ('refusal' in decision) refuse(decision.refusal);
  if (action.client_id && decision.events.length > 0) {
    visit.receipts.set(receiptId(visit, action.client_id), { key, caseId: state.id });
  }
  return save(visit, decision);
}

function receiptId({ actor }: Visit, clientId: string | null | undefined): string {
  return `${actor.id} ${clientId}`;
}

function unknownId(field: string): never {
  return refuse(fieldRefusal({ [field]: 'unknown_id' }));
}

function pen({ actor, now }: Visit): Pen {
  return { actor, now, newId: () => uuid(), sha256: (text) => bytesToHex(sha256(utf8ToBytes(text))) };
}
