import { addEventListener, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { SIGN_IN_RETURN_URL } from '../device/addresses';

/** Only iOS has a browser session that forgets its cookies. */
export const GOOGLE_STAYS_SIGNED_IN = Platform.OS !== 'ios';

/** The address that the browser came back with, or null if it was closed. */
export async function openSignInPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, SIGN_IN_RETURN_URL, {
    preferEphemeralSession: true,
    // Without it, iOS does not hand back an HTTPS return address. It has no effect on a scheme.
    preferUniversalLinks: true,
  });
  return result.type === 'success' ? result.url : null;
}

/** On Android the return can also come as a plain link: after the browser "closed", or to a new process. */
export function onSignInReturn(listener: (url: string) => void): () => void {
  function handle(url: string | null): void {
    if (url?.startsWith(SIGN_IN_RETURN_URL)) listener(url);
  }
  handle(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => handle(url));
  return () => subscription.remove();
}
