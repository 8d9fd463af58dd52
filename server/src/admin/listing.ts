import {
  idField,
  PAGE_SIZE,
  searchMatcher,
  type Language,
  type ListQuery,
  type Page,
} from '@vehicle-cases/domain';
import type { FastifyRequest } from 'fastify';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { pageOf, readCursor } from '../platform/cursor';
import { languageOf } from '../platform/errors';

/** The language decides the alphabet: Swedish ends with Å, Ä and Ö, and English puts them with A and O. */
export type ListRequest<Query = ListQuery> = Query & { language: Language };

interface Entry {
  id: string;
  name: string;
  searched: string;
}

export const nameKeySchema = z.tuple([z.string().regex(/^[^\0]*$/), idField]);

export function listRequest<Query>(request: FastifyRequest & { query: Query }): ListRequest<Query> {
  return { ...request.query, language: languageOf(request) };
}

/**
 * One page in the alphabetical order of `column`, of the rows that match the search in it or in `alsoSearched`.
 * The id tells equal names apart. Names are compared here, since the database's order and case depend on how
 * it was installed.
 */
export async function pageByName<Tables, From extends keyof Tables, Row extends { id: string }>(
  rows: SelectQueryBuilder<Tables, From, Row>,
  column: keyof Row & string,
  { q, cursor, limit = PAGE_SIZE, language }: ListRequest,
  alsoSearched: (keyof Row & string)[] = [],
): Promise<Page<Row>> {
  const after = readCursor(cursor, nameKeySchema);
  const { compare } = new Intl.Collator(language, { sensitivity: 'accent' });
  const inOrder = (a: Omit<Entry, 'searched'>, b: Omit<Entry, 'searched'>): number =>
    compare(a.name, b.name) || Number(a.id > b.id) - Number(a.id < b.id);
  const matches = searchMatcher(q);

  const searched = q ? sql`concat_ws(' ', ${sql.join([column, ...alsoSearched].map(sql.ref))})` : sql`''`;
  const entries = await rows
    .clearSelect()
    .select([sql`id`.as('id'), sql.ref(column).as('name'), searched.as('searched')])
    // Nearly the final order, which makes the sort below quick.
    .orderBy(sql.ref(column))
    .$castTo<Entry>()
    .execute();
  const wanted = entries
    .filter(
      (entry) => (!after || inOrder(entry, { name: after[0], id: after[1] }) > 0) && matches(entry.searched),
    )
    .sort(inOrder);

  const page = pageOf(wanted, limit, ({ name, id }) => [name, id]);
  const found = await rows.where(sql<boolean>`id = any(${page.items.map(({ id }) => id)})`).execute();
  const byId = new Map(found.map((row) => [row.id, row]));
  return { ...page, items: page.items.flatMap(({ id }) => byId.get(id) ?? []) };
}
