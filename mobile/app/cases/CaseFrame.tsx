import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { NewEventsCard } from '@/components/cases/NewEventsCard';
import { Notice } from '@/components/common/Notice';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { isConflict } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props {
  title: string;
  subtitle: string;
  open: OpenCase;
  /** The screen's own action: while it is under way, the newer version is most likely its result. */
  sender: { busy: boolean; error: Error | null; reset(): void };
  /** Scrolls down on becoming true, to show a field that has just appeared. */
  showsEnd?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a case being read: it tells of a newer version or a conflict, and shows what changed. */
export function CaseFrame({ open, sender, showsEnd, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const scroll = useRef<ScrollView>(null);
  const offline = useOffline();
  const { newEvents, showLatest, dismissNewEvents, error, refetch } = open;
  const conflict = isConflict(sender.error);

  useEffect(() => {
    if (conflict || newEvents.length > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [conflict, newEvents]);

  useEffect(() => {
    if (!showsEnd) return;
    const frame = requestAnimationFrame(() => scroll.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [showsEnd]);

  function dismiss(): void {
    dismissNewEvents();
    if (conflict) sender.reset();
  }

  const newer = showLatest && !sender.busy && (
    <Notice
      tone="amber"
      icon="update"
      message={t('handling.news.newer')}
      action={{ label: t('handling.news.show'), onPress: showLatest }}
    />
  );
  const unchecked = error && !offline && (
    <Notice
      tone="amber"
      message={t('handling.news.unchecked')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
  return (
    <ScreenFrame {...frame} scrollRef={scroll} pinned={newer || unchecked}>
      {conflict && <Notice title={errorText(sender.error)} message={t('handling.news.notDone')} />}
      <NewEventsCard newEvents={newEvents} now={now} onDismiss={dismiss} />
      {children}
    </ScreenFrame>
  );
}
