import { useEffect, useRef, type Ref } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, View, ViewProps } from 'react-native';

export function useCellLayout(onLayout: ViewProps['onLayout']): { ref: Ref<View> } {
  const ref = useRef<View>(null);
  useEffect(
    () =>
      observeLayout(ref.current as unknown as HTMLElement, (layout) =>
        onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent),
      ),
    [onLayout],
  );
  return { ref };
}

/** The web's own `onLayout` waits for a timer and then measures every ancestor of the element, twice. */
export function observeLayout(element: HTMLElement, listener: (layout: LayoutRectangle) => void): () => void {
  const observer = new ResizeObserver(() => {
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = element;
    // Under another screen it has no size, and the list should go on knowing the one that it had.
    if (height > 0) listener({ x, y, width, height });
  });
  observer.observe(element);
  return () => observer.disconnect();
}
