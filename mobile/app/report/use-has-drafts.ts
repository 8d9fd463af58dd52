import { isBegun } from '@/lib/report/form';
import { useDrafts } from '@/store/report/drafts';
import { useReportForm } from '@/store/report/form';

/** Whether `DraftList` has anything to show. */
export function useHasDrafts(): boolean {
  const begun = useReportForm(isBegun);
  return useDrafts(({ drafts }) => drafts.length > 0) || begun;
}
