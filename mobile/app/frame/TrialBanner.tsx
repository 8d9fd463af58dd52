import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, LARGEST_PINNED_TEXT, makeStyles, space, TOUCH_TARGET } from '@/lib/theme';
import { useConnection } from '@/store/api/connection';
import { useSession } from '@/store/session';
import { switchAccount } from '@/store/session/sign-in';

export function TrialBanner({ inRail }: { inRail?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const trial = useConnection((connection) => connection.trial);
  const signedIn = useSession((session) => session.token !== null);
  if (!trial) return null;
  return (
    <View style={styles.banner}>
      <View style={inRail ? styles.stack : styles.row}>
        <AppText
          variant={inRail ? 'labelSmall' : 'labelMedium'}
          muted
          centred={inRail}
          maxFontSizeMultiplier={LARGEST_PINNED_TEXT}
        >
          {t('common.frame.trial')}
        </AppText>
        {signedIn && (
          <Button
            mode="text"
            label={t('common.frame.switchAccount')}
            onPress={switchAccount}
            style={inRail && styles.narrow}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { backgroundColor: colors.card },
  stack: { paddingTop: space.sm },
  narrow: { paddingHorizontal: 0 },
  row: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
}));
