import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconButton } from '@/components/common/IconButton';

const MOST_SHOWN = 99;

export function Bell({ unread, onPress }: { unread: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = unread > 0 ? t('alerts.bell', { count: unread }) : t('alerts.title');
  return (
    <View>
      <IconButton icon={unread > 0 ? 'bell' : 'bell-outline'} label={label} onPress={onPress} />
      {unread > 0 && (
        <View aria-hidden style={styles.corner}>
          <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
  badge: { fontSize: 11, fontWeight: 'bold' },
});
