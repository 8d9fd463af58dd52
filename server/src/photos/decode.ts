import sharp, { type Metadata, type Sharp } from 'sharp';

// `extras` finds every block that can hold an orientation or a place, and anything after the image's end.
// Pixel data that happens to look like such a block only costs a needless re-encoding.
const FORMATS = {
  jpg: { start: /^\xff\xd8\xff/, extras: /\xff[\xe1\xe3-\xef\xfe]|\xff\xd9./s, end: '\xff\xd9' },
  png: { start: /^\x89PNG\r\n/, extras: /eXIf|tEXt|iTXt|zTXt|caBX|acTL|IEND.{5}/s, end: 'IEND\xaeB`\x82' },
};
const QUALITIES = [90, 75, 50, 25];
const MAX_TURNED_WHOLE_BYTES = 20_000_000;
// From a quality of 90, libvips keeps all the colour and the tiles are several times as large.
const TILES = { tile: true, compression: 'jpeg', quality: 89 } as const;

export type Extension = keyof typeof FORMATS;

sharp.cache(false);
sharp.concurrency(1);

/** Decided before sharp sees the file, so that its decoders for other formats never run. */
export function extensionOf(bytes: Buffer): Extension | undefined {
  const start = bytes.toString('latin1', 0, 8);
  return (['jpg', 'png'] as const).find((name) => FORMATS[name].start.test(start));
}

export function readHeader(bytes: Buffer): Promise<Metadata> {
  return sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata();
}

/** What it takes to hold the image whole in order to turn it. Nothing if it is upright. */
export function bytesToTurn({ width, height, channels, depth, orientation = 1 }: Metadata): number {
  return orientation > 1 ? width * height * channels * (depth === 'ushort' ? 2 : 1) : 0;
}

/** Gives the image upright and without metadata: the same bytes if it is so already. Null if it is not whole. */
export function decodeImage(bytes: Buffer, maxBytes: number): Promise<Buffer | null> {
  const { extras, end } = FORMATS[extensionOf(bytes)!];
  const text = bytes.toString('latin1');
  const isClean = !extras.test(text) && text.endsWith(end);
  return (isClean ? readToEnd(bytes) : reencode(bytes, maxBytes)).catch(() => null);
}

async function readToEnd(bytes: Buffer): Promise<Buffer> {
  await decoder(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return bytes;
}

async function reencode(upload: Buffer, maxBytes: number): Promise<Buffer> {
  const header = await readHeader(upload);
  const image = decoder(upload).flatten({ background: 'white' });
  const turnable = bytesToTurn(header) > MAX_TURNED_WHOLE_BYTES ? await inTiles(image) : image;
  return encodeWithin(turnable.autoOrient(), maxBytes);
}

/** A JPEG or PNG can only be read from the top. Tiles are read in any order, and stay compressed until then. */
async function inTiles(image: Sharp): Promise<Sharp> {
  // A TIFF keeps the orientation by itself. `withMetadata` would take a 16-bit image with no profile for Display P3.
  return sharp(await image.tiff(TILES).toBuffer(), { sequentialRead: false });
}

async function encodeWithin(
  image: Sharp,
  maxBytes: number,
  [quality, ...lower] = QUALITIES,
): Promise<Buffer> {
  // Optimised coding would hold the whole image in memory once more.
  const jpeg = await image.jpeg({ quality, optimiseCoding: false }).toBuffer();
  return jpeg.length > maxBytes && lower.length > 0 ? encodeWithin(image, maxBytes, lower) : jpeg;
}

function decoder(bytes: Buffer): Sharp {
  // The default also refuses harmless warnings, which some phones' cameras cause in every photo.
  return sharp(bytes, { failOn: 'error' });
}
