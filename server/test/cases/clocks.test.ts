import { afterAll, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { createLogger } from '../../src/platform/logger';

const errors = [];
const logger = Object.assign(createLogger('silent'), { error: (_, message) => errors.push(message) });
const server = await startServer({ logger });
afterAll(() => server.close());

const medianSeconds = async (org) => (await org.manager.call('GET', '/stats')).body.median_resolve_seconds;

test('a clock that is two minutes slow turns no time backwards', async () => {
  const org = await makeOrganisation(server);
  const older = await reportCase(org);
  server.clock.advance(-2 * MINUTE);
  const newer = await reportCase(org);
  const taken = await act(org.handler, older, 'take');
  const resolved = await act(org.handler, taken, 'resolve', { text: 'Mended' });

  expect([newer.created_at, resolved.closed_at, taken.flags]).toEqual([
    older.created_at,
    older.created_at,
    [],
  ]);
  server.clock.advance(2 * MINUTE);
  expect([await medianSeconds(org), errors]).toEqual([0, []]);
});

test('one wild stamp is logged, dates no later case, and gives no negative duration', async () => {
  const org = await makeOrganisation(server);
  server.clock.advance(3 * DAY);
  const wild = await reportCase(org);
  server.clock.advance(-3 * DAY);
  const now = server.clock.now().toISOString();
  const later = [await reportCase(org), await reportCase(org)];
  const resolved = await act(org.handler, await act(org.handler, wild, 'take'), 'resolve', {
    text: 'Mended',
  });

  expect([...later.map(({ created_at }) => created_at), resolved.closed_at]).toEqual([now, now, now]);
  expect([await medianSeconds(org), errors.length]).toEqual([0, 2]);
});
