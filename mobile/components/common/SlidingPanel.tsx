import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, makeStyles } from '@/lib/theme';
import { Backdrop } from './Backdrop';
import type { SlidingPanelProps } from './sliding-panel-props';

export { BottomSheetScrollView as SheetScrollView } from '@gorhom/bottom-sheet';

// The library's own modal sheet cannot reopen after a stray dismiss, and ignores Back and Escape.
// A plain sheet inside the platform's modal has neither fault, and keeps the screen's contexts.
export function SlidingPanel({ height, onClose, children }: SlidingPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <Backdrop onPress={onClose} />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={[height]}
          topInset={insets.top}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          backgroundComponent={null}
          handleComponent={null}
        >
          {children}
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  column: { ...COLUMN, flex: 1, pointerEvents: 'box-none' },
}));
