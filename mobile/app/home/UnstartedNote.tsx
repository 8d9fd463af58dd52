import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_PINNED_TEXT } from '@/lib/theme';
import { useCaseList } from '@/store/cases/list';

/** One case that is taken and not yet started is the usual way of working. */
const NOTED_FROM = 2;

/** Stands above Take next, for someone who is taking cases faster than they start them. */
export function UnstartedNote(): ReactElement | null {
  const { t } = useTranslation();
  const { rows = [] } = useCaseList({ status: ['assigned'], assignee: 'me' });
  if (rows.length < NOTED_FROM) return null;
  return (
    <AppText variant="bodySmall" tone="amber" maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
      {t('rating.unstarted')}
    </AppText>
  );
}
