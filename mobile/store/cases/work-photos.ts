import { useMutation } from '@tanstack/react-query';
import { MAX_WORK_PHOTOS, type FullCase } from '@vehicle-cases/domain';
import { useState } from 'react';
import { i18n } from '@/lib/i18n';
import { readDraftFile } from '@/lib/photos/draft-files';
import { pickFromGallery } from '@/lib/photos/gallery';
import { keepPhoto } from '@/lib/photos/keep-photo';
import type { PhotoFile } from '@/lib/report/draft';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { draftStorage } from '@/lib/storage/stores';
import { api } from '../api';
import { offerUndo } from '../common/snackbar';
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

/** Photos chosen for a case. They stay on the device until each is sent, under an id that makes a retry safe. */
export function useWorkPhotos(item: FullCase, onSent: () => void): WorkPhotos {
  const key = `work-photos:${useMembership().id}:${item.id}`;
  const stored = (): Chosen[] => readJson<Chosen[]>(draftStorage, key) ?? [];
  const [chosen, setChosen] = useState(stored);
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const photos = chosen.filter(({ removed }) => !removed);
  const room =
    MAX_WORK_PHOTOS - item.photos.filter(({ kind }) => kind === 'work').length - photos.length - preparing;
  const upload = useMutation({ mutationFn: sendAll, onSuccess: onSent });

  function store(next: Chosen[]): void {
    if (next.length === 0) draftStorage.removeItem(key);
    else writeJson(draftStorage, key, next);
    setChosen(next);
  }

  function forget(done: PhotoFile[]): void {
    store(stored().filter(({ id }) => !done.some((photo) => photo.id === id)));
    removeFiles(done);
  }

  function mark(id: string, removed: boolean): void {
    store(stored().map((photo) => (photo.id === id ? { ...photo, removed } : photo)));
  }

  async function add(uris: string[]): Promise<void> {
    const taken = uris.slice(0, room);
    setProblems(NO_PROBLEMS);
    setPreparing((count) => count + taken.length);
    for (const uri of taken) {
      await keepPhoto(uri)
        .then((photo) => store([...stored(), photo]))
        .catch(() => setProblems((before) => ({ ...before, unreadable: before.unreadable + 1 })));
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
      void pickFromGallery(room, 'work').then(add, () =>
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
