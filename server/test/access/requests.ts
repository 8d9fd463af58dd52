import { DEFAULT_SLA } from '@vehicle-cases/domain';
import { begin, obtainCode, startAddress } from '../auth/browser';
import { invite, type SignInRig } from '../auth/sign-in-rig';
import { makeApiKey } from '../../../test-support/api-key';
import { signIn } from '../../../test-support/person';
import { fileForm, photoForm } from '../../../test-support/upload';
import { act, reportCase, sampleReport } from '../../../test-support/cases';
import type { RequestName } from './expectations';
import type { Scene } from './scene';

interface Request {
  /** The route's own pattern, when left out. */
  url?: string;
  body?: object;
}
type MakeRequest = (scene: Scene, rig: SignInRig) => Request | Promise<Request>;

/** Each is called afresh for every caller. A request that is not listed has no parameters. */
export const REQUESTS: Partial<Record<RequestName, MakeRequest>> = {
  'GET /app/*': () => ({ url: '/app/cases' }),
  'GET /auth/start': () => ({ url: startAddress('any verifier') }),
  'GET /auth/callback': async (_, { server, issuer }) => ({
    url: `/auth/callback${issuer.approve((await begin(server)).location).search}`,
  }),
  'POST /auth/exchange': async (_, rig) => ({ body: await obtainCode(rig) }),
  'POST /auth/google': async (_, { issuer }) => ({ body: { id_token: await issuer.idToken() } }),
  'POST /auth/switch': (scene) => ({ body: { org_id: scene.id } }),
  'DELETE /sessions/:id': async ({ reporter }, { server }) => {
    const elsewhere = await signIn(server, reporter, reporter);
    const { body } = await elsewhere.call<{ items: { id: string }[] }>('GET', '/sessions');
    return { url: `/sessions/${body.items[0]!.id}` };
  },
  'POST /invites/redeem': async (scene) => ({ body: { code: (await invite(scene)).code } }),

  'POST /cases': (scene) => ({ body: sampleReport(scene) }),
  'GET /cases (by flag)': () => ({ url: '/cases?flag=downgraded' }),
  'GET /cases/:id': ({ report }) => ({ url: `/cases/${report.id}` }),
  'GET /cases/:id/proof': ({ report }) => ({ url: `/cases/${report.id}/proof` }),
  'GET /audit/consistency': () => ({ url: '/audit/consistency?from=0&to=0' }),
  'GET /cases/:id/export': ({ report }) => ({ url: `/cases/${report.id}/export` }),
  'POST /cases/:id/actions (comment)': ({ report }) => ({
    url: `/cases/${report.id}/actions`,
    body: { type: 'comment', text: 'Any news?' },
  }),
  'POST /cases/:id/actions (take)': async (scene) => {
    const { id, updated_at } = await reportCase(scene);
    return { url: `/cases/${id}/actions`, body: { type: 'take', expected_updated_at: updated_at } };
  },
  'POST /cases/:id/actions (reassign)': async (scene) => {
    const { id, updated_at } = await act(scene.handler, await reportCase(scene), 'take');
    const body = { type: 'assign', to: scene.manager.id, expected_updated_at: updated_at };
    return { url: `/cases/${id}/actions`, body };
  },
  'POST /cases/:id/actions (set_off_road)': async (scene) => {
    const { id, updated_at } = await reportCase(scene, { drivable: false });
    const body = { type: 'set_off_road', off_road: false, text: 'Checked', expected_updated_at: updated_at };
    return { url: `/cases/${id}/actions`, body };
  },
  'POST /cases/:id/notes': ({ report }) => ({
    url: `/cases/${report.id}/notes`,
    body: { text: 'For staff' },
  }),
  'POST /cases/:id/photos (work)': ({ report }) => {
    const body = photoForm();
    body.append('kind', 'work');
    return { url: `/cases/${report.id}/photos`, body };
  },
  'POST /cases/:id/erase': ({ report }) => ({
    url: `/cases/${report.id}/erase`,
    body: { seq: 1, text: 'A name' },
  }),
  'POST /cases/take-next': (scene) => reportCase(scene).then(() => ({})),
  'POST /cases/:id/photos': ({ report }) => ({ url: `/cases/${report.id}/photos`, body: photoForm() }),
  'GET /cases/:id/photos/:photo_id': ({ photo }) => ({ url: `/cases/${photo.case_id}/photos/${photo.id}` }),

  'GET /depots/:id': ({ depots }) => ({ url: `/depots/${depots[0].id}` }),
  'GET /vehicles/:id': ({ vehicles }) => ({ url: `/vehicles/${vehicles[0].id}` }),
  'GET /vehicles/:id/history': ({ vehicles }) => ({ url: `/vehicles/${vehicles[0].id}/history` }),
  'GET /categories/:id': ({ categories }) => ({ url: `/categories/${categories.fault.id}` }),
  'GET /members/:id': ({ handler }) => ({ url: `/members/${handler.id}` }),
  'POST /depots': () => ({ body: { name: 'Harbour' } }),
  'PATCH /depots/:id': ({ depots }) => ({ url: `/depots/${depots[0].id}`, body: { active: false } }),
  'POST /vehicles': ({ depots }) => ({
    body: { depot_id: depots[0].id, registration: 'NEW-1', make: 'Scania', model: 'R450' },
  }),
  'PATCH /vehicles/:id': ({ vehicles }) => ({ url: `/vehicles/${vehicles[0].id}`, body: { active: false } }),
  'POST /vehicles/import': ({ depots }) => ({
    url: `/vehicles/import?depot=${depots[0].id}`,
    body: fileForm('Registration\nNEW-2'),
  }),
  'GET /exports/cases.xlsx (by flag)': () => ({ url: '/exports/cases.xlsx?flag=downgraded' }),
  'POST /categories': () => ({ body: { kind: 'fault', name: 'Tail lift' } }),
  'PATCH /categories/:id': ({ categories }) => ({
    url: `/categories/${categories.fault.id}`,
    body: { active: false },
  }),
  'PATCH /members/:id': ({ handler }) => ({ url: `/members/${handler.id}`, body: { role: 'admin' } }),
  'POST /members/:id/anonymise': async (scene) => ({
    url: `/members/${(await scene.addPerson('reporter', { active: false })).id}/anonymise`,
  }),
  'POST /members/:id/sign-out': async (scene) => ({
    url: `/members/${(await scene.addPerson('handler')).id}/sign-out`,
  }),
  'POST /api-keys': () => ({ body: { name: 'Telematics', role: 'manager' } }),
  'DELETE /api-keys/:id': async (scene, { server }) => ({
    url: `/api-keys/${(await makeApiKey(server, scene, 'reporter')).id}`,
  }),
  'POST /invites': () => ({ body: { role: 'admin' } }),
  'DELETE /invites/:code': async (scene) => ({ url: `/invites/${(await invite(scene)).code}` }),
  'POST /sla/example': ({ depots }) => ({ body: { ...DEFAULT_SLA, depot_id: depots[0].id } }),
  'PUT /sla': () => ({ body: { critical: 1, high: 2, medium: 3, low: 4 } }),
  'PATCH /organisation': () => ({ body: { name: 'Renamed' } }),
};
