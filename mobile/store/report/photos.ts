import { useQueries, type QueryKey } from '@tanstack/react-query';
import { MAX_PHOTOS } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { draftFileUri } from '@/lib/photos/draft-files';
import { keepPhoto } from '@/lib/photos/keep-photo';
import type { Picture } from '@/lib/photos/picture';
import type { PhotoFile } from '@/lib/report/draft';
import { changeForm, removeFiles, useReportForm } from './form';

const reportKeys = { draftPhoto: (file: string): QueryKey => ['draft-photo', file] };

const NO_PROBLEMS = { unreadable: 0, tooMany: false };

/** The progress and problems of the photos last taken or picked for the form. */
export const usePhotoImport = create(() => ({ preparing: 0, ...NO_PROBLEMS }));

useReportForm.subscribe((now, before) => {
  if (now.client_id !== before.client_id || now.photos.length < before.photos.length) {
    usePhotoImport.setState(NO_PROBLEMS);
  }
});

function roomForPhotos(): number {
  return MAX_PHOTOS - useReportForm.getState().photos.length - usePhotoImport.getState().preparing;
}

/** Adds images to the form as far as there is room. One that fails does not stop the others. */
export async function addPhotos(source: Promise<string[]> | string[]): Promise<void> {
  const formId = useReportForm.getState().client_id;
  // A phone's picker closes long before it hands the images over. Submit must not overtake them.
  countPreparing(1);
  const uris = await Promise.resolve(source).catch(() => null);
  countPreparing(-1);
  if (uris === null) return usePhotoImport.setState({ ...NO_PROBLEMS, unreadable: 1 });
  const taken = uris.slice(0, roomForPhotos());
  countPreparing(taken.length);
  usePhotoImport.setState({ unreadable: 0, tooMany: taken.length < uris.length });
  for (const uri of taken) {
    const photo = await keepPhoto(uri).catch(() => null);
    countPreparing(-1);
    if (photo) attach(photo, formId);
    else usePhotoImport.setState(({ unreadable }) => ({ unreadable: unreadable + 1 }));
  }
}

function countPreparing(change: number): void {
  usePhotoImport.setState(({ preparing }) => ({ preparing: preparing + change }));
}

function attach(photo: PhotoFile, formId: string): void {
  const { client_id, photos } = useReportForm.getState();
  if (client_id === formId) changeForm({ photos: [...photos, photo] });
  else removeFiles([photo]);
}

/** Photos that are still on the device, ready to be shown. */
export function useDraftPictures(photos: PhotoFile[]): Picture[] {
  const uris = useQueries({
    queries: photos.map(({ file }) => ({
      queryKey: reportKeys.draftPhoto(file),
      queryFn: () => draftFileUri(file),
      gcTime: 0,
    })),
  });
  return photos.map(({ id }, place) => ({ id, uri: uris[place]?.isError ? null : uris[place]?.data }));
}
