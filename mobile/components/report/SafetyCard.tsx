import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LiveRegion } from '../common/LiveRegion';

const ADVICE = [
  ['standClear', 'hazard-lights'],
  ['emergency', 'phone-alert'],
  ['noHelp', 'tow-truck'],
] as const;

export function SafetyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRegion role="alert">
      <Card tone="red">
        <AppText variant="titleMedium" tone="red" bold>
          {t('report.safety.title')}
        </AppText>
        {ADVICE.map(([advice, icon]) => (
          <View key={advice} style={styles.advice}>
            <AppIcon name={icon} tone="red" />
            <AppText>{t(`report.safety.${advice}`)}</AppText>
          </View>
        ))}
      </Card>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ advice: { flexDirection: 'row', gap: space.md } });
