import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoKind } from '@vehicle-cases/domain';
import { cacheStorage } from '../storage/stores';

const LAST_KIND = 'gallery-opened-for';

let unanswered = false;

/** Opens the system's picker, which needs no permission. A browser ignores the limit. */
export async function pickFromGallery(limit: number, kind: PhotoKind = 'report'): Promise<string[]> {
  // After a call that Android left unanswered, the library reports every later one as cancelled.
  if (unanswered) throw new Error('The picker cannot open until the app is restarted');
  cacheStorage.setItem(LAST_KIND, kind);
  unanswered = true;
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
  }).finally(() => (unanswered = false));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** What was picked for a report while Android had ended the app behind the picker. It is handed over once. */
export async function pickedWhileEnded(): Promise<string[]> {
  const result = await getPendingResultAsync();
  if (cacheStorage.getItem(LAST_KIND) === 'work') return [];
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.map(({ uri }) => uri) ?? [];
}
