import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useSinglePress } from '@/lib/common/double-tap';

const STYLE = { position: 'absolute', inset: 0, cursor: 'pointer' } as const;

/** A `Pressable` can always take the focus, and the modal would give it to this one, which screen readers skip. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const press = useSinglePress(onPress);
  return (
    <div aria-hidden style={STYLE} onClick={(event) => press(event as unknown as GestureResponderEvent)} />
  );
}
