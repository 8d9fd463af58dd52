import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the network changes or the app comes to the front. Neither proves that the server is there. */
export function onWakeCue(listener: () => void): () => void {
  const network = addNetworkStateListener(() => listener());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    network.remove();
    foreground.remove();
  };
}
