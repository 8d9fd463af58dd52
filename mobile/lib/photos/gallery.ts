import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { readJson, writeJson } from '../storage/key-value';
import { cacheStorage } from '../storage/stores';

const OPENED_FOR = 'gallery-opened-for';

/** The case that work photos are picked for. */
export interface WorkPhotoCase {
  id: string;
  number: number;
}

let unanswered = false;

/** Opens the system's picker, which needs no permission. A browser ignores the limit. */
export async function pickFromGallery(
  limit: number,
  workCase: WorkPhotoCase | null = null,
): Promise<string[]> {
  // After a call that Android left unanswered, the library reports every later one as cancelled.
  if (unanswered) throw new Error('The picker cannot open until the app is restarted');
  writeJson(cacheStorage, OPENED_FOR, workCase);
  unanswered = true;
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
  }).finally(() => (unanswered = false));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Null when the picker was last opened for a report. */
export function lastWorkCase(): WorkPhotoCase | null {
  return readJson(cacheStorage, OPENED_FOR);
}

/** What was picked while Android had ended the app behind the picker. It is handed over once. */
export async function pickedWhileEnded(): Promise<string[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.map(({ uri }) => uri) ?? [];
}
