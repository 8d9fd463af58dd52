import { randomBytes, randomUUID } from 'node:crypto';
import type { ApiKey, CreatedApiKey, NewApiKey, Page } from '@vehicle-cases/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import { sha256 } from '../platform/hash';
import type { Author } from './administer';
import { pageByName, type ListRequest } from './listing';
import { logEntry } from './log';
import { found } from './refusals';

// Lets a person or a secret scanner tell what a stray token is.
const TOKEN_PREFIX = 'vck_';

export function listApiKeys(db: Db, orgId: string, query: ListRequest): Promise<Page<ApiKey>> {
  return pageByName(keysOf(db, orgId), 'name', query);
}

export function findApiKey(db: Db, orgId: string, id: string): Promise<ApiKey | undefined> {
  return keysOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

export async function createApiKey(
  db: Db,
  author: Author,
  { name, role }: NewApiKey,
): Promise<CreatedApiKey> {
  const { orgId: org_id, actorId, now } = author;
  const id = randomUUID();
  // In hex, so that a double click selects all of it and no two characters look alike.
  const token = TOKEN_PREFIX + randomBytes(32).toString('hex');
  await db
    .insertInto('members')
    .values({ id, org_id, display_name: name, email: '', role, active: true, is_key: true })
    .execute();
  await db
    .insertInto('api_keys')
    .values({
      member_id: id,
      org_id,
      token_hash: sha256(token),
      created_by: actorId!,
      created_at: now.toISOString(),
    })
    .execute();
  await logEntry(db, author, {
    subject: 'api_key',
    subject_id: id,
    subject_name: name,
    action: 'created',
    after: { role },
  });
  return { ...found(await findApiKey(db, org_id, id)), token };
}

/** Its member stays, since the record names it. */
export async function revokeApiKey(db: Db, author: Author, id: string): Promise<void> {
  const { name, role } = found(await findApiKey(db, author.orgId, id));
  await db.deleteFrom('api_keys').where('member_id', '=', id).execute();
  await db.updateTable('members').set({ active: false }).where('id', '=', id).execute();
  await logEntry(db, author, {
    subject: 'api_key',
    subject_id: id,
    subject_name: name,
    action: 'revoked',
    before: { role },
  });
}

function keysOf(db: Db, orgId: string): SelectQueryBuilder<{ keys: ApiKey }, 'keys', ApiKey> {
  const keys = db
    .selectFrom('api_keys')
    .innerJoin('members as key', 'key.id', 'member_id')
    .innerJoin('members as creator', 'creator.id', 'created_by')
    .select(['key.id', 'key.display_name as name', 'key.role', 'key.last_used_at'])
    .select(['created_at', 'creator.display_name as created_by_name'])
    .where('api_keys.org_id', '=', orgId)
    .$castTo<ApiKey>();
  return db.selectFrom(keys.as('keys')).selectAll();
}
