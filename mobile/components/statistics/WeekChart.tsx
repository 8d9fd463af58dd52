import type { Stats } from '@vehicle-cases/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { useFormat } from '@/lib/i18n/format';
import { barsOutline, countAxis, uprightBars } from '@/lib/statistics/chart-geometry';
import { weekAxis } from '@/lib/statistics/week-axis';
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
  const counts = weeks.map(({ count }) => count);
  const { top, ticks } = countAxis(Math.max(...counts));
  const left = format.number(top).length * 0.6 * em + space.sm;
  const plot = { width: width - left - space.md, height: HEIGHT - 2.6 * em };
  const labelWidths = { day: 4.3 * em, month: 5.3 * em, year: 3.3 * em };
  const axis = weekAxis(
    weeks.map(({ week_start }) => week_start),
    plot.width,
    labelWidths,
    space.md,
  );
  const label = {
    day: format.dayAndMonth,
    month: format.monthAndYear,
    year: (date: string) => date.slice(0, 4),
  }[axis.unit];
  return (
    <Svg width={width} height={HEIGHT}>
      <G transform={`translate(${left} ${0.8 * em})`}>
        {ticks.map((tick) => {
          const y = plot.height * (1 - tick / top);
          return (
            <Fragment key={tick}>
              <Line x2={plot.width} y1={y} y2={y} stroke={tick === 0 ? colors.outline : colors.divider} />
              <Text {...font} x={-space.sm} y={y + 0.35 * em} textAnchor="end">
                {format.number(tick)}
              </Text>
            </Fragment>
          );
        })}
        <Path d={barsOutline(uprightBars(counts, top, plot))} fill={colors.primary} />
        {axis.ticks.map(({ date, x }) => (
          <Fragment key={date}>
            <Line x1={x} x2={x} y1={plot.height} y2={plot.height + TICK_LENGTH} stroke={colors.outline} />
            <Text {...font} x={x} y={plot.height + 1.45 * em} textAnchor="middle">
              {label(date)}
            </Text>
          </Fragment>
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
