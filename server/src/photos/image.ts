import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, refusal, type Refusal } from '@vehicle-cases/domain';
import type { Metadata } from 'sharp';
import { FairQueue } from '../platform/fair-queue';
import { childProcesses, nodeProgram, runNode } from '../platform/node-program';
import { bytesToTurn, decodeImage, extensionOf, readHeader, type Extension } from './decode';

const MAX_SIDE = 16_384;
const MAX_HELD_BYTES = 80_000_000;
// Whatever the app sends is small.
const SMALL = { pixels: 2048 * 2048, heldBytes: 1_000_000 };

const { path, execArgv } = nodeProgram('decode-process', import.meta.url);

export interface Image {
  bytes: Buffer;
  extension: Extension;
  width: number;
  height: number;
}

// A large photo can take seconds, which no small one should have to wait for.
const smallPhotos = new FairQueue({ running: 1, runningEach: 1, waitingEach: Infinity });

/**
 * An upload as it will be stored: whole, upright and without metadata. One that is so already is not touched.
 * `onTurn` may throw, to give up its turn at the decoder.
 */
export async function prepareImage(
  upload: Buffer,
  orgId: string,
  onTurn = (): void => {},
): Promise<Image | { refusal: Refusal }> {
  const header = extensionOf(upload) && (await readHeader(upload).catch(() => null));
  if (!header) return { refusal: refusal('invalid_photo') };
  const [pixels, held] = [header.width * header.height, heldBytes(header)];
  if (pixels > MAX_PHOTO_PIXELS) return { refusal: refusal('invalid_photo', 'photo_pixels') };
  if (Math.max(header.width, header.height) > MAX_SIDE || held > MAX_HELD_BYTES) {
    return { refusal: refusal('invalid_photo', 'photo_memory') };
  }

  const isSmall = pixels <= SMALL.pixels && held <= SMALL.heldBytes;
  const bytes = await (isSmall ? smallPhotos : childProcesses).run(orgId, () => {
    onTurn();
    return isSmall ? decodeImage(upload, MAX_PHOTO_BYTES) : decodeApart(upload);
  });
  if (!bytes) return { refusal: refusal('invalid_photo') };
  const { width, height } = bytes === upload ? header : await readHeader(bytes);
  return { bytes, extension: extensionOf(bytes)!, width, height };
}

/** Most images pass through a few rows at a time. A progressive one is held whole, and one to be turned may be. */
function heldBytes(header: Metadata): number {
  const { width, height, channels, depth, chromaSubsampling, isProgressive } = header;
  const samples = chromaSubsampling === '4:2:0' ? channels / 2 : channels;
  const bytesPerSample = header.format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const toDecode = isProgressive ? samples * bytesPerSample : 0;
  return width * height * toDecode + bytesToTurn(header);
}

/** In a process of its own. glibc would keep a large photo's memory for good, once for each thread that had one. */
async function decodeApart(upload: Buffer): Promise<Buffer | null> {
  const bytes = await runNode([...execArgv, path, String(MAX_PHOTO_BYTES)], upload);
  return bytes.length > 0 ? bytes : null;
}
