import { draftOf } from '@/lib/report/form';
import { useConnection } from '../api/connection';
import { currentOutbox } from './drafts';
import { releaseForm, useReportForm } from './form';
import { noteVehicleUsed } from './recent-vehicles';

// On a link this slow the driver is better off on Home, where the draft shows how it is going.
const SUBMIT_WAIT_MS = 10_000;

/**
 * Moves the form to the outbox, or throws if it cannot be stored there. The promise gives the case's id if it is
 * filed at once. A repeated tap finds a blank form, and gets no promise.
 */
export function submitReport(): Promise<string | null> | undefined {
  const draft = draftOf(useReportForm.getState(), new Date());
  if (!draft) return undefined;
  const filed = currentOutbox().submit(draft);
  releaseForm();
  noteVehicleUsed(draft.vehicle.id);
  if (useConnection.getState().offline) return Promise.resolve(null);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), SUBMIT_WAIT_MS);
    void filed.then(resolve).finally(() => clearTimeout(timer));
  });
}
