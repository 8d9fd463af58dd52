import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN, makeStyles } from '@/lib/theme';
import { Backdrop } from './Backdrop';
import type { SlidingPanelProps } from './sliding-panel-props';

export { ScrollView as SheetScrollView } from 'react-native';

const SLIDE = { duration: 200, easing: 'ease-out' };
/** A shorter movement is an unsteady tap. */
const DRAG_FROM = 8;
const CLOSE_FROM = 80;

/** The phones' sheet needs Reanimated and the gesture handler, which would be a quarter of the browser's script. */
export function SlidingPanel({ height, onClose, children }: SlidingPanelProps): ReactElement {
  const styles = useStyles();
  const startY = useRef<number>(null);
  const [dragged, setDragged] = useState(0);

  function follow({ clientY, buttons, currentTarget, pointerId }: PointerEvent): void {
    if (startY.current === null || buttons === 0) return;
    const distance = Math.max(0, clientY - startY.current);
    if (dragged === 0 && distance < DRAG_FROM) return;
    currentTarget.setPointerCapture(pointerId);
    setDragged(distance);
  }

  function letGo(): void {
    startY.current = null;
    setDragged(0);
  }

  // A finger inside the scrolling part scrolls it, and the browser then cancels the pointer.
  return (
    <View style={styles.backdrop}>
      <Backdrop onPress={onClose} />
      <div
        ref={slideIn}
        style={{ ...PANEL, height, top: dragged }}
        onPointerDown={({ clientY, currentTarget, target }) => {
          // React also brings the events of a dialog that has opened over the sheet.
          startY.current = currentTarget.contains(target as Node) ? clientY : null;
        }}
        onPointerMove={follow}
        onPointerCancel={letGo}
        onPointerUp={dragged >= CLOSE_FROM ? onClose : letGo}
      >
        {children}
      </div>
    </View>
  );
}

function slideIn(panel: HTMLDivElement | null): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  panel?.animate({ transform: ['translateY(100%)', 'none'] }, SLIDE);
}

const PANEL = {
  ...COLUMN,
  position: 'relative',
  display: 'flex',
  maxHeight: '100%',
  touchAction: 'pinch-zoom',
  userSelect: 'none',
} as const;

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.backdrop },
}));
