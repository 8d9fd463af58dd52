import { setImmediate } from 'node:timers/promises';
import { WORKBOOK_TYPE, type Language } from '@vehicle-cases/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { languageOf } from './errors';
import { xlsxChunks, type Cell } from './xlsx';

export type Words = Record<Language, string>;

export interface Column<Row> extends Words {
  width: number;
  /** A truth value is written as Yes or No, and `Words` in the reader's language. */
  of: (row: Row) => Cell | boolean | Words;
}

interface Workbook<Row> {
  fileName: string;
  title: Words;
  columns: Column<Row>[];
  batches: AsyncIterable<Row[]> | Row[][];
}

// Some milliseconds of work. A request that passes meanwhile waits that long at each of its steps.
const ROWS_BETWEEN_PAUSES = 50;
const YES = { en: 'Yes', sv: 'Ja' };
const NO = { en: 'No', sv: 'Nej' };

export const workbookResponse = {
  content: {
    [WORKBOOK_TYPE]: {
      schema: z.custom<AsyncIterator<Uint8Array>>().meta({ type: 'string', format: 'binary' }),
    },
  },
};

/** The body of an answer that is a workbook. If a batch fails, the connection is cut, so no part passes for the whole. */
export function workbookBody<Row>(
  reply: FastifyReply,
  { fileName, title, columns, batches }: Workbook<Row>,
): AsyncIterator<Uint8Array> {
  const language = languageOf(reply.request);

  function cellOf(value: ReturnType<Column<Row>['of']>): Cell {
    if (typeof value === 'boolean') return (value ? YES : NO)[language];
    return value === null || typeof value !== 'object' || value instanceof Date ? value : value[language];
  }

  async function* cells(): AsyncGenerator<Cell[][]> {
    for await (const rows of batches) {
      for (let start = 0; start < rows.length; start += ROWS_BETWEEN_PAUSES) {
        const some = await setImmediate(rows.slice(start, start + ROWS_BETWEEN_PAUSES));
        yield some.map((row) => columns.map(({ of }) => cellOf(of(row))));
      }
    }
  }

  reply.type(WORKBOOK_TYPE).header('Content-Disposition', `attachment; filename="${fileName}"`);
  const headings = columns.map((column) => ({ heading: column[language], width: column.width }));
  return xlsxChunks({ name: title[language], columns: headings, batches: cells() });
}
