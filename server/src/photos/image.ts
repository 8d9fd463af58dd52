import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, refusal, type Refusal } from '@vehicle-cases/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { FairQueue } from '../platform/fair-queue';

// `extras` finds every block that can hold an orientation or a place, and anything after the image's end.
// Pixel data that happens to look like such a block only costs a needless re-encoding.
const FORMATS = {
  jpg: { start: /^\xff\xd8\xff/, extras: /\xff[\xe1\xe3-\xef\xfe]|\xff\xd9./s, end: '\xff\xd9' },
  png: { start: /^\x89PNG\r\n/, extras: /eXIf|tEXt|iTXt|zTXt|caBX|acTL|IEND.{5}/s, end: 'IEND\xaeB`\x82' },
};
const QUALITIES = [90, 75, 50, 25];
const MAX_SIDE = 16_384;
const MAX_HELD_BYTES = 80_000_000;
// The app sends no more than this.
const SMALL_PIXELS = 2048 * 2048;
// An image is held whole while it is turned, so a larger one is first scaled down.
const MAX_TURNED_SIDE = 2560;

export interface Image {
  bytes: Buffer;
  extension: keyof typeof FORMATS;
  width: number;
  height: number;
}

type Prepared = Image | { refusal: Refusal };

// A decoded photo can take 80 MB, so nothing is cached and one large photo is worked on at a time.
sharp.cache(false);
sharp.concurrency(1);
// A large photo can take seconds, which no small one should have to wait for.
const smallPhotos = new FairQueue({ running: 1, runningEach: 1, waitingEach: Infinity });
const largePhotos = new FairQueue({ running: 1, runningEach: 1, waitingEach: Infinity });

/**
 * An upload as it will be stored: whole, upright and without metadata. One that is so already is not touched.
 * `onTurn` may throw, to give up its turn at the decoder.
 */
export async function prepareImage(bytes: Buffer, orgId: string, onTurn = (): void => {}): Promise<Prepared> {
  const invalid = { refusal: refusal('invalid_photo') };
  const start = bytes.toString('latin1', 0, 8);
  // Decided before sharp sees the file, so that its decoders for other formats never run.
  const extension = (['jpg', 'png'] as const).find((name) => FORMATS[name].start.test(start));
  if (!extension) return invalid;

  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => null);
  if (!header) return invalid;
  const pixels = header.width * header.height;
  if (pixels > MAX_PHOTO_PIXELS) return { refusal: refusal('invalid_photo', 'photo_pixels') };
  if (!fitsInMemory(header)) return { refusal: refusal('invalid_photo', 'photo_memory') };

  return (pixels > SMALL_PIXELS ? largePhotos : smallPhotos).run(orgId, () => {
    onTurn();
    return decode(bytes, extension, header).catch(() => invalid);
  });
}

async function decode(bytes: Buffer, extension: Image['extension'], header: Metadata): Promise<Image> {
  const text = bytes.toString('latin1');
  const { extras, end } = FORMATS[extension];
  if (extras.test(text) || !text.endsWith(end)) return reencode(bytes, header);
  // Only decoding to the last row shows that the image is whole.
  await decoder(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return { bytes, extension, width: header.width, height: header.height };
}

/** Most images pass through a few rows at a time. A progressive one is held whole, and so is one to be turned. */
function fitsInMemory(header: Metadata): boolean {
  const { width, height, channels, depth, chromaSubsampling, isProgressive, orientation = 1 } = header;
  const samples = chromaSubsampling === '4:2:0' ? channels / 2 : channels;
  const bytesPerSample = header.format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const toDecode = isProgressive ? samples * bytesPerSample : 0;
  const toTurn = orientation > 1 ? channels * (depth === 'ushort' ? 2 : 1) : 0;
  return Math.max(width, height) <= MAX_SIDE && width * height * (toDecode + toTurn) <= MAX_HELD_BYTES;
}

async function reencode(upload: Buffer, header: Metadata, [quality, ...lower] = QUALITIES): Promise<Image> {
  // 2 is a mirror image, whose rows stay in their order.
  const side = (header.orientation ?? 1) > 2 ? MAX_TURNED_SIDE : MAX_SIDE;
  const { data, info } = await decoder(upload)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding would hold the whole image in memory once more.
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  if (data.length > MAX_PHOTO_BYTES && lower.length > 0) return reencode(upload, header, lower);
  return { bytes: data, extension: 'jpg', width: info.width, height: info.height };
}

function decoder(bytes: Buffer): Sharp {
  // The default also refuses harmless warnings, which some phones' cameras cause in every photo.
  return sharp(bytes, { failOn: 'error' });
}
