import { foldText, searchedForm, searchedWords } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';

/**
 * `searchMatcher` over a vehicle's registration, fleet number, make and model, as a condition. The first two
 * are stored folded, in `search_key`. Even a large fleet has few makes and models, so those are folded here.
 */
export async function vehicleSearch(db: Db, orgId: string, search = ''): Promise<RawBuilder<boolean>> {
  if (foldText(search) === '') return sql`true`;
  const words = searchedWords(search);
  if (words.length === 0) return sql`false`;
  const pairs = await db
    .selectFrom('vehicles')
    .select(['make', 'model'])
    .distinct()
    .where('org_id', '=', orgId)
    .execute();
  const names = [...new Set(pairs.flatMap(({ make, model }) => [make, model]))];
  const folded = names.map(searchedForm);
  const conditions = words.map((word) => {
    const matching = names.filter((_, index) => folded[index]!.includes(word));
    return sql`(strpos(search_key, ${word}) > 0 or make = any(${matching}) or model = any(${matching}))`;
  });
  return sql`${sql.join(conditions, sql` and `)}`;
}
