import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { space } from '@/lib/theme';
import { useOffline } from '@/store/connection';
import { useSession } from '@/store/session';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const offline = useOffline();
  const isMember = useSession((session) => Boolean(session.me?.membership));
  if (!offline) return null;
  return (
    <View style={styles.banner}>
      <Notice
        tone="amber"
        icon="cloud-off-outline"
        title={t('common.frame.offline')}
        message={t(isMember ? 'common.frame.offlineHint' : 'common.frame.offlineSignedOut')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
