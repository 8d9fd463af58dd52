import { useMutation } from '@tanstack/react-query';
import { MAX_WORK_PHOTOS, type FullCase } from '@vehicle-cases/domain';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { i18n } from '@/lib/i18n';
import { readDraftFile } from '@/lib/photos/draft-files';
import { lastWorkCase, pickedWhileEnded, pickFromGallery } from '@/lib/photos/gallery';
import { keepPhoto } from '@/lib/photos/keep-photo';
import type { PhotoFile } from '@/lib/report/draft';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { draftStorage } from '@/lib/storage/stores';
import { api } from '../api';
import { offerUndo, showFailure, showSnackbar } from '../common/snackbar';
import { removeFiles } from '../report/form';
import { useMembership } from '../session';
import { refreshCases } from './cache';

const NO_PROBLEMS = { galleryFailed: false, unreadable: 0 };

/** A removed photo keeps its file until the form is sent or cancelled, so that Undo can bring it back. */
type Chosen = PhotoFile & { removed?: boolean };

interface WorkPhotos {
  photos: PhotoFile[];
  preparing: number;
  room: number;
  problems: typeof NO_PROBLEMS;
  sending: boolean;
  error: Error | null;
  add(uris: string[]): Promise<void>;
  addFromGallery(): void;
  remove(id: string): void;
  discard(): void;
  send(): void;
}

/** Counts the writes, so that an open form also shows photos that it did not add itself. */
const useWrites = create(() => 0);

function storageKey(memberId: string, caseId: string): string {
  return `work-photos:${memberId}:${caseId}`;
}

function readChosen(key: string): Chosen[] {
  return readJson<Chosen[]>(draftStorage, key) ?? [];
}

function writeChosen(key: string, chosen: Chosen[]): void {
  if (chosen.length === 0) draftStorage.removeItem(key);
  else writeJson(draftStorage, key, chosen);
  useWrites.setState((count) => count + 1);
}

async function keepChosen(key: string, uri: string): Promise<void> {
  const photo = await keepPhoto(uri);
  writeChosen(key, [...readChosen(key), photo]);
}

/** Collects what was picked while Android had destroyed the screen, until the function it gives is called. */
export function followInterruptedWorkPicks(memberId: string): () => void {
  async function collect(): Promise<void> {
    const item = lastWorkCase();
    if (!item) return;
    const { number } = item;
    try {
      const uris = await pickedWhileEnded();
      for (const uri of uris) await keepChosen(storageKey(memberId, item.id), uri);
      if (uris.length > 0) showSnackbar(i18n.t('handling.photo.recovered', { number }));
    } catch {
      showFailure(i18n.t('handling.photo.lost', { number }));
    }
  }
  void collect();
  return onResumeOrNetworkChange(() => void collect());
}

/** Photos chosen for a case. They stay on the device until each is sent, under an id that makes a retry safe. */
export function useWorkPhotos(item: FullCase, onSent: () => void): WorkPhotos {
  const key = storageKey(useMembership().id, item.id);
  const stored = (): Chosen[] => readChosen(key);
  const [chosen, setChosen] = useState(stored);
  useEffect(() => useWrites.subscribe(() => setChosen(readChosen(key))), [key]);
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const photos = chosen.filter(({ removed }) => !removed);
  const room =
    MAX_WORK_PHOTOS - item.photos.filter(({ kind }) => kind === 'work').length - photos.length - preparing;
  const upload = useMutation({ mutationFn: sendAll, onSuccess: onSent });

  function forget(done: PhotoFile[]): void {
    writeChosen(
      key,
      stored().filter(({ id }) => !done.some((photo) => photo.id === id)),
    );
    removeFiles(done);
  }

  function mark(id: string, removed: boolean): void {
    writeChosen(
      key,
      stored().map((photo) => (photo.id === id ? { ...photo, removed } : photo)),
    );
  }

  async function add(uris: string[]): Promise<void> {
    const taken = uris.slice(0, room);
    setProblems(NO_PROBLEMS);
    setPreparing((count) => count + taken.length);
    for (const uri of taken) {
      await keepChosen(key, uri).catch(() =>
        setProblems((before) => ({ ...before, unreadable: before.unreadable + 1 })),
      );
      setPreparing((count) => count - 1);
    }
  }

  async function sendAll(): Promise<void> {
    for (const photo of stored()) {
      if (!photo.removed) await api.photos.upload(item.id, photo.id, await fileOf(photo), 'work');
      forget([photo]);
    }
    await refreshCases();
  }

  return {
    photos,
    preparing,
    room,
    problems,
    sending: upload.isPending,
    error: upload.error,
    add,
    addFromGallery: () =>
      void pickFromGallery(room, { id: item.id, number: item.number }).then(add, () =>
        setProblems({ ...NO_PROBLEMS, galleryFailed: true }),
      ),
    remove(id) {
      if (upload.isPending) return;
      mark(id, true);
      offerUndo(i18n.t('report.photos.removed'), () => mark(id, false));
    },
    discard: () => forget(stored()),
    send: () => upload.mutate(),
  };
}

async function fileOf({ file }: PhotoFile): Promise<Blob> {
  const jpeg = await readDraftFile(file);
  if (!jpeg) throw new Error('The photo is no longer on this device');
  return jpeg;
}
