import { readSheet } from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';

type Rows = (string | number | boolean | Date | null)[][];

/** A workbook from another library than the server's own writer, with a sheet for each name. */
export function workbookOf(sheets: Record<string, Rows>): Promise<Buffer> {
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'yyyy-mm-dd' })),
  ).toBuffer();
}

/** Each row of the first sheet, by its headings. */
export async function recordsIn(workbook: Buffer): Promise<Record<string, unknown>[]> {
  const [headings = [], ...rows] = await readSheet(workbook, { trim: false });
  return rows.map((row) => Object.fromEntries(headings.map((heading, place) => [heading, row[place]])));
}
