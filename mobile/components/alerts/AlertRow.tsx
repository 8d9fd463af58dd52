import type { Alert } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import { caseTitle, useAlertMark } from './marks';
import { UnreadDot } from './UnreadDot';

interface Props {
  alert: Alert;
  now: Date;
  onPress: (alert: Alert) => void;
}

export function AlertRow({ alert, now, onPress }: Props): ReactElement {
  const format = useFormat();
  const { icon, tone, label } = useAlertMark(alert);
  return (
    <Card testID="alert-row" onPress={() => onPress(alert)} style={styles.row}>
      <AppIcon name={icon} size={24} tone={alert.read ? 'neutral' : tone} />
      <View style={styles.words}>
        <AppText variant="titleMedium" bold={!alert.read} muted={alert.read}>
          {label}
        </AppText>
        <AppText muted>{`${caseTitle(alert)} · ${format.ago(alert.created_at, now)}`}</AppText>
      </View>
      {!alert.read && <UnreadDot />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
