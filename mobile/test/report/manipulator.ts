// Stands in for expo-image-manipulator. An image is a small real JPEG with a size that the test makes up.
import { File, Paths } from 'expo-file-system';
import { newId } from '@/lib/common/ids';

export const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==';

interface Size {
  width: number;
  height: number;
}

const sizes = new Map<string, Size>();

export const encoder = {
  saved: [] as (Size & { format: string; compress: number })[],
  unreleased: 0,
  /** The least length of each of the next files to be saved. */
  lengths: [] as number[],
};

/** Puts an image in the cache, as the camera and the gallery do. */
export function cachedImage(size: Size = { width: 4032, height: 3024 }, length = 0): string {
  const jpeg = Uint8Array.from(atob(JPEG_BASE64), (character) => character.charCodeAt(0));
  const bytes = new Uint8Array(Math.max(length, jpeg.length));
  bytes.set(jpeg);
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write(bytes);
  sizes.set(file.uri, size);
  return file.uri;
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri: string) {
    let size = sizes.get(uri) ?? { width: 8, height: 6 };
    return held({
      resize({ width, height }: Partial<Size>) {
        const scale = width ? width / size.width : height! / size.height;
        size = { width: width ?? size.width * scale, height: height ?? size.height * scale };
      },
      async renderAsync() {
        if (!new File(uri).exists) throw new Error('The image cannot be loaded');
        const rendered = size;
        return held({
          ...rendered,
          async saveAsync(options: { format: string; compress: number }) {
            encoder.saved.push({ ...rendered, ...options });
            return { uri: cachedImage(rendered, encoder.lengths.shift()) };
          },
        });
      },
    });
  },
};

function held<Native>(native: Native): Native & { release(): void } {
  encoder.unreleased++;
  return { ...native, release: () => encoder.unreleased-- };
}
