import { foldText } from '../input/text';

/** One word of a search. A case matches when every word does, in any of its three ways. Each is literal. */
export interface SearchWord {
  /** Part of the `foldText` of a description. */
  text: string;
  /** Part of a `vehicleSearchKey`. Empty matches no vehicle. */
  vehicle: string;
  number: number | null;
}

// The app writes a case's title as "Case #2", "Ärende #2" or "#2 · AB-123".
const TITLE = /(^| )(?:case|arende) ?(?=# ?\d)/g;
const SPACED_NUMBER = /^# (\d{1,9})$/;
/** Stands between words, as in a title or in "ABC - 123". */
const SEPARATOR = /^[·-]+$/;
const NUMBER = /^#?(\d{1,9})$/;

export function searchWords(q: string): SearchWord[] {
  const search = foldText(q).replace(TITLE, '$1');
  const all = [...new Set(search.split(' '))];
  const words = all.filter((word) => !SEPARATOR.test(word));
  return (words.length > 0 ? words : all).map((text) => {
    // In "# 12", both words name case 12.
    const digits = (SPACED_NUMBER.exec(search) ?? NUMBER.exec(text))?.[1];
    return { text, vehicle: withoutHyphens(text), number: digits === undefined ? null : Number(digits) };
  });
}

/** The case number that a search names outright: alone, or after a `#`. */
export function exactCaseNumber(q: string): number | null {
  const words = searchWords(q);
  return (
    words.find(({ text, number }) => number !== null && (words.length === 1 || text.startsWith('#')))
      ?.number ?? null
  );
}

interface SearchedVehicle {
  registration: string;
  fleet_number?: string | null;
}

/** What a search compares of a vehicle. No word holds a space, so none matches across its two parts. */
export function vehicleSearchKey({ registration, fleet_number }: SearchedVehicle): string {
  return withoutHyphens(foldText(`${registration} ${fleet_number ?? ''}`));
}

export function matchesSearch(
  row: SearchedVehicle & { number: number; description: string },
  q: string,
): boolean {
  const [key, description] = [vehicleSearchKey(row), foldText(row.description)];
  return searchWords(q).every(
    ({ text, vehicle, number }) =>
      number === row.number || (vehicle !== '' && key.includes(vehicle)) || description.includes(text),
  );
}

function withoutHyphens(text: string): string {
  return text.replace(/-/g, '');
}
