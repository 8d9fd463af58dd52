import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { verifyAll } from '../../src/audit/verify';
import { withAuditProcesses } from '../../src/commands/audit-processes';

let server: TestServer;

beforeEach(async () => void (server = await startServer()));
afterEach(async () => {
  vi.unstubAllEnvs();
  await server.close();
});

function audit(meanwhile: () => Promise<unknown>) {
  const observer = { onFault: expect.unreachable, onErasure() {}, onProgress() {} };
  return server.database.asOwner(
    async (db) => {
      await db.selectFrom('organisations').select('id').execute();
      await meanwhile();
      return withAuditProcesses(db, (checkers) => verifyAll(db, checkers, observer));
    },
    { snapshot: true },
  );
}

test('the processes see the record as it was when the audit began', async () => {
  const org = await makeOrganisation(server);
  const subject = await reportCase(org);
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  const counts = await audit(() => act(org.handler, subject, 'set_severity', { to: 'high' }));
  expect(counts).toMatchObject({ cases: 1, events: 1, faults: 0 });
});

test('a process that cannot check its cases fails the audit, and says why', async () => {
  await reportCase(await makeOrganisation(server));
  vi.stubEnv('DATABASE_URL', `${server.databaseUrl}_missing`);
  await expect(audit(async () => null)).rejects.toThrow(/^DATABASE_URL: .*does not exist/);
});
