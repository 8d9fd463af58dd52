import { useNavigation } from '@react-navigation/native';
import type { CaseRow, Page } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FlagCount } from '@/components/overview/FlagCount';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useDepotFilter } from '@/store/cases/filters';
import { useClosedHolds, useOffRoadAt } from '@/store/vehicles/queries';

export function closedHoldsText({ items, next_cursor }: Page<CaseRow>, t: TFunction): string {
  return next_cursor
    ? t('vehicles.offRoad.closedMany', { least: items.length })
    : t('vehicles.offRoad.closed', { count: items.length });
}

function useOffRoadCount(): { count: number | undefined; closed: string | undefined; open: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { depotId } = useDepotFilter();
  const closed = useClosedHolds(depotId);
  return {
    count: useOffRoadAt(depotId)?.length,
    closed: closed && closedHoldsText(closed, t),
    open: () => navigation.navigate('OffRoad'),
  };
}

/** On Home, and only while a vehicle is stopped. */
export function OffRoadBar(): ReactElement | null {
  const { t } = useTranslation();
  const { count = 0, closed, open } = useOffRoadCount();
  if (count === 0 && !closed) return null;
  return (
    <Card tone="red" onPress={open} style={styles.bar}>
      <AppIcon name="car-off" tone="red" />
      <View style={styles.words}>
        <AppText variant="labelLarge" tone="red" bold>
          {t('vehicles.offRoad.count', { count })}
        </AppText>
        {closed && <AppText variant="bodySmall">{closed}</AppText>}
      </View>
      <AppIcon name="chevron-right" tone="red" />
    </Card>
  );
}

/** On Overview. */
export function OffRoadSignal(): ReactElement | null {
  const { t } = useTranslation();
  const { count, closed, open } = useOffRoadCount();
  if (count === undefined) return null;
  return (
    <FlagCount
      tone="red"
      icon="car-off"
      label={t('vehicles.offRoad.title')}
      hint={closed ?? t('vehicles.offRoad.hint')}
      count={count}
      highlighted={count > 0}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingRight: space.sm },
  words: { flex: 1 },
});
