import type { CaseEvent, CaseState, Photo } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

const BATCH_SIZE = 500;

/** All that the database holds of one case. */
export interface CaseRecord {
  row: CaseState;
  events: CaseEvent[];
  photos: Photo[];
  searchText?: Tables['case_texts'];
}

export async function* caseBatches(db: Db, orgId: string): AsyncGenerator<CaseRecord[]> {
  let after = -1;
  for (;;) {
    const rows = await db
      .selectFrom('cases')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('number', '>', after)
      .orderBy('number')
      .limit(BATCH_SIZE)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    after = last.number;
    yield await withRecords(db, orgId, rows);
  }
}

export async function withRecords(db: Db, orgId: string, rows: CaseState[]): Promise<CaseRecord[]> {
  const records = new Map<string, CaseRecord>(rows.map((row) => [row.id, { row, events: [], photos: [] }]));
  const ofTheseCases = sql<boolean>`case_id = any(${[...records.keys()]}::uuid[])`;
  const [events, photos, texts] = await Promise.all([
    db
      .selectFrom('case_events')
      .selectAll()
      .where(ofTheseCases)
      .orderBy('case_id')
      .orderBy('seq')
      .$castTo<CaseEvent>()
      .execute(),
    db.selectFrom('photos').selectAll().where(ofTheseCases).execute(),
    db
      .selectFrom('case_texts')
      .selectAll()
      .where('org_id', '=', orgId)
      .where(sql<boolean>`number = any(${rows.map(({ number }) => number)}::integer[])`)
      .execute(),
  ]);
  for (const event of events) records.get(event.case_id)?.events.push(event);
  for (const photo of photos) records.get(photo.case_id)?.photos.push(photo);
  const textOf = new Map(texts.map((text) => [text.number, text]));
  return [...records.values()].map((record) => ({ ...record, searchText: textOf.get(record.row.number) }));
}
