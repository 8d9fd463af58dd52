import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportForm } from '@/lib/report/form';
import { DraftCard } from './DraftCard';

interface Props {
  form: ReportForm;
  onContinue: () => void;
  onDiscard: () => void;
}

export function UnfinishedCard({ form, onContinue, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const about = form.category?.name ?? t(`common.kind.${form.kind ?? 'other'}`);
  return (
    <DraftCard
      title={form.vehicle ? `${form.vehicle.registration} · ${about}` : about}
      excerpt={form.description.trim()}
      state={{ tone: 'amber', icon: 'progress-pencil', label: t('report.drafts.unfinished') }}
      actions={[
        { label: t('report.drafts.discard'), danger: true, onPress: onDiscard },
        { label: t('report.drafts.continue'), onPress: onContinue },
      ]}
    />
  );
}
