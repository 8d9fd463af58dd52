import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Me, MeChange } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import { useLanguage } from '@/lib/i18n';
import { api, sessionKeys } from '../api';
import { useOffline } from '../api/connection';
import { usePreferences } from '../common/preferences';
import { queryClient } from '../query/query-client';
import { setMe, useSession } from '../session';

export function useChangeMe(): UseMutationResult<Me, Error, MeChange> {
  return useMutation({
    // One after the other, so that the last choice is the one that stays.
    scope: { id: 'me' },
    mutationFn: (change) => api.auth.changeMe(change),
    onSuccess: (me) => setMe(me),
    // Also after a failure, whose answer may only have been lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: sessionKeys.me }),
  });
}

/** Tells the server in which language to write. A device's own language never overrides one that is stored. */
export function useMailLanguage(): void {
  const language = useLanguage();
  const chosen = usePreferences((preferences) => preferences.language);
  const offline = useOffline();
  const { mutate } = useChangeMe();
  // The stored language is no dependency, or two devices with different choices would overwrite it in turn for ever.
  useEffect(() => {
    const stored = useSession.getState().me?.language ?? null;
    if (!offline && stored !== language && (stored === null || chosen === language)) mutate({ language });
  }, [language, chosen, offline, mutate]);
}
