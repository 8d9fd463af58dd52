import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { alertsOf } from './helpers';

const server = await startServer();
afterAll(() => server.close());
const work = () => server.app.worker.runUntilIdle();
const BLOCKED = `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

test.each([
  ['assign', true],
  ['assign', false],
  ['take', true],
  ['reopen', true],
])(
  '%s commits just after its assignee is deactivated, and the manager is told once (worker in between: %s)',
  async (action, worksBetween) => {
    const org = await makeOrganisation(server);
    const { handler, manager, admin } = org;
    let item = await reportCase(org);
    if (action === 'reopen')
      item = await act(handler, await act(handler, item, 'take'), 'resolve', { text: 'New pads' });
    await work();

    const holder = new pg.Client(server.databaseUrl);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query('begin; lock table case_events in share mode');
    const values = { assign: { to: handler.id }, reopen: { text: 'Still soft' } }[action];
    const given = act(action === 'take' ? handler : admin, item, action, values);
    await vi.waitFor(async () => expect((await holder.query(BLOCKED)).rowCount).toBe(1), 30_000);
    await admin.call('PATCH', `/members/${handler.id}`, { active: false });
    if (worksBetween) await work();
    await holder.query('commit');
    await given;
    await work();

    expect((await readCase(manager, item)).flags).toContain('needs_owner');
    expect((await alertsOf(manager)).items).toMatchObject([{ kind: 'needs_owner', case_id: item.id }]);
  },
);
