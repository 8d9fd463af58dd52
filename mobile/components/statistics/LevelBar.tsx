import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { sum } from '@/lib/statistics/sum';
import { useColors, type Tone } from '@/lib/theme';

const HEIGHT = 8;

interface Props {
  /** From the left. */
  parts: { count: number; tone?: Tone }[];
  whole: number;
}

/** A bar lying down. Its figures always stand beside it as text. */
export function LevelBar({ parts, whole }: Props): ReactElement {
  const { primary, tones } = useColors();
  const share = (count: number): string => `${count > 0 ? Math.max((100 * count) / whole, 1) : 0}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} fill={tones.neutral.tint} />
        {parts.map(({ count, tone }, place) => (
          <Rect
            key={place}
            x={share(sum(parts.slice(0, place), (part) => part.count))}
            width={share(count)}
            height={HEIGHT}
            fill={tone ? tones[tone].foreground : primary}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: HEIGHT / 2, overflow: 'hidden' } });
