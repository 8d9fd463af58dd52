import type { CaseRow } from '@vehicle-cases/domain';
import { useEffect, useState } from 'react';
import { MOST_SELECTED, selectedCase } from '@/lib/bulk/plan';
import { useHoldsReload } from '@/lib/common/reload-holds';
import { useBulkRun } from '@/store/bulk/run';
import { NOTHING_SELECTED, type Selection } from '@/store/bulk/selection';

export interface Selecting {
  /** Null while the list is not in selection mode. */
  selection: Selection | null;
  setSelection(selection: Selection | null): void;
  toggle(row: CaseRow): void;
}

/** A list's selection. Other filters empty it, so that it holds no case out of sight, and a run ends it. */
export function useSelecting(filtersKey: string): Selecting {
  const [state, setState] = useState<(Selection & { filtersKey: string }) | null>(null);
  useHoldsReload(state !== null);
  useEffect(() => useBulkRun.subscribe(({ run }, before) => run && !before.run && setState(null)), []);

  const selection = state && (state.filtersKey === filtersKey ? state : NOTHING_SELECTED);
  const setSelection = (changed: Selection | null): void => setState(changed && { ...changed, filtersKey });

  function toggle(row: CaseRow): void {
    const cases = selection?.cases ?? [];
    const others = cases.filter(({ id }) => id !== row.id);
    if (others.length < cases.length) setSelection({ cases: others, more: false });
    else if (cases.length < MOST_SELECTED)
      setSelection({ cases: [...cases, selectedCase(row)], more: false });
    else setSelection({ cases, more: true });
  }

  return { selection, setSelection, toggle };
}
