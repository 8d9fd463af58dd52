import { foldText } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../transaction';
import { trigramBits } from '../trigram-bits';
import { inBatches } from './batches';

interface OldText {
  org_id: string;
  number: number;
  description: string;
  folded: string;
}

/**
 * Part of migration 8: folds the descriptions again, as today's search compares them. Their bits wait in the
 * table `old_case_bits`, so that each case's row is written only once.
 */
export async function refoldOldCases(db: Db): Promise<void> {
  await sql`create table old_case_bits (org_id uuid, number integer, trigram_bits bit(128))`.execute(db);
  const texts =
    'select org_id, number, description, folded from cases join case_texts using (org_id, number)';
  await inBatches<OldText>(db, texts, (rows) => {
    const refolded = rows.map(({ org_id, number, description, folded: old }) => {
      const folded = foldText(description);
      return { org_id, number, folded: folded === old ? null : folded, bits: trigramBits(folded) };
    });
    return sql`
      with new as (
        select * from json_to_recordset(${JSON.stringify(refolded)})
          new (org_id uuid, number integer, folded text, bits bit(128))
      ), changed as (
        update case_texts old set folded = new.folded from new
        where new.folded is not null and (old.org_id, old.number) = (new.org_id, new.number)
      )
      insert into old_case_bits select org_id, number, bits from new`.execute(db);
  });
  await sql`alter table old_case_bits add primary key (org_id, number)`.execute(db);
}
