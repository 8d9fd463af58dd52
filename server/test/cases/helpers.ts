import {
  DEFAULT_SLA_HOURS,
  plainDeadline,
  newReportSchema,
  openCase,
  appendEvents,
  type CaseRow,
  type CaseState,
  type FullCase,
  type NewEvent,
  type Page,
  type Severity,
  type Status,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { LOOK_DEPTHS } from '../../src/cases/search';
import { eventContext, saveChange } from '../../src/cases/store';
import { succeeded } from '../../../test-support/call';
import { act, reportCase, sampleReport } from '../../../test-support/cases';
import type { TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import type { TestServer } from '../../../test-support/server';

const STEPS_TO = {
  new: [],
  assigned: ['take'],
  in_progress: ['take', 'start'],
  waiting: ['take', 'start', 'wait'],
  resolved: ['take', 'resolve'],
  rejected: ['take', 'reject'],
} as const;

/** A case of the reporter's that the handler has rated and brought to this status. */
export async function caseIn(
  org: TestOrganisation,
  status: Status,
  severity: Severity | null = 'high',
  handler = org.handler,
): Promise<FullCase> {
  let shown = await reportCase(org);
  if (severity) shown = await act(handler, shown, 'set_severity', { to: severity });
  for (const step of STEPS_TO[status]) shown = await act(handler, shown, step, { text: 'As agreed' });
  return shown;
}

/** Every row of a list, page after page. */
export async function listed(by: Person, query = ''): Promise<CaseRow[]> {
  const rows: CaseRow[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<CaseRow> = succeeded(
      await by.call<Page<CaseRow>>('GET', `/cases?${query}&cursor=${cursor}`),
    );
    rows.push(...page.items);
    cursor = page.next_cursor;
  }
  return rows;
}

export async function numbers(by: Person, query = ''): Promise<number[]> {
  return (await listed(by, query)).map(({ number }) => number);
}

export function oneTo(last: number): number[] {
  return Array.from({ length: last }, (_, place) => place + 1);
}

export async function deactivate({ database }: TestServer, { id }: Person): Promise<void> {
  await database.asOwner((db) =>
    db.updateTable('members').set({ active: false }).where('id', '=', id).execute(),
  );
}

/** A search tells a large organisation by its counter, and only then uses short looks and the trigram index. */
export async function countAsLarge({ database }: TestServer, { id }: TestOrganisation): Promise<void> {
  await database.asOwner((db) =>
    db
      .insertInto('case_counters')
      .values({ org_id: id, last_number: LOOK_DEPTHS[1] })
      .onConflict((conflict) => conflict.column('org_id').doUpdateSet({ last_number: LOOK_DEPTHS[1] }))
      .execute(),
  );
}

export interface Sketch {
  createdAt: Date;
  severity?: Severity | null;
  rejectedAt?: Date | null;
  description?: string;
}

/** Stores many cases, numbered from 1, without a request for each. */
export function storeCases(
  server: TestServer,
  org: TestOrganisation,
  sketches: Sketch[],
): Promise<CaseState[]> {
  return server.database.asOwner(async (db) => {
    const states: CaseState[] = [];
    for (const { createdAt, severity, rejectedAt, description = 'Nothing special' } of sketches) {
      const report = newReportSchema.parse(sampleReport(org, { description }));
      const filed = { ...report, number: states.length + 1, depot_id: org.depots[0].id };
      const opened = openCase(org.id, filed, eventContext(org.reporter, createdAt));
      const newEvents: NewEvent[] = [];
      if (severity) {
        const to_due_at = plainDeadline(opened.state.created_at, DEFAULT_SLA_HOURS[severity]).due_at;
        newEvents.push({ type: 'severity_set', to_value: severity, details: { to_due_at } });
      }
      if (rejectedAt) newEvents.push({ type: 'status_changed', to_value: 'rejected', text: 'No fault' });
      const { state, events } = appendEvents(
        opened.state,
        newEvents,
        eventContext(org.handler, rejectedAt ?? createdAt),
      );
      saveChange(db, { publish() {} }, { before: null, state, events: [...opened.events, ...events] });
      states.push(state);
      // A write's timeout runs while it waits behind the others.
      if (states.length % 200 === 0) await sql`select`.execute(db);
    }
    return states;
  });
}
