import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's picker, which needs no permission. A browser ignores the limit. */
export async function pickFromGallery(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** What was picked while Android had ended the app behind the picker. It is handed over once. */
export async function pickedWhileEnded(): Promise<string[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.map(({ uri }) => uri) ?? [];
}
