import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startSignInRig } from '../auth/sign-in-rig';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import type { RequestName } from './expectations';
import { REQUESTS } from './requests';
import { makeScene } from './scene';

const rig = await startSignInRig();
afterAll(() => rig.close());

const scene = await makeScene(rig.server);
const { admin, handler, depots, vehicles } = scene;
await act(handler, await reportCase(scene, { drivable: false }), 'take');
succeeded(await admin.call('PATCH', `/vehicles/${vehicles[0].id}`, { fleet_number: '7', year: 2020 }));
succeeded(await admin.call('POST', '/vehicles', { depot_id: depots[0].id, registration: 'BARE-1' }));

const { paths } = succeeded(await admin.call('GET', '/openapi.json'));
const publishedSchema = (pattern: string) =>
  paths[pattern.replace(/:(\w+)/g, '{$1}')]?.get?.responses[200]?.content?.['application/json']?.schema;

async function matchingAnswer(pattern: string, url: string) {
  const body = succeeded(await admin.call('GET', url));
  expect(z.fromJSONSchema(publishedSchema(pattern)).parse(body)).toEqual(body);
  return body;
}

const READS = rig.server.app.guardedRoutes
  .filter(({ method, url }) => method === 'GET' && publishedSchema(url))
  .map(({ url }) => url);

// Every read, so that none can skip its schema unnoticed.
test.each(READS)('GET %s answers as /openapi.json says', async (pattern) => {
  const { url = pattern } = (await REQUESTS[`GET ${pattern}` as RequestName]?.(scene, rig)) ?? {};
  await matchingAnswer(pattern, url);
});

test.each([
  ['/vehicles', 'limit=1'],
  ['/vehicles', 'q=bare'],
  ['/vehicles', 'off_road=true'],
  ['/vehicles', 'off_road=false'],
  ['/stats/staff', ''],
  ['/stats/staff', 'period=12m'],
])('%s?%s, which skips its schema for speed, gives rows that match it', async (path, query) => {
  expect((await matchingAnswer(path, `${path}?${query}`)).items).not.toHaveLength(0);
});
