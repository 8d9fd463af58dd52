import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/common/Button';
import type { Tone } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { useTakeNext } from '@/store/cases/actions';
import { sendFailureText } from '@/store/cases/send-once';

const NOTICE_MS = 6000;

interface TakeNextButton {
  button: ButtonProps;
  /** Why the last press gave no case. */
  notice: { message: string | null; tone: Tone };
}

export function useTakeNextButton(depotId: string | null, onTaken: (id: string) => void): TakeNextButton {
  const { t } = useTranslation();
  const [foundEmpty, setFoundEmpty] = useState(false);
  const { send, busy, error } = useTakeNext((taken) => (taken ? onTaken(taken.id) : setFoundEmpty(true)));

  // The queue can fill again at any moment, so the message that it was empty does not stay.
  useEffect(() => {
    const timer = foundEmpty ? setTimeout(() => setFoundEmpty(false), NOTICE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [foundEmpty]);

  const empty = t(depotId === null ? 'home.noneWaiting' : 'home.noneWaitingHere');
  return {
    button: {
      label: t('home.takeNext'),
      icon: 'hand-back-right',
      busy,
      disabled: useOffline(),
      onPress: () => send(depotId),
    },
    notice: error
      ? { tone: 'red', message: sendFailureText(error) }
      : { tone: 'blue', message: foundEmpty ? empty : null },
  };
}
