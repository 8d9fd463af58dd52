import { DEFAULT_SLA } from '@vehicle-cases/domain';
import { fileForm, photoForm } from '../../../test-support/upload';
import type { Call } from '../../../test-support/call';
import { sampleReport } from '../../../test-support/cases';
import type { Scene } from './scene';

export function idsOf(scene: Scene): Record<Kind, string> {
  return {
    organisation: scene.id,
    depot: scene.depots[0].id,
    vehicle: scene.vehicles[0].id,
    category: scene.categories.fault.id,
    member: scene.handler.id,
    case: scene.report.id,
    photo: scene.photo.id,
    invite: scene.invite.code,
    key: scene.keyId,
    session: scene.sessionId,
    note: scene.report.notes[0]!.id,
    'former member': scene.former.id,
  };
}

type Kind =
  | 'organisation'
  | 'depot'
  | 'vehicle'
  | 'category'
  | 'member'
  | 'case'
  | 'photo'
  | 'invite'
  | 'key'
  | 'session'
  | 'note'
  | 'former member';

export interface Probe {
  /** The route and the field, as the OpenAPI document names them. */
  place: string;
  kind: Kind;
  /** An otherwise sound request within the caller's own organisation. */
  request(id: string, own: Scene): [url: string, payload?: Parameters<Call>[2]];
}

const VEHICLE = { registration: 'NEW-1', make: 'Scania', model: 'R450' };
const DEACTIVATE = { active: false };

function probe(place: string, kind: Kind, request: Probe['request']): Probe {
  return { place, kind, request };
}

/** Every place where a request can name a row. */
export const PROBES = [
  probe('POST /auth/switch org_id', 'organisation', (org_id) => ['/auth/switch', { org_id }]),

  probe('POST /cases vehicle_id', 'vehicle', (vehicle_id, own) => [
    '/cases',
    sampleReport(own, { vehicle_id }),
  ]),
  probe('POST /cases category_id', 'category', (id, own) => [
    '/cases',
    sampleReport(own, { category_id: id }),
  ]),
  probe('GET /cases category', 'category', (id) => [`/cases?category=${id}`]),
  probe('GET /cases vehicle', 'vehicle', (id) => [`/cases?vehicle=${id}`]),
  probe('GET /cases depot', 'depot', (id) => [`/cases?depot=${id}`]),
  probe('GET /cases assignee', 'member', (id) => [`/cases?assignee=${id}`]),
  probe('GET /exports/cases.xlsx category', 'category', (id) => [`/exports/cases.xlsx?category=${id}`]),
  probe('GET /exports/cases.xlsx vehicle', 'vehicle', (id) => [`/exports/cases.xlsx?vehicle=${id}`]),
  probe('GET /exports/cases.xlsx depot', 'depot', (id) => [`/exports/cases.xlsx?depot=${id}`]),
  probe('GET /exports/cases.xlsx assignee', 'member', (id) => [`/exports/cases.xlsx?assignee=${id}`]),
  probe('POST /vehicles/import depot', 'depot', (id) => [
    `/vehicles/import?depot=${id}`,
    fileForm('Reg\nNEW-2'),
  ]),
  probe('GET /cases/{id} id', 'case', (id) => [`/cases/${id}`]),
  probe('GET /cases/{id}/export id', 'case', (id) => [`/cases/${id}/export`]),
  probe('POST /cases/{id}/actions id', 'case', (id) => [
    `/cases/${id}/actions`,
    { type: 'comment', text: 'Hi' },
  ]),
  probe('POST /cases/{id}/actions to', 'member', (to, { report }) => [
    `/cases/${report.id}/actions`,
    { type: 'assign', to, expected_updated_at: report.updated_at },
  ]),
  ...(['vehicle', 'category', 'depot'] as const).map((kind) =>
    probe(`POST /cases/{id}/actions ${kind}_id`, kind, (id, { report }) => [
      `/cases/${report.id}/actions`,
      { type: 'correct', [`${kind}_id`]: id, text: 'It was wrong', expected_updated_at: report.updated_at },
    ]),
  ),
  probe('POST /cases/{id}/notes id', 'case', (id) => [`/cases/${id}/notes`, { text: 'For staff' }]),
  probe('POST /cases/{id}/erase id', 'case', (id) => [`/cases/${id}/erase`, { seq: 1, text: 'A name' }]),
  probe('POST /cases/{id}/erase note_id', 'note', (note_id, own) => [
    `/cases/${own.report.id}/erase`,
    { note_id, text: 'A name' },
  ]),
  probe('POST /members/{id}/anonymise id', 'former member', (id) => [`/members/${id}/anonymise`]),
  probe('POST /cases/take-next depot_id', 'depot', (depot_id) => ['/cases/take-next', { depot_id }]),
  probe('POST /cases/{id}/photos id', 'case', (id) => [`/cases/${id}/photos`, photoForm()]),
  probe('GET /cases/{id}/photos/{photo_id} id', 'case', (id, own) => [`/cases/${id}/photos/${own.photo.id}`]),
  probe('GET /cases/{id}/photos/{photo_id} photo_id', 'photo', (id, own) => [
    `/cases/${own.report.id}/photos/${id}`,
  ]),
  probe('GET /overview depot', 'depot', (id) => [`/overview?depot=${id}`]),
  probe('GET /stats id', 'depot', (id) => [`/stats?level=depot&id=${id}`]),
  probe('GET /stats id', 'vehicle', (id) => [`/stats?level=vehicle&id=${id}`]),
  probe('GET /stats/staff id', 'depot', (id) => [`/stats/staff?level=depot&id=${id}`]),
  probe('GET /stats/staff id', 'vehicle', (id) => [`/stats/staff?level=vehicle&id=${id}`]),
  probe('GET /stats/fairness id', 'depot', (id) => [`/stats/fairness?level=depot&id=${id}`]),
  probe('GET /stats/fairness id', 'vehicle', (id) => [`/stats/fairness?level=vehicle&id=${id}`]),

  probe('GET /depots/{id} id', 'depot', (id) => [`/depots/${id}`]),
  probe('GET /vehicles/{id} id', 'vehicle', (id) => [`/vehicles/${id}`]),
  probe('GET /vehicles/{id}/history id', 'vehicle', (id) => [`/vehicles/${id}/history`]),
  probe('GET /categories/{id} id', 'category', (id) => [`/categories/${id}`]),
  probe('GET /members/{id} id', 'member', (id) => [`/members/${id}`]),
  probe('PATCH /depots/{id} id', 'depot', (id) => [`/depots/${id}`, DEACTIVATE]),
  probe('POST /sla/example depot_id', 'depot', (depot_id) => ['/sla/example', { ...DEFAULT_SLA, depot_id }]),
  probe('POST /vehicles depot_id', 'depot', (depot_id) => ['/vehicles', { ...VEHICLE, depot_id }]),
  probe('PATCH /vehicles/{id} id', 'vehicle', (id) => [`/vehicles/${id}`, DEACTIVATE]),
  probe('PATCH /vehicles/{id} depot_id', 'depot', (depot_id, own) => [
    `/vehicles/${own.vehicles[2].id}`,
    { depot_id },
  ]),
  probe('PATCH /categories/{id} id', 'category', (id) => [`/categories/${id}`, DEACTIVATE]),
  probe('PATCH /members/{id} id', 'member', (id) => [`/members/${id}`, DEACTIVATE]),
  probe('PATCH /members/{id} depot_id', 'depot', (depot_id, own) => [
    `/members/${own.handler.id}`,
    { depot_id },
  ]),
  probe('GET /cases/{id}/proof id', 'case', (id) => [`/cases/${id}/proof`]),
  probe('GET /vehicles depot', 'depot', (id) => [`/vehicles?depot=${id}`]),
  probe('POST /members/{id}/sign-out id', 'member', (id) => [`/members/${id}/sign-out`]),
  probe('DELETE /api-keys/{id} id', 'key', (id) => [`/api-keys/${id}`]),
  probe('DELETE /sessions/{id} id', 'session', (id) => [`/sessions/${id}`]),
  probe('POST /invites depot_id', 'depot', (depot_id) => ['/invites', { role: 'reporter', depot_id }]),
  probe('DELETE /invites/{code} code', 'invite', (code) => [`/invites/${code}`]),
];
