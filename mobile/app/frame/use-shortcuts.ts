import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { onKey } from '@/lib/device/keys';
import { onListKeys } from '@/lib/device/list-keys';
import { useIsShowing } from '@/lib/layout/panes';

/** Single keys, by their `KeyboardEvent.key` in lower case. They work only while this screen is in front. */
export function useShortcuts(shortcuts: Record<string, (() => void) | undefined>, enabled = true): void {
  const active = useIsFocused() && enabled;
  const press = useEffectEvent((key: string) => shortcuts[key]?.());
  useEffect(() => (active ? onKey((key) => press(key)) : undefined), [active]);
}

/** The keys 1 to 9 choose among the first nine. */
export function digitShortcuts<Value>(
  values: readonly Value[],
  choose: (value: Value) => void,
): Record<string, () => void> {
  return Object.fromEntries(values.slice(0, 9).map((value, index) => [index + 1, () => choose(value)]));
}

/** The arrows, J and K move through the rows of a screen's list, also while a case stands beside it. */
export function useListKeys(enabled: boolean): RefObject<View | null> {
  const screen = useRef<View>(null);
  const active = useIsShowing() && enabled;
  useEffect(() => (active && screen.current ? onListKeys(screen.current) : undefined), [active]);
  return screen;
}
