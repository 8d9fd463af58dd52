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
import { z } from 'zod';
import type { Db } from '../db/database';
import { pageOf, readCursor } from '../platform/cursor';
import type { Author } from './administer';

type Subject = Pick<AdminLogEntry, 'subject' | 'subject_name'>;
type Entry = Subject & Pick<AdminLogEntry, 'action'> & Partial<Pick<AdminLogEntry, 'before' | 'after'>>;
type Values = NonNullable<AdminLogEntry['after']>;

const entryKeySchema = z.tuple([idField]);

/** Records the fields that differ, and nothing when none does. */
export async function logChange<Row extends object>(
  db: Db,
  author: Author,
  subject: Subject,
  before: Row,
  after: Row,
): Promise<void> {
  const differs = ([field]: [string, unknown]): boolean =>
    before[field as keyof Row] !== after[field as keyof Row];
  const changed = (row: Row): Values => Object.fromEntries(Object.entries(row).filter(differs));
  if (!Object.entries(after).some(differs)) return;
  await logEntry(db, author, {
    ...subject,
    action: 'changed',
    before: changed(before),
    after: changed(after),
  });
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
    .select('members.display_name as actor_name')
    .where('admin_log.org_id', '=', orgId)
    .orderBy('seq', 'desc')
    .limit(count);
  if (!beforeId) return entries.execute();
  return entries
    .where('seq', '<', db.selectFrom('admin_log').select('seq').where('id', '=', beforeId))
    .execute();
}

function searchedText({ actor_name, action, subject, subject_name, before, after }: AdminLogEntry): string {
  const values = [before, after].flatMap((fields) => Object.entries(fields ?? {}));
  const readable = values.filter(([field]) => !field.endsWith('_id')).map(([, value]) => value);
  return [actor_name, action, subject, subject_name, ...readable].join(' ');
}
