import { MAX_IMPORT_BYTES } from '@vehicle-cases/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

const ENDINGS = ['.xlsx', '.csv', '.tsv', '.txt'];

/** The file is copied, so that what is imported is what was previewed. One byte over the limit shows that it is. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: ENDINGS, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, content: new Blob([await file.slice(0, MAX_IMPORT_BYTES + 1).arrayBuffer()]) };
}
