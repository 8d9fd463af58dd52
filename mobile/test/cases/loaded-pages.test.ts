import { PAGE_SIZE, type CaseRow, type Page } from '@vehicle-cases/domain';
import fc from 'fast-check';
import '../../../domain/test/seed';
import { nextCursor, refreshPages, rowsOf, withNextPage, type LoadedPages } from '@/lib/cases/loaded-pages';

/** A list in order of number, paged by keyset as the server does. */
function listOf(numbers: number[]): jest.Mock<Promise<Page<CaseRow>>, [string | null]> {
  return jest.fn(async (cursor) => {
    const after = numbers
      .filter((number) => cursor === null || number > Number(cursor))
      .sort((a, b) => a - b);
    const items = after.slice(0, PAGE_SIZE).map((number) => ({ id: `case-${number}`, number }) as CaseRow);
    return { items, next_cursor: after.length > PAGE_SIZE ? String(items.at(-1)?.number) : null };
  });
}

async function scrolledToEnd(list: ReturnType<typeof listOf>, from?: LoadedPages): Promise<LoadedPages> {
  let loaded = from ?? (await refreshPages(undefined, () => ({ first: 0, last: 0 }), list));
  while (nextCursor(loaded.pages) !== null) loaded = await withNextPage(loaded, list);
  return loaded;
}

const upTo = (count: number): number[] => Array.from({ length: count }, (_, number) => number);
const numbersIn = ({ pages }: LoadedPages): number[] => rowsOf(pages).map(({ number }) => number);

it('refreshes one page of twenty when that is all the screen shows', async () => {
  const loaded = await scrolledToEnd(listOf(upTo(600)));
  const list = listOf(upTo(600));
  await refreshPages(loaded, () => ({ first: 305, last: 310 }), list);
  expect(list.mock.calls).toEqual([['299']]);
});

it('keeps the rows above the screen, and neither skips nor repeats one from there down', async () => {
  const cases = fc.uniqueArray(fc.nat(400), { minLength: 1, maxLength: 200, size: 'max' });
  await fc.assert(
    fc.asyncProperty(cases, cases, fc.nat(), async (before, after, place) => {
      const loaded = await scrolledToEnd(listOf(before));
      const first = place % before.length;
      const refreshed = await refreshPages(loaded, () => ({ first, last: first + 5 }), listOf(after));
      const above = numbersIn(loaded).slice(0, (refreshed.freshFrom ?? 0) * PAGE_SIZE);
      const below = after.filter((number) => number > (above.at(-1) ?? -1)).sort((a, b) => a - b);
      expect(numbersIn(await scrolledToEnd(listOf(after), refreshed))).toEqual([...above, ...below]);
    }),
  );
});

it('goes back up when every row on screen has left the list', async () => {
  const loaded = await scrolledToEnd(listOf(upTo(100)));
  const refreshed = await refreshPages(loaded, () => ({ first: 92, last: 97 }), listOf([3, 4]));
  expect(numbersIn(refreshed)).toEqual([3, 4]);
});

it('shows a case that moved down only at its later place', () => {
  const page = (...ids: string[]): Page<CaseRow> => ({
    items: ids.map((id) => ({ id }) as CaseRow),
    next_cursor: null,
  });
  expect(rowsOf([page('a', 'b'), page('c', 'a')]).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});
