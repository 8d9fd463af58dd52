import type { Page } from '@playwright/test';
import { expect, expectAccessible, reportCase, test } from './support';

const TABS = {
  reporter: ['Home', 'History', 'Profile'],
  handler: ['Home', 'Cases', 'History', 'Profile'],
  manager: ['Home', 'Cases', 'History', 'Overview', 'Profile'],
  admin: ['Home', 'Cases', 'History', 'Overview', 'Profile'],
};

const ADDRESSES = [
  { address: 'cases', heading: 'Cases', roles: ['handler', 'manager', 'admin'] },
  { address: 'overview', heading: 'Overview', roles: ['manager', 'admin'] },
  { address: 'statistics', heading: 'Statistics', roles: ['manager', 'admin'] },
  { address: 'admin/members', heading: 'Members', roles: ['admin'] },
];

async function expectTabs(page: Page, names: string[]): Promise<void> {
  const tabs = page.getByRole('navigation').getByRole('tab');
  await expect(tabs).toHaveText(names.map((name) => new RegExp(`${name}$`)));
}

for (const role of ['reporter', 'handler', 'manager', 'admin'] as const) {
  test(`the ${role} role has exactly its tabs, and no address opens another role’s screen`, async ({
    org,
    openAs,
  }) => {
    const page = await openAs(org[role]);
    await expectTabs(page, TABS[role]);

    for (const { address, heading, roles } of ADDRESSES) {
      await page.goto(address);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(
        roles.includes(role) ? heading : 'Not available',
      );
    }
  });
}

test('an unknown address says so, and leads Home', async ({ org, openAs }) => {
  const page = await openAs(org.reporter, 'no/such/screen');
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a change of role is followed without a restart, and what the old role saw goes', async ({
  org,
  openAs,
  apiOf,
}) => {
  const { description } = await reportCase(org);
  const page = await openAs(org.manager, 'cases');
  await expect(page.getByText(description)).toBeVisible();

  await apiOf(org.admin).members.change(org.manager.id, { role: 'reporter' });
  await expectTabs(page, TABS.reporter);
  await expect(page.getByText('No cases yet — report one')).toBeVisible();
  await expect(page.getByText(description)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify({ ...sessionStorage }))).not.toContain(description);
  await expect(page.getByText('Your role is now Reporter.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByText('Your role is now')).toHaveCount(0);

  await apiOf(org.admin).members.change(org.manager.id, { role: 'handler' });
  await expectTabs(page, TABS.handler);
});

test('an unsent comment outlasts a change of role', async ({ org, openAs, apiOf }) => {
  const { id } = await reportCase(org);
  const page = await openAs(org.handler, `cases/${id}/comment`);
  await page.getByRole('textbox').fill('The part is on order');
  await apiOf(org.admin).members.change(org.handler.id, { role: 'manager' });
  await expectTabs(page, TABS.manager);

  await page.goto(`cases/${id}/comment`);
  await expect(page.getByRole('textbox')).toHaveValue('The part is on order');
});

test('the keyboard reaches only the screen in view', async ({ org, openAs }) => {
  const page = await openAs(org.handler);
  await page.getByRole('tab', { name: 'Profile' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();

  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() => document.activeElement?.closest('[aria-hidden=true]') ?? null),
    ).toBeNull();
  }
});
