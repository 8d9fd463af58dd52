import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { useDebounced } from './use-debounced';

/** Counted from when the result of a press is drawn. A desktop's double click takes up to 500 ms. */
const DOUBLE_TAP_MS = 600;
/** How long a finger on its way takes to stop for a change on the screen. */
const REACTION_MS = 400;
/** How far a second tap may stray, in points. It is less than the distance between two controls' centres. */
export const DOUBLE_TAP_SLOP = 32;

interface Press {
  controlId: string;
  /** Null for a key or a screen reader. */
  point: { x: number; y: number } | null;
}

/** The last press, and whether one like it would now be the second of a double tap. */
export const useLastPress = create<{ press: Press | null; recent: boolean }>(() => ({
  press: null,
  recent: false,
}));

/**
 * A control's press handler that ignores the second tap of a double tap, which was aimed at what stood there
 * before. A slow answer replaces the control long after the first tap, so the wait starts again when the
 * pressed control unmounts or its `appearance` changes.
 */
export function useSinglePress(
  onPress: () => void,
  appearance?: unknown,
): (event?: GestureResponderEvent) => void {
  const controlId = useId();

  useLayoutEffect(
    () => () => {
      const { press } = useLastPress.getState();
      if (press?.controlId === controlId) startWait(press);
    },
    [controlId, appearance],
  );

  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const press = { controlId, point: x === 0 && y === 0 ? null : { x, y } };
    if (repeatsLastPress(press)) return;
    startWait(press);
    onPress();
  };
}

/** Whether a label has just changed, so that a finger on its way was aimed at the old one. A count does not matter. */
export function useJustRelabelled(label: string): boolean {
  const words = label.replace(/\d/g, '');
  return useDebounced(words, REACTION_MS) !== words;
}

function repeatsLastPress({ controlId, point }: Press): boolean {
  const { press: last, recent } = useLastPress.getState();
  if (!last || !recent) return false;
  if (!point || !last.point) return !point && controlId === last.controlId;
  return Math.max(Math.abs(point.x - last.point.x), Math.abs(point.y - last.point.y)) < DOUBLE_TAP_SLOP;
}

function startWait(press: Press): void {
  const state = { press, recent: true };
  useLastPress.setState(state, true);
  const end = (): void => {
    if (useLastPress.getState() === state) useLastPress.setState({ recent: false });
  };
  requestAnimationFrame(() => setTimeout(end, DOUBLE_TAP_MS));
}
