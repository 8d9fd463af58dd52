import type { ReactElement } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { RAIL_WIDTH } from '@/lib/layout/panes';
import { COLUMN, LARGEST_PINNED_TEXT, makeStyles, radius, space } from '@/lib/theme';
import { TrialBanner } from '../frame/TrialBanner';
import type { TabEntry } from './routes';

interface Props {
  tabs: TabEntry[];
  current: string | undefined;
  onChoose: (name: TabEntry['name']) => void;
}

/** Material 3's bar, with its tabs kept as close together as the content above them. */
export function TabBar(props: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={[styles.bar, safeArea]}>
      <View role="tablist" style={styles.across}>
        <Tabs {...props} style={styles.inBar} />
      </View>
    </View>
  );
}

/** The same tabs at the side of a wide window, where they stay beside every screen. */
export function TabRail(props: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const safeArea = { width: RAIL_WIDTH + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left };
  return (
    <View role="navigation" style={[styles.rail, safeArea]}>
      <ScrollView>
        <View role="tablist" aria-orientation="vertical" style={styles.down}>
          <Tabs {...props} />
        </View>
      </ScrollView>
      <TrialBanner inRail />
    </View>
  );
}

function Tabs({ tabs, current, onChoose, style }: Props & { style?: ViewStyle }): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  return tabs.map(({ name, icon }) => {
    const selected = name === current;
    const tone = selected ? 'blue' : 'neutral';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={selected}
        onPress={() => onChoose(name)}
        style={[styles.tab, style]}
      >
        <View style={[styles.indicator, selected && styles.selected]}>
          <AppIcon name={icon} size={22} tone={tone} />
        </View>
        <AppText
          variant="labelMedium"
          tone={tone}
          bold={selected}
          centred
          maxFontSizeMultiplier={LARGEST_PINNED_TEXT}
        >
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.card, backgroundColor: colors.background },
  across: { ...COLUMN, flexDirection: 'row' },
  inBar: { flex: 1 },
  rail: { borderRightWidth: 1, borderColor: colors.divider },
  down: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.card },
  indicator: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.sheet },
  selected: { backgroundColor: colors.tones.blue.tint },
}));
