import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onKey } from '@/lib/device/keys';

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
