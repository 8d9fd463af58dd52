import { z } from 'zod';
import { booleanParameter, idField, parameter } from '../input/fields';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const LISTED_IMPORT_CHANGES = 100;

export const MAX_EXPORTED_CASES = 50_000;
export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const IMPORT_FIELDS = [
  'registration',
  'fleet_number',
  'make',
  'model',
  'year',
  'depot',
  'active',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const importQuerySchema = z.object({
  preview: parameter(booleanParameter).meta({ description: 'Changes nothing, and gives the same answer' }),
  depot: parameter(idField).meta({ description: 'For new vehicles whose row names no depot' }),
  create_depots: parameter(booleanParameter),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

const valuesSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.union([z.string(), z.int(), z.boolean(), z.null()]),
);

const importChangeSchema = z.object({
  row: z.int(),
  registration: z.string(),
  before: valuesSchema.nullable().meta({ description: 'Null for a new vehicle' }),
  after: valuesSchema,
});
export type ImportChange = z.infer<typeof importChangeSchema>;

export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z
    .array(z.object({ row: z.int(), message: z.string() }))
    .meta({ description: 'The rows that were left out, numbered as a spreadsheet shows them' }),
  columns: z
    .array(z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS).nullable() }))
    .meta({ description: 'A column with no field was ignored' }),
  sheet: z.string().nullable().meta({ description: 'The sheet of a workbook that was read' }),
  other_sheets: z
    .array(z.string())
    .meta({ description: 'Sheets that also list vehicles, and were not read' }),
  new_depots: z.array(z.string()).meta({ description: 'The depots that create_depots makes, or would make' }),
  without_depot: z.int().meta({ description: 'How many new vehicles name no depot' }),
  changes: z
    .array(importChangeSchema)
    .meta({ description: `The first ${LISTED_IMPORT_CHANGES} new vehicles, and as many changed ones` }),
});
export type ImportResult = z.infer<typeof importResultSchema>;
