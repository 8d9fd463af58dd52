import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/common/Button';
import type { Tone } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { useTakeNext } from '@/store/cases/actions';
import { refreshCases } from '@/store/cases/cache';
import { useOverview } from '@/store/cases/queries';
import { sendFailureText } from '@/store/cases/send-once';

const NOTICE_MS = 6000;

interface TakeNextButton {
  button: ButtonProps;
  /** Why the last press gave no case. */
  notice: { message: string | null; tone: Tone };
}

export function useTakeNextButton(depotId: string | null, onTaken: (id: string) => void): TakeNextButton {
  const { t } = useTranslation();
  const [foundEmpty, setFoundEmpty] = useState<{ depotId: string | null; at: number } | null>(null);
  const { send, busy, error } = useTakeNext((taken) => {
    setFoundEmpty(taken ? null : { depotId, at: Date.now() });
    if (taken) onTaken(taken.id);
    else void refreshCases();
  });
  const queue = useOverview(depotId, { enabled: foundEmpty !== null });
  const isStillEmpty =
    foundEmpty?.depotId === depotId && !(queue.dataUpdatedAt > foundEmpty.at && queue.data?.counts.new);

  useEffect(() => {
    const timer = foundEmpty ? setTimeout(() => setFoundEmpty(null), NOTICE_MS) : undefined;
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
      : { tone: 'blue', message: isStillEmpty ? empty : null },
  };
}
