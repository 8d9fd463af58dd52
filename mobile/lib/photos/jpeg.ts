import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from '../common/ids';
import type { JpegFit } from './jpeg-fit';

/** Any image as an upright JPEG. Only its pixels are kept, so GPS and other EXIF tags go. */
export function jpegBytes(uri: string, fit: JpegFit): Promise<Uint8Array<ArrayBuffer>> {
  return encode(uri, fit, (file) => file.bytes());
}

export async function jpegDataUri(image: ArrayBuffer, fit: JpegFit): Promise<string> {
  const original = new File(Paths.cache, `${newId()}.jpg`);
  await original.write(new Uint8Array(image));
  try {
    return `data:image/jpeg;base64,${await encode(original.uri, fit, (file) => file.base64())}`;
  } finally {
    original.delete();
  }
}

async function encode<Content>(
  uri: string,
  { longSide, quality }: JpegFit,
  read: (file: File) => Promise<Content>,
): Promise<Content> {
  const context = ImageManipulator.manipulate(uri);
  const native: { release(): void }[] = [context];
  try {
    // A picker's width and height may be those before rotation, so the size is read from the upright image.
    let image = await context.renderAsync();
    native.push(image);
    if (Math.max(image.width, image.height) > longSide) {
      context.resize(image.width > image.height ? { width: longSide } : { height: longSide });
      image = await context.renderAsync();
      native.push(image);
    }
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
    return await read(file).finally(() => file.delete());
  } finally {
    for (const object of native) object.release();
  }
}
