import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';

const HEADING_HEIGHT = 92;
const ROW_HEIGHT = 56;

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  open: boolean;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ open, actions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const needed = (HEADING_HEIGHT + actions.length * ROW_HEIGHT) * fontScale + bottom;
  return (
    <Sheet
      open={open}
      title={t('handling.moreTitle')}
      height={Math.min(needed, height * 0.88)}
      onClose={onClose}
    >
      <View style={styles.rows}>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            title={label}
            spokenLabel={label}
            icon={icon}
            trailingIcon={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
