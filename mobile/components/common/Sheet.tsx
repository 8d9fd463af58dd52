import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/lib/theme';
import { Overlay } from './Overlay';
import { PanelHeading } from './PanelHeading';
import { SheetScrollView, SlidingPanel } from './SlidingPanel';
import type { SlidingPanelProps } from './sliding-panel-props';

interface Props {
  title: string;
  onClose: () => void;
  /** Choices and buttons. Typing belongs on a screen, where the keyboard has room. */
  children: ReactNode;
  footer?: ReactNode;
  height?: SlidingPanelProps['height'];
}

export function Sheet({ title, onClose, children, footer, height = '88%' }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveHomeBar = { paddingBottom: insets.bottom };
  return (
    <Overlay label={title} onClose={onClose}>
      <SlidingPanel height={height} onClose={onClose}>
        <View style={[styles.sheet, aboveHomeBar]}>
          <View style={styles.handle} />
          <PanelHeading title={title} onClose={onClose} />
          <SheetScrollView contentContainerStyle={styles.body}>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SlidingPanel>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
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
