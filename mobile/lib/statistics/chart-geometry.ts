const MAX_INTERVALS = 4;
const MAX_BAR_WIDTH = 40;
/** Below this, gaps between bars would blur into stripes. */
const MIN_SLOT_WITH_GAP = 3;
const BAR_SHARE = 0.72;

export interface CountAxis {
  top: number;
  ticks: number[];
}

export interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An axis from zero in whole steps of 1, 2 or 5 times a power of ten. */
export function countAxis(highest: number): CountAxis {
  const needed = Math.max(highest / MAX_INTERVALS, 1);
  const power = 10 ** Math.floor(Math.log10(needed));
  const step = ([1, 2, 5].find((factor) => factor * power >= needed) ?? 10) * power;
  const intervals = Math.max(Math.ceil(highest / step), 1);
  return { top: intervals * step, ticks: Array.from({ length: intervals + 1 }, (_, index) => index * step) };
}

/** One upright bar for each count, centred in an equal share of the plot. */
export function uprightBars(counts: number[], top: number, plot: { width: number; height: number }): Bar[] {
  const slot = plot.width / counts.length;
  const width = slot < MIN_SLOT_WITH_GAP ? slot : Math.min(slot * BAR_SHARE, MAX_BAR_WIDTH);
  return counts.map((count, index) => {
    const height = count === 0 ? 0 : Math.max((count / top) * plot.height, 1);
    return { x: (index + 0.5) * slot - width / 2, y: plot.height - height, width, height };
  });
}

/** All bars as one outline, since ten years of weeks would otherwise be 520 native views. */
export function barsOutline(bars: Bar[]): string {
  return bars
    .filter(({ height }) => height > 0)
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
}
