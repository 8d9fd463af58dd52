import type { CaseEvent, CaseState, Photo, StoredNote } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { SALTED_TABLES } from '../db/ledger-tables';
import { runPlanned } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { Entry } from './entries';
import type { StoredLeaf } from './leaf-check';

const BATCH_SIZE = 100;
const LEAF_HASH = sql`encode(substring(hashes for 32), 'hex')`;

export type StoredPhoto = Photo & { is_due: boolean };
type SearchText = Tables['case_texts'] & Pick<Tables['cases'], 'trigram_bits'>;

/** All that the database holds of one case. */
export interface CaseRecord {
  row: CaseState;
  events: CaseEvent[];
  notes: StoredNote[];
  /** `is_due` while an erased photo waits to leave the store. */
  photos: StoredPhoto[];
  searchText?: SearchText;
  /** What the ledger has, by an event's `seq` or a note's `id`. */
  leaves: Map<number | string, StoredLeaf>;
}

export async function withRecords(db: Db, orgId: string, rows: CaseState[]): Promise<CaseRecord[]> {
  const records = new Map<string, CaseRecord>(
    rows.map((row) => [row.id, { row, events: [], notes: [], photos: [], leaves: new Map() }]),
  );
  const ofTheseCases = sql`case_id = any(${[...records.keys()]}::uuid[])`;
  const [events, notes, photos, texts, ledgers] = await Promise.all([
    runPlanned(db, sql<CaseEvent>`select * from case_events where ${ofTheseCases} order by case_id, seq`),
    runPlanned(db, sql<StoredNote>`select * from case_notes where ${ofTheseCases} order by seq`),
    runPlanned(
      db,
      sql<StoredPhoto>`select *, id in (select photo_id from photo_removals) as is_due from photos where ${ofTheseCases}`,
    ),
    runPlanned(
      db,
      sql<SearchText>`select case_texts.*, trigram_bits from case_texts join cases using (org_id, number)
        where org_id = ${orgId} and number = any(${rows.map(({ number }) => number)}::integer[])`,
    ),
    runPlanned(
      db,
      sql<{ case_id: string; leaves: [number | null, string, number, string][] }>`
        select case_id, json_agg(json_build_array(seq, entry_id, position, ${LEAF_HASH})) as leaves
        from ledger_entries where ${ofTheseCases} and org_id = ${orgId} group by case_id`,
    ),
  ]);
  for (const event of events) records.get(event.case_id)?.events.push(event);
  for (const note of notes) records.get(note.case_id)?.notes.push(note);
  for (const photo of photos) records.get(photo.case_id)?.photos.push(photo);
  for (const { case_id, leaves } of ledgers) {
    for (const [seq, id, position, hash] of leaves)
      records.get(case_id)?.leaves.set(seq ?? id, { position, hash });
  }
  const textOf = new Map(texts.map((text) => [text.number, text]));
  return [...records.values()].map((record) => ({ ...record, searchText: textOf.get(record.row.number) }));
}

/** The admin log and the history of names, each row with what the ledger has for it. */
export async function* entriesBesideCases(
  db: Db,
  orgId: string,
): AsyncGenerator<{ entry: Entry; stored: StoredLeaf | undefined }> {
  for (const kind of ['admin_log', 'name'] as const) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: (Entry['row'] & { stored: StoredLeaf | null })[] = await runPlanned(
        db,
        sql`select *, (select json_build_object('position', position, 'hash', ${LEAF_HASH}) from ledger_entries
            where entry_id = found.id and org_id = found.org_id limit 1) as stored
          from ${sql.table(SALTED_TABLES[kind])} found
          where org_id = ${orgId} ${after ? sql`and id > ${after}` : sql``} order by id limit ${BATCH_SIZE}`,
      );
      for (const { stored, ...row } of rows)
        yield { entry: { kind, row } as Entry, stored: stored ?? undefined };
      after = rows[BATCH_SIZE - 1]?.id;
    }
  }
}
