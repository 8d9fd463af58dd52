import {
  ACTION_FACTS,
  suggestedSeverity,
  type CaseAction,
  type CategoryKind,
  type FactName,
  type Facts,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Caller } from '../platform/sessions';
import { activeStaff } from './columns';

interface FactRequest {
  db: Db;
  caller: Caller;
  caseId: string;
  action: CaseAction;
}

const READ_FACT: { [Name in FactName]: (request: FactRequest) => Promise<Facts[Name]> } = {
  sla: async ({ caller }) => caller.sla,
  async suggestedSeverity(request) {
    const report = await ofCase<{ category_kind: CategoryKind; drivable: boolean }>(
      request,
      sql`(select json_build_object('category_kind', kind, 'drivable', c.drivable) from categories where id = c.category_id)`,
    );
    return report && suggestedSeverity(report);
  },
  passedOver: async (request) => (await ofCase<number>(request, sql`(queue_place(c.id)).passed_over`)) ?? 0,
  assigneeIsActiveStaff: (request) => isActiveStaff(request, sql`c.assignee_id`),
  targetIsActiveStaff: (request) =>
    isActiveStaff(request, sql`${'to' in request.action ? request.action.to : null}`),
};

/** Start it after the case's lock, so that it is read after any wait. Only the action's own facts are there. */
export async function readFacts(request: FactRequest): Promise<Facts> {
  const names: readonly FactName[] = ACTION_FACTS[request.action.type];
  const facts = await Promise.all(names.map(async (name) => [name, await READ_FACT[name](request)]));
  return Object.fromEntries(facts);
}

async function isActiveStaff(request: FactRequest, memberId: RawBuilder<unknown>): Promise<boolean> {
  const found = sql<boolean>`exists (
    select from members m where m.id = ${memberId} and m.org_id = c.org_id and ${activeStaff('m')})`;
  return (await ofCase(request, found)) === true;
}

/** The value of an expression on the case, which is called `c`. */
async function ofCase<Value>({ db, caseId }: FactRequest, value: RawBuilder<Value>): Promise<Value | null> {
  const [row] = await runPrepared(
    db,
    sql<{ value: Value }>`select ${value} as value from cases c where c.id = ${caseId}`,
  );
  return row?.value ?? null;
}
