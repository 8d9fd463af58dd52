import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import emblem from '@/assets/emblem.png';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { space } from '@/lib/theme';
import { AppText } from '../common/AppText';
import { AppIcon } from '../common/AppIcon';
import { Pill } from '../common/Pill';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  return (
    <View style={styles.welcome}>
      <Image aria-hidden source={emblem} style={styles.emblem} />
      <AppText variant="headlineSmall" bold centred>
        {t('session.signIn.headline')}
      </AppText>
      <AppText variant="bodyLarge" muted centred>
        {t('session.signIn.pitch')}
      </AppText>
      <View aria-hidden style={styles.journey}>
        <Pill {...marks.status('new')} />
        <AppIcon name="chevron-right" size={16} />
        <Pill {...marks.status('in_progress')} />
        <AppIcon name="chevron-right" size={16} />
        <Pill {...marks.status('resolved')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  emblem: { width: 104, height: 104 },
  journey: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
