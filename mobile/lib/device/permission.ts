import { AppState, Linking } from 'react-native';

/** `blocked`: the system no longer asks, so only its settings can allow it. A browser never says so. */
export type Denial = 'denied' | 'blocked';

export function denialOf(answer: { granted: boolean; canAskAgain: boolean }): Denial | null {
  if (answer.granted) return null;
  return answer.canAskAgain ? 'denied' : 'blocked';
}

/** Opens the app's page in the system's settings, and resolves when the user is back. */
export function visitSettings(): Promise<void> {
  return new Promise((resolve) => {
    const listener = AppState.addEventListener('change', (state) => state === 'active' && back());
    function back(): void {
      listener.remove();
      resolve();
    }
    Linking.openSettings().catch(back);
  });
}
