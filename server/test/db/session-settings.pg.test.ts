import { firstBrokenLink } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { emptyPostgres } from '../../../test-support/database';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { sha256 } from '../../src/platform/hash';
import { numbers } from '../cases/helpers';
import { query } from '../commands/program';

const ODD_SETTINGS = {
  timezone: 'Europe/Stockholm',
  datestyle: 'German',
  extra_float_digits: '-10',
  search_path: 'nowhere',
  array_nulls: 'off',
  row_security: 'off',
  default_transaction_isolation: 'serializable',
};
const ODD = Object.entries(ODD_SETTINGS);

test.each([
  ['the database', ODD, '-c work_mem=8MB'],
  ['DATABASE_URL', [], ODD.map(([name, value]) => `-c ${name}=${value}`).join(' ')],
])('no answer depends on the settings of %s', async (_, ofDatabase, options) => {
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  const name = new URL(url).pathname.slice(1);
  await query(
    url,
    ofDatabase.map(([key, value]) => `alter database ${name} set ${key} = '${value}'`).join(';'),
  );
  const server = await startServer({ databaseUrl: `${url}?options=${encodeURIComponent(options)}` });
  onTestFinished(server.close);

  const org = await makeOrganisation(server);
  const place = { lat: 59.329323, lng: 18.068581 };
  const reportedAt = server.clock.now().toISOString();
  const reported = await reportCase(org, place);
  await act(org.reporter, reported, 'comment', { text: 'Still there' });

  const read = await readCase(org.handler, reported);
  expect(read).toMatchObject({ ...place, created_at: reportedAt });
  expect(read.events[0].created_at).toBe(reportedAt);
  expect(firstBrokenLink(read.events, sha256)).toBeNull();
  expect(await numbers(org.handler, 'q=brakes')).toEqual([1]);
  const isolation = await server.database.asOwner((db) => sql`show transaction_isolation`.execute(db));
  expect(isolation.rows).toEqual([{ transaction_isolation: 'read committed' }]);
});
