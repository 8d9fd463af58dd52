import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { test } from '../support';
import { button } from '../support/locators';

interface Printed {
  html: string;
  loadedImages: number;
}

/** Presses the button, and gives what the app hands to the print dialog, which a headless browser lacks. */
export async function print(page: Page, name: string): Promise<Printed> {
  const dialog = await page.evaluateHandle(() => {
    const printed = new Promise<Printed>((resolve) => {
      const intercept = ({ target }: Event): void => {
        const frame = target instanceof HTMLIFrameElement && target.contentWindow;
        if (!frame) return;
        frame.print = () =>
          resolve({
            html: `<!DOCTYPE html>${frame.document.documentElement.outerHTML}`,
            loadedImages: [...frame.document.images].filter((image) => image.naturalWidth > 0).length,
          });
      };
      document.addEventListener('load', intercept, true);
    });
    return { printed };
  });
  await button(page, name).click();
  return dialog.evaluate(({ printed }) => printed);
}

/** Renders a real PDF, and reads its text and the sizes of its images with poppler. */
export async function render(page: Page, { html }: Printed): Promise<{ text: string; images: string[] }> {
  const path = test.info().outputPath('printed.pdf');
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
  const listing = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' });
  return { text, images: [...listing.matchAll(/ image +(\d+) +(\d+)/g)].map(([, w, h]) => `${w}x${h}`) };
}
