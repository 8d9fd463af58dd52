import type { ReactElement } from 'react';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { LiveRegion } from '@/components/common/LiveRegion';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_PINNED_TEXT, makeStyles, radius, space } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { useSession } from '@/store/session';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOffline();
  const isMember = useSession((session) => Boolean(session.me?.membership));
  if (!offline) return null;
  return (
    <LiveRegion role="status" style={styles.banner}>
      <AppIcon name="cloud-off-outline" size={18} tone="amber" />
      <AppText tone="amber" bold maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
        {t('common.frame.offline')}
      </AppText>
      <AppText variant="bodySmall" maxFontSizeMultiplier={LARGEST_PINNED_TEXT} style={styles.hint}>
        {t(isMember ? 'common.frame.offlineHint' : 'common.frame.offlineSignedOut')}
      </AppText>
    </LiveRegion>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tones.amber.tint,
  },
  hint: { flex: 1 },
}));
