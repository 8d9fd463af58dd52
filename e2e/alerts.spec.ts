import type { Locator, Page } from '@playwright/test';
import { makeOrganisation } from '../test-support/organisation';
import { makePerson } from '../test-support/person';
import { act, expect, expectAccessible, reportCase, test } from './support';
import { button, radio, rows, shown } from './support/locators';

test.use({ sendsMail: true });

const arrivals = (page: Page): Locator => page.getByTestId('alert-arrival');
const unreadMarks = (within: Locator): Locator => within.getByRole('img', { name: 'Unread' });

test('an urgent alert stays until dismissed, and the bell, rows and title count until it is read', async ({
  server,
  org,
  openAs,
}) => {
  const work = () => server.app.worker.runUntilIdle();
  const commented = await act(org.reporter, await reportCase(org), 'comment', { text: 'Any news?' });
  await work();
  const page = await openAs(org.handler, 'cases');
  await expect(page).toHaveTitle(/^\(1\) /);
  await expect(arrivals(page)).toHaveCount(0);

  await reportCase(org, { drivable: false, vehicle_id: org.vehicles[1].id });
  await reportCase(org, { drivable: false });
  await act(org.reporter, commented, 'comment', { text: 'It is getting worse' });
  await work();
  await expect(arrivals(page)).toHaveText([/2 new comments/, /Taken off the road#3 · ABC-123 · and 1 more/]);
  await expect(unreadMarks(rows(page))).toHaveCount(3);
  await expectAccessible(page);
  await expect(arrivals(page)).toHaveCount(1, { timeout: 20_000 });
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, 'Dismiss').dblclick();
  await button(arrivals(page), /#2 · DEF-456/).click();
  await expect(page).toHaveTitle(/^\(2\) Case #2/);
  await button(page, 'Back').click();
  await expect(arrivals(page)).toHaveCount(0);

  const otherDevice = await openAs(org.handler);
  await expect(button(otherDevice, 'Alerts, 2 unread')).toBeVisible();
  await button(page, 'Alerts, 2 unread').click();
  await expect(unreadMarks(page.getByTestId('alert-row'))).toHaveCount(2);
  await button(page, 'Mark all read').click();
  await expect(unreadMarks(page.getByTestId('alert-row'))).toHaveCount(0);
  await expect(page).toHaveTitle(/^Alerts/);
  await expect(button(otherDevice, 'Alerts')).toBeVisible();
  await page.getByTestId('alert-row').filter({ hasText: '2 new comments' }).click();
  await expect(page).toHaveTitle(/^Case #1/);
});

test("a mail's link opens its case through sign-in, also in a second organisation, and Profile governs mail", async ({
  server,
  org,
  page,
  signIn,
}) => {
  const { handler } = org;
  const second = await makeOrganisation(server, { name: 'Second Haulage' });
  const { user_id, email } = handler;
  const there = await makePerson(server, { org_id: second.id, role: 'handler', user_id, email });
  await handler.call('POST', '/auth/switch', { org_id: org.id });
  async function stopVehicle() {
    server.clock.advance(61_000);
    await reportCase(second, { drivable: false });
    await server.app.worker.runUntilIdle();
    return server.smtp.to(handler).map(({ subject }) => subject);
  }
  const settings = async () => (await there.call('GET', '/me')).body;

  expect(await stopVehicle()).toEqual(['#1 · ABC-123: Taken off the road']);
  await page.goto(/http\S+/.exec(server.smtp.to(handler)[0].text)[0]);
  await signIn(page, handler);
  await expect(page).toHaveTitle(/^Case #1/);
  await expect.poll(async () => (await there.call('GET', '/alerts')).body.unread).toBe(0);

  await page.goto('profile');
  await expect(shown(page, `Important alerts are also sent to ${email}.`)).toBeVisible();
  await radio(page, 'Svenska').click();
  await expect.poll(settings).toMatchObject({ language: 'sv' });
  expect((await stopVehicle()).slice(1)).toEqual(['#2 · ABC-123: Togs ur trafik']);
  await radio(page, 'Av').click();
  await expect(shown(page, 'Aviseringar visas bara i appen.')).toBeVisible();
  expect(await stopVehicle()).toHaveLength(2);
});
