import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import type { Photo } from '@vehicle-cases/domain';
import type { Answer } from './call';
import type { Person } from './person';
import { picture } from './pictures';

export const JPEG = await picture().jpeg().toBuffer();

export function photoForm(file: Buffer = JPEG, clientId: string = randomUUID()): FormData {
  const form = new FormData();
  form.append('client_id', clientId);
  form.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'a.jpg');
  return form;
}

export function fileForm(file: string | Buffer): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(Buffer.from(file))]), 'list');
  return form;
}

export function upload(by: Person, to: { id: string }, form = photoForm()): Promise<Answer<Photo>> {
  return by.call('POST', `/cases/${to.id}/photos`, form);
}

export function download(by: Person, { case_id, id }: Photo): Promise<Answer<unknown>> {
  return by.call('GET', `/cases/${case_id}/photos/${id}`);
}

/** Every file in a store's subfolders, finished or not. */
export async function storedFiles(folder: string): Promise<string[]> {
  const paths = await readdir(folder, { recursive: true });
  return paths
    .map((path) => path.replace('\\', '/'))
    .filter((path) => path.includes('/'))
    .sort();
}
