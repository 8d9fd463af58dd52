// expo-location's web version accepts a fix of any age, and cannot tell a refusal from a failed fix.
import { FIX_TIMEOUT_MS, located, type Located } from './position';

export function locate(): Promise<Located> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(located(coords)),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
      // With any other age, a second try gets the rough fix that the first one refused.
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS, maximumAge: 0 },
    );
  });
}
