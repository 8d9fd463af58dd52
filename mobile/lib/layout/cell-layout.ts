import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

/** The props by which a list's cell tells the list its place and height. */
export function useCellLayout(
  onLayout: ViewProps['onLayout'],
): Pick<ViewProps, 'onLayout'> & { ref?: Ref<View> } {
  return { onLayout };
}
