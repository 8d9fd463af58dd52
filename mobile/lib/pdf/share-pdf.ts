import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { exportFolder } from '../storage/cached-files';
import { PAGE_MARGIN } from './page-style';

const A4 = { width: 595, height: 842 };
// Only iOS reads these. Android takes the same from the page's own style.
const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
// Android's web view would otherwise follow the phone's text size.
const TEXT_ZOOM = 100;

/** Renders a page to `<name>.pdf` and opens the share sheet with it. */
export async function sharePdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS, textZoom: TEXT_ZOOM });
  exportFolder().create({ idempotent: true });
  const pdf = new File(exportFolder(), `${name}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: pdf.name });
}
