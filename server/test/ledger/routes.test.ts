import {
  leafHash,
  provesConsistency,
  provesInclusion,
  type CaseProof,
  type Changes,
  type Checkpoint,
  type Consistency,
} from '@vehicle-cases/domain';
import { afterAll, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { sha256, sha256OfHex } from '../../src/platform/hash';
import { allChanges, get, settledCheckpoint } from './helpers';

const server = await startServer();
afterAll(() => server.close());

test('every checkpoint is extended by every later one, and holds every event and note before it', async () => {
  const org = await makeOrganisation(server);
  const checkpoints: Checkpoint[] = [await settledCheckpoint(server, org.handler)];
  const subject = await reportCase(org);
  for (let round = 0; round < 9; round++) {
    if (round % 3 === 0) await org.handler.call('POST', `/cases/${subject.id}/notes`, { text: 'For staff' });
    else await act(org.reporter, subject, 'comment', { text: 'Any news?' });
    checkpoints.push(await settledCheckpoint(server, org.handler));
  }
  for (const earlier of checkpoints) {
    for (const later of checkpoints.filter(({ size }) => size >= earlier.size)) {
      const { proof } = await get<Consistency>(
        org.handler,
        `/audit/consistency?from=${earlier.size}&to=${later.size}`,
      );
      expect(provesConsistency(proof, earlier, later, sha256OfHex)).toBe(true);
    }
  }

  await act(org.reporter, subject, 'comment', { text: 'Not in the ledger yet' });
  const { checkpoint, events, notes } = await get<CaseProof>(org.handler, `/cases/${subject.id}/proof`);
  expect(checkpoint).toEqual(checkpoints.at(-1));
  expect([events.map(({ seq }) => seq), notes.length]).toEqual([[1, 2, 3, 4, 5, 6, 7], 3]);
  for (const { position, leaf, proof } of [...events, ...notes]) {
    const placed = { index: position - 1, hash: leafHash(leaf, sha256) };
    expect(provesInclusion(proof, placed, checkpoint, sha256OfHex)).toBe(true);
    expect(leaf).not.toMatch(/brakes|news|For staff/);
  }
});

test.each([
  ['/audit/consistency?from=0&to=9999', 'to'],
  ['/audit/consistency?from=2&to=1', 'from'],
  ['/audit/consistency?from=-1&to=1', 'from'],
  ['/audit/consistency?from=1', 'to'],
  ['/changes?after=1.5', 'after'],
  [`/changes?after=${'9'.repeat(30)}`, 'after'],
])('%s is refused', async (url, field) => {
  const { status, body } = await (await makeOrganisation(server)).handler.call('GET', url);
  expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
});

test("the change feed gives an organisation's events, and nothing else, a page at a time", async () => {
  const [org, other] = [await makeOrganisation(server), await makeOrganisation(server)];
  const subject = await reportCase(org);
  await reportCase(other);
  await org.handler.call('POST', `/cases/${subject.id}/notes`, { text: 'For staff' });
  await act(org.handler, subject, 'take');
  await settledCheckpoint(server, org.handler);

  const items = await allChanges(org.handler);
  expect(items.map(({ case_id, seq, type }) => [case_id, seq, type])).toEqual([
    [subject.id, 1, 'created'],
    [subject.id, 2, 'assigned'],
    [subject.id, 3, 'status_changed'],
  ]);
  const first = await get<Changes>(org.handler, '/changes?limit=1');
  expect(first).toEqual({ items: items.slice(0, 1), next: items[0]!.position });
  expect(await allChanges(org.handler, first.next)).toEqual(items.slice(1));
  const end = items.at(-1)!.position;
  expect(await get(org.handler, `/changes?after=${end}`)).toEqual({ items: [], next: end });
});
