import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { NewsCard } from '@/components/cases/NewsCard';
import { Notice } from '@/components/common/Notice';
import { isConflict } from '@/store/case-actions';
import type { OpenCase } from '@/store/case-reading';
import { useNow } from '@/store/clock';
import { errorText } from '@/store/errors';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props {
  title: string;
  subtitle: string;
  open: OpenCase;
  /** The screen's own action: while it is under way, the newer version is most likely its result. */
  sender: { busy: boolean; error: Error | null; reset(): void };
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a case being read: it tells of a newer version or a conflict, and shows what changed. */
export function CaseFrame({ open, sender, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const scroll = useRef<ScrollView>(null);
  const { news, catchUp, dismissNews } = open;

  useEffect(() => {
    if (news.length > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [news]);

  function dismiss(): void {
    dismissNews();
    if (isConflict(sender.error)) sender.reset();
  }

  const newer = catchUp && !sender.busy && (
    <Notice
      tone="amber"
      icon="update"
      message={t('handling.news.newer')}
      action={{ label: t('handling.news.show'), onPress: catchUp }}
    />
  );
  return (
    <ScreenFrame {...frame} scrollRef={scroll} pinned={newer}>
      {isConflict(sender.error) && (
        <Notice title={errorText(sender.error)} message={t('handling.news.notDone')} />
      )}
      <NewsCard news={news} now={now} onDismiss={dismiss} />
      {children}
    </ScreenFrame>
  );
}
