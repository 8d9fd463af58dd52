import { randomUUID } from 'node:crypto';
import type { Category, NewCategory, Page } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import type { Author } from './administer';
import { pageByName, type ListRequest } from './listing';
import { logChange, logEntry } from './log';
import { found } from './refusals';

export function listCategories(db: Db, orgId: string, query: ListRequest): Promise<Page<Category>> {
  return pageByName(db.selectFrom('categories').selectAll().where('org_id', '=', orgId), 'name', query);
}

export function findCategory(db: Db, org_id: string, id: string): Promise<Category | undefined> {
  return db
    .selectFrom('categories')
    .selectAll()
    .where((is) => is.and({ id, org_id }))
    .executeTakeFirst();
}

export async function createCategory(db: Db, author: Author, values: NewCategory): Promise<Category> {
  const after = { suggested_severity: null, active: true, ...values };
  const category = { id: randomUUID(), org_id: author.orgId, ...after };
  await db.insertInto('categories').values(category).execute();
  await logEntry(db, author, {
    subject: 'category',
    subject_id: category.id,
    subject_name: category.name,
    action: 'created',
    after,
  });
  return category;
}

export async function changeCategory(
  db: Db,
  author: Author,
  id: string,
  values: Partial<NewCategory>,
): Promise<Category> {
  const before = found(await findCategory(db, author.orgId, id));
  const category = { ...before, ...values };
  await db.updateTable('categories').set(category).where('id', '=', id).execute();
  await logChange(
    db,
    author,
    { subject: 'category', subject_id: id, subject_name: category.name },
    before,
    category,
  );
  return category;
}
