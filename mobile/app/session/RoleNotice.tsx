import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { acknowledgeRole, useSession } from '@/store/session';

/** A new role starts the app afresh at Home, in the middle of whatever the user was doing. This says why. */
export function RoleNotice(): ReactElement | null {
  const { t } = useTranslation();
  const role = useSession(({ newRole, me }) => newRole && me?.membership?.role);
  if (!role) return null;
  return (
    <View style={styles.place}>
      <Notice
        tone="blue"
        message={t('session.newRole.message', { role: t(`common.role.${role}`) })}
        action={{ label: t('session.newRole.seen'), onPress: acknowledgeRole }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
