import { Directory, File, Paths } from 'expo-file-system';

export async function writeDraftFile(name: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  await new File(folder(), name).write(jpeg);
}

/** The file as `fetch` can upload it, or null when it is gone. */
export async function readDraftFile(name: string): Promise<Blob | null> {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export async function removeDraftFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

/** An address that an image view can show, until the file is removed. */
export async function draftFileUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

// The system may empty the cache, and iOS moves the document folder at updates: drafts hold bare names.
function folder(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}
