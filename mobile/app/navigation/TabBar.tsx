import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { COLUMN, LARGEST_PINNED_TEXT, makeStyles, radius, space } from '@/lib/theme';
import type { TabEntry } from './routes';

/** Material 3's bar, with its tabs kept as close together as the content above them. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabEntry[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={[styles.bar, safeArea]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }, place) => {
          const selected = place === state.index;
          const tone = selected ? 'blue' : 'neutral';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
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
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.card, backgroundColor: colors.background },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.card },
  indicator: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.sheet },
  selected: { backgroundColor: colors.tones.blue.tint },
}));
