import {
  excerpt,
  IMPORT_FIELDS,
  LISTED_IMPORT_CHANGES,
  messageText,
  type Depot,
  type ImportChange,
  type ImportResult,
  type Language,
  type Vehicle,
} from '@vehicle-cases/domain';
import { differences } from '../log';
import type { ImportPlan, PlannedChange } from './plan';
import type { Table } from './table';

const QUOTED_LENGTH = 40;

export function importResult(
  { columns, sheet, other_sheets }: Table,
  plan: ImportPlan,
  depots: Pick<Depot, 'id' | 'name'>[],
  language: Language,
): ImportResult {
  const newDepots = [...plan.newDepots.values()];
  const depotNames = new Map([...depots, ...newDepots].map(({ id, name }) => [id, name]));

  function shownValues(vehicle: Vehicle): ImportChange['after'] {
    const values = { ...vehicle, depot: depotNames.get(vehicle.depot_id) };
    return Object.fromEntries(IMPORT_FIELDS.map((field) => [field, values[field]]));
  }

  function shownChange({ row, before, after }: PlannedChange): ImportChange {
    const values = before
      ? differences(shownValues(before), shownValues(after))
      : { before, after: shownValues(after) };
    return { row, registration: after.registration, ...values };
  }

  /** Such as: Årsmodell “20019”: Give a year from 1900 to 2100. */
  function problemText({ key, field, detail, source }: ImportPlan['problems'][number]): string {
    const cause = messageText(key, language) + (detail ? ` ${detail}.` : '');
    const cell = field && source.cells[field];
    if (!cell) return cause;
    const { header } = columns.find((column) => column.field === field)!;
    return `${header} ${language === 'sv' ? '”' : '“'}${excerpt(cell, QUOTED_LENGTH, 1)}”: ${cause}`;
  }

  const created = plan.changes.filter(({ before }) => !before);
  const updated = plan.changes.filter(({ before }) => before);
  return {
    created: created.length,
    updated: updated.length,
    unchanged: plan.unchanged,
    problems: plan.problems.map((problem) => ({ row: problem.source.row, message: problemText(problem) })),
    columns,
    sheet,
    other_sheets,
    new_depots: newDepots.map(({ name }) => name),
    without_depot: plan.withoutDepot,
    changes: [created, updated].flatMap((changes) =>
      changes.slice(0, LISTED_IMPORT_CHANGES).map(shownChange),
    ),
  };
}
