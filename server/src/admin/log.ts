import { randomUUID } from 'node:crypto';
import {
  idField,
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  searchMatcher,
  type AdminLogEntry,
  type ListQuery,
  type Page,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { nameAt } from '../db/name-history';
import { pageOf, readCursor } from '../platform/cursor';
import type { Author } from './administer';

type Subject = Pick<AdminLogEntry, 'subject' | 'subject_name'> & { subject_id?: string };
type Entry = Subject & Pick<AdminLogEntry, 'action'> & Partial<Pick<AdminLogEntry, 'before' | 'after'>>;
type Values = NonNullable<AdminLogEntry['after']>;

const ENTRY_TIME = 'admin_log.created_at';
const NAMES = [
  sql.raw<string | null>(nameAt('admin_log.actor_id', ENTRY_TIME)).as('actor_name_then'),
  sql.raw<string | null>(nameAt('admin_log.subject_id', "'infinity'")).as('subject_name_now'),
  sql
    .raw<Record<string, string>>(
      `(select json_strip_nulls(coalesce(json_object_agg(depot, ${nameAt('depot::uuid', ENTRY_TIME)}), '{}'))
        from unnest(array[before ->> 'depot_id', after ->> 'depot_id']) depot where depot is not null)`,
    )
    .as('depot_names_then'),
];

const entryKeySchema = z.tuple([idField]);

/** Records the fields that differ, and nothing when none does. */
export async function logChange<Row extends object>(
  db: Db,
  author: Author,
  subject: Subject,
  before: Row,
  after: Row,
): Promise<void> {
  const changed = differences(before, after);
  if (Object.keys(changed.after).length > 0)
    await logEntry(db, author, { ...subject, action: 'changed', ...changed });
}

export function differences<Row extends object>(before: Row, after: Row): Record<'before' | 'after', Values> {
  const differs = ([field]: [string, unknown]): boolean =>
    before[field as keyof Row] !== after[field as keyof Row];
  const changed = (row: Row): Values => Object.fromEntries(Object.entries(row).filter(differs));
  return { before: changed(before), after: changed(after) };
}

export async function logEntry(db: Db, { orgId, actorId, now }: Author, entry: Entry): Promise<void> {
  await db
    .insertInto('admin_log')
    .values({ id: randomUUID(), org_id: orgId, actor_id: actorId, ...entry, created_at: now.toISOString() })
    .execute();
}

/** Newest first. The cursor names an entry and not its `seq`, which counts every organisation's changes. */
export async function listLog(db: Db, orgId: string, query: ListQuery): Promise<Page<AdminLogEntry>> {
  const { q, cursor, limit = PAGE_SIZE } = query;
  const matches = searchMatcher(q);
  const batchSize = q ? MAX_PAGE_SIZE : limit + 1;
  const found: AdminLogEntry[] = [];
  let before = readCursor(cursor, entryKeySchema)?.[0];
  do {
    const batch = await readEntries(db, orgId, before, batchSize);
    found.push(...batch.filter((entry) => matches(searchedText(entry))));
    before = batch[batchSize - 1]?.id;
  } while (before && found.length <= limit);
  return pageOf(found, limit, ({ id }) => [id]);
}

function readEntries(
  db: Db,
  orgId: string,
  beforeId: string | undefined,
  count: number,
): Promise<AdminLogEntry[]> {
  const entries = db
    .selectFrom('admin_log')
    .leftJoin('members', 'members.id', 'admin_log.actor_id')
    .selectAll('admin_log')
    .select(['members.display_name as actor_name', ...NAMES])
    .where('admin_log.org_id', '=', orgId)
    .orderBy('seq', 'desc')
    .limit(count);
  if (!beforeId) return entries.execute();
  return entries
    .where('seq', '<', db.selectFrom('admin_log').select('seq').where('id', '=', beforeId))
    .execute();
}

function searchedText(entry: AdminLogEntry): string {
  const { actor_name, actor_name_then, action, subject, subject_name, subject_name_now, before, after } =
    entry;
  const values = [before, after].flatMap((fields) => Object.entries(fields ?? {}));
  const readable = values.filter(([field]) => !/_ids?$/.test(field)).map(([, value]) => value);
  return [actor_name, actor_name_then, action, subject, subject_name, subject_name_now, ...readable].join(
    ' ',
  );
}
