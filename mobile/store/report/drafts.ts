import { create } from 'zustand';
import { withLock } from '@/lib/common/lock';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { i18n } from '@/lib/i18n';
import { readDraftFile, removeDraftFile } from '@/lib/photos/draft-files';
import { onOtherTabWrite } from '@/lib/storage/other-tabs';
import { draftStorage } from '@/lib/storage/stores';
import { apiFor } from '../api';
import { checkConnection, onReconnect } from '../api/connection';
import { refreshCases, rememberCase } from '../cases/cache';
import { showSnackbar } from '../common/snackbar';
import { Outbox } from '../outbox/outbox';
import type { OutboxPorts, OutboxView } from '../outbox/ports';
import { useSession } from '../session';

const NO_DRAFTS: OutboxView = { drafts: [], sending: [] };

/** The signed-in member's unsent reports. */
export const useDrafts = create(() => NO_DRAFTS);

/** How many photos of a case this device has yet to send. */
export function unsentPhotoCount({ drafts }: OutboxView, caseId: string): number {
  return drafts.find(({ filed }) => filed?.id === caseId)?.photos.length ?? 0;
}

let running: Outbox | null = null;

export function currentOutbox(): Outbox {
  if (!running) throw new Error('Nobody is signed in');
  return running;
}

/** Sends this member's drafts under this session, until the session ends or the function it gives is called. */
export function runOutbox(memberId: string, token: string): () => void {
  const outbox = new Outbox(devicePorts(memberId, token));
  const subscriptions = [
    onReconnect(() => outbox.sendAll()),
    // Timers stand still in the background, so the stored times decide what is due on return.
    onResumeOrNetworkChange(() => outbox.sendDue()),
    onOtherTabWrite(() => outbox.sendDue()),
    // Not left to unmounting, which comes after the next member's first frame.
    useSession.subscribe(
      (session) => (session.token !== token || session.me?.membership?.id !== memberId) && stop(),
    ),
  ];

  function stop(): void {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    outbox.stop();
    if (running !== outbox) return;
    running = null;
    useDrafts.setState(NO_DRAFTS);
  }

  running = outbox;
  outbox.start();
  return stop;
}

function devicePorts(memberId: string, token: string): OutboxPorts {
  return {
    memberId,
    api: apiFor(token),
    storage: draftStorage,
    files: { read: readDraftFile, remove: removeDraftFile },
    clock: {
      now: () => Date.now(),
      after(ms, call) {
        const timer = setTimeout(call, ms);
        return () => clearTimeout(timer);
      },
    },
    withLock,
    isOffline: async () => !(await checkConnection()),
    onChange: (view) => useDrafts.setState(view),
    onFiled(filed) {
      rememberCase(filed);
      showSnackbar(i18n.t('report.received', { number: filed.number }));
    },
    onPhotoAdded: () => void refreshCases(),
  };
}
