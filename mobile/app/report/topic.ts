import { useEffect, useLayoutEffect } from 'react';
import { useHoldsReload } from '@/lib/common/reload-holds';
import { confirmBeforeUnload } from '@/lib/device/before-unload';
import { runOutbox } from '@/store/report/drafts';
import { followStoredForm, useFormUnsaved } from '@/store/report/form';
import { followInterruptedPicks, usePhotoImport } from '@/store/report/photos';
import { useMembership, useSession } from '@/store/session';
import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export type ReportParams = { Report: { submitted: string } | undefined };

export const reportTopic: Topic = {
  screens: [
    { name: 'Report', path: 'report', permission: 'report', component: deferredScreen('ReportScreen') },
  ],
  Service: ReportService,
};

/** Brings back the member's drafts and half-filled form before the first frame, and keeps the outbox going. */
function ReportService(): null {
  const { id } = useMembership();
  const token = useSession((session) => session.token);

  useLayoutEffect(() => (token === null ? undefined : runOutbox(id, token)), [id, token]);

  useLayoutEffect(() => followStoredForm(), [id, token]);
  useLayoutEffect(() => followInterruptedPicks(), []);

  const unsaved = useFormUnsaved();
  const preparing = usePhotoImport((state) => state.preparing > 0);
  const wouldBeLost = unsaved || preparing;
  useEffect(() => (wouldBeLost ? confirmBeforeUnload() : undefined), [wouldBeLost]);
  useHoldsReload(wouldBeLost);

  return null;
}
