import type { View } from 'react-native';

export const LIST_ROW: object = { dataSet: { listRow: '' } };

const STEPS: Record<string, number> = { ArrowDown: 1, j: 1, ArrowUp: -1, k: -1 };
const CONTROL = '[tabindex="0"]';

/** Moves the focus within a screen: from row to row, to its search field, and to the case beside it. */
export function onListKeys(view: View): () => void {
  const screen = view as unknown as HTMLElement;

  function targetOf(key: string): HTMLElement | null | undefined {
    const focused = document.activeElement;
    const isInScreen = screen.contains(focused);
    if (focused?.matches('input, textarea, select'))
      return key === 'ArrowDown' && isInScreen ? rowsOf(screen).find(isInView) : null;
    if (key === '/') return screen.querySelector('input');
    // In the case beside the list, the arrows scroll.
    const others = [...document.querySelectorAll('[role="main"]')].filter((main) => main !== screen);
    const beside = others.find((main) => !main.closest('[aria-hidden="true"]'));
    if (key.startsWith('Arrow') && beside?.contains(focused)) return null;
    if (key === 'ArrowRight') return beside?.querySelector<HTMLElement>(CONTROL);
    const step = STEPS[key];
    return step === undefined ? null : nextRow(rowsOf(screen), step);
  }

  function handle(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal="true"]'))
      return;
    const target = targetOf(event.key);
    if (!target) return;
    event.preventDefault();
    target.focus({ preventScroll: true });
    target.scrollIntoView({ block: 'nearest' });
  }

  // A text field stops its keys from bubbling.
  addEventListener('keydown', handle, true);
  return () => removeEventListener('keydown', handle, true);
}

function rowsOf(screen: HTMLElement): HTMLElement[] {
  const rows = [...screen.querySelectorAll('[data-list-row]')];
  return rows.flatMap((row) => row.querySelector<HTMLElement>(CONTROL) ?? []);
}

/** It goes on from the row that has the focus, or else from the one whose case is open. */
function nextRow(rows: HTMLElement[], step: number): HTMLElement | undefined {
  const from =
    rows.find((row) => row.contains(document.activeElement)) ??
    rows.find(({ ariaCurrent }) => ariaCurrent === 'true');
  return from ? (rows[rows.indexOf(from) + step] ?? from) : rows.find(isInView);
}

function isInView(row: HTMLElement): boolean {
  const { left, top, width, height } = row.getBoundingClientRect();
  return row.contains(document.elementFromPoint(left + width / 2, top + height / 2));
}
