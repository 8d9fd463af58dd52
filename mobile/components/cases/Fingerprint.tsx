import type { FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';

export function Fingerprint({ item }: { item: FullCase }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="labelMedium" muted bold>
        {t('handling.timeline.fingerprint', { seq: item.last_seq })}
      </AppText>
      <AppText variant="bodySmall" muted selectable style={styles.hash}>
        {item.fingerprint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hash: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
