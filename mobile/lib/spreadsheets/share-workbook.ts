import { WORKBOOK_TYPE } from '@vehicle-cases/domain';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportFolder } from '../storage/cached-files';

const UTI = 'org.openxmlformats.spreadsheetml.sheet';

/** Opens the share sheet with `<name>.xlsx`. */
export async function shareWorkbook(bytes: ArrayBuffer, name: string): Promise<void> {
  exportFolder().create({ idempotent: true });
  const file = new File(exportFolder(), `${name}.xlsx`);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: WORKBOOK_TYPE, UTI, dialogTitle: file.name });
}
