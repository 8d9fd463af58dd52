import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function PanelHeading({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="titleLarge" bold>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingLeft: space.lg,
  },
});
