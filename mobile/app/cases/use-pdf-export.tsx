import type { FullCase } from '@vehicle-cases/domain';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Dialog } from '@/components/common/Dialog';
import { useTranslation } from '@/lib/i18n';
import { useCasePdf } from '@/store/cases/pdf';

// iOS never shows a modal that opens while another, here the More sheet, is closing (react/react-native#48611).
const SHEET_CLOSING_MS = 150;

interface PdfExport {
  start(): void;
  busy: boolean;
  error: Error | null;
  dialog: ReactNode;
}

/** A case that has notes asks first whether the PDF is to have them. */
export function usePdfExport({ id, notes }: FullCase): PdfExport {
  const { t } = useTranslation();
  const pdf = useCasePdf(id);
  const [asking, setAsking] = useState(false);

  function answer(withNotes: boolean): void {
    setAsking(false);
    pdf.mutate({ withNotes });
  }

  return {
    start: () => (notes.length > 0 ? setTimeout(setAsking, SHEET_CLOSING_MS, true) : answer(false)),
    busy: pdf.isPending,
    error: pdf.error,
    dialog: (
      <Dialog
        open={asking}
        title={t('handling.pdf.title')}
        onClose={() => setAsking(false)}
        buttons={
          <ButtonPair
            secondary={{ label: t('handling.pdf.with'), onPress: () => answer(true) }}
            primary={{ label: t('handling.pdf.without'), onPress: () => answer(false) }}
          />
        }
      >
        <AppText variant="bodyLarge">{t('handling.pdf.message')}</AppText>
      </Dialog>
    ),
  };
}
