import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { picture } from '../test-support/pictures';
import { photoForm, upload } from '../test-support/upload';
import { act, expect, readCase, reportCase, test } from './support';
import { button } from './support/locators';

const AWKWARD = 'Tread <2 mm & "worn" <b>badly</b>';

interface Printed {
  html: string;
  loadedImages: number;
}

/** Presses the button, and gives what the app hands to the print dialog, which a headless browser lacks. */
async function print(page: Page, name: string): Promise<Printed> {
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
async function render(page: Page, { html }: Printed): Promise<{ text: string; images: string[] }> {
  const path = test.info().outputPath('case.pdf');
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
  const listing = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' });
  return { text, images: [...listing.matchAll(/ image +(\d+) +(\d+)/g)].map(([, w, h]) => `${w}x${h}`) };
}

test('acceptance check 11: a closed case is exported as a PDF with header, photos and timeline', async ({
  org,
  clock,
  openAs,
}) => {
  // An hour before the clocks go forward in Stockholm, so that the deadline falls in summer time.
  clock.set('2026-03-29T00:15:00Z');
  let item = await reportCase(org, {
    description: AWKWARD,
    odometer_km: 123456,
    location_text: '<i>Gate</i> 4',
  });
  for (const image of [picture(1600, 1200), picture(300, 400)]) {
    await upload(org.reporter, item, photoForm(await image.jpeg().toBuffer()));
  }
  item = await act(org.handler, await readCase(org.handler, item), 'set_severity', { to: 'high' });
  item = await act(org.handler, item, 'take');
  item = await act(org.handler, item, 'resolve', { text: 'New tyres <script>fitted</script>' });

  const page = await openAs(org.reporter, `cases/${item.id}`, { timezoneId: 'America/New_York' });
  const printed = await print(page, 'Export PDF');
  expect(printed.loadedImages).toBe(2);
  const { text, images } = await render(page, printed);

  expect(images).toEqual(['1200x900', '300x400']);
  for (const expected of [
    'Case #1 ABC-123 · Brakes · Sample Haulage',
    'All times are in Europe/Stockholm',
    'Odometer 123,456 km',
    'Location <i>Gate</i> 4',
    'Received 29 Mar 2026 01:15',
    AWKWARD,
    'Status Resolved Severity High Assignee Hanna Handler Due 30 Mar 2026 02:15',
    '1 · 29 Mar 2026 01:15 Rita Reporter (Reporter) reported the case',
    'Hanna Handler (Handler) resolved the case New tyres <script>fitted</script>',
    `Fingerprint after event ${item.last_seq} ${item.fingerprint}`,
  ]) {
    expect(text).toContain(expected);
  }
});

test('the PDF is in the language of the app', async ({ org, openAs }) => {
  const item = await reportCase(org, { vehicle_id: org.vehicles[2].id });
  const page = await openAs(org.reporter, `cases/${item.id}`, { locale: 'sv-SE' });
  const { text, images } = await render(page, await print(page, 'Exportera PDF'));
  expect(text).toMatch(
    /^ ?Ärende #1 ÅÄÖ-789 .* Status Nytt .* Inga foton Tidslinje .* \(Anmälare\) anmälde /,
  );
  expect(images).toEqual([]);
});
