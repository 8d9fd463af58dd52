import type { Language } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18n } from '@/lib/i18n';
import { deviceStorage } from '@/lib/storage/stores';
import type { Scheme } from '@/lib/theme';
import { queryClient } from '../query/query-client';

/** Null follows the device. */
interface Preferences {
  scheme: Scheme | null;
  language: Language | null;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ scheme: null, language: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => deviceStorage),
    onRehydrateStorage: () => (saved) => {
      if (saved?.language) void i18n.changeLanguage(saved.language);
    },
  }),
);

export function chooseScheme(scheme: Scheme): void {
  usePreferences.setState({ scheme });
}

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language });
  // The server orders names by the language's alphabet.
  void i18n.changeLanguage(language).then(() => queryClient.invalidateQueries());
}
