const OID = { bigint: 20, date: 1082, timestamptz: 1184, numeric: 1700 };
const UTC_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;

/** Both engines read times as ISO strings, dates as `YYYY-MM-DD`, and counts and averages as numbers. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [OID.bigint]: Number,
  [OID.numeric]: Number,
  [OID.date]: String,
  [OID.timestamptz]: isoTime,
};

// A page of cases holds over a hundred times, and going through Date for each is slow.
function isoTime(text: string): string {
  const parts = UTC_TIME.exec(text);
  return parts ? `${parts[1]}T${parts[2]}.${(parts[3] ?? '').padEnd(3, '0')}Z` : new Date(text).toISOString();
}
