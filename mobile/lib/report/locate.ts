import * as Location from 'expo-location';
import { denialOf } from '../device/permission';
import { FIX_TIMEOUT_MS, located, type Located } from './position';

/** A vehicle may have moved far since an older fix. */
const OLDEST_FIX_MS = 120_000;

/** Where the phone is, or why that is not known. It never rejects. */
export async function locate(): Promise<Located> {
  try {
    // iOS reports every permission as denied while location is off, so that is asked first.
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
    const denial = denialOf(await Location.requestForegroundPermissionsAsync());
    if (denial) return { problem: denial };
    const fix = (await freshFix()) ?? (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_FIX_MS }));
    return fix ? located(fix.coords) : { problem: 'no_fix' };
  } catch {
    return { problem: 'no_fix' };
  }
}

// The call has no timeout of its own, and rejects when Android's accuracy dialog is declined.
function freshFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
