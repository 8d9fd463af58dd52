import { can, eventsOfType, type CaseExport, type FullCase } from '@vehicle-cases/domain';
import { utcOffsetMinutes } from '@vehicle-cases/domain/calendar';
import type { Db } from '../db/database';
import { readCheckpoint } from '../platform/ledger-tree';
import type { Caller } from '../platform/sessions';
import { readCase } from './detail';

export async function exportCase(db: Db, caller: Caller, id: string, now: Date): Promise<CaseExport> {
  const shown = await readCase(db, caller, id, now);
  return { case: shown, ...(await exportHeading(db, caller, [shown], now)) };
}

/** What a PDF needs besides these cases. */
export async function exportHeading(
  db: Db,
  caller: Caller,
  cases: FullCase[],
  now: Date,
): Promise<Omit<CaseExport, 'case'>> {
  const { name, time_zone } = await db
    .selectFrom('organisations')
    .select(['name', 'time_zone'])
    .where('id', '=', caller.org_id)
    .executeTakeFirstOrThrow();
  const checkpoint = can(caller.role, 'see_all_cases') ? await readCheckpoint(db, caller.org_id) : null;
  const exported_at = now.toISOString();
  const offsets = [...new Set([exported_at, ...cases.flatMap(timesIn)])].map((time) => [
    time,
    utcOffsetMinutes(new Date(time), time_zone),
  ]);
  return {
    checkpoint,
    org_name: name,
    time_zone,
    exported_at,
    utc_offsets: Object.fromEntries(offsets),
  };
}

function timesIn(shown: FullCase): string[] {
  return [
    shown.reported_at,
    shown.created_at,
    shown.updated_at,
    shown.due_at,
    shown.closed_at,
    shown.off_road_since,
    ...shown.events.map(({ created_at }) => created_at),
    ...eventsOfType(shown.events, 'severity_set').flatMap(({ details }) => [
      details.from_due_at,
      details.to_due_at,
    ]),
    ...shown.notes.map(({ created_at }) => created_at),
    ...shown.photos.map(({ created_at }) => created_at),
  ].filter((time) => time != null);
}
