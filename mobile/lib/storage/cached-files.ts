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
  clearCachedCopies();
  void Promise.allSettled(LIBRARY_FOLDERS.map((name) => remove(new Directory(Paths.cache, name))));
}

/** Removes the photos and PDFs that came from the server, and leaves those that are being taken or picked. */
export function clearCachedCopies(): void {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), remove(exportFolder())]);
}

async function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}
