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
    .$castTo<Entry>()
    .execute();
  const wanted = firstInOrder(
    entries,
    limit + 1,
    inOrder,
    (entry) => (!after || inOrder(entry, { name: after[0], id: after[1] }) > 0) && matches(entry.searched),
  );

  const page = pageOf(wanted, limit, ({ name, id }) => [name, id]);
  const found = await rows.where(sql<boolean>`id = any(${page.items.map(({ id }) => id)})`).execute();
  const byId = new Map(found.map((row) => [row.id, row]));
  return { ...page, items: page.items.flatMap(({ id }) => byId.get(id) ?? []) };
}

/** As filtering, sorting and cutting would give. Most entries cost one comparison, and are never filtered. */
function firstInOrder(
  entries: Entry[],
  count: number,
  inOrder: (a: Entry, b: Entry) => number,
  isWanted: (entry: Entry) => boolean,
): Entry[] {
  let first: Entry[] = [];
  let last: Entry | undefined;
  for (const entry of entries) {
    if ((last && inOrder(entry, last) > 0) || !isWanted(entry)) continue;
    if (first.push(entry) < 2 * count) continue;
    first = first.sort(inOrder).slice(0, count);
    last = first.at(-1);
  }
  return first.sort(inOrder).slice(0, count);
}
