import {
  ACTION_FACTS,
  ALWAYS_OPEN,
  holdsAfterReopening,
  severityRanks,
  suggestedSeverity,
  type CaseAction,
  type CaseState,
  type FactName,
  type Facts,
  type Schedule,
  type Severity,
} from '@vehicle-cases/domain';
import { deadlineFor } from '@vehicle-cases/domain/deadline';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Caller } from '../platform/sessions';
import { activeStaff, DEPOT_SCHEDULE, STATE } from './columns';

interface FactRequest {
  db: Db;
  caller: Caller;
  state: CaseState;
  action: CaseAction;
}

const READ_FACT: { [Name in FactName]: (request: FactRequest) => Promise<Facts[Name]> } = {
  async deadline({ db, caller, state, action }) {
    if (action.type !== 'set_severity') return null;
    const depot = sql<Schedule>`(select ${DEPOT_SCHEDULE} from depots depot where id = ${state.depot_id})`;
    const schedule = caller.sla.opening_hours_for.includes(action.to)
      ? await valueOf(db, depot)
      : ALWAYS_OPEN;
    return deadlineFor(state.created_at, action.to, caller, schedule);
  },
  async suggestedSeverity({ db, state: { category_id, drivable, severity, status } }) {
    if (severity !== null && status !== 'new') return null;
    const category = sql<Severity | null>`(select suggested_severity from categories where id = ${category_id})`;
    return suggestedSeverity({ category_severity: await valueOf(db, category), drivable });
  },
  async passedOver({ db, state, action }) {
    if (state.assignee_id !== null) return 0;
    const holds = holdsAfterReopening(state, action.type === 'reopen' ? action.off_road : undefined);
    return valueOf(db, sql<number>`(queue_place(${state.id}, ${holds})).passed_over`);
  },
  async movedPast({ db, state, action }) {
    if (action.type !== 'set_severity' || state.status !== 'new') return 0;
    const [rank] = severityRanks(action.to);
    return valueOf(
      db,
      sql<number>`(
        select count(*) from cases c, cases other
        where c.id = ${state.id} and other.status = 'new' and other.depot_id = c.depot_id
          and (other.priority, other.created_at, other.number) > (${rank}::smallint, c.created_at, c.number)
          and (other.priority, other.created_at, other.number) < (c.priority, c.created_at, c.number))`,
    );
  },
  assigneeIsActiveStaff: (request) => isActiveStaff(request, request.state.assignee_id),
  targetIsActiveStaff: (request) =>
    isActiveStaff(request, request.action.type === 'assign' ? request.action.to : null),
  async mainCase(request) {
    const { state, action } = request;
    const id = action.type === 'duplicate' ? action.to : null;
    const [main] = await lockOtherCases(request, sql`id = ${id} and vehicle_id = ${state.vehicle_id}`);
    return main ?? null;
  },
  duplicates: (request) => lockOtherCases(request, sql`duplicate_of = ${request.state.id}`),
  hasDuplicates: ({ db, state }) =>
    valueOf(db, sql<boolean>`exists (select from cases where duplicate_of = ${state.id})`),
  correction({ db, caller: { org_id }, action }) {
    const { vehicle_id, category_id, depot_id } = action.type === 'correct' ? action : {};
    return valueOf(
      db,
      sql<Facts['correction']>`json_build_object(
        'vehicleDepotId', (select depot_id from vehicles where org_id = ${org_id} and id = ${vehicle_id ?? null}),
        'categoryExists', exists (select from categories where org_id = ${org_id} and id = ${category_id ?? null}),
        'depotExists', exists (select from depots where org_id = ${org_id} and id = ${depot_id ?? null}))`,
    );
  },
};

/** For a locked case. Only the action's own facts are there. */
export async function readFacts(request: FactRequest): Promise<Facts> {
  const names: readonly FactName[] = ACTION_FACTS[request.action.type];
  const facts = await Promise.all(names.map(async (name) => [name, await READ_FACT[name](request)]));
  return Object.fromEntries(facts);
}

/** Whether reading the action's facts locks other cases. They are all on the same vehicle. */
export function locksOtherCases({ type }: CaseAction): boolean {
  const names: readonly FactName[] = ACTION_FACTS[type];
  return names.includes('mainCase') || names.includes('duplicates');
}

function isActiveStaff({ db, caller }: FactRequest, id: string | null): Promise<boolean> {
  return valueOf(
    db,
    sql<boolean>`exists (select from members m where m.id = ${id} and m.org_id = ${caller.org_id} and ${activeStaff('m')})`,
  );
}

async function lockOtherCases(
  { db, state, action }: FactRequest,
  where: RawBuilder<unknown>,
): Promise<CaseState[]> {
  // A stale action is refused anyway, and its case may have left the vehicle whose lock it holds.
  if (action.expected_updated_at !== state.updated_at) return [];
  return runPrepared(
    db,
    sql<CaseState>`select ${STATE} from cases where ${where} order by number for no key update`,
  );
}

async function valueOf<Value>(db: Db, expression: RawBuilder<Value>): Promise<Value> {
  const [row] = await runPrepared(db, sql<{ value: Value }>`select ${expression} as value`);
  return row!.value;
}
