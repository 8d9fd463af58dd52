import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './transaction';

// Every connection keeps a plan for each, so their number has a limit. Later ones run unprepared.
const MAX_STATEMENTS = 300;
const statementIds = new Map<string, number>();

/** Runs a prepared statement. For frequent queries whose best plan does not depend on the values. */
export function runPrepared<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return db.send(compilePrepared(db, query));
}

/** Runs a query that is planned afresh for its values. Queries started together are sent in order, as with `runPrepared`. */
export function runPlanned<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return db.send(query.compile(db));
}

export function compilePrepared<Row>(db: Db, query: RawBuilder<Row>): CompiledQuery<Row> {
  const compiled = query.compile(db);
  if (!statementIds.has(compiled.sql) && statementIds.size < MAX_STATEMENTS) {
    statementIds.set(compiled.sql, statementIds.size);
  }
  return compiled;
}

/** A prepared statement is planned again when the role changes, so each role has statements of its own. */
export function statementName(text: string, role: string): string | undefined {
  const id = statementIds.get(text);
  return id === undefined ? undefined : `${role}_${id}`;
}
