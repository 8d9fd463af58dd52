import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useUnreadCount } from '@/store/alerts/queries';

/** Names the browser's tab after the screen in front. As a screen's option, it would draw the navigator again. */
export function PageTitle({ title }: { title: string }): ReactElement | null {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const count = unread > 0 ? `(${unread}) ` : '';
  const names = [...new Set([title, t('common.appName')])].join(' · ');
  return useIsFocused() ? <title>{count + names}</title> : null;
}
