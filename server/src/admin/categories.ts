import { randomUUID } from 'node:crypto';
import type { Category, ListQuery, NewCategory, Page } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import type { Author } from './administer';
import { holds, pageByName } from './listing';
import { logChange, logEntry } from './log';
import { notFound } from './refusals';

export function listCategories(db: Db, orgId: string, query: ListQuery): Promise<Page<Category>> {
  const categories = db
    .selectFrom('categories')
    .selectAll()
    .where('org_id', '=', orgId)
    .where(holds(query.q, 'name'));
  return pageByName(categories, 'name', query);
}

export async function createCategory(db: Db, author: Author, values: NewCategory): Promise<Category> {
  const after = { active: true, ...values };
  const category = { id: randomUUID(), org_id: author.orgId, ...after };
  await db.insertInto('categories').values(category).execute();
  await logEntry(db, author, { subject: 'category', subject_name: category.name, action: 'created', after });
  return category;
}

export async function changeCategory(
  db: Db,
  author: Author,
  id: string,
  values: Partial<NewCategory>,
): Promise<Category> {
  const before = await db
    .selectFrom('categories')
    .selectAll()
    .where((is) => is.and({ id, org_id: author.orgId }))
    .executeTakeFirstOrThrow(notFound);
  const category = { ...before, ...values };
  await db.updateTable('categories').set(category).where('id', '=', id).execute();
  await logChange(db, author, { subject: 'category', subject_name: category.name }, before, category);
  return category;
}
