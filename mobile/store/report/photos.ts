import { useQueries, type QueryKey } from '@tanstack/react-query';
import { MAX_PHOTOS } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { i18n } from '@/lib/i18n';
import { draftFileUri } from '@/lib/photos/draft-files';
import { lastWorkCase, pickedWhileEnded, pickFromGallery } from '@/lib/photos/gallery';
import { keepPhoto } from '@/lib/photos/keep-photo';
import type { Picture } from '@/lib/photos/picture';
import type { PhotoFile } from '@/lib/report/draft';
import type { ReportForm } from '@/lib/report/form';
import { offerUndo, withdrawUndo } from '../common/snackbar';
import { changeForm, removeFiles, useReportForm } from './form';

const NO_PROBLEMS = { unreadable: 0, tooMany: false, galleryFailed: false };

const reportKeys = { draftPhoto: (file: string): QueryKey => ['draft-photo', file] };

/** The progress and problems of the photos last taken or picked for the form. */
export const usePhotoImport = create(() => ({ picking: false, preparing: 0, ...NO_PROBLEMS }));

useReportForm.subscribe((now, before) => {
  if (now.client_id !== before.client_id || now.photos.length < before.photos.length) {
    usePhotoImport.setState(NO_PROBLEMS);
  }
  // The removed photo's file is gone, or its place has been given to another.
  if (before.removed_photo && !now.removed_photo) withdrawUndo();
});

export function useRoomForPhotos(): number {
  return roomForPhotos(useReportForm(), usePhotoImport());
}

/** How many photos were still being prepared when the app closed. */
export function useLostPhotoCount(): number {
  const preparing = usePhotoImport((state) => state.preparing);
  return useReportForm((form) => (preparing > 0 ? 0 : form.unprepared_photos));
}

// A phone's picker closes long before it hands the images over. Next must not overtake them.
export async function addFromGallery(limit: number): Promise<void> {
  usePhotoImport.setState({ picking: true, galleryFailed: false });
  const uris = await pickFromGallery(limit).catch(noteGalleryFailure);
  usePhotoImport.setState({ picking: false });
  await addPhotos(uris);
}

/** Collects what was picked while Android had destroyed the screen, until the function it gives is called. */
export function followInterruptedPicks(): () => void {
  function collect(): void {
    if (!lastWorkCase()) void pickedWhileEnded().catch(noteGalleryFailure).then(addPhotos);
  }
  // The script outlives a destroyed screen, whose call to the picker is never answered.
  usePhotoImport.setState({ picking: false });
  collect();
  // The result is handed over only once the new screen is in front.
  return onResumeOrNetworkChange(collect);
}

/** Adds images to the form as far as there is room. One that fails does not stop the others. */
export async function addPhotos(uris: string[]): Promise<void> {
  if (uris.length === 0) return;
  const form = useReportForm.getState();
  const taken = uris.slice(0, roomForPhotos(form, usePhotoImport.getState()));
  usePhotoImport.setState({ ...NO_PROBLEMS, tooMany: taken.length < uris.length });
  changeForm({ removed_photo: null, unprepared_photos: countPreparing(taken.length) });
  removeFiles([form.removed_photo]);
  for (const uri of taken) attach(await keepPhoto(uri).catch(() => null), form.client_id);
}

export function removePhoto(id: string): void {
  const { photos, removed_photo: earlier } = useReportForm.getState();
  const place = photos.findIndex((photo) => photo.id === id);
  if (place === -1) return;
  changeForm({ photos: photos.filter((photo) => photo.id !== id), removed_photo: photos[place] });
  removeFiles([earlier]);
  offerUndo(i18n.t('report.photos.removed'), () => restorePhoto(place));
}

function restorePhoto(place: number): void {
  const { photos, removed_photo } = useReportForm.getState();
  if (!removed_photo) return;
  changeForm({
    photos: [...photos.slice(0, place), removed_photo, ...photos.slice(place)],
    removed_photo: null,
  });
}

function attach(photo: PhotoFile | null, formId: string): void {
  const unprepared_photos = countPreparing(-1);
  const { client_id, photos } = useReportForm.getState();
  if (client_id !== formId) return removeFiles([photo]);
  changeForm({ photos: photo ? [...photos, photo] : photos, unprepared_photos });
  if (!photo) usePhotoImport.setState(({ unreadable }) => ({ unreadable: unreadable + 1 }));
}

function roomForPhotos({ photos }: ReportForm, { preparing }: { preparing: number }): number {
  return MAX_PHOTOS - photos.length - preparing;
}

function countPreparing(change: number): number {
  const preparing = usePhotoImport.getState().preparing + change;
  usePhotoImport.setState({ preparing });
  return preparing;
}

function noteGalleryFailure(): string[] {
  usePhotoImport.setState({ galleryFailed: true });
  return [];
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
