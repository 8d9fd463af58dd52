import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { countAxis } from '@/lib/statistics/chart-geometry';
import { space } from '@/lib/theme';
import { LevelBar } from './LevelBar';
import { ShowMoreList } from './ShowMoreList';

export interface BarRow {
  key: string;
  label: string;
  detail?: string;
  count: number;
  onPress: () => void;
}

/** Counts of cases as bars on one scale. Each opens its cases. */
export function BarList({ rows }: { rows: BarRow[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { top } = countAxis(Math.max(0, ...rows.map(({ count }) => count)));
  return (
    <View>
      <View aria-hidden style={styles.words}>
        <AppText variant="bodySmall" muted>
          0
        </AppText>
        <AppText variant="bodySmall" muted>
          {t('statistics.cases', { count: top })}
        </AppText>
      </View>
      <ShowMoreList items={rows} first={10}>
        {({ key, label, detail, count, onPress }) => (
          <Touchable
            key={key}
            aria-label={`${[label, detail].filter(Boolean).join(', ')}: ${t('statistics.cases', { count })}`}
            onPress={onPress}
            style={styles.row}
          >
            <View style={styles.words}>
              <AppText bold>
                {label}
                {detail && <AppText muted>{`  ${detail}`}</AppText>}
              </AppText>
              <AppText bold style={styles.count}>
                {format.number(count)}
              </AppText>
            </View>
            <LevelBar parts={[{ count }]} whole={top} />
          </Touchable>
        )}
      </ShowMoreList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  count: { flexShrink: 0 },
});
