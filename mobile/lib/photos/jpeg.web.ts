// The manipulator's web version resamples in JavaScript, which freezes the page on a phone's photo.
import type { JpegFit } from './jpeg-fit';

export async function jpegBytes(uri: string, fit: JpegFit): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = await draw(uri, fit);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', fit.quality));
  if (!jpeg) throw new Error('The browser could not encode the image');
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function jpegDataUri(image: ArrayBuffer, fit: JpegFit): Promise<string> {
  const uri = URL.createObjectURL(new Blob([image]));
  try {
    return (await draw(uri, fit)).toDataURL('image/jpeg', fit.quality);
  } finally {
    URL.revokeObjectURL(uri);
  }
}

async function draw(uri: string, { longSide }: JpegFit): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, longSide / Math.max(image.naturalWidth, image.naturalHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.naturalWidth * scale);
  canvas.height = Math.ceil(image.naturalHeight * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}
