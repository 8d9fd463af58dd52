import { Image } from 'expo-image';
import { Platform } from 'react-native';

/** Photos are cached by address, not by member. A browser keeps its own cache, out of reach. */
export function clearImageCaches(): void {
  if (Platform.OS !== 'web') void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
