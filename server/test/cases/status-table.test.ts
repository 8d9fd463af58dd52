import type { ActionType, Role, Status } from '@vehicle-cases/domain';
import { afterAll, expect, test } from 'vitest';
import { readCase, tryAction } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn } from './helpers';

const STATUSES: Status[] = ['new', 'assigned', 'in_progress', 'waiting', 'resolved', 'rejected'];

// Written by hand, for a rated case. A cell is the status that results, or why the action is refused:
// "-" is 422 invalid_transition, and "no" is 403.
const HANDLER = `
                new       assigned     in_progress  waiting      resolved  rejected
  take          assigned  -            -            -            -         -
  assign        assigned  no           no           no           -         -
  set_severity  new       assigned     in_progress  waiting      -         -
  start         -         in_progress  -            in_progress  -         -
  wait          -         -            waiting      -            -         -
  resolve       -         resolved     resolved     resolved     -         -
  reject        rejected  rejected     -            -            -         -
  reopen        -         -            -            -            assigned  assigned
  comment       new       assigned     in_progress  waiting      resolved  rejected`;

const MANAGER_OR_ADMIN = `
                new       assigned     in_progress  waiting      resolved  rejected
  take          assigned  -            -            -            -         -
  assign        assigned  assigned     in_progress  waiting      -         -
  set_severity  new       assigned     in_progress  waiting      -         -
  start         -         in_progress  -            in_progress  -         -
  wait          -         -            waiting      -            -         -
  resolve       -         resolved     resolved     resolved     -         -
  reject        rejected  rejected     -            -            -         -
  reopen        -         -            -            -            assigned  assigned
  comment       new       assigned     in_progress  waiting      resolved  rejected`;

const REPORTER = `
                new       assigned     in_progress  waiting      resolved  rejected
  take          no        no           no           no           no        no
  assign        no        no           no           no           no        no
  set_severity  no        no           no           no           no        no
  start         no        no           no           no           no        no
  wait          no        no           no           no           no        no
  resolve       no        no           no           no           no        no
  reject        no        no           no           no           no        no
  reopen        no        no           no           no           no        no
  comment       new       assigned     in_progress  waiting      resolved  rejected`;

const TABLES = { reporter: REPORTER, handler: HANDLER, manager: MANAGER_OR_ADMIN, admin: MANAGER_OR_ADMIN };
const REFUSALS: Record<string, [number, string]> = {
  '-': [422, 'invalid_transition'],
  no: [403, 'forbidden'],
};

const cells = Object.entries(TABLES).flatMap(([role, table]) =>
  table
    .split('\n')
    .slice(2)
    .map((line) => line.trim().split(/ +/))
    .flatMap(([type, ...results]) =>
      STATUSES.map((from, column) => ({
        role: role as Role,
        type: type as ActionType,
        from,
        result: results[column]!,
      })),
    ),
);

const server = await startServer();
const org = await makeOrganisation(server);
const colleague = await org.addPerson('handler');
afterAll(() => server.close());

test('the tables hold every role, action and status', () => {
  expect(cells.filter(({ result }) => result)).toHaveLength(4 * 9 * 6);
});

test.each(cells)('$role, $type, from $from: $result', async ({ role, type, from, result }) => {
  const before = await caseIn(org, from);
  const to = type === 'assign' ? colleague.id : 'critical';
  const { status, body } = await tryAction(org[role], before, type, { to, text: 'A good reason' });
  const after = await readCase(org.handler, before);

  if (result in REFUSALS) {
    expect([status, body.code]).toEqual(REFUSALS[result]);
    expect(after).toEqual(before);
  } else {
    expect([status, body.status, after.status]).toEqual([200, result, result]);
    expect(after.events[before.events.length]).toMatchObject({ actor_id: org[role].id, actor_role: role });
  }
});
