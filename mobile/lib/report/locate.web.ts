// expo-location's web version accepts a fix of any age, and cannot tell a refusal from a failed fix.
import { FIX_TIMEOUT_MS, located, OLDEST_FIX_MS, type Located } from './position';

export function locate(): Promise<Located> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(located(coords)),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS, maximumAge: OLDEST_FIX_MS },
    );
  });
}
