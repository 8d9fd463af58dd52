import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '@/components/common/Pill';
import { useCan } from '@/store/session';

/** Who reads a text. It looks the same where the text is written and where it is read. */
export function Audience({ isInternal }: { isInternal?: boolean }): ReactElement {
  const { t } = useTranslation();
  const readers = useCan('handle_cases') ? 'seenByReporter' : 'seenByStaff';
  return (
    <PillRow>
      {isInternal ? (
        <Pill tone="violet" icon="lock" label={t('handling.note.audience')} />
      ) : (
        <Pill tone="blue" icon="eye" label={t(`handling.text.${readers}`)} />
      )}
    </PillRow>
  );
}
