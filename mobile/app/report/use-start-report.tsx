import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Dialog } from '@/components/common/Dialog';
import { useTranslation } from '@/lib/i18n';
import { isBegun, type ReportForm } from '@/lib/report/form';
import { formTitle } from '@/lib/report/format';
import { discardForm, useReportForm } from '@/store/report/form';

/** The Report case button. With a report left unfinished it asks first, as long as `dialog` is rendered. */
export function useStartReport(): { button: { label: string; onPress: () => void }; dialog: ReactNode } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unfinished, setUnfinished] = useState<ReportForm | null>(null);

  function open(): void {
    setUnfinished(null);
    navigation.navigate('Report');
  }

  function start(): void {
    const form = useReportForm.getState();
    if (isBegun(form)) setUnfinished(form);
    else open();
  }

  function startAnew(): void {
    discardForm();
    open();
  }

  const buttons = (
    <ButtonPair
      secondary={{ label: t('report.resume.startNew'), danger: true, onPress: startAnew }}
      primary={{ label: t('report.drafts.continue'), onPress: open }}
    />
  );
  return {
    button: { label: t('report.title'), onPress: start },
    dialog: unfinished && (
      <Dialog open title={t('report.resume.title')} onClose={() => setUnfinished(null)} buttons={buttons}>
        <AppText variant="titleMedium" bold>
          {formTitle(unfinished, t)}
        </AppText>
        <AppText variant="bodyLarge">{t('report.resume.message')}</AppText>
      </Dialog>
    ),
  };
}
