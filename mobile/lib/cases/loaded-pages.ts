import { PAGE_SIZE, type CaseRow, type Page } from '@vehicle-cases/domain';

/** A list from its top. Each page was fetched with the cursor of the page before it. */
export interface LoadedPages {
  pages: Page<CaseRow>[];
  pageParams: (string | null)[];
  /** The pages above this one were off screen at the last refresh, and may be out of date. */
  freshFrom?: number;
}

/** The indexes of the first and last row on screen. */
export interface RowSpan {
  first: number;
  last: number;
}

type FetchPage = (cursor: string | null) => Promise<Page<CaseRow>>;

// New cases above push the rows on screen down, and those rows must still be in what a refresh brings.
const ROWS_BELOW_SCREEN = PAGE_SIZE / 2;

/**
 * Fetches the pages on screen again. Those above stay, so the list keeps its place. Those below go, since
 * their cursors would now skip or repeat rows; scrolling brings them back.
 */
export async function refreshPages(
  loaded: LoadedPages | undefined,
  onScreen: () => RowSpan,
  fetchPage: FetchPage,
): Promise<LoadedPages> {
  const freshFrom = Math.min(pageOfRow(onScreen().first), (loaded?.pages.length ?? 1) - 1);
  const pages = loaded?.pages.slice(0, freshFrom) ?? [];
  do {
    pages.push(await fetchPage(nextCursor(pages)));
  } while (nextCursor(pages) !== null && rowsOf(pages).length <= onScreen().last + ROWS_BELOW_SCREEN);
  // Every row from here on has left the list, so what the screen will show is further up.
  if (freshFrom > 0 && pages[freshFrom]?.items.length === 0) {
    return refreshPages(loadedPages(pages.slice(0, freshFrom)), onScreen, fetchPage);
  }
  return loadedPages(pages, freshFrom);
}

export async function withNextPage(loaded: LoadedPages, fetchPage: FetchPage): Promise<LoadedPages> {
  return loadedPages([...loaded.pages, await fetchPage(nextCursor(loaded.pages))], loaded.freshFrom);
}

/** Each case once. One that has moved down the list shows at its later place, which is the newer. */
export function rowsOf(pages: Page<CaseRow>[]): CaseRow[] {
  const rows = new Map<string, CaseRow>();
  for (const row of pages.flatMap((page) => page.items)) {
    rows.delete(row.id);
    rows.set(row.id, row);
  }
  return [...rows.values()];
}

export function nextCursor(pages: Page<CaseRow>[]): string | null {
  return pages.at(-1)?.next_cursor ?? null;
}

export function pageOfRow(row: number): number {
  return Math.floor(row / PAGE_SIZE);
}

function loadedPages(pages: Page<CaseRow>[], freshFrom?: number): LoadedPages {
  return { pages, pageParams: pages.map((_, place) => pages[place - 1]?.next_cursor ?? null), freshFrom };
}
