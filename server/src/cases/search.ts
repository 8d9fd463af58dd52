import { searchWords, type SearchWord } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned, runPrepared } from '../db/prepared';
import { allOf, type Condition } from './filters';
import { firstCases, firstNumbers, type Selection } from './selection';

// How many rows from the top of the list are read, at first and when those hold a few matches.
export const FIRST_LOOK = 500;
const LONGER_LOOK = 10_000;
const PROMISING_MATCHES = 2;
// The cases of this many vehicles can be checked one by one.
const FEW_VEHICLES = 50;

interface Word extends SearchWord {
  /** The vehicles that it matches, or some more than `FEW_VEHICLES` of them. */
  vehicleIds: string[];
}

/**
 * The numbers of a selection's first matches, in its order. A common word fills a page from the top of the list,
 * where the indexes would gather all its matches. So the top is read first, and the indexes are asked only when
 * that leaves the page short.
 */
export async function searchNumbers(
  db: Db,
  q: string,
  selection: Selection,
  limit: number,
): Promise<number[]> {
  const words = await Promise.all(searchWords(q).map((word) => withVehicles(db, word)));
  if (!words.some(isRare)) {
    const top = await matchesAtTop(db, words, selection, limit, [1, FIRST_LOOK]);
    if (top.suffices) return top.numbers;
    if (top.numbers.length >= PROMISING_MATCHES) {
      const more = await matchesAtTop(db, words, selection, limit - top.numbers.length, [
        FIRST_LOOK,
        LONGER_LOOK,
      ]);
      if (more.suffices) return [...top.numbers, ...more.numbers];
    }
  }
  const where = allOf([selection.where, indexedMatches(words)]);
  const rows = await runPlanned(db, firstNumbers({ ...selection, where }, limit));
  return rows.map(({ number }) => number);
}

async function withVehicles(db: Db, word: SearchWord): Promise<Word> {
  if (word.vehicle === '') return { ...word, vehicleIds: [] };
  const found = await runPrepared(
    db,
    sql<{ id: string }>`${matchingVehicles(word)} limit ${sql.lit(FEW_VEHICLES + 1)}`,
  );
  return { ...word, vehicleIds: found.map(({ id }) => id) };
}

function namesCaseOrVehicle({ number, vehicleIds }: Word): boolean {
  return number !== null || vehicleIds.length > 0;
}

/** A whole registration, a fault code or a long case number, which few descriptions hold. */
function isRare({ text, vehicleIds }: Word): boolean {
  return /\d/.test(text) && text.length >= 5 && vehicleIds.length <= 1;
}

/** They suffice when they fill the page, or when the list ends above `depth`. The row at `depth` shows that it did not. */
async function matchesAtTop(
  db: Db,
  words: Word[],
  selection: Selection,
  limit: number,
  [start, depth]: [number, number],
): Promise<{ numbers: number[]; suffices: boolean }> {
  const { order } = selection;
  const rows = await runPlanned(
    db,
    sql<{ number: number; place: number }>`
      select c.number, c.place from (
        select ${order.columns}, c.org_id, c.vehicle_id, row_number() over (${order.clause} rows current row) as place
        from ${firstCases(selection, depth)} c
      ) c
      where c.place = ${depth} or (c.place >= ${start} and ${matchesEvery(words)})
      ${order.clause} limit ${limit}`,
  );
  const numbers = rows.filter(({ place }) => place < depth).map(({ number }) => number);
  return { numbers, suffices: numbers.length === rows.length };
}

/**
 * The indexes give the cases that match one rare word, or else the words which only a description can hold and
 * the narrowest of the others. Those cases are then checked for the rest.
 */
function indexedMatches(words: Word[]): Condition {
  const rare = words.find(isRare);
  const lookedUp = rare ? [rare] : words;
  const inText = lookedUp.filter((word) => !namesCaseOrVehicle(word));
  const [narrowest] = lookedUp
    .filter(namesCaseOrVehicle)
    .sort((a, b) => a.vehicleIds.length - b.vehicleIds.length);
  const textIsNarrower =
    inText.some(({ text }) => text.length >= 3) && (narrowest?.vehicleIds.length ?? 0) > FEW_VEHICLES;
  const other = textIsNarrower ? undefined : narrowest;
  const texts = [...inText, ...(other ? [other] : [])].map(({ text }) => text);
  const candidates = sql`select * from cases_with_text(variadic ${texts}::text[])
    ${other ? sql`union all select ${other.number}::integer union all select number from cases c where ${onVehicle(other)}` : sql``}`;
  const areAllMatches = other ? words.length === 1 : inText.length === words.length;
  return allOf([sql`c.number = any(array(${candidates}))`, !areAllMatches && matchesEvery(words)]);
}

/** The domain's `matchesSearch` in SQL. */
function matchesEvery(words: Word[]): Condition {
  const each = words.map((word) => {
    const inText = sql`strpos(t.folded, ${word.text}) > 0`;
    return namesCaseOrVehicle(word)
      ? sql`(c.number = ${word.number} or ${onVehicle(word)} or ${inText})`
      : inText;
  });
  return sql`(select ${allOf(each)} from case_texts t where t.org_id = c.org_id and t.number = c.number) is true`;
}

function onVehicle(word: Word): Condition {
  return word.vehicleIds.length > FEW_VEHICLES
    ? sql`c.vehicle_id in (${matchingVehicles(word)})`
    : sql`c.vehicle_id = any(${word.vehicleIds}::uuid[])`;
}

function matchingVehicles({ vehicle }: SearchWord): RawBuilder<string> {
  return sql`select id from vehicles where strpos(search_key, ${vehicle}) > 0`;
}
