import { useLayoutEffect } from 'react';
import { pickedWhileEnded } from '@/lib/photos/gallery';
import { runOutbox } from '@/store/report/drafts';
import { followStoredForm, useReportForm } from '@/store/report/form';
import { addPhotos } from '@/store/report/photos';
import { useMembership, useSession } from '@/store/session';
import type { Topic } from '../navigation/routes';
import { ReportScreen } from './ReportScreen';

export type ReportParams = { Report: { submitted: string } | undefined };

export const reportTopic: Topic = {
  screens: [{ name: 'Report', path: 'report', permission: 'report', component: ReportScreen }],
  Service: ReportService,
};

/** Brings back the member's drafts and half-filled form before the first frame, and keeps the outbox going. */
function ReportService(): null {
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
