import { expect, reportCase, test } from './support';
import { button } from './support/locators';

// Playwright switches off the cache that lets Back revive a page. Users' browsers have it on.
test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, ignoreDefaultArgs: ['--disable-back-forward-cache'] }),
});

test('Back does not revive a member who has signed out on a later page', async ({ org, openAs }) => {
  const { description } = await reportCase(org);
  // Chromium may drop the page from that cache, and Back then loads it afresh. Only that is tried again.
  let revived = false;
  for (let attempt = 0; attempt < 5 && !revived; attempt++) {
    revived = await signOutAndGoBack(await openAs(org.reporter), description);
  }
  expect(revived).toBe(true);
});

/** Expects the Sign-in screen, and says whether it is on the revived page. */
async function signOutAndGoBack(page, description) {
  await expect(page.getByText(description)).toBeVisible();
  await page.evaluate(() => {
    document.body.dataset.page = 'first';
  });
  await page.goto('profile');
  await page.evaluate(() => {
    document.body.dataset.page = 'later';
  });
  // The server must not hear of it, or its 401 would put the first page right.
  await page.route('**/auth/sign-out', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();

  await page.evaluate(() => history.back());
  const shown = (): Promise<string> =>
    page.evaluate(() => `${document.body.dataset.page}: ${document.body.innerText}`).catch(() => '');
  await expect.poll(shown).toMatch(/^(first|undefined): .*Continue with Google/s);
  expect(await shown()).not.toContain(description);
  return (await shown()).startsWith('first:');
}
