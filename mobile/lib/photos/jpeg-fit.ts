export interface JpegFit {
  /** In pixels. A smaller image is never enlarged. */
  longSide: number;
  quality: number;
}

/** Tried in order until the file is small enough. The last keeps even pure noise far below the limit. */
export const UPLOAD_FITS: JpegFit[] = [
  { longSide: 2048, quality: 0.8 },
  { longSide: 2048, quality: 0.6 },
  { longSide: 1600, quality: 0.5 },
  { longSide: 1024, quality: 0.4 },
];

export const PRINT_FIT: JpegFit = { longSide: 1200, quality: 0.7 };
