import { useIsFocused } from '@react-navigation/native';
import { checkpointText, type Checkpoint } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Fingerprint } from '@/components/cases/Fingerprint';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { acceptCheckpoint, useKeptCheckpoint } from '@/store/record/checkpoints';

const ANYWHERE_MS = 5 * 60_000;
const ON_OVERVIEW_MS = 30_000;

/** Keeps the device's checkpoint up to date, whichever screen is showing. */
export function CheckpointSaver(): null {
  useKeptCheckpoint(ANYWHERE_MS);
  return null;
}

/** Nothing, unless the ledger no longer extends what this device saw. */
export function CheckpointWarning(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const kept = useKeptCheckpoint(ON_OVERVIEW_MS, useIsFocused());
  const { ask, dialog } = useQuestion();
  if (!kept?.conflict) return null;
  const { checkpoint, seenAt, conflict } = kept;

  async function accept(shown: Checkpoint): Promise<void> {
    const accepted = await ask({
      title: t('record.accept.title'),
      message: t('record.accept.message'),
      confirmLabel: t('record.accept.confirm'),
      danger: true,
    });
    if (accepted) await acceptCheckpoint(shown);
  }

  return (
    <>
      <Notice
        icon="shield-alert"
        title={t('record.warning.title')}
        message={t('record.warning.message', { time: format.dateTime(seenAt) })}
        action={{ label: t('record.warning.accept'), onPress: () => void accept(conflict) }}
      />
      <Fingerprint label={t('record.warning.kept')} hash={checkpointText(checkpoint)} />
      {dialog}
    </>
  );
}
