import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarks } from '@/lib/marks';
import { makeStyles, space, useColors } from '@/lib/theme';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Pill } from '../common/Pill';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marks = useMarks();
  const { onPrimary } = useColors();
  return (
    <View style={styles.welcome}>
      <View style={styles.emblem}>
        <Glyph name="truck-check" size={60} color={onPrimary} />
      </View>
      <AppText variant="headlineSmall" bold centred>
        {t('session.signIn.headline')}
      </AppText>
      <AppText variant="bodyLarge" muted centred>
        {t('session.signIn.pitch')}
      </AppText>
      <View aria-hidden style={styles.journey}>
        <Pill {...marks.status('new')} />
        <Glyph name="chevron-right" size={16} />
        <Pill {...marks.status('in_progress')} />
        <Glyph name="chevron-right" size={16} />
        <Pill {...marks.status('resolved')} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  emblem: { padding: 20, borderRadius: 28, backgroundColor: colors.primary },
  journey: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
}));
