import pg from 'pg';
import type { QueryResult } from './engine';
import { PARSERS } from './parsers';

type RawRow = (string | null)[];
type RowBuilder = (values: RawRow) => unknown;

const rowBuilders = new Map<string, RowBuilder>();

/**
 * A query whose rows are left as text, by the same two methods through which pg-cursor gets them. pg's own rows
 * are slow to build and slow to read: for a case's fifty columns, they took a seventh of the server's time.
 */
class RawQuery extends pg.Query {
  name?: string;
  query_timeout?: number;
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

/** With a name, the statement is prepared. After `timeoutMs` without an answer, pg drops the connection. */
export function sendStatement(
  client: pg.ClientBase,
  statement: { text: string; values?: readonly unknown[]; name?: string; timeoutMs?: number },
  onFailure: (error: unknown) => never,
): Promise<QueryResult> {
  let query: RawQuery;
  const answered = new Promise<pg.QueryResult | pg.QueryResult[]>((resolve, reject) => {
    query = new RawQuery(statement.text, statement.values, (error, result) =>
      error ? reject(error) : resolve(result),
    );
    query.name = statement.name;
    query.query_timeout = statement.timeoutMs;
    client.query(query);
  });
  return answered.then((results) => {
    const { command, rowCount } = Array.isArray(results) ? results.at(-1)! : results;
    const rows = query.rawRows.length > 0 ? query.rawRows.map(rowBuilderFor(query.columns)) : [];
    return { command, rowCount: rowCount ?? 0, rows };
  }, onFailure);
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
