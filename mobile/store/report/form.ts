import { create } from 'zustand';
import { newId } from '@/lib/common/ids';
import { removeDraftFile } from '@/lib/photos/draft-files';
import { blankForm } from '@/lib/report/blank-form';
import type { PhotoFile } from '@/lib/report/draft';
import { reportFormSchema, type ReportForm } from '@/lib/report/form';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { onOtherTabWrite } from '@/lib/storage/other-tabs';
import { draftStorage } from '@/lib/storage/stores';
import { currentMembership, onCacheWipe } from '../session';

const SIGNED_OUT_FORM = blankForm('');

/** The report being filled in. Every change is stored at once, for its author alone. */
export const useReportForm = create(() => SIGNED_OUT_FORM);

/** The last change could not be stored, so the form lasts only while the app is open. */
export const useFormUnsaved = create(() => false);

onCacheWipe(() => showForm(SIGNED_OUT_FORM));

/** Loads the member's form, and follows what their other tabs do to it until the function it gives is called. */
export function followStoredForm(): () => void {
  function load(): void {
    const stored = readJson(draftStorage, formKey());
    const form = stored === null ? undefined : reportFormSchema.safeParse(stored).data;
    showForm(form ?? blankForm(newId()));
  }
  load();
  return onOtherTabWrite((key) => key.endsWith(formKey()) && load());
}

export function changeForm(changes: Partial<ReportForm>): void {
  // A photo or a position can arrive after its author has gone.
  if (useReportForm.getState().client_id === SIGNED_OUT_FORM.client_id) return;
  useReportForm.setState(changes);
  try {
    writeJson(draftStorage, formKey(), useReportForm.getState());
    useFormUnsaved.setState(false);
  } catch {
    // A full storage must not stop the typing.
    useFormUnsaved.setState(true);
  }
}

/** Puts another report in place of the one being filled in. Throws, and changes nothing, if it cannot be stored. */
export function replaceForm(form: ReportForm): void {
  writeJson(draftStorage, formKey(), form);
  const { photos, removed_photo } = useReportForm.getState();
  removeFiles([...photos, removed_photo]);
  showForm(form);
}

export function discardForm(): void {
  const { photos } = useReportForm.getState();
  releaseForm();
  removeFiles(photos);
}

/** Starts a blank form, and leaves the photo files to the draft that has taken them over. */
export function releaseForm(): void {
  draftStorage.removeItem(formKey());
  removeFiles([useReportForm.getState().removed_photo]);
  showForm(blankForm(newId()));
}

export function removeFiles(photos: (PhotoFile | null)[]): void {
  void Promise.allSettled(photos.map((photo) => photo && removeDraftFile(photo.file)));
}

function showForm(form: ReportForm): void {
  useReportForm.setState(form);
  useFormUnsaved.setState(false);
}

function formKey(): string {
  return `form.${currentMembership()?.id}`;
}
