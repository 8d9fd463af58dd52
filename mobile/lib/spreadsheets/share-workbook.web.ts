import { WORKBOOK_TYPE } from '@vehicle-cases/domain';

// A browser may ask where to save the file before it reads the address.
const KEPT_MS = 600_000;

/** Downloads `<name>.xlsx`. */
export async function shareWorkbook(bytes: ArrayBuffer, name: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: WORKBOOK_TYPE }));
  Object.assign(document.createElement('a'), { href, download: `${name}.xlsx` }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
