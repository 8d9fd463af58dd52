import { useMutation } from '@tanstack/react-query';
import { MAX_IMPORT_BYTES, messageText } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { Notice } from '@/components/common/Notice';
import { newId } from '@/lib/common/ids';
import { currentLanguage, useTranslation } from '@/lib/i18n';
import { pickSpreadsheet } from '@/lib/spreadsheets/pick-file';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import type { ImportFile } from '@/store/spreadsheets/import';
import { ScreenFrame } from '../frame/ScreenFrame';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const [file, setFile] = useState<ImportFile | null>(null);
  const picking = useMutation({
    mutationFn: pickSpreadsheet,
    onSuccess: (picked) => picked && setFile({ ...picked, id: newId() }),
    onError: () => setFile(null),
  });
  const pick = (): void => picking.mutate();

  if (file && file.content.size <= MAX_IMPORT_BYTES) {
    return <ImportReview key={file.id} file={file} onPickAnother={pick} />;
  }
  return (
    <ScreenFrame title={t('spreadsheets.title')}>
      <Notice
        message={
          file ? messageText('import_bytes', currentLanguage()) : picking.error && errorText(picking.error)
        }
      />
      <EmptyCard
        icon="file-table-outline"
        title={t('spreadsheets.start')}
        hint={t('spreadsheets.startHint')}
        action={{ mode: 'filled', label: t('spreadsheets.choose'), disabled: offline, onPress: pick }}
      />
    </ScreenFrame>
  );
}
