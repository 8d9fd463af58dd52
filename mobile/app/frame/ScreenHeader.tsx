import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useTranslation } from '@/lib/i18n';
import { usePane } from '@/lib/layout/panes';
import { LARGEST_PINNED_TEXT, space, useScheme } from '@/lib/theme';
import { chooseScheme } from '@/store/common/preferences';
import { AlertBell } from '../alerts/AlertBell';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** In place of going back a screen. */
  onBack?: () => void;
  /** Icon buttons, before the sun or moon. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const stacked = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
  const isTab = useNavigationState((state) => state.type === 'tab');
  const pane = usePane();
  const back = onBack ?? pane?.beside?.leaveList ?? navigation.goBack;
  const dark = useScheme() === 'dark';
  return (
    <View style={[styles.header, stacked && styles.withArrow]}>
      {stacked && <IconButton icon="arrow-left" label={t('common.back')} onPress={back} />}
      <View style={styles.words}>
        <AppText role="heading" aria-level={1} variant="headlineMedium" bold>
          {title}
        </AppText>
        {subtitle ? (
          <AppText muted numberOfLines={2} maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
      {isTab && <AlertBell />}
      {!pane?.isBesideList && (
        <IconButton
          icon={dark ? 'white-balance-sunny' : 'moon-waning-crescent'}
          label={t(dark ? 'common.frame.toLight' : 'common.frame.toDark')}
          onPress={() => chooseScheme(dark ? 'light' : 'dark')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  withArrow: { paddingLeft: space.xs },
  words: { flex: 1 },
});
