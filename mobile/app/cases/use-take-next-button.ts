import { useEffect, useState } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { isRefusal } from '@/store/api/lost-answer';
import { useTakeNext } from '@/store/cases/actions';
import { refreshCases } from '@/store/cases/cache';
import { useOverview } from '@/store/cases/queries';
import { sendFailureText } from '@/store/cases/send-once';

const NOTICE_MS = 6000;

interface TakeNextButton {
  button: ButtonProps;
  /** Why the last press gave no case. */
  notice: { message: string | null; tone: Tone; action?: ButtonProps };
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
  const disabled = useOffline();
  const take = (expected_self_promotion: boolean): void =>
    send({ depot_id: depotId, expected_self_promotion });

  function notice(): TakeNextButton['notice'] {
    if (!error) return { tone: 'blue', message: isStillEmpty ? empty : null };
    const message = sendFailureText(error);
    if (!isRefusal(error, 'self_promotion')) return { tone: 'red', message };
    return {
      tone: 'amber',
      message,
      action: { label: t('rating.takeAnyway'), disabled, onPress: () => take(true) },
    };
  }

  return {
    button: {
      label: t('home.takeNext'),
      icon: 'hand-back-right',
      busy,
      disabled,
      onPress: () => take(false),
    },
    notice: notice(),
  };
}
