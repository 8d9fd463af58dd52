import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where a shared PDF waits, since the app that receives it may read it much later. */
export function exportFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Removes the photos and PDFs that the last member left, which are not encrypted. */
export function clearCachedFiles(): void {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), removeExports()]);
}

async function removeExports(): Promise<void> {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
