import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The text as it stood when it last stopped changing. */
export function useDebounced(text: string, pauseMs = TYPING_PAUSE_MS): string {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), pauseMs);
    return () => clearTimeout(timer);
  }, [text, pauseMs]);
  return debounced;
}
