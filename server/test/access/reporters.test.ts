import { randomUUID } from 'node:crypto';
import type { CaseRow, Page } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import type { Person } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';
import { makeScene } from './scene';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

async function listed(by: Person, query = ''): Promise<string[]> {
  return succeeded(await by.call<Page<CaseRow>>('GET', `/cases?${query}`)).items.map(({ id }) => id);
}

it('acceptance check 9: lists only the cases that a reporter made, under every filter and search', async () => {
  const scene = await makeScene(server);
  const others = await reportCase(scene, {}, scene.otherReporter);
  await act(scene.handler, others, 'take');
  const { vehicle_id, depot_id, category_id } = others;

  const matchingBoth = [
    '',
    `vehicle=${vehicle_id}`,
    `depot=${depot_id}`,
    `category=${category_id}`,
    'q=squeal',
    'q=abc123',
  ];
  for (const query of matchingBoth) {
    expect(await listed(scene.handler, query), query).toHaveLength(2);
    expect(await listed(scene.reporter, query), query).toEqual([scene.report.id]);
  }
  for (const query of [`q=%23${others.number}`, `assignee=${scene.handler.id}`, 'status=assigned']) {
    expect(await listed(scene.handler, query), query).toEqual([others.id]);
    expect(await listed(scene.reporter, query), query).toEqual([]);
  }
});

it("answers for another reporter's case and photo exactly as for none", async () => {
  const { otherReporter, report, photo } = await makeScene(server);

  for (const rest of ['', '/export', `/photos/${photo.id}`]) {
    const hidden = await otherReporter.call('GET', `/cases/${report.id}${rest}`);
    const missing = await otherReporter.call('GET', `/cases/${randomUUID()}${rest}`);
    expect([hidden.status, hidden.body]).toEqual([404, missing.body]);
  }
});

it("does not serve another reporter's photo through a case of one's own", async () => {
  const scene = await makeScene(server);
  const own = await reportCase(scene, {}, scene.otherReporter);

  expect((await scene.otherReporter.call('GET', `/cases/${own.id}/photos/${scene.photo.id}`)).status).toBe(
    404,
  );
});

it('narrows a handler who is made a reporter to their own cases at once, assigned or not', async () => {
  const scene = await makeScene(server);
  await act(scene.handler, scene.report, 'take');
  const own = await reportCase(scene, {}, scene.handler);
  succeeded(await scene.admin.call('PATCH', `/members/${scene.handler.id}`, { role: 'reporter' }));

  expect(await listed(scene.handler)).toEqual([own.id]);
  expect(await listed(scene.handler, 'assignee=me')).toEqual([]);
  expect((await scene.handler.call('GET', `/cases/${scene.report.id}`)).status).toBe(404);
});
