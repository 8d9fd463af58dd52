import type { CaseFilters, CaseRow } from '@vehicle-cases/domain';
import { api } from '../api';

export interface FirstRows {
  rows: CaseRow[];
  /** Whether more cases match. */
  more: boolean;
}

export async function listUpTo(filters: CaseFilters, limit: number): Promise<FirstRows> {
  // A case that moves down the order between two pages comes twice.
  const rows = new Map<string, CaseRow>();
  let cursor: string | null = null;
  do {
    const page: Awaited<ReturnType<typeof api.cases.list>> = await api.cases.list(filters, cursor);
    for (const row of page.items) rows.set(row.id, row);
    cursor = page.next_cursor;
  } while (cursor && rows.size < limit);
  return { rows: [...rows.values()].slice(0, limit), more: cursor !== null || rows.size > limit };
}
