import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, radius } from '@/lib/theme';

const MOST_SHOWN = 99;

export function Bell({ unread, onPress }: { unread: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = unread > 0 ? t('alerts.bell', { count: unread }) : t('alerts.title');
  return (
    <View>
      <IconButton icon={unread > 0 ? 'bell' : 'bell-outline'} label={label} onPress={onPress} />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="labelSmall" bold centred maxFontSizeMultiplier={1} style={styles.count}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 3,
    borderRadius: radius.round,
    backgroundColor: colors.tones.red.foreground,
    pointerEvents: 'none',
  },
  count: { lineHeight: 18, color: colors.background },
}));
