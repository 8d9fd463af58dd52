import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, makeStyles, radius, space } from '@/lib/theme';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { PanelHeading } from './PanelHeading';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Choices and buttons. Typing belongs on a screen, where the keyboard has room. */
  children: ReactNode;
  footer?: ReactNode;
  /** Points, or a share of the screen. */
  height?: number | `${number}%`;
}

// The library's own modal sheet cannot reopen after a stray dismiss, and ignores Back and Escape.
// A plain sheet inside the platform's modal has neither fault, and keeps the screen's contexts.
export function Sheet({
  open,
  title,
  onClose,
  children,
  footer,
  height = '88%',
}: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveHomeBar = { paddingBottom: insets.bottom };
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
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
            <View style={[styles.sheet, aboveHomeBar]}>
              <View style={styles.handle} />
              <PanelHeading title={title} onClose={onClose} />
              <BottomSheetScrollView contentContainerStyle={styles.body}>{children}</BottomSheetScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  column: { ...COLUMN, flex: 1, pointerEvents: 'box-none' },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
