import { picture } from '../test-support/pictures';
import { chooseFromMore, newEvents, summary, timeline } from './steps/handling';
import { act, expect, expectAccessible, readCase, reportCase, test } from './support';
import { button, field, radio, rows, shown } from './support/locators';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

test('staff correct the odometer and the vehicle, and the timeline shows before and after', async ({
  org,
  openAs,
}) => {
  const reported = await reportCase(org, { odometer_km: 301464 });
  const page = await openAs(org.handler, `cases/${reported.id}`);
  await chooseFromMore(page, 'Correct');
  await field(page, 'Reason for the correction').fill('Checked on the vehicle');
  await button(page, 'Save correction').click();
  await expect(page.getByRole('alert')).toContainText('Change the vehicle, category, depot or odometer.');
  await field(page, /^Odometer/).fill('1547,54');
  await button(page, 'Save correction').click();
  await expect(field(page, /^Odometer/)).toHaveAttribute('aria-invalid', 'true');

  await field(page, /^Odometer/).fill('154 754 km');
  await button(page, /^Vehicle/).click();
  await button(page.getByRole('dialog'), /ÅÄÖ-789/).click();
  await expect(button(page, /^Depot/)).toContainText('South');
  await expect(shown(page, 'A change of depot is recorded as Transferred.')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Save correction').click();
  await expect(timeline(page).last()).toHaveText(
    /corrected the case.*ABC-123 → ÅÄÖ-789.*North → South.*301,464 km → 154,754 km.*Transferred.*Checked on/,
  );
});

test("a duplicate takes three taps, and its reporter hears of the repair and nothing of the other's case", async ({
  org,
  openAs,
}) => {
  const second = await reportCase(org, { description: 'The mirror is hanging off' }, org.otherReporter);
  const main = await reportCase(org, { description: 'Left wing mirror is cracked' });
  const page = await openAs(org.handler);
  await rows(page).filter({ hasText: 'hanging off' }).click();
  await timeline(page).last().scrollIntoViewIfNeeded();
  await button(page, 'Duplicate of this, #2').click();
  await expect(shown(page, /^This case is older than #2/)).toBeInViewport();
  await button(page, 'Mark as duplicate').click();
  await expect(summary(page).getByText('Already reported', { exact: true })).toBeInViewport({ ratio: 1 });
  await button(page, /Duplicate of #2/).click();
  await expect(button(page, /#1 · .*The mirror is hanging off/)).toBeVisible();
  await expectAccessible(page);

  const driver = await openAs(org.otherReporter);
  await expect(rows(driver)).toHaveText([/Already reported/]);
  const taken = await act(org.handler, await readCase(org.handler, main), 'take');
  await act(org.handler, taken, 'resolve', { text: 'New glass fitted' });
  await expect(rows(driver)).toHaveText([/Repaired/]);
  await rows(driver).click();
  await expect(summary(driver)).toContainText('Repaired');
  await expect(driver.getByRole('main')).not.toContainText(/Rejected|#2|cracked|New glass|Rita/);

  const swedish = await openAs(org.otherReporter, `cases/${second.id}`, { locale: 'sv-SE' });
  await expect(shown(swedish, 'Redan anmält')).toBeVisible();
  await expect(swedish.getByRole('main')).not.toContainText('Already reported');

  await act(org.handler, await reportCase(org), 'reject', { text: 'Normal wear' });
  const manager = await openAs(org.manager, 'overview');
  await button(manager, 'Rejected: 1').click();
  await expect(rows(manager)).toHaveText([/^#3 /]);
  await button(manager, 'Back').click();
  await button(manager, 'Duplicates: 1').click();
  await expect(rows(manager)).toHaveText([/^#1 /]);
});

test('a note reaches other staff at once, in view, and leaves no trace for the reporter', async ({
  org,
  openAs,
}) => {
  const reported = await reportCase(org, {
    description: 'The brakes squeal when cold. '.repeat(60),
    drivable: false,
  });
  const address = `cases/${reported.id}`;
  const colleague = await openAs(org.manager, address, SMALL_PHONE);
  const driver = await openAs(org.reporter, address);
  const page = await openAs(org.handler, address);
  await chooseFromMore(page, 'Add note');
  await expect(shown(page, 'Only staff see this.')).toBeVisible();
  await field(page, 'Your note').fill('Third time with this driver');
  await button(page, 'Save note').dblclick();

  await expect(colleague.getByTestId('latest-message').getByText('Third time')).toBeInViewport();
  await expect(timeline(colleague)).toHaveText([
    /reported/,
    /internal note.*Third time.*Only staff see this/,
  ]);
  await expect(button(colleague, 'Show')).toHaveCount(0);
  await expectAccessible(colleague);
  await driver.reload();
  await expect(timeline(driver)).toHaveText([/reported/]);
  await expect(driver.getByRole('main')).not.toContainText(/note|Third time|Photos/);
});

test('a handler waits for parts, adds a photo and hands back, and a manager is led to Reassign', async ({
  org,
  openAs,
}) => {
  const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
  const { id } = await act(org.handler, await act(org.handler, rated, 'take'), 'start');
  const page = await openAs(org.handler, `cases/${id}`);
  await chooseFromMore(page, 'Wait for parts');
  await page.getByLabel(/^Expected on/).fill('2099-03-04');
  await field(page, /^Which parts/).fill('Brake discs');
  await button(page, 'Wait for parts').click();

  await chooseFromMore(page, 'Add photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles({
    name: 'disc.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture(640, 480).jpeg().toBuffer(),
  });
  await button(page, 'Remove photo 1').waitFor();
  await page.route('**/photos', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Add to the case').click();
  await expect(page.getByRole('alert')).toContainText('It is safe to try again');
  await page.reload();
  await button(page, 'Add to the case').click();

  await chooseFromMore(page, 'Hand back');
  await field(page, 'Why are you handing it back?').fill('Off sick from tomorrow');
  await button(page, 'Hand back case').click();
  await expect(button(page, 'Take next')).toBeVisible();

  const driver = await openAs(org.reporter);
  await rows(driver).filter({ hasText: 'Parts expected 4 Mar' }).click();
  await expect(timeline(driver)).toContainText([
    /expected 4 Mar 2099.*Brake discs/,
    /work photo/,
    /new assignee/,
  ]);
  await expect(button(driver, /^Photo \d/)).toHaveCount(1);
  await expect(driver.getByRole('main')).not.toContainText('Off sick');
  const manager = await openAs(org.manager, `cases/${id}`);
  await expect(manager.getByTestId('latest-message')).toContainText('Off sick from tomorrow');
  await expect(button(manager, 'Reassign')).toBeVisible();
});

test('after a conflict on a small phone, both the change and the warning are in view', async ({
  org,
  openAs,
}) => {
  const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: 'medium' });
  const page = await openAs(org.handler, `cases/${rated.id}/set_severity`, SMALL_PHONE);
  await radio(page, /^High/).click();
  await act(org.manager, rated, 'set_severity', { to: 'critical' });
  await button(page, 'Save severity').click();
  await expect(newEvents(page)).toBeInViewport({ ratio: 0.5 });
  await expect(shown(page, /^Lowering the severity is recorded/)).toBeInViewport({ ratio: 1 });
});

test('a long timeline starts at its latest 30 entries, and staff are told of a retired vehicle', async ({
  org,
  openAs,
  apiOf,
}) => {
  const reported = await reportCase(org);
  for (let count = 1; count <= 32; count++)
    await act(org.reporter, reported, 'comment', { text: `No. ${count}` });
  await apiOf(org.admin).vehicles.change(org.vehicles[0].id, { active: false });
  const page = await openAs(org.handler, `cases/${reported.id}`);
  await expect(shown(page, 'ABC-123 is retired from the fleet.')).toBeVisible();
  await expect(timeline(page)).toHaveCount(30);
  await expect(timeline(page).last()).toContainText('No. 32');
  await button(page, 'Show 3 earlier entries').click();
  await expect(timeline(page)).toHaveCount(33);
});
