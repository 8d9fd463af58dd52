import { messageText, type Vehicle } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Choices } from '@/components/common/Choices';
import { DateField } from '@/components/common/DateField';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { HISTORY_LIMITS, useHistoryPdf, type HistoryRequest } from '@/store/vehicles/history-pdf';

const EXTRAS = ['photos', 'notes'] as const;

export function HistoryExport({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        mode="outlined"
        icon="file-pdf-box"
        label={t('pdf.history.action')}
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {open && <ExportDialog vehicle={vehicle} onClose={() => setOpen(false)} />}
    </>
  );
}

function ExportDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { start, busy, progress, tooMany, error } = useHistoryPdf(vehicle, onClose);
  const [from, setFrom] = useState<string | null>(null);
  const [to, setTo] = useState<string | null>(null);
  const [includes, setIncludes] = useState<HistoryRequest['includes']>([]);
  const isBackwards = from !== null && to !== null && from > to;
  const request = { period: { from: from ?? undefined, to: to ?? undefined }, includes };
  const limit =
    tooMany &&
    t(`pdf.history.tooMany.${tooMany.counted}`, { ...tooMany, most: HISTORY_LIMITS[tooMany.counted] });
  const buttons = (
    <>
      {busy && progress && (
        <Progress {...progress} label={t(`pdf.history.progress.${progress.counted}`, { ...progress })} />
      )}
      <Notice message={error ? errorText(error) : limit} />
      <ButtonPair
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        primary={{
          label: t('pdf.history.export'),
          busy,
          disabled: isBackwards,
          onPress: () => start(request),
        }}
      />
    </>
  );
  return (
    <Dialog open title={t('pdf.history.action')} onClose={onClose} buttons={buttons}>
      <AppText>{t('pdf.history.about')}</AppText>
      <DateField label={t('pdf.history.from')} value={from} onChange={setFrom} />
      <DateField
        label={t('pdf.history.to')}
        value={to}
        onChange={setTo}
        error={isBackwards ? messageText('period_order', language) : undefined}
      />
      <Choices
        label={t('pdf.history.include')}
        options={EXTRAS.map((value) => ({ value, label: t(`pdf.history.${value}`) }))}
        value={includes}
        disabled={busy}
        onChange={(extra) =>
          setIncludes(EXTRAS.filter((other) => includes.includes(other) !== (other === extra)))
        }
      />
    </Dialog>
  );
}
