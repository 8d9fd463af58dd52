import type { Alert } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { LiveRegion } from '@/components/common/LiveRegion';
import { Touchable } from '@/components/common/Touchable';
import { useAnnounced } from '@/lib/device/announce';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, LARGEST_PINNED_TEXT, radius, space, useToneStyles } from '@/lib/theme';
import { caseTitle, useAlertMark } from './marks';

interface Props {
  alert: Alert;
  /** How many more wait behind it. */
  behind?: number;
  onOpen: (alert: Alert) => void;
  onDismiss: (alert: Alert) => void;
}

export function ArrivalCard({ alert, behind = 0, onOpen, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, label } = useAlertMark(alert);
  const { tint } = useToneStyles(tone);
  const detail = [caseTitle(alert), ...(behind > 0 ? [t('alerts.more', { count: behind })] : [])].join(' · ');
  useAnnounced(`${label}. ${detail}`);
  return (
    <View testID="alert-arrival" style={styles.place}>
      <LiveRegion role={tone === 'red' ? 'alert' : 'status'} style={[styles.card, tint]}>
        <Touchable onPress={() => onOpen(alert)} style={styles.open}>
          <AppIcon name={icon} size={24} tone={tone} />
          <View style={styles.words}>
            <AppText tone={tone} bold maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
              {label}
            </AppText>
            <AppText maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>{detail}</AppText>
          </View>
        </Touchable>
        <IconButton icon="close" label={t('alerts.dismiss')} onPress={() => onDismiss(alert)} />
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.xs },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, borderRadius: radius.card },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
