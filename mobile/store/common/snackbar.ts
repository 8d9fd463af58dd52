import { create } from 'zustand';
import { onCacheWipe } from '../session';

/** A short confirmation at the foot of whichever screen is in front. A new one replaces the last. */
export const useSnackbar = create<{ message: string | null; undo?: () => void }>(() => ({ message: null }));

onCacheWipe(hideSnackbar);

export function showSnackbar(message: string): void {
  useSnackbar.setState({ message }, true);
}

/** Confirms something that is already done, with a button that takes it back. */
export function offerUndo(message: string, undo: () => void): void {
  function undoOnce(): void {
    hideSnackbar();
    undo();
  }
  useSnackbar.setState({ message, undo: undoOnce }, true);
}

export function hideSnackbar(): void {
  useSnackbar.setState({ message: null }, true);
}
