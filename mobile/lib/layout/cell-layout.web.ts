import { useEffect, useRef, type Ref } from 'react';
import type { LayoutChangeEvent, View, ViewProps } from 'react-native';

/** The web's own `onLayout` waits for a timer and then measures every ancestor of the cell, twice. */
export function useCellLayout(onLayout: ViewProps['onLayout']): { ref: Ref<View> } {
  const ref = useRef<View>(null);
  useEffect(() => {
    const cell = ref.current as unknown as HTMLElement;
    const observer = new ResizeObserver(() => {
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = cell;
      // Under another screen the cell has no size, and the list should go on knowing the one that it had.
      if (height > 0) onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
    });
    observer.observe(cell);
    return () => observer.disconnect();
  }, [onLayout]);
  return { ref };
}
