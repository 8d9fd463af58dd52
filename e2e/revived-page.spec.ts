import { expect, reportCase, test } from './support';
import { button } from './support/locators';

// Playwright switches off the cache that lets Back revive a page. Users' browsers have it on.
test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, ignoreDefaultArgs: ['--disable-back-forward-cache'] }),
});

test('Back does not revive a member who has signed out on a later page', async ({ org, openAs }) => {
  const { description } = await reportCase(org);
  const page = await openAs(org.reporter);
  await expect(page.getByText(description)).toBeVisible();
  await page.evaluate(() => {
    document.body.dataset.page = 'first';
  });
  await page.goto('profile');
  // The server must not hear of it, or its 401 would put the first page right.
  await page.route('**/auth/sign-out', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();

  await page.evaluate(() => history.back());
  const shown = (): Promise<string> =>
    page.evaluate(() => `${document.body.dataset.page}: ${document.body.innerText}`).catch(() => '');
  await expect.poll(shown).toMatch(/^first: .*Continue with Google/s);
  expect(await shown()).not.toContain(description);
});
