import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ReportSummary, type ReportPart } from '@/components/report/ReportSummary';
import type { ReportForm } from '@/lib/report/form';
import { useDraftPictures } from '@/store/report/photos';
import { submitReport } from '@/store/report/submit';
import type { ScreenProps } from '../navigation/routes';
import { StepFrame } from './StepFrame';

interface Props {
  form: ReportForm;
  onEdit: (part: ReportPart) => void;
  onSubmitted: () => void;
}

export function ReviewStep({ form, onEdit, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Report'>['navigation']>();
  const pictures = useDraftPictures(form.photos);
  const [outcome, setOutcome] = useState<Promise<string | null> | null>(null);
  const [failed, setFailed] = useState(false);
  const busy = outcome !== null;

  useEffect(() => {
    let waiting = true;
    void outcome?.then((id) => {
      if (!waiting) return;
      if (id === null) navigation.popTo('Tabs', { screen: 'Home' });
      else navigation.replace('CaseDetail', { id });
    });
    return () => void (waiting = false);
  }, [outcome, navigation]);

  function submit(): void {
    try {
      const sent = submitReport();
      if (!sent) return;
      setFailed(false);
      setOutcome(sent);
      onSubmitted();
    } catch {
      setFailed(true);
    }
  }

  return (
    <StepFrame
      form={form}
      onBack={busy ? undefined : () => onEdit('details')}
      notice={<Notice message={failed ? t('report.notSaved') : null} />}
      primary={{ label: t('report.submit'), icon: 'send', busy, onPress: submit }}
    >
      <ReportSummary form={form} pictures={pictures} onEdit={busy ? undefined : onEdit} />
    </StepFrame>
  );
}
