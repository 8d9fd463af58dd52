import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function useInForeground(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls back when the network changes or the app comes to the front. Neither proves that the server is there. */
export function onResumeOrNetworkChange(listener: () => void): () => void {
  const network = addNetworkStateListener(() => listener());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    network.remove();
    foreground.remove();
  };
}
