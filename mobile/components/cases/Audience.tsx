import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '@/components/common/Pill';

/** Who reads a text besides its author: only staff, also the reporter, or for a reporter the workshop. */
export type Readers = 'onlyStaff' | 'seenByReporter' | 'seenByStaff';

/** It looks the same where a text is written and where it is read. */
export function Audience({ readers }: { readers: Readers }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillRow>
      {readers === 'onlyStaff' ? (
        <Pill tone="violet" icon="lock" label={t('handling.note.audience')} />
      ) : (
        <Pill tone="blue" icon="eye" label={t(`handling.text.${readers}`)} />
      )}
    </PillRow>
  );
}
