import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Photo } from '@vehicle-cases/domain';
import { currentLanguage } from '@/lib/i18n';
import { casePage } from '@/lib/pdf/case-page';
import { sharePdf } from '@/lib/pdf/share-pdf';
import { jpegDataUri } from '@/lib/photos/jpeg';
import { PRINT_FIT } from '@/lib/photos/jpeg-fit';
import { api } from '../api';
import { unsentPhotoCount, useDrafts } from '../report/drafts';

export function useCasePdf(caseId: string): UseMutationResult<void, Error, { withNotes: boolean }> {
  return useMutation({ mutationFn: ({ withNotes }) => exportCase(caseId, withNotes) });
}

/** The print view sends no session and cannot open files, so each photo goes into the page itself. */
export async function printedPhoto(photo: Photo): Promise<string> {
  return jpegDataUri(await api.photos.download(photo), PRINT_FIT);
}

// A photo that fails stops the export: a record must not lack one unnoticed.
async function exportCase(caseId: string, withNotes: boolean): Promise<void> {
  const unsent = unsentPhotoCount(useDrafts.getState(), caseId);
  const exported = await api.exportCase(caseId);
  if (!withNotes) exported.case.notes = [];
  const photos: string[] = [];
  for (const photo of exported.case.photos) {
    photos.push(await printedPhoto(photo));
  }
  await sharePdf(casePage(exported, photos, currentLanguage(), unsent), `case-${exported.case.number}`);
}
