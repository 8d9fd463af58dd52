import { sum } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors, type Tone } from '@/lib/theme';

const HEIGHT = 8;
/** Tells neighbouring parts apart without their colours. */
const GAP = 2;

interface Props {
  /** From the left. */
  parts: { count: number; tone?: Tone }[];
  whole: number;
}

/** A bar lying down. Its figures always stand beside it as text. */
export function LevelBar({ parts, whole }: Props): ReactElement {
  const { primary, card, tones } = useColors();
  const share = (count: number): string => `${count > 0 ? Math.max((100 * count) / whole, 1) : 0}%`;
  const start = (place: number): string => share(sum(parts.slice(0, place), ({ count }) => count));
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} fill={tones.neutral.tint} />
        {parts.map(({ count, tone }, place) => (
          <Rect
            key={place}
            x={start(place)}
            width={share(count)}
            height={HEIGHT}
            fill={tone ? tones[tone].foreground : primary}
          />
        ))}
        {parts.slice(1).map((_, place) => (
          <Rect key={place} x={start(place + 1)} width={GAP} height={HEIGHT} fill={card} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: HEIGHT / 2, overflow: 'hidden' } });
