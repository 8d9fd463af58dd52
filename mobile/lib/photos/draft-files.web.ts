import { createStore, del, get, set } from 'idb-keyval';

const files = createStore('draft-photos', 'files');
const uris = new Map<string, string>();

// Bytes, not a Blob, which Safari's private windows refuse to store.
export function writeDraftFile(name: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void> {
  return set(name, jpeg, files);
}

export async function readDraftFile(name: string): Promise<Blob | null> {
  const jpeg = await get<Uint8Array<ArrayBuffer>>(name, files);
  return jpeg ? new File([jpeg], name, { type: 'image/jpeg' }) : null;
}

export function removeDraftFile(name: string): Promise<void> {
  const uri = uris.get(name);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(name);
  return del(name, files);
}

export async function draftFileUri(name: string): Promise<string | null> {
  const file = await readDraftFile(name);
  if (!file) return null;
  const uri = uris.get(name) ?? URL.createObjectURL(file);
  uris.set(name, uri);
  return uri;
}
