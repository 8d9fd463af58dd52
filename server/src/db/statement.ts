import pg from 'pg';
import type { QueryResult } from './engine';
import { PARSERS } from './parsers';

type RawRow = (string | null)[];
type RowBuilder = (values: RawRow) => unknown;

interface Statement {
  text: string;
  values?: readonly unknown[];
  name?: string;
  timeoutMs?: number;
}

const rowBuilders = new Map<string, RowBuilder>();

/**
 * A query whose rows are left as text, by the same two methods through which pg-cursor gets them. pg's own rows
 * are slow to build and slow to read: for a case's fifty columns, they took a seventh of the server's time.
 */
class RawQuery extends pg.Query {
  name?: string;
  columns: pg.FieldDef[] = [];
  rawRows: RawRow[] = [];

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.columns = fields;
    this.rawRows = [];
  }

  handleDataRow({ fields }: { fields: RawRow }): void {
    this.rawRows.push(fields);
  }
}

/**
 * With a name, the statement is prepared. After `timeoutMs` without an answer, the connection is dropped.
 * pg's own promises and `query_timeout` assign a closure to a property, which V8 puts in the old generation.
 * Every row would follow it there, and collecting them doubled the cost of garbage collection.
 */
export function sendStatement(
  client: pg.PoolClient,
  { text, values, name, timeoutMs }: Statement,
  onFailure: (error: unknown) => never,
): Promise<QueryResult> {
  let query: RawQuery;
  const answered = new Promise<pg.QueryResult | pg.QueryResult[]>((resolve, reject) => {
    const timer = timeoutMs && setTimeout(dropConnection, timeoutMs, client);
    query = new RawQuery(text, values, (error, results) => {
      clearTimeout(timer);
      if (error) reject(error);
      else resolve(results);
    });
    query.name = name;
    client.query(query);
  });
  return answered.then((results) => {
    const { command, rowCount } = Array.isArray(results) ? results.at(-1)! : results;
    const rows = query.rawRows.length > 0 ? query.rawRows.map(rowBuilderFor(query.columns)) : [];
    return { command, rowCount: rowCount ?? 0, rows };
  }, onFailure);
}

/** Every statement that is under way then fails with this error. */
function dropConnection({ connection }: pg.PoolClient): void {
  connection.stream.destroy(new Error('Query read timeout'));
}

/** One object literal for each list of columns, since V8 is fast only on objects of a shape that it knows. */
function rowBuilderFor(columns: pg.FieldDef[]): RowBuilder {
  const shape = columns.map(({ name, dataTypeID }) => `${dataTypeID} ${name}`).join('\n');
  if (!rowBuilders.has(shape)) {
    const parsers = columns.map(
      ({ dataTypeID }) => PARSERS[dataTypeID] ?? pg.types.getTypeParser(dataTypeID),
    );
    const properties = columns.map(
      ({ name }, at) =>
        `${JSON.stringify(name)}: values[${at}] === null ? null : parsers[${at}](values[${at}])`,
    );
    rowBuilders.set(shape, new Function('parsers', `return (values) => ({ ${properties.join()} })`)(parsers));
  }
  return rowBuilders.get(shape)!;
}
