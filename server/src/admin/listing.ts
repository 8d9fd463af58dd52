import { foldCase, idField, PAGE_SIZE, textField, type ListQuery, type Page } from '@vehicle-cases/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { pageOf, readCursor } from '../platform/cursor';

export const storedText = textField(0, 200, 'bad_cursor');
const nameKeySchema = z.tuple([storedText, idField]);

/** One page in alphabetical order. The id tells equal names apart. */
export async function pageByName<Tables, From extends keyof Tables, Row extends { id: string }>(
  rows: SelectQueryBuilder<Tables, From, Row>,
  column: keyof Row & string,
  { cursor, limit = PAGE_SIZE }: ListQuery,
): Promise<Page<Row>> {
  const name = sql`lower(${sql.ref(column)} collate "default")`;
  const after = readCursor(cursor, nameKeySchema);
  const rest = after ? rows.where(sql<boolean>`(${name}, id) > (lower(${after[0]}), ${after[1]})`) : rows;
  const found = await rest
    .orderBy(name)
    .orderBy(sql`id`)
    .limit(limit + 1)
    .execute();
  return pageOf(found, limit, (row) => [row[column], row.id]);
}

/**
 * Whether any of the columns holds the text, literally and in any case. ILIKE would know only A to Z in a
 * database with the C locale, so the capitals of the text's own letters are translated instead.
 */
export function holds(text: string | undefined, ...columns: string[]): RawBuilder<boolean> {
  if (!text) return sql`true`;
  const wanted = foldCase(text);
  const letters = [...new Set(wanted)].filter((letter) => letter.toUpperCase().length === letter.length);
  const small = letters.join('');
  const joined = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql`strpos(translate(${joined}, ${`${small.toUpperCase()}ς`}, ${`${small}σ`}), ${wanted}) > 0`;
}
