import { rolesWith, type CaseEvent, type Occasion } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { PendingEntry } from '../platform/pending-entries';
import { casesWhere } from './case-states';

const GIVING_EVENTS: CaseEvent['type'][] = ['assigned', 'reopened'];

/**
 * The open cases whose assignee is no longer active staff. A case can be given to a member at the moment that they
 * leave, and the two commit in either order, so the alert is raised by whichever entry is taken last.
 * A case that was handed back has had the flag since then.
 */
export async function ofLostAssignees(
  db: Db,
  orgId: string,
  leavers: PendingEntry[],
  events: CaseEvent[],
  now: Date,
): Promise<Occasion[]> {
  const givenIds = events.filter(({ type }) => GIVING_EVENTS.includes(type)).map(({ case_id }) => case_id);
  if (leavers.length === 0 && givenIds.length === 0) return [];
  const lost = await casesWhere(
    db,
    orgId,
    sql<boolean>`closed_at is null and not handed_back
      and (assignee_id = any(${leavers.map(({ entry_id }) => entry_id)}) or id = any(${givenIds}))
      and exists (
        select from members where id = assignee_id and not (active and role = any(${rolesWith('handle_cases')})))
      and not exists (
        select from pending_entries where org_id = ${orgId} and kind = 'staff_left' and entry_id = assignee_id)
      and not exists (
        select from pending_entries entry join case_events using (case_id, seq)
        where entry.org_id = ${orgId} and case_id = cases.id and type = any(${GIVING_EVENTS}))`,
  );
  return lost.map((state) => ({
    kind: 'needs_owner',
    state,
    actorId: leavers.find(({ entry_id }) => entry_id === state.assignee_id)?.actor_id ?? null,
    at: now.toISOString(),
  }));
}
