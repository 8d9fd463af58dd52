import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { LocationProblemNotice } from '@/components/report/LocationField';
import { ReportSummary, type ReportPart } from '@/components/report/ReportSummary';
import { useTranslation } from '@/lib/i18n';
import type { ReportForm } from '@/lib/report/form';
import { showSnackbar } from '@/store/common/snackbar';
import { useDraftPictures } from '@/store/report/photos';
import { findPosition, usePositionSearch } from '@/store/report/position';
import { submitReport } from '@/store/report/submit';
import type { ScreenProps } from '../navigation/routes';
import { goToDrafts } from './go-to-drafts';
import { ReportAuthor } from './ReportAuthor';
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
  const { search } = usePositionSearch();
  const finding = search === 'finding';
  const placeless = form.position === null && form.location_text.trim() === '';

  useEffect(() => {
    let waiting = true;
    void outcome?.then((id) => {
      if (!waiting) return;
      if (id !== null) return navigation.replace('CaseDetail', { id });
      showSnackbar(t('report.savedUnsent'));
      goToDrafts(navigation);
    });
    return () => void (waiting = false);
  }, [outcome, navigation, t]);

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
      notice={
        failed ? (
          <Notice message={t('report.notSaved')} />
        ) : finding ? (
          <Notice tone="amber" icon="crosshairs-gps" message={t('report.location.stillFinding')} />
        ) : undefined
      }
      primary={{
        label: t(finding ? 'report.submitWithoutPosition' : 'report.submit'),
        icon: 'send',
        busy,
        onPress: submit,
      }}
    >
      {search !== null && !finding && placeless && (
        <LocationProblemNotice problem={search} onRetry={findPosition} />
      )}
      <ReportAuthor busy={busy} />
      <ReportSummary form={form} pictures={pictures} onEdit={busy ? undefined : onEdit} />
    </StepFrame>
  );
}
