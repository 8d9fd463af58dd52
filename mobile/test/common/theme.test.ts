import { COLORS } from '@/lib/theme';

function luminance(hex: string): number {
  const channel = (at: number): number => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast([one, other]: readonly [string, string]): number {
  const both = [luminance(one), luminance(other)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_, colors) => {
  test('every text colour has a contrast of 4.5 on all that it may lie on', () => {
    const pairs = Object.values(colors.tones).flatMap(({ foreground, tint }) =>
      [tint, colors.background, colors.card].flatMap((background) =>
        [foreground, colors.text, colors.muted, colors.tones.blue.foreground].map(
          (text) => [text, background] as const,
        ),
      ),
    );
    pairs.push([colors.onPrimary, colors.primary], [colors.onPrimary, colors.tones.red.foreground]);
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('outlines and bars stand out by 3', () => {
    for (const line of [colors.outline, colors.primary]) {
      expect(contrast([line, colors.background])).toBeGreaterThanOrEqual(3);
      expect(contrast([line, colors.card])).toBeGreaterThanOrEqual(3);
    }
  });
});
