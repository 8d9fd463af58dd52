import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import type { ReportForm } from '@/lib/report/form';
import { formTitle } from '@/lib/report/format';
import { Notice } from '../common/Notice';
import { UntoldNotice } from '../vehicles/UntoldNotice';
import { DraftCard } from './DraftCard';

interface Props {
  form: ReportForm;
  /** It could not be stored. */
  unsaved: boolean;
  onContinue: () => void;
  onDiscard: () => void;
}

export function UnfinishedCard({ form, unsaved, onContinue, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftCard
      title={formTitle(form, t)}
      excerpt={form.description.trim()}
      state={{ tone: 'amber', icon: 'progress-pencil', label: t('report.drafts.unfinished') }}
      actions={[
        { label: t('report.drafts.discard'), danger: true, onPress: onDiscard },
        { label: t('report.drafts.continue'), onPress: onContinue },
      ]}
    >
      {form.drivable === false && <UntoldNotice />}
      <Notice message={unsaved ? t('report.storageFull') : null} />
    </DraftCard>
  );
}
