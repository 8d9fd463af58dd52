import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const EXPORTS = 'exports';
/** Where Expo's libraries write, on both phones. Originals keep their EXIF tags, the position among them. */
const LIBRARY_FOLDERS = ['Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Where a shared PDF or workbook waits, since the app that receives it may read it much later. */
export function exportFolder(): Directory {
  return new Directory(Paths.cache, EXPORTS);
}

/** Removes the app's full-size copy of a taken or picked image. */
export async function removeOriginal(uri: string): Promise<void> {
  await Promise.allSettled([remove(new File(uri))]);
}

/** Removes the photos, PDFs and spreadsheets that the last member left, which are not encrypted. */
export function clearCachedFiles(): void {
  const folders = [EXPORTS, ...LIBRARY_FOLDERS].map((name) => new Directory(Paths.cache, name));
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), ...folders.map(remove)]);
}

async function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}
