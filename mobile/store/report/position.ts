import { create } from 'zustand';
import { locate } from '@/lib/report/locate';
import type { PositionSearch } from '@/lib/report/position';
import { changeForm, useReportForm } from './form';

/** It outlasts the step that started it, so that the review can say how it goes. */
export const usePositionSearch = create<{ search: PositionSearch }>(() => ({ search: null }));

useReportForm.subscribe((now, before) => {
  if (now.client_id !== before.client_id) usePositionSearch.setState({ search: null });
});

export async function findPosition(): Promise<void> {
  const formId = useReportForm.getState().client_id;
  usePositionSearch.setState({ search: 'finding' });
  const found = await locate();
  // A position that is found after this report was submitted must not land in the next.
  if (useReportForm.getState().client_id !== formId) return;
  if ('position' in found) changeForm(found);
  usePositionSearch.setState({ search: 'problem' in found ? found.problem : null });
}
