import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { Form } from '@/store/form';

/** Save is pinned, so a refused field may be out of sight. These forms are short: it is near the top or the end. */
export function useProblemInView<Values extends object>(
  form: Form<Values>,
): { scrollRef: RefObject<ScrollView | null>; submit: () => void } {
  const scrollRef = useRef<ScrollView>(null);
  const [attempts, setAttempts] = useState(0);

  const reveal = useEffectEvent(() => {
    const names = Object.keys(form.values) as (keyof Values & string)[];
    const place = names.findIndex((name) => form.field(name).error);
    if (place >= names.length / 2) scrollRef.current?.scrollToEnd();
    else if (place >= 0) scrollRef.current?.scrollTo({ y: 0 });
  });
  useEffect(() => reveal(), [attempts, form.busy]);

  function submit(): void {
    Keyboard.dismiss();
    setAttempts(attempts + 1);
    form.submit();
  }

  return { scrollRef, submit };
}
