import { create } from 'zustand';
import { onCacheWipe } from '../session';

const SHOWN_MS = 8000;

interface Snackbar {
  message: string | null;
  isFailure?: boolean;
  undo?: () => void;
}

/** A short message at the foot of whichever screen is in front. A new one replaces the last. */
export const useSnackbar = create<Snackbar>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;
useSnackbar.subscribe(({ message }) => {
  clearTimeout(timer);
  if (message !== null) timer = setTimeout(hideSnackbar, SHOWN_MS);
});

onCacheWipe(hideSnackbar);

export function showSnackbar(message: string): void {
  useSnackbar.setState({ message }, true);
}

export function showFailure(message: string): void {
  useSnackbar.setState({ message, isFailure: true }, true);
}

/** Confirms something that is already done, with a button that takes it back. */
export function offerUndo(message: string, undo: () => void): void {
  function undoOnce(): void {
    hideSnackbar();
    undo();
  }
  useSnackbar.setState({ message, undo: undoOnce }, true);
}

/** For when the offer no longer holds. A plain confirmation stays. */
export function withdrawUndo(): void {
  if (useSnackbar.getState().undo) hideSnackbar();
}

export function hideSnackbar(): void {
  useSnackbar.setState({ message: null }, true);
}
