import type { RecordQuestion, SoundRecord } from '@vehicle-cases/client';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import type { RecordCheck } from '@/store/record/check';

export function Verdict({ question, verdict }: RecordCheck): ReactElement {
  const { t } = useTranslation();
  if (verdict.fault !== null) {
    const seq = verdict.fault === 'event' ? verdict.seq : 0;
    return <Notice icon="shield-alert" message={t(`record.fault.${verdict.fault}`, { seq })} />;
  }
  const { waiting, erasedSeq } = verdict;
  return (
    <>
      {waiting > 0 ? (
        <Notice tone="amber" message={t('record.waiting', { count: waiting })} />
      ) : (
        <Notice tone="green" icon="shield-check" message={soundSentence(question, verdict, t)} />
      )}
      {erasedSeq !== null && <Notice tone="blue" message={t('record.erased', { seq: erasedSeq })} />}
    </>
  );
}

function soundSentence(question: RecordQuestion, { covered, events }: SoundRecord, t: TFunction): string {
  const { withLedger, kept, printed } = question;
  if (covered === 0) return t('record.sound.beforeCase');
  if (covered !== null) {
    return t(`record.sound.${typeof printed === 'string' ? 'fingerprint' : 'checkpoint'}`, {
      covered,
      events,
    });
  }
  if (!withLedger) return t('record.sound.chain');
  return t(kept ? 'record.sound.kept' : 'record.sound.ledger');
}
