import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function useInForeground(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
