import { vehicleSearchKey } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../transaction';
import { inBatches } from './batches';

const CASES_WITH_TEXT = `
-- Row security keeps LIKE off the trigram index, so this runs as the owner and applies the same limits itself.
-- A word with no trigram has it read every text, which a table of about 500,000 or more shares with a third worker.
drop function cases_with_text;
create function cases_with_text(variadic words text[]) returns setof integer
language plpgsql stable strict security definer set search_path = public, pg_temp
set max_parallel_workers_per_gather = 3 as $$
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

/** Makes the vehicles' keys again, as today's search compares them. */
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
}
