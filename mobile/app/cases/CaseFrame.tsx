import { isClosed } from '@vehicle-cases/domain';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { NewEventsCard } from '@/components/cases/NewEventsCard';
import { Notice } from '@/components/common/Notice';
import type { FormRequest } from '@/lib/cases/action-form';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { isRefusal } from '@/store/api/lost-answer';
import { isConflict } from '@/store/cases/actions';
import { useLostAttemptArrival } from '@/store/cases/lost-attempts';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props {
  title: string;
  subtitle?: string;
  /** Missing while the case is on its way. */
  open: OpenCase | undefined;
  /** The screen's own action: while it is under way, the newer version is most likely its result. */
  sender: { busy: boolean; error: Error | null; reset(): void };
  /** Scrolls down on becoming true, to show a field that has just appeared. */
  showsEnd?: boolean;
  /** A request whose answer was lost turns out to have been carried out. */
  onArrived?: (request: FormRequest) => void;
  layout?: 'columns';
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a case being read: it tells of a newer version or a conflict, and shows what changed. */
export function CaseFrame({ open, sender, showsEnd, onArrived, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const offline = useOffline();
  const newer = open?.showLatest && !sender.busy && (
    <Notice
      tone="amber"
      icon="update"
      message={t('handling.changes.newer')}
      action={{ label: t('handling.changes.show'), onPress: open.showLatest }}
    />
  );
  const unchecked = open?.error && !offline && (
    <Notice
      tone="amber"
      message={t('handling.changes.unchecked')}
      action={{ label: t('common.retry'), onPress: open.refetch }}
    />
  );
  return (
    <ScreenFrame {...frame} scrollRef={scroll} pinned={newer || unchecked}>
      {open && (
        <CaseChanges open={open} sender={sender} showsEnd={showsEnd} onArrived={onArrived} scroll={scroll} />
      )}
      {children}
    </ScreenFrame>
  );
}

interface ChangesProps extends Pick<Props, 'sender' | 'showsEnd' | 'onArrived'> {
  open: OpenCase;
  scroll: RefObject<ScrollView | null>;
}

/** A conflict and what others have done, which it also scrolls into view. */
function CaseChanges({ open, sender, showsEnd, onArrived, scroll }: ChangesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { newEvents, dismissNewEvents } = open;
  const conflict = isConflict(sender.error);
  const memberId = useMembership().id;
  const isOwnConflict = newEvents.length > 0 && newEvents.every(({ actor_id }) => actor_id === memberId);
  const showsStart = conflict || newEvents.length > 0 || isRefusal(sender.error, 'queue_changed');

  useLostAttemptArrival(open, sender.busy, (request) => {
    sender.reset();
    onArrived?.(request);
  });

  useEffect(() => {
    if (showsStart) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [scroll, showsStart, sender.error, newEvents]);

  // The outcome stands at the top, and the button that led to it may be far below.
  const closed = isClosed(open.version.status);
  useEffect(() => {
    if (closed) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [scroll, closed]);

  const showEnd = useEffectEvent(() => !showsStart && scroll.current?.scrollToEnd({ animated: false }));
  useEffect(() => {
    if (!showsEnd) return;
    const frame = requestAnimationFrame(() => showEnd());
    return () => cancelAnimationFrame(frame);
  }, [showsEnd]);

  function dismiss(): void {
    dismissNewEvents();
    if (conflict) sender.reset();
  }

  return (
    <>
      {conflict && (
        <Notice
          title={isOwnConflict ? t('handling.ownConflict') : errorText(sender.error)}
          message={t('handling.changes.notDone')}
        />
      )}
      <NewEventsCard newEvents={newEvents} now={now} onDismiss={dismiss} />
    </>
  );
}
