import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Author } from '../administer';
import { createDepot } from '../depots';
import { differences } from '../log';
import { searchable } from '../vehicles';
import type { ImportPlan, PlannedChange } from './plan';

const BATCH_SIZE = 1000;

/** Writes a plan, with the same entries in the admin log as if each change had been made by hand. */
export async function savePlan(
  db: Db,
  author: Author,
  plan: ImportPlan,
  createDepots?: boolean,
): Promise<void> {
  if (createDepots) {
    for (const { id, name } of plan.newDepots.values()) await createDepot(db, author, { name }, id);
  }
  for (let start = 0; start < plan.changes.length; start += BATCH_SIZE) {
    await saveChanges(db, author, plan.changes.slice(start, start + BATCH_SIZE));
  }
}

async function saveChanges(db: Db, { orgId, actorId, now }: Author, changes: PlannedChange[]): Promise<void> {
  const vehicles = JSON.stringify(changes.map(({ after }) => searchable(after)));
  await sql`
    insert into vehicles select * from jsonb_populate_recordset(null::vehicles, ${vehicles}::text::jsonb)
    on conflict (id) do update set (depot_id, fleet_number, search_key, make, model, year, active) =
      (excluded.depot_id, excluded.fleet_number, excluded.search_key, excluded.make, excluded.model,
       excluded.year, excluded.active)`.execute(db);

  const entries = changes.map(({ before, after }) => {
    const { id, org_id, ...values } = after;
    const change = before
      ? { action: 'changed', ...differences(before, after) }
      : { action: 'created', after: values };
    return { id: randomUUID(), subject_id: id, subject_name: after.registration, ...change };
  });
  await sql`
    insert into admin_log (id, org_id, actor_id, subject, subject_id, subject_name, action, before, after, created_at)
    select id, ${orgId}, ${actorId}, 'vehicle', subject_id, subject_name, action, before, after, ${now.toISOString()}
    from jsonb_populate_recordset(null::admin_log, ${JSON.stringify(entries)}::text::jsonb)`.execute(db);
}
