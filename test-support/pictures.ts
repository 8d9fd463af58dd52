import sharp, { type Sharp } from 'sharp';

/** Grey, with a red quarter at the top left that shows which way up it is. */
export function picture(width = 64, height = 48): Sharp {
  const pixels = Buffer.alloc(width * height * 3, 128);
  for (let row = 0; row < height / 2; row++) {
    pixels.fill(Buffer.from([255, 0, 0]), row * width * 3, (row * width + Math.floor(width / 2)) * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function blank(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

/** Compresses badly, as a real photo does. */
export function grain(width: number, height: number): Sharp {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export async function redCorner(image: Buffer): Promise<string | undefined> {
  const quarters = await sharp(image).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'].find(
    (_, place) => quarters.readUInt8(place * 3) - quarters.readUInt8(place * 3 + 1) > 150,
  );
}
