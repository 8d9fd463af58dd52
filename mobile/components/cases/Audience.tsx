import type { ReactElement } from 'react';
import { Pill, PillRow } from '@/components/common/Pill';
import { useTranslation } from '@/lib/i18n';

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
