import { isUtf8 } from 'node:buffer';
import type { ImportField, ImportResult, MessageKey } from '@vehicle-cases/domain';
import { analyse } from 'chardet';
import { unzipSync } from 'fflate';
import iconv, { type Encoding } from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { readHeader, TOTAL } from './columns';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_TITLE_ROWS = 50;
/** Offered every encoding, chardet takes about one Swedish list in seven for Polish or Baltic, where å is ĺ. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];
const SEPARATORS = [';', '\t', ',', '|'];
/** Excel hides this first line, and numbers the rows from the next. */
const SEPARATOR_LINE = /^"?sep=."?\n/i;
/** The first bytes of an .xlsx file, and of an .xls file or a workbook with a password. */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];

export interface TableRow {
  /** As a spreadsheet shows it. */
  row: number;
  /** A workbook's date is given as an ISO time. */
  cells: Partial<Record<ImportField, string>>;
  /** Whether only one of its cells is filled, in a table of several columns. */
  standsAlone: boolean;
  /** Whether any of its cells, in any column, begins with a word such as "Total". */
  namesTotal?: boolean;
  problem?: MessageKey;
}

export interface Table extends Pick<ImportResult, 'columns' | 'sheet' | 'other_sheets'> {
  rows: TableRow[];
}

export type TableOrRefusal = Table | { refused: MessageKey };

interface Line {
  row: number;
  cells: string[];
  hasBadQuotes?: boolean;
}

/** The rows beneath the header of a CSV, TSV or xlsx file, with only the columns that are understood. */
export async function readTable(bytes: Buffer, maxRows: number): Promise<TableOrRefusal> {
  const isWorkbook = WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4));
  const table = isWorkbook ? await fromWorkbook(bytes) : fromText(bytes, maxRows);
  if (!table) return { refused: 'import_no_registration' };
  return 'rows' in table && table.rows.length > maxRows ? { refused: 'import_rows' } : table;
}

async function fromWorkbook(bytes: Buffer): Promise<TableOrRefusal | undefined> {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) return { refused: 'import_unpacked' };
  const tables = (await readWorkbook(new Uint8Array(bytes).buffer)).flatMap(({ sheet, data }) => {
    const lines = data.map((cells, index) => ({ row: index + 1, cells: Array.from(cells, cellText) }));
    return tableOf(lines.filter(isFilled), sheet) ?? [];
  });
  const best = bestOf(tables);
  const others = tables.filter((table) => table !== best && table.rows.length > 0);
  return best && { ...best, other_sheets: others.map(({ sheet }) => sheet!) };
}

/** By the archive's own directory. The reader gives each part that much room, and no more. */
function unpackedSize(bytes: Buffer): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

function cellText(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString() : String(cell ?? '').trim();
}

/** A title above the header says nothing of the separator, so it is the one that gives the best header. */
function fromText(bytes: Buffer, maxRows: number): Table | undefined {
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  const starts = SEPARATORS.flatMap((separator) => {
    const start = tableOf(splitLines(text, separator, MAX_TITLE_ROWS), null);
    return start ? { ...start, separator } : [];
  });
  const best = bestOf(starts);
  return best && tableOf(splitLines(text, best.separator, 2 * maxRows), null);
}

/** chardet goes by the words, so it takes English UTF-8 with one "ë" for Latin-1, and has no answer for bare plates. */
function encodingOf(bytes: Buffer): Encoding {
  if (isUtf8(bytes)) return 'utf8';
  return (analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name ?? 'windows-1252') as Encoding;
}

function splitLines(text: string, delimiter: string, most: number): Line[] {
  const lines: Line[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const line = { row: ++row, cells: data.map(textCell), hasBadQuotes: errors.length > 0 };
      if (isFilled(line)) lines.push(line);
      if (lines.length >= most) parser.abort();
    },
  });
  return lines;
}

/** Programs write ="007123" to make Excel keep the zeros. */
function textCell(cell: string): string {
  return cell.trim().replace(/^=?"([^"]*)"$/, '$1');
}

function isFilled({ cells }: Line): boolean {
  return cells.some(Boolean);
}

function tableOf(lines: Line[], sheet: string | null): Table | undefined {
  const header = bestOf(
    lines.slice(0, MAX_TITLE_ROWS).flatMap((line) => {
      const columns = readHeader(line.cells);
      return columns ? { ...line, columns } : [];
    }),
  );
  if (!header) return undefined;
  const { columns } = header;
  const named = columns.filter((column) => column.header !== '');
  const repeatsHeader = ({ cells }: Line): boolean =>
    header.cells.every((cell, place) => cell === cells[place]);
  const rows = lines
    .filter((line) => line.row > header.row && !repeatsHeader(line))
    .map(({ row, cells, hasBadQuotes }): TableRow => {
      const isTooWide = cells.slice(columns.length).some(Boolean);
      const understood = columns.flatMap(({ field }, place) =>
        field && cells[place] ? [[field, cells[place]]] : [],
      );
      return {
        row,
        cells: Object.fromEntries(understood),
        standsAlone: named.length > 1 && cells.filter(Boolean).length === 1,
        namesTotal: cells.some((cell) => TOTAL.test(cell)) || undefined,
        problem: hasBadQuotes ? 'row_quotes' : isTooWide ? 'row_too_wide' : undefined,
      };
    });
  return { columns: named, sheet, other_sheets: [], rows };
}

/** The first of those with the most columns understood. */
function bestOf<Candidate extends Pick<Table, 'columns'>>(candidates: Candidate[]): Candidate | undefined {
  const understood = ({ columns }: Candidate): number => columns.filter(({ field }) => field).length;
  return [...candidates].sort((a, b) => understood(b) - understood(a))[0];
}
