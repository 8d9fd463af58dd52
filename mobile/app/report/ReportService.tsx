import { useLayoutEffect } from 'react';
import { pickedWhileEnded } from '@/lib/photos/gallery';
import { runOutbox } from '@/store/report/drafts';
import { followStoredForm, useReportForm } from '@/store/report/form';
import { addPhotos } from '@/store/report/photos';
import { useMembership, useSession } from '@/store/session';

/** Brings back the member's drafts and half-filled form before the first frame, and keeps the outbox going. */
export function ReportService(): null {
  const { id } = useMembership();
  const token = useSession((session) => session.token);

  useLayoutEffect(() => (token === null ? undefined : runOutbox(id, token)), [id, token]);

  useLayoutEffect(() => {
    const stop = followStoredForm();
    if (useReportForm.getState().step === 'details') void addPhotos(pickedWhileEnded());
    return stop;
  }, [id, token]);

  return null;
}
