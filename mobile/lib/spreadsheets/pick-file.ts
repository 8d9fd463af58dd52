import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

/** Null when nothing is picked. Any type is offered, since phones disagree on what a CSV file's type is. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  return asset ? { name: asset.name, content: new File(asset.uri) } : null;
}
