import { ApiRefusal, ApiUnreachable, type CaseApi } from '@vehicle-cases/client';
import type { Me } from '@vehicle-cases/domain';
import { i18n } from '@/lib/i18n';
import { removeDraftFile } from '@/lib/photos/draft-files';
import { draftStorage } from '@/lib/storage/stores';
import { apiFor } from '../api';
import { showSnackbar } from '../common/snackbar';
import { DraftRepository } from '../outbox/draft-repository';
import { currentToken, endSession } from '../session';

/** In all of the user's organisations. */
export function unsentReportCount({ memberships }: Me): number {
  return memberships.flatMap(({ id }) => new DraftRepository(draftStorage, id).all()).length;
}

export async function deleteAccount(me: Me): Promise<void> {
  // The app's stream may find the session gone before this call is answered.
  const { auth } = apiFor(currentToken()!);
  await auth.deleteAccount().catch(async (error: unknown) => {
    if (!(error instanceof ApiUnreachable && (await hasEnded(auth)))) throw error;
  });
  endSession({ lost: false });
  for (const { id } of me.memberships) removeUnsent(id);
  showSnackbar(i18n.t('erasure.account.done'));
}

function hasEnded(auth: CaseApi['auth']): Promise<boolean> {
  return auth.me().then(
    () => false,
    (error: unknown) => error instanceof ApiRefusal && error.status === 401,
  );
}

/** Drafts, the unfinished report, typed texts and chosen photos. Each has its member's id in its key. */
function removeUnsent(memberId: string): void {
  for (const key of draftStorage.keys().filter((stored) => stored.includes(memberId))) {
    const files = [...(draftStorage.getItem(key) ?? '').matchAll(/"file":"([\w.-]+)"/g)];
    void Promise.allSettled(files.map(([, file]) => removeDraftFile(file!)));
    draftStorage.removeItem(key);
  }
}
