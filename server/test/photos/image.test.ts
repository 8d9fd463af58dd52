import { MAX_PHOTO_BYTES } from '@vehicle-cases/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { prepareImage, type Image } from '../../src/photos/image';
import { blank, grain, picture, redCorner } from '../../../test-support/pictures';

const PLACE = { IFD0: { Make: 'Sample phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 0/1' } };

const prepare = (upload: Buffer) => prepareImage(upload, 'an organisation');

async function accepted(upload: Buffer): Promise<Image> {
  const image = await prepare(upload);
  if ('refusal' in image) throw new Error(`Refused as ${image.refusal.message}`);
  return image;
}

describe('an image that is accepted', () => {
  test.each([
    ['a baseline JPEG', picture().jpeg(), 'jpg'],
    ['a progressive JPEG', picture().jpeg({ progressive: true }), 'jpg'],
    ['a greyscale JPEG', picture().toColourspace('b-w').jpeg(), 'jpg'],
    ['a PNG', picture().png(), 'png'],
    ['an interlaced PNG', picture().png({ progressive: true }), 'png'],
    ['a palette PNG', picture().png({ palette: true }), 'png'],
    ['a 16-bit PNG', picture().toColourspace('rgb16').png(), 'png'],
    ['a PNG with transparency', picture().ensureAlpha(0.5).png(), 'png'],
  ])('keeps every byte of %s without metadata', async (_, source, extension) => {
    const bytes = await source.toBuffer();
    expect(await accepted(bytes)).toEqual({ bytes, extension, width: 64, height: 48 });
  });

  test.each([
    [1, 'top left', 64, 48],
    [2, 'top right', 64, 48],
    [3, 'bottom right', 64, 48],
    [4, 'bottom left', 64, 48],
    [5, 'top left', 48, 64],
    [6, 'top right', 48, 64],
    [7, 'bottom right', 48, 64],
    [8, 'bottom left', 48, 64],
  ])('has orientation %i worked into its pixels', async (orientation, corner, width, height) => {
    for (const format of ['jpeg', 'png'] as const) {
      const image = await accepted(await picture().withMetadata({ orientation }).toFormat(format).toBuffer());
      const stored = await sharp(image.bytes).metadata();
      expect([image.width, image.height]).toEqual([width, height]);
      expect([stored.width, stored.height, stored.orientation]).toEqual([width, height, undefined]);
      expect(await redCorner(image.bytes)).toBe(corner);
    }
  });

  test.each(['jpeg', 'png'] as const)(
    'loses its place and camera, wherever a %s holds them',
    async (format) => {
      const plain = await picture().toFormat(format).toBuffer();
      const inExif = await picture().withExif(PLACE).toFormat(format).toBuffer();
      const inXmp = await picture()
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Sample phone</x:xmpmeta>')
        .toFormat(format)
        .toBuffer();
      const inTrailer = Buffer.concat([plain, Buffer.from('Sample phone'), plain]);
      for (const upload of [inExif, inXmp, inTrailer]) {
        const { bytes } = await accepted(upload);
        const { exif, xmp } = await sharp(bytes).metadata();
        expect([exif, xmp, bytes.includes('Sample phone')]).toEqual([undefined, undefined, false]);
        expect(await redCorner(bytes)).toBe('top left');
      }
    },
  );

  test('goes from CMYK, which phones show wrongly, to sRGB', async () => {
    const { bytes } = await accepted(await picture().toColourspace('cmyk').jpeg().toBuffer());
    expect((await sharp(bytes).metadata()).space).toBe('srgb');
    expect(await redCorner(bytes)).toBe('top left');
  });

  test('may have stray bytes between its blocks, as from some cameras', async () => {
    const jpeg = await picture().jpeg().toBuffer();
    const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    const upload = Buffer.concat([jpeg.subarray(0, scan), Buffer.alloc(3), jpeg.subarray(scan)]);
    expect(await accepted(upload)).toMatchObject({ width: 64, height: 48 });
  });

  test('stays within the byte limit when it is encoded again', async () => {
    const upload = await grain(2200, 1650).withExif(PLACE).jpeg({ quality: 50 }).toBuffer();
    expect((await sharp(upload).jpeg({ quality: 90 }).toBuffer()).length).toBeGreaterThan(MAX_PHOTO_BYTES);
    expect((await accepted(upload)).bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  test.each([
    [1, 3010, 2310, 'top left'],
    [3, 3010, 2310, 'bottom right'],
    [6, 2310, 3010, 'top right'],
  ])(
    'keeps all its pixels and loses its place when it is large, with orientation %i',
    async (orientation, width, height, corner) => {
      const upload = await picture(3010, 2310)
        .withExif(PLACE)
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const image = await accepted(upload);
      expect([image.width, image.height, await redCorner(image.bytes)]).toEqual([width, height, corner]);
      expect([upload, image.bytes].map((bytes) => bytes.includes('Sample phone'))).toEqual([true, false]);
    },
  );

  test.each([
    ['a JPEG in Display P3', 'srgb', true, (image) => image.withIccProfile('p3').jpeg()],
    ['a CMYK JPEG', 'cmyk', false, (image) => image.toColourspace('cmyk').jpeg()],
    ['a progressive JPEG', 'srgb', false, (image) => image.jpeg({ progressive: true })],
    [
      'a 16-bit PNG with transparency',
      'rgb16',
      false,
      (image) => image.ensureAlpha(0.9).toColourspace('rgb16').png(),
    ],
  ])('looks the same when it is %s, too large to be turned whole', async (_, space, hasProfile, encode) => {
    // Pure red would stay the same under a wrong profile.
    const dull = picture(3010, 2310).linear(0.5, 64);
    const onItsSide = await dull.withMetadata({ orientation: 7 }).jpeg().toBuffer();
    // A second step, since `withMetadata` would give each of them the sRGB profile.
    const upload = await encode(sharp(onItsSide).keepExif()).toBuffer();
    expect(await sharp(upload).metadata()).toMatchObject({ space, hasProfile, orientation: 7 });
    const [turnedWhole, stored] = await Promise.all([
      sharp(upload).autoOrient().flatten({ background: 'white' }).raw().toBuffer(),
      accepted(upload).then(({ bytes }) => sharp(bytes).raw().toBuffer()),
    ]);
    let difference = 0;
    for (let place = 0; place < stored.length; place++)
      difference += Math.abs(stored[place]! - turnedWhole[place]!);
    expect(stored.length).toBe(turnedWhole.length);
    expect(difference / stored.length).toBeLessThan(1);
  });

  test('may have exactly 25 megapixels', async () => {
    expect(await accepted(await blank(5000, 5000).jpeg().toBuffer())).toMatchObject({ width: 5000 });
  });
});

describe('an image that is refused', () => {
  test.each([
    ['WebP', picture().webp(), 'invalid_photo'],
    ['GIF', picture().gif(), 'invalid_photo'],
    ['over 25 megapixels', blank(5001, 5000).jpeg(), 'photo_pixels'],
    ['a very long strip', blank(20_000, 2).png(), 'photo_memory'],
    [
      'too large to hold whole',
      blank(4000, 4000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
      'photo_memory',
    ],
  ])('is %s', async (_, source, message) => {
    expect(await prepare(await source.toBuffer())).toEqual({
      refusal: { code: 'invalid_photo', message },
    });
  });

  test.each([
    ['a baseline JPEG', grain(300, 200).jpeg()],
    ['a progressive JPEG', grain(300, 200).jpeg({ progressive: true })],
    ['a JPEG with metadata', grain(300, 200).withExif(PLACE).jpeg()],
    ['a PNG', grain(300, 200).png()],
  ])('is %s cut short', async (_, source) => {
    const whole = await source.toBuffer();
    for (const length of [8, 200, whole.length >> 1, whole.length - 100]) {
      expect(await prepare(whole.subarray(0, length))).toMatchObject({
        refusal: { code: 'invalid_photo' },
      });
    }
  });

  test('is a large JPEG cut short', async () => {
    const whole = await picture(3000, 1500).jpeg().toBuffer();
    expect(await accepted(whole)).toEqual({ bytes: whole, extension: 'jpg', width: 3000, height: 1500 });
    const onItsSide = await picture(3010, 2310).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    for (const upload of [whole, onItsSide]) {
      expect(await prepare(upload.subarray(0, -2000))).toMatchObject({ refusal: { code: 'invalid_photo' } });
    }
  });

  test('is a PNG with a piece missing from its middle', async () => {
    const whole = await grain(300, 200).png().toBuffer();
    const holed = Buffer.concat([whole.subarray(0, -5000), whole.subarray(-2000)]);
    expect(await prepare(holed)).toMatchObject({ refusal: { code: 'invalid_photo' } });
  });
});
