import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors, type Tone } from '@/lib/theme';

const HEIGHT = 8;

/** A bar lying down, filled from 0 to 100 percent. Its figure always stands beside it as text. */
export function LevelBar({ percent, tone }: { percent: number; tone?: Tone }): ReactElement {
  const { primary, tones } = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={tones.neutral.tint} />
        {percent > 0 && (
          <Rect
            width={`${Math.max(percent, 1)}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={tone ? tones[tone].ink : primary}
          />
        )}
      </Svg>
    </View>
  );
}
