import type { CaseRow } from '@vehicle-cases/domain';
import type { FlatList } from 'react-native';

/**
 * Holds the rows on screen still while others come and go above them. The web's list lacks
 * `maintainVisibleContentPosition`, and a browser's own scroll anchoring lets a long list jump.
 */
export function keepScrollPosition(list: FlatList<CaseRow> | null): (() => void) | undefined {
  if (!list) return;
  const scroller = list.getScrollableNode() as HTMLElement;
  const isCovered = (): boolean => scroller.clientHeight === 0;
  let noted: { cell: HTMLElement; top: number }[] = [];

  function note(): void {
    if (isCovered()) return;
    // A list at its top shows what arrives.
    const cells = scroller.scrollTop > 0 ? cellsOnScreen(scroller) : [];
    noted = cells.map((cell) => ({ cell, top: cell.offsetTop }));
  }

  function restore(): void {
    if (isCovered()) return;
    const moves = noted.filter(({ cell }) => cell.isConnected).map(({ cell, top }) => cell.offsetTop - top);
    // The median, since one of the rows may itself have moved to another place in the order.
    const move = moves.sort((a, b) => a - b)[Math.floor(moves.length / 2)];
    if (move) scroller.scrollTop += move;
    note();
  }

  const changes = new MutationObserver(restore);
  const uncovering = new ResizeObserver(restore);
  scroller.style.overflowAnchor = 'none';
  scroller.addEventListener('scroll', note, { passive: true });
  changes.observe(scroller, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['style'],
  });
  uncovering.observe(scroller);
  return () => {
    scroller.removeEventListener('scroll', note);
    changes.disconnect();
    uncovering.disconnect();
  };
}

/** Leaves out the empty spacers that stand in for rows that are not drawn. */
function cellsOnScreen({ firstElementChild: content, scrollTop, clientHeight }: HTMLElement): HTMLElement[] {
  const cells = Array.from(content?.children ?? []) as HTMLElement[];
  const first = Math.max(0, countAbove(cells, scrollTop + 1) - 1);
  return cells.slice(first, countAbove(cells, scrollTop + clientHeight)).filter((cell) => cell.firstChild);
}

/** How many of the cells begin above this line. It halves its way there, since this runs at every step of a scroll. */
function countAbove(cells: HTMLElement[], line: number): number {
  let [low, high] = [0, cells.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (cells[middle]!.offsetTop < line) low = middle + 1;
    else high = middle;
  }
  return low;
}
