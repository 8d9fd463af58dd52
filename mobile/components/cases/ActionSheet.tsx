import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TileRow } from '@/components/common/CountTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';

const HEADING_HEIGHT = 92;
const ROW_HEIGHT = 56;
const TILES_HEIGHT = 84;

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  /** What can be added to the case, side by side above what changes it. */
  additions: SheetAction[];
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ additions, actions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const needed = (HEADING_HEIGHT + TILES_HEIGHT + actions.length * ROW_HEIGHT) * fontScale + bottom;
  const closing = (onPress: () => void) => (): void => {
    onClose();
    onPress();
  };
  return (
    <Sheet title={t('handling.moreTitle')} height={Math.min(needed, height * 0.88)} onClose={onClose}>
      <TileRow>
        {additions.map(({ label, icon, onPress }) => (
          <Card key={label} tone="blue" spokenLabel={label} onPress={closing(onPress)} style={styles.tile}>
            <AppIcon name={icon} size={24} tone="blue" />
            <AppText variant="labelLarge" bold centred>
              {label}
            </AppText>
          </Card>
        ))}
      </TileRow>
      <View style={styles.rows}>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            title={label}
            spokenLabel={label}
            icon={icon}
            trailingIcon={null}
            onPress={closing(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  tile: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
