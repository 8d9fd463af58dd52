import type { Stats } from '@vehicle-cases/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { useFormat } from '@/lib/i18n/format';
import { weekPlot } from '@/lib/statistics/week-plot';
import { space, useColors } from '@/lib/theme';

const HEIGHT = 184;
const TICK_LENGTH = 4;

interface Props {
  weeks: Stats['per_week'];
  /** The chart in words, for a screen reader. */
  summary: string;
}

export function WeekChart({ weeks, summary }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Drawing weeks={weeks} width={width} />}
    </View>
  );
}

function Drawing({ weeks, width }: Pick<Props, 'weeks'> & { width: number }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  // Text in a drawing does not follow the user's text size by itself.
  const em = 12 * Math.min(useWindowDimensions().fontScale, 2);
  const font = { fontFamily: useTheme().fonts.bodySmall.fontFamily, fontSize: em, fill: colors.muted };
  const plot = weekPlot(weeks, { width, height: HEIGHT, em }, format);
  return (
    <Svg width={width} height={HEIGHT}>
      <G transform={plot.transform}>
        {plot.countTicks.map(({ y, label }, place) => (
          <Fragment key={label}>
            <Line x2={plot.width} y1={y} y2={y} stroke={place === 0 ? colors.outline : colors.divider} />
            <Text {...font} x={-space.sm} y={y + 0.35 * em} textAnchor="end">
              {label}
            </Text>
          </Fragment>
        ))}
        <Path d={plot.bars} fill={colors.primary} />
        {plot.weekTicks.map(({ x, label }) => (
          <Fragment key={x}>
            <Line x1={x} x2={x} y1={plot.height} y2={plot.height + TICK_LENGTH} stroke={colors.outline} />
            <Text {...font} x={x} y={plot.height + 1.45 * em} textAnchor="middle">
              {label}
            </Text>
          </Fragment>
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
