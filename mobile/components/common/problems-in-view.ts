import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type View } from 'react-native';
import { space } from '@/lib/theme';

interface Problems {
  /** Notes a refused field, and gives the function that forgets it. */
  add(field: View): () => void;
  /** Scrolls to the first refused field, if there is one. */
  reveal(): void;
}

/** Buttons are pinned, so a field that they refuse may be out of sight. The screen's frame provides this. */
export const ProblemsInView = createContext<Problems | null>(null);

/** The ref for a field, which is scrolled into view when it is refused. */
export function useScrollIntoViewWhen(refused: boolean): RefObject<View | null> {
  const problems = use(ProblemsInView);
  const field = useRef<View>(null);
  useEffect(() => (refused && field.current ? problems?.add(field.current) : undefined), [refused, problems]);
  return field;
}

type Measurable = Pick<View, 'measureLayout'>;

interface Scrolled {
  scroll: ScrollView | null;
  content: View | null;
  height: number;
}

export function trackProblems(): Problems & { watch(scrolled: Scrolled): void } {
  let watched: Scrolled = { scroll: null, content: null, height: 0 };
  const fields = new Set<View>();

  async function scrollToFirst(targets: Measurable[]): Promise<void> {
    const { scroll, content, height } = watched;
    if (!content) return;
    const places = await Promise.all(targets.map((field) => placeOf(field, content)));
    const [first] = places.sort((a, b) => a.top - b.top);
    if (!first) return;
    // Centred, unless the field is so tall that this would hide the message beneath it.
    const y = Math.max((first.top + first.bottom - height) / 2, first.bottom + space.lg - height, 0);
    scroll?.scrollTo({ y });
  }

  function reveal(): void {
    if (fields.size > 0) requestAnimationFrame(() => void scrollToFirst([...fields]));
  }

  // The keyboard shrinks the scroll view. Android and browsers then keep the focused field in view by themselves.
  function watch(scrolled: Scrolled): void {
    const shrunk = scrolled.height < watched.height;
    watched = scrolled;
    const focused = shrunk && Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    if (focused) void scrollToFirst([focused]);
  }

  return {
    reveal,
    watch,
    add(field) {
      fields.add(field);
      reveal();
      return () => void fields.delete(field);
    },
  };
}

function placeOf(field: Measurable, content: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    field.measureLayout(content, (_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}
