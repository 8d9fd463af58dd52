import {
  checkInput,
  foldText,
  nameField,
  newVehicleSchema,
  typedRegistration,
  withoutInvisible,
  type ImportField,
  type MessageKey,
  type Vehicle,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { TOTAL } from './columns';
import type { TableRow } from './table';

/** What a row says. A value that it leaves empty is absent. */
export type RowValues = Pick<Vehicle, 'registration'> &
  Partial<Pick<Vehicle, 'fleet_number' | 'make' | 'model' | 'year' | 'active'>> & { depot?: string };

export interface Problem {
  key: MessageKey;
  /** The cell at fault. */
  field?: ImportField;
  /** Ends the message's sentence. */
  detail?: string;
}

const DATE_CELL = /^(\d{4})-\d\d-\d\dT[\d:.]+Z$/;
const NO_VALUE = /^([-–—?]+|#?n\/a|null|saknas|okänd|okänt|unknown)$/i;
/** What a failed formula leaves in a CSV file, such as #REF! or #NAMN?. In a workbook, such a cell is read as empty. */
const FORMULA_ERROR = /^#[\p{L}/0]+[!?]$/u;
/** "Page" or "fordon", but not the letters of a plate. */
const WORD = /\p{L}\p{Ll}{3}/u;
/** "2019", and the same as a number format or a program writes it: "2 019", "2019,00". */
const YEAR = /^(\d)[ ,.']?(\d{3})([.,]0+)?$/;
const ANSWERS = new Map([
  ...['yes', 'y', 'ja', 'j', 'true', 'sant', '1', 'active', 'aktiv'].map((word) => [word, true] as const),
  ...['no', 'n', 'nej', 'false', 'falskt', '0', 'inactive', 'inaktiv'].map((word) => [word, false] as const),
]);

const rowSchema = newVehicleSchema.omit({ depot_id: true }).extend({ depot: z.optional(nameField) });

export function readRow(row: TableRow): { values: RowValues } | { problem: Problem } {
  if (row.problem) return { problem: { key: row.problem } };
  const filled = Object.entries(row.cells)
    .map(([field, cell]) => [field as ImportField, tidy(cell)] as const)
    .filter(([, cell]) => cell !== '' && !NO_VALUE.test(cell) && !FORMULA_ERROR.test(cell));
  const { registration, year, active, ...texts }: TableRow['cells'] = Object.fromEntries(filled);

  if (!registration) return { problem: { key: 'row_no_registration', field: 'registration' } };
  if (isRemark(row, registration)) return { problem: { key: 'row_not_vehicle', field: 'registration' } };
  const garbled = filled.find(([, cell]) => cell.includes('\ufffd'));
  if (garbled) return { problem: { key: 'cell_garbled', field: garbled[0] } };
  const dated = filled.find(([field, cell]) => field !== 'year' && DATE_CELL.test(cell));
  if (dated) return { problem: { key: 'cell_date', field: dated[0] } };
  if (active && !ANSWERS.has(foldText(active))) return { problem: { key: 'cell_yes_no', field: 'active' } };

  const checked = checkInput(rowSchema, {
    ...texts,
    registration: typedRegistration(registration),
    ...(year && { year: yearOf(year) }),
    ...(active && { active: ANSWERS.get(foldText(active)) }),
  });
  if (checked.ok) return { values: checked.value };
  const [field, key] = Object.entries(checked.fields)[0]!;
  return { problem: { key, field: field as ImportField } };
}

/** A total, a count, a date, a heading or a page number that stands among the registrations. */
function isRemark({ standsAlone, namesTotal }: TableRow, registration: string): boolean {
  if (TOTAL.test(registration) || /^\d{4}-\d\d-\d\d$/.test(registration)) return true;
  if (!/\p{L}/u.test(registration)) return standsAlone || namesTotal === true;
  return standsAlone && (!/\d/.test(registration) || WORD.test(registration));
}

/** One space between words, and each accented letter in one piece. */
export function tidy(text: string): string {
  return withoutInvisible(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

function yearOf(cell: string): number {
  return Number(DATE_CELL.exec(cell)?.[1] ?? YEAR.exec(cell)?.slice(1, 3).join(''));
}
