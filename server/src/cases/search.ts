import { searchWords, type SearchWord } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned, runPrepared } from '../db/prepared';
import { trigramBits } from '../db/trigram-bits';
import { allOf, type Condition } from './filters';
import { firstCases, type Selection } from './selection';

// How far down the list each look reads. A look that asked for all of it would be planned as a sort of every case.
export const LOOK_DEPTHS = [500, 3000, 10_000] as const;
// Words too short for the trigram index get one more look, since the alternative is to read every description.
const SHORT_WORDS_DEPTH = 30_000;
// The cases of this many vehicles can be checked one by one.
const FEW_VEHICLES = 50;
// A case that moved between two statements would shift the places of the others, or the cursor of the next page.
const READ_ONE_MOMENT = sql`set transaction isolation level repeatable read`;

interface Word extends SearchWord {
  /** The vehicles that it matches, or some more than `FEW_VEHICLES` of them. */
  vehicleIds: string[];
}

/**
 * The numbers of a selection's first matches, in its order. A common word fills a page from the top of the list,
 * where the indexes would gather all its matches. So the top is read first, and the indexes are asked only when
 * that leaves the page short. `isEveryday` says that the selection's best plan does not vary by value.
 *
 * It must come first in its transaction, which from then on reads one moment.
 */
export async function searchNumbers(
  db: Db,
  q: string,
  selection: Selection,
  limit: number,
  isEveryday = false,
): Promise<number[]> {
  const [, [counter], words] = await Promise.all([
    runPlanned(db, READ_ONE_MOMENT),
    runPrepared(db, sql<{ last_number: number }>`select last_number from case_counters`),
    withVehicles(db, searchWords(q)),
  ]);
  // The trigram index holds every organisation's texts, so a small one does better to read all its own.
  const isSmall = (counter?.last_number ?? 0) < LOOK_DEPTHS[1];
  if (isSmall || !words.some(isRare)) {
    const run = isEveryday && !words.some(namesCaseOrVehicle) ? runPrepared : runPlanned;
    const numbers: number[] = [];
    const depths = lookDepths(words, selection, isEveryday || isSmall);
    for (const [look, depth] of depths.entries()) {
      const start = depths[look - 1] ?? 1;
      const rows = await run(db, matchesAtTop(words, selection, limit - numbers.length, start, depth));
      const matches = rows.filter(({ place }) => place < depth);
      numbers.push(...matches.map(({ number }) => number));
      // Without the row at `depth`, the page is full or the list has ended.
      if (matches.length === rows.length) return numbers;
      // At the rate so far, even the deepest look would leave the page short.
      if ((numbers.length / depth) * depths.at(-1)! < limit) break;
    }
  }
  const rows = await runPlanned(db, indexedMatches(words, selection, limit));
  return rows.map(({ number }) => number);
}

/** One pass over the vehicles serves all the words. */
async function withVehicles(db: Db, words: SearchWord[]): Promise<Word[]> {
  const patterns = words.map(({ vehicle }) => (vehicle === '' ? null : containing(vehicle)));
  const found = await runPrepared(
    db,
    sql<{ ids: string[] }>`
      with matching as materialized (select id, search_key from vehicles where search_key like any(${patterns}))
      select to_json(array(select id from matching where search_key like pattern limit ${sql.lit(FEW_VEHICLES + 1)})) as ids
      from unnest(${patterns}::text[]) with ordinality words (pattern, place) order by place`,
  );
  return words.map((word, place) => ({ ...word, vehicleIds: found[place]!.ids }));
}

function namesCaseOrVehicle({ number, vehicleIds }: Word): boolean {
  return number !== null || vehicleIds.length > 0;
}

function hasTrigram({ text }: Word): boolean {
  return text.length >= 3;
}

/** A whole registration, a fault code or a long case number, which few descriptions hold. */
function isRare({ text, vehicleIds }: Word): boolean {
  return /\d/.test(text) && text.length >= 5 && vehicleIds.length <= 1;
}

/** A filter may pass over many cases for each that it keeps, so it starts with a short look, unless it gathers all. */
function lookDepths(words: Word[], { gatherFirst }: Selection, isQuickToRead: boolean): readonly number[] {
  if (gatherFirst) return LOOK_DEPTHS.slice(-1);
  if (!isQuickToRead) return LOOK_DEPTHS;
  return [...LOOK_DEPTHS.slice(1), ...(words.some(hasTrigram) ? [] : [SHORT_WORDS_DEPTH])];
}

/** The matches from the place `start` on. The row at `depth` is given in any case, to show that the list goes on. */
function matchesAtTop(
  words: Word[],
  selection: Selection,
  limit: number,
  start: number,
  depth: number,
): RawBuilder<{ number: number; place: number }> {
  const { columns, clause } = selection.order;
  const top = firstCases(selection, depth, sql`${columns}, c.org_id, c.vehicle_id, c.trigram_bits`);
  return sql`
    select c.number, c.place from (select *, row_number() over (${clause} rows current row) as place from ${top} c) c
    where c.place = ${sql.lit(depth)} or (c.place >= ${sql.lit(start)} and ${matchesEvery(words)})
    ${clause} limit ${limit}`;
}

/**
 * The indexes give the cases that match one rare word, or else the words which only a description can hold and
 * the narrowest of the others. Those cases are then checked for the rest.
 */
function indexedMatches(
  words: Word[],
  { where, order }: Selection,
  limit: number,
): RawBuilder<{ number: number }> {
  const rare = words.find(isRare);
  const lookedUp = rare ? [rare] : words;
  const inText = lookedUp.filter((word) => !namesCaseOrVehicle(word));
  const [narrowest] = lookedUp
    .filter(namesCaseOrVehicle)
    .sort((a, b) => a.vehicleIds.length - b.vehicleIds.length);
  const textIsNarrower = inText.some(hasTrigram) && (narrowest?.vehicleIds.length ?? 0) > FEW_VEHICLES;
  const other = textIsNarrower ? undefined : narrowest;
  const texts = [...inText, ...(other ? [other] : [])].map(({ text }) => text);
  const areAllMatches = other ? words.length === 1 : inText.length === words.length;
  const matching = (cases: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select ${order.columns} from ${cases} c where ${allOf([where, !areAllMatches && matchesEvery(words)])}`;
  // The planner cannot know how many there are. OFFSET keeps it from reading a filter's cases once for each.
  const byNumber = matching(sql`(
    select * from cases_with_text(variadic ${texts}::text[]) union all select ${other?.number ?? null}::integer
  ) found (listed), lateral (select * from cases where number = found.listed offset 0)`);
  const byVehicle = other
    ? sql`union ${matching(sql`(select * from cases c where ${onVehicle(other)})`)}`
    : sql``;
  return sql`select c.number from (${byNumber} ${byVehicle}) c ${order.clause} limit ${sql.lit(limit)}`;
}

/** The domain's `matchesSearch` in SQL. */
function matchesEvery(words: Word[]): Condition {
  const inText = words.filter((word) => !namesCaseOrVehicle(word));
  return allOf([
    inText.length > 0 && inDescription(inText),
    ...words
      .filter(namesCaseOrVehicle)
      .map((word) => sql`(c.number = ${word.number} or ${onVehicle(word)} or ${inDescription([word])})`),
  ]);
}

/** The bits rule out most cases, which saves a look-up of each one's text. */
function inDescription(words: Word[]): Condition {
  const texts = words.map(({ text }) => text);
  const bits = sql`${trigramBits(texts.join(' '))}::bit(128)`;
  return sql`(c.trigram_bits & ${bits} = ${bits} and (
    select folded like all(${texts.map(containing)}::text[]) from case_texts where org_id = c.org_id and number = c.number
  ) is true)`;
}

function onVehicle(word: Word): Condition {
  return word.vehicleIds.length > FEW_VEHICLES
    ? sql`c.vehicle_id in (select id from vehicles where search_key like ${containing(word.vehicle)})`
    : sql`c.vehicle_id = any(${word.vehicleIds}::uuid[])`;
}

/** A pattern for LIKE. */
function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
