import { strToU8, Zip, ZipDeflate } from 'fflate';

/** A `Date` holds the time to show as its UTC time, since a spreadsheet has no zones. */
export type Cell = string | number | Date | null;

export interface Sheet {
  name: string;
  /** Widths are in characters. */
  columns: { heading: string; width: number }[];
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Places in `cellXfs`. The text format keeps "=1+1" a text even when its cell is edited. */
const STYLE = { heading: 1, text: 2, time: 3 };
const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0" xfId="0"/><xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/>
<xf numFmtId="49" fontId="0" xfId="0" applyNumberFormat="1"/><xf numFmtId="164" fontId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
</styleSheet>`;

const DAY_MS = 86_400_000;
/** A spreadsheet counts days from 30 December 1899. */
const DAYS_BEFORE_1970 = 25_569;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** What XML cannot hold, and an underscore that would be read as the start of such a character's code. */
const CODED = /[^\t\n\x20-\ufffd]|_(?=x[\da-f]{4}_)/gi;

/**
 * A workbook of one sheet, piece by piece, with one batch of rows in memory at a time. write-excel-file takes all
 * rows at once, which for 50,000 cases is 360 MB and seconds without a pause.
 */
export async function* xlsxChunks(sheet: Sheet): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  function addPart(path: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(path, { level: 3 });
    zip.add(part);
    return (xml, isLast) => part.push(strToU8(xml), isLast);
  }

  for (const [path, xml] of Object.entries(fixedParts(sheet))) addPart(path)(DECLARATION + xml, true);
  const write = addPart('xl/worksheets/sheet1.xml');
  write(sheetStart(sheet));
  let row = 1;
  for await (const batch of sheet.batches) {
    write(batch.map((cells) => rowXml(cells, ++row, STYLE.text)).join(''));
    yield* ready.splice(0);
  }
  write(`</sheetData><autoFilter ref="A1:${columnName(sheet.columns.length - 1)}${row}"/></worksheet>`, true);
  zip.end();
  yield* ready;
}

function fixedParts({ name }: Sheet): Record<string, string> {
  const relations = (...links: [type: string, target: string][]): string =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
      .map(
        ([type, target], index) =>
          `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${target}"/>`,
      )
      .join('')}</Relationships>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${PART_TYPE}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${PART_TYPE}.styles+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${PART_TYPE}.worksheet+xml"/></Types>`,
    '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews>
<sheets><sheet name="${escapeText(name)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/styles.xml': STYLES,
  };
}

function sheetStart({ columns }: Sheet): string {
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headings = columns.map(({ heading }) => heading);
  return `${DECLARATION}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>${rowXml(headings, 1, STYLE.heading)}`;
}

function rowXml(cells: Cell[], row: number, textStyle: number): string {
  const written = cells.map((cell, index) => {
    if (cell === null || cell === '') return '';
    const start = `<c r="${columnName(index)}${row}"`;
    if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
    if (cell instanceof Date) {
      return `${start} s="${STYLE.time}"><v>${cell.getTime() / DAY_MS + DAYS_BEFORE_1970}</v></c>`;
    }
    return `${start} s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  });
  return `<row r="${row}">${written.join('')}</row>`;
}

function columnName(index: number): string {
  return (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

function escapeText(text: string): string {
  return text
    .replace(CODED, (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`)
    .replace(/[&<>"]/g, (sign) => ENTITIES[sign]!);
}
