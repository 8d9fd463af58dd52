import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './database';

// Every connection keeps a plan for each, so their number has a limit. Later ones run unprepared.
const MAX_STATEMENTS = 200;
const statementIds = new Map<string, number>();

/** Runs a query whose plan each connection keeps. For frequent queries whose best plan does not depend on the values. */
export async function runPrepared<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  const compiled: CompiledQuery<Row> = query.compile(db);
  if (!statementIds.has(compiled.sql) && statementIds.size < MAX_STATEMENTS) {
    statementIds.set(compiled.sql, statementIds.size);
  }
  return (await db.executeQuery(compiled)).rows;
}

/** Runs a query that is planned afresh for its values. Queries started together are sent in order, as with `runPrepared`. */
export async function runPlanned<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return (await db.executeQuery(query.compile(db))).rows;
}

/** A kept plan is thrown away when the role changes, so each role has statements of its own. */
export function statementName(text: string, role: string): string | undefined {
  const id = statementIds.get(text);
  return id === undefined ? undefined : `${role}_${id}`;
}
