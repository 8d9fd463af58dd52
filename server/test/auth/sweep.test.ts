import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY, HOUR } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { begin } from './browser';
import { invite, startSignInRig, type SignInRig } from './sign-in-rig';

const TABLES = ['sign_in_attempts', 'used_id_tokens', 'invite_failures', 'invites', 'sessions'] as const;

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig();
});
afterAll(() => rig.close());

async function leaveRowsInEveryTable(): Promise<void> {
  await begin(rig.server);
  await (await rig.signIn()).call('POST', '/invites/redeem', { code: 'wrong' });
  await invite(await makeOrganisation(rig.server));
}

function rowCounts(): Promise<number[]> {
  return rig.server.database.asOwner((db) =>
    Promise.all(TABLES.map(async (table) => (await db.selectFrom(table).selectAll().execute()).length)),
  );
}

it('removes what has expired, and keeps the rest', async () => {
  await leaveRowsInEveryTable();
  const oneRound = await rowCounts();
  rig.server.clock.advance(30 * DAY + 2 * HOUR);
  await leaveRowsInEveryTable();
  expect(oneRound).not.toContain(0);
  expect(await rowCounts()).toEqual(oneRound.map((count) => 2 * count));

  await rig.server.app.worker.runUntilIdle();
  expect(await rowCounts()).toEqual(oneRound);
});
