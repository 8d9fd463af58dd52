import { expect, onTestFinished, test } from 'vitest';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { openPostgres } from '../../src/db/postgres';
import { numbers } from '../cases/helpers';
import { query } from '../commands/program';
import { startCluster } from '../faults/cluster';

const ROLES = 'vehicle_cases_reporter, vehicle_cases_staff, vehicle_cases_admin';

test("a second installation on a cluster is told what it lacks, and cannot read the first one's data", async () => {
  const cluster = await startCluster();
  const server = await startServer({ databaseUrl: cluster.url });
  onTestFinished(server.close);
  const org = await makeOrganisation(server);
  await reportCase(org);

  await query(cluster.superuserUrl, 'create role neighbour login');
  await query(cluster.superuserUrl, 'create database neighbour owner neighbour');
  const itsOwn = cluster.url.replaceAll('vehicle_cases', 'neighbour');
  const refusal = await openPostgres(itsOwn).catch((error) => error.message);
  expect(refusal).not.toContain('CREATEROLE');
  expect(refusal).toContain(`GRANT ${ROLES} TO neighbour`);
  await query(cluster.superuserUrl, `GRANT ${ROLES} TO neighbour`);
  await (await openPostgres(itsOwn)).close();

  const ours = cluster.url.replace('vehicle_cases@', 'neighbour@');
  await expect(query(ours, 'listen vehicle_cases')).rejects.toThrow('permission denied for database');

  // An operator's own grant outlasts a start, and still shows the neighbour nothing.
  await query(cluster.url, 'grant connect on database vehicle_cases to public');
  await (await openPostgres(cluster.url)).close();
  const asAdmin = `?options=${encodeURIComponent(
    `-c role=vehicle_cases_admin -c vehicle_cases.org_id=${org.id} -c vehicle_cases.member_id=${org.admin.id}`,
  )}`;
  const readable = await query(
    cluster.url + asAdmin,
    `select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and has_any_column_privilege(oid, 'select')`,
  );
  expect(await query(cluster.url + asAdmin, 'select from cases')).toHaveLength(1);
  for (const source of [...readable.map(({ relname }) => relname), `cases_with_text('brakes')`]) {
    expect([source, await query(ours + asAdmin, `select from ${source}`)]).toEqual([source, []]);
  }
  expect(await numbers(org.handler)).toEqual([1]);
});
