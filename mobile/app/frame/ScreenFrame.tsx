import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasTwoColumns, usePane } from '@/lib/layout/panes';
import { COLUMN, makeStyles, space } from '@/lib/theme';
import { ArrivedAlerts } from '../alerts/ArrivedAlerts';
import { RoleNotice } from '../session/RoleNotice';
import { BesideList } from './BesideList';
import { OfflineBanner } from './OfflineBanner';
import { PageTitle } from './PageTitle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollingBody } from './ScrollingBody';
import { Snackbar } from './Snackbar';
import { TrialBanner } from './TrialBanner';
import { useListKeys, useShortcuts } from './use-shortcuts';

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** False for content that scrolls and pads itself, such as `PagedList`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  /** Stays between the header and the content. */
  pinned?: ReactNode;
  /** Stays below the content and above the keyboard: a `ButtonPair`, perhaps after a `Notice`. */
  footer?: ReactNode;
  /** In a wide window, a list of cases leaves room for a case beside it, and `Columns` get the whole width. */
  layout?: 'list' | 'columns';
  /** Stands beside a list until a case is opened there. */
  aside?: ReactNode;
}

export function ScreenFrame({
  children,
  scroll = true,
  scrollRef,
  pinned,
  footer,
  layout,
  aside,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const pane = usePane();
  const safeArea = useSafeArea();
  const column = useHasTwoColumns() && layout === 'columns' ? styles.twoColumns : COLUMN;
  const listPane = layout === 'list' ? pane : null;
  const screen = useListKeys(!scroll);

  useShortcuts({ escape: navigation.goBack }, pane?.isBesideList === true);

  const below = (
    <>
      <ArrivedAlerts />
      <Snackbar />
      {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
    </>
  );
  return (
    <View
      ref={screen}
      role="main"
      aria-label={pane ? header.title : undefined}
      style={[styles.background, safeArea, listPane && styles.split]}
    >
      <PageTitle title={header.title} />
      {!pane && <TrialBanner />}
      <KeyboardAvoidingView
        behavior="padding"
        style={listPane ? [styles.list, { width: listPane.listWidth }] : styles.fill}
      >
        <View style={column}>
          <ScreenHeader {...header} />
          {!pane?.isBesideList && (
            <>
              <OfflineBanner />
              <RoleNotice />
            </>
          )}
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        </View>
        {scroll ? (
          <ScrollingBody scrollRef={scrollRef} column={column} footer={below}>
            {children}
          </ScrollingBody>
        ) : (
          <>
            <View style={styles.fill}>{children}</View>
            {below}
          </>
        )}
      </KeyboardAvoidingView>
      {listPane && !listPane.beside && <BesideList>{aside}</BesideList>}
    </View>
  );
}

/** The tab bar and the rail each keep clear of their own edge. */
function useSafeArea(): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const hasRail = usePane() !== null;
  const aboveTabBar = useNavigationState(({ type }) => type === 'tab') && !hasRail;
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingLeft: hasRail ? 0 : left,
  };
}

const useStyles = makeStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  list: { borderRightWidth: 1, borderColor: colors.divider },
  twoColumns: { ...COLUMN, maxWidth: 1280 },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
