import { picture } from '../test-support/pictures';
import { photoForm, upload } from '../test-support/upload';
import { handled } from './steps/managing';
import { print, render } from './steps/printing';
import { act, expect, HOUR, readCase, reportCase, test } from './support';
import { button } from './support/locators';

const AWKWARD = 'Tread <2 mm & "worn" <b>badly</b>';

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

test("a manager goes from Home to last month's figures as a PDF", async ({ org, clock, openAs }) => {
  const depot = org.depots[0];
  await org.admin.call('PATCH', `/depots/${depot.id}`, { name: AWKWARD });
  for (const [day, hours] of [
    ['03-02', 2],
    ['04-07', 2],
    ['04-08', 4],
    ['04-14', 6],
    ['04-15', 30],
  ] as const) {
    clock.set(`2026-${day}T08:00:00Z`);
    const taken = await handled(org, 'high');
    clock.advance(hours * HOUR);
    await act(org.handler, taken, 'resolve', { text: 'Fixed in the workshop' });
  }
  clock.set('2026-05-04T08:00:00Z');
  await reportCase(org);

  const page = await openAs(org.manager, 'home', { viewport: { width: 1440, height: 900 } });
  await button(page, 'Statistics').click();
  await page.getByRole('combobox', { name: 'Period' }).selectOption({ label: 'Last month' });
  await expect(button(page, /^Cases reported: 4/)).toBeVisible();

  await page.route(/\/stats\/staff/, (route) => route.fulfill({ status: 500, json: {} }));
  await button(page, 'Export PDF').click();
  await expect(page.getByRole('alert').last()).toBeInViewport();
  await expect(page.locator('iframe')).toHaveCount(0);
  await page.unrouteAll();

  const { text } = await render(page, await print(page, 'Export PDF'));
  for (const expected of [
    'Statistics Sample Haulage · 1 Apr 2026 – 30 Apr 2026 Exported 4 May 2026',
    'Resolved within SLA Deadlines met Median time to resolve Before: 100 % Before: 100 % Before: 2 h',
    '4 4 0 Cases resolved Cases reported Duplicates',
    '“Before” means 1 Mar 2026 – 31 Mar 2026.',
    '30 Mar: 0 · 6 Apr: 2 · 13 Apr: 2 · 20 Apr: 0 · 27 Apr: 0',
    'Equal treatment Too few cases',
    AWKWARD,
    '1 missed deadline',
    '3 in time 1 resolved late',
    'Behind the SLA share 75 % resolved within SLA',
    'By category Brakes · Fault 4',
    'Top 10 vehicles ABC-123 4',
    'Hanna Handler 0 4 4 0',
    'How the figures are counted',
  ]) {
    expect(text).toContain(expected);
  }

  await page.goto(`statistics?level=vehicle&id=${org.vehicles[1].id}&period=last_month`);
  const empty = await render(page, await print(page, 'Export PDF'));
  expect(empty.text).toContain(`Sample Haulage · ${org.vehicles[1].registration} · 1 Apr 2026`);
  expect(empty.text).toContain('No cases were reported in this period');
});
