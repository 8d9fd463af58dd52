import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, makeStyles, space } from '@/lib/theme';
import { ArrivedAlerts } from '../alerts/ArrivedAlerts';
import { RoleNotice } from '../session/RoleNotice';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollingBody } from './ScrollingBody';
import { Snackbar } from './Snackbar';
import { TrialBanner } from './TrialBanner';

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** False for content that scrolls and pads itself, such as `PagedList`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  /** Stays between the header and the content. */
  pinned?: ReactNode;
  /** Stays below the content and above the keyboard: a `ButtonPair`, perhaps after a `Notice`. */
  footer?: ReactNode;
}

export function ScreenFrame({
  children,
  scroll = true,
  scrollRef,
  pinned,
  footer,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingLeft: left,
  };

  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);

  const below = (
    <>
      <ArrivedAlerts />
      <Snackbar />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
  return (
    <View role="main" style={[styles.background, safeArea]}>
      <TrialBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={COLUMN}>
          <ScreenHeader {...header} />
          <OfflineBanner />
          <RoleNotice />
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        </View>
        {scroll ? (
          <ScrollingBody scrollRef={scrollRef} footer={below}>
            {children}
          </ScrollingBody>
        ) : (
          <>
            <View style={styles.fill}>{children}</View>
            {below}
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: {
    ...COLUMN,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
