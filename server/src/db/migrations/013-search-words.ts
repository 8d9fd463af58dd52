import { foldText, vehicleSearchKey } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { runPlanned } from '../prepared';
import type { Db } from '../transaction';

const BATCH_SIZE = 5000;

const CASES_WITH_TEXT = `
-- Row security keeps LIKE off the trigram index, so this runs as the owner and applies the same limits itself.
drop function cases_with_text;
create function cases_with_text(variadic words text[]) returns setof integer
language plpgsql stable strict security definer set search_path = public, pg_temp as $$
declare
  -- A word with no trigram is kept off the index, since reading all of that is slower than reading the table.
  conditions text := (
    select string_agg(format(
      case when word ~ '[[:alnum:]]{3}|[^[:alnum:]][[:alnum:]]' then 'folded like %L' else '(folded like %L) is true' end,
      '%' || regexp_replace(word, '[\\\\%_]', '\\\\\\&', 'g') || '%'), ' and ')
    from unnest(words) word);
begin
  return query execute
    'select number from case_texts where org_id = $1 and ($2 is null or reporter_id = $2) and ' || conditions
    using caller_org(), case when not caller_is_staff() then caller_member() end;
end $$`;

/** Folds the stored texts again, as today's search compares them. */
export async function searchByWords(db: Db): Promise<void> {
  await sql.raw(CASES_WITH_TEXT).execute(db);
  await inBatches<{ id: string; registration: string }>(
    db,
    'select id, registration from vehicles',
    (vehicles) => {
      const keys = vehicles.map((vehicle) => ({ id: vehicle.id, key: vehicleSearchKey(vehicle) }));
      return sql`update vehicles set search_key = key
      from json_to_recordset(${JSON.stringify(keys)}) new (id uuid, key text) where vehicles.id = new.id`.execute(
        db,
      );
    },
  );
  const texts =
    'select org_id, number, description, folded from cases join case_texts using (org_id, number)';
  await inBatches<{ description: string; folded: string }>(db, texts, (rows) => {
    const changed = rows.flatMap(({ description, ...row }) => {
      const folded = foldText(description);
      return folded === row.folded ? [] : { ...row, folded };
    });
    return sql`update case_texts old set folded = new.folded
      from json_populate_recordset(null::case_texts, ${JSON.stringify(changed)}) new
      where (old.org_id, old.number) = (new.org_id, new.number)`.execute(db);
  });
}

async function inBatches<Row>(db: Db, query: string, work: (rows: Row[]) => Promise<unknown>): Promise<void> {
  await sql.raw(`declare batches no scroll cursor for ${query}`).execute(db);
  for (;;) {
    const rows = await runPlanned(db, sql.raw<Row>(`fetch ${BATCH_SIZE} from batches`));
    if (rows.length === 0) break;
    await work(rows);
  }
  await sql`close batches`.execute(db);
}
