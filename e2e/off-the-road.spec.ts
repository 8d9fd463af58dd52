import type { Locator, Page } from '@playwright/test';
import { chooseFromMore, summary, timeline } from './steps/handling';
import { drafts } from './steps/reporting';
import { act, expect, expectAccessible, HOUR, reportCase, test } from './support';
import { button, field, radio, rows, shown } from './support/locators';

test.use({ sendsMail: true });

const vehicleState = (page: Page): Locator => page.getByTestId('vehicle-state').filter({ visible: true });

async function check(page: Page, registration: string): Promise<void> {
  await button(page, /^Check a/).click();
  await button(page.getByRole('dialog'), new RegExp(`^${registration}`)).click();
}

test('soft brakes at 05:30 stop the bus, reach everyone who must act, and end with the bus back in service', async ({
  server,
  org,
  openAs,
}) => {
  test.slow();
  const work = () => server.app.worker.runUntilIdle();
  const subjects = (person) => server.smtp.to(person).map(({ subject }) => subject);
  const litter = { vehicle_id: org.vehicles[1].id, description: 'Chewing gum on a seat' };
  for (let count = 0; count < 15; count++) await reportCase(org, litter, org.admin);
  const [driver, nextDriver, handler, manager] = await Promise.all([
    openAs(org.reporter),
    openAs(org.otherReporter),
    openAs(org.handler),
    openAs(org.manager, 'overview'),
  ]);
  await expect(button(manager, 'Off the road: 0')).toBeVisible();
  await expect(rows(handler).first()).toContainText('Chewing gum');

  await test.step('the driver has no signal, and is told to ring the depot', async () => {
    await check(driver, 'ABC-123');
    await expect(vehicleState(driver)).toContainText('No stop reported');
    await driver.context().setOffline(true);
    await button(driver, 'Report case').click();
    await button(driver, /^Vehicle:/).click();
    await expect(driver.getByRole('dialog')).toContainText('Stops as of');
    await button(driver.getByRole('dialog'), /^ABC-123/).click();
    await radio(driver, 'Fault').click();
    await button(driver, 'Next').click();
    await radio(driver, 'No').click();
    await field(driver, 'Description').fill('The brake pedal is soft');
    await button(driver, 'Next').click();
    await button(driver, 'Submit').click();
    await expect(drafts(driver)).toContainText(/nobody has been told yet.*Ring the depot/i);
    await expect(vehicleState(driver)).toContainText(/Do not drive.*has not been sent/);
    await driver.context().setOffline(false);
    await expect(rows(driver)).toHaveText([/^#16 · ABC-123.*Do not drive · since .*Next/], {
      timeout: 15_000,
    });
  });

  await test.step('the next driver is warned, and learns nothing of the case', async () => {
    await button(nextDriver, 'Report case').click();
    await button(nextDriver, /^Vehicle:/).click();
    await button(nextDriver, /^ABC-123 .*Do not drive · since/).click();
    await expect(shown(nextDriver, /^Do not drive · since/)).toHaveCount(1);
    await button(nextDriver, 'Back').click();
    await check(nextDriver, 'ABC-123');
    await expect(vehicleState(nextDriver)).toContainText(/ABC-123.*Do not drive.*Off the road since/);
    await expect(nextDriver.getByText(/brake pedal|#16|Rita/)).toHaveCount(0);
    await expectAccessible(nextDriver);
  });

  await test.step('the staff are told on screen and by mail, and the case is first', async () => {
    await work();
    for (const page of [handler, manager]) {
      await expect(page.getByTestId('alert-arrival')).toContainText('#16 · ABC-123');
    }
    expect([org.handler, org.manager, org.otherReporter].map(subjects)).toEqual([
      ['#16 · ABC-123: Taken off the road'],
      ['#16 · ABC-123: Taken off the road'],
      [],
    ]);
    await expect(button(handler, '1 vehicle off the road')).toBeVisible();
    await expect(rows(handler).first()).toContainText('#16 · ABC-123');
    await button(manager, 'Off the road: 1').click();
    await button(manager.getByTestId('off-road-rows'), /^ABC-123/).click();
    await expect(vehicleState(manager)).toContainText('Do not drive');
    await expect(rows(manager)).toHaveText([/#16/]);
    await expect(button(manager, 'Cases reported: 1')).toBeVisible();
  });

  await test.step("the driver's comment shows on the handler's list", async () => {
    await button(handler, 'Alerts, 1 unread').click();
    await button(handler, 'Mark all read').click();
    await button(handler, 'Back').click();
    await expect(handler.getByRole('img', { name: 'Unread' }).filter({ visible: true })).toHaveCount(0);
    await rows(driver).click();
    await button(driver, 'Comment').click();
    await field(driver, 'Your comment').fill('Do not drive it');
    await button(driver, 'Send comment').click();
    await expect(timeline(driver)).toHaveCount(2);
    await work();
    await expect(rows(handler).first().getByRole('img', { name: 'Unread' })).toBeVisible();
  });

  await test.step("the handler follows the mail's link, repairs the bus and is asked about the stop", async () => {
    await handler.goto(/http\S+/.exec(server.smtp.to(org.handler)[0].text)[0]);
    await expect(vehicleState(handler)).toContainText('This case stops it.');
    await chooseFromMore(handler, 'Take');
    await expect(summary(handler)).toContainText('Assigned');
    await chooseFromMore(handler, 'Resolve');
    await field(handler, 'Resolution note').fill('Brakes bled and tested');
    await button(handler, 'Resolve case').click();
    await expect(shown(handler, 'Choose what happens to the vehicle.')).toBeVisible();
    await radio(handler, /^Lift the stop/).click();
    await button(handler, 'Resolve case').click();
    await expect(timeline(handler).first()).toContainText(/Rita Reporter.*Stopped the vehicle/);
    await expect(timeline(handler).last()).toContainText(
      /Hanna Handler.*Lifted this case’s stop.*Brakes bled/,
    );
  });

  await test.step('everyone sees that it is back', async () => {
    await expect(vehicleState(driver)).toContainText('Back in service');
    for (const page of [nextDriver, manager])
      await expect(vehicleState(page)).toContainText('No stop reported');
    await work();
    expect(subjects(org.reporter)).toEqual(['#16 · ABC-123: Repaired']);
  });
});

test('with the stream blocked a stop still shows, without reading the fleet, and offline it shows its age', async ({
  org,
  openAs,
  clock,
}) => {
  const page = await openAs(org.otherReporter);
  await page.route('**/cases/stream', (route) => route.abort());
  await page.reload();
  await check(page, 'ABC-123');
  await expect(vehicleState(page)).toHaveText(/No stop reported(?!.*As of)/);
  const asked = [];
  page.on('request', (request) => request.url().includes('/vehicles') && asked.push(request.url()));

  const stopped = await reportCase(org, { drivable: false });
  await expect(vehicleState(page)).toContainText('Do not drive', { timeout: 10_000 });
  expect(asked.map((url) => url.includes('off_road=true'))).toEqual(asked.map(() => true));
  expect(asked).not.toEqual([]);

  await page.context().setOffline(true);
  await expect(vehicleState(page)).toContainText(/Do not drive.*As of/, { timeout: 10_000 });
  await check(page, 'DEF-456');
  await expect(vehicleState(page)).toContainText(/No stop reported.*As of .*\(just now\)/);

  clock.advance(HOUR);
  await act(org.handler, stopped, 'correct', {
    vehicle_id: org.vehicles[1].id,
    text: 'It was the other bus',
  });
  await page.context().setOffline(false);
  await expect(vehicleState(page)).toHaveText(/Do not drive(?!.*As of)/, { timeout: 10_000 });
});
