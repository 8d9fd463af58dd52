import { expect, expectAccessible, test } from './support';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the stand-in for Google says what it is and fits a small phone, in ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const name = 'Nils <b>Sample</b> & Sons';
    server.accounts.splice(0, Infinity, {
      subject: 'nils',
      name,
      email: 'nils@example.com',
      note: 'New',
      inviteCode: 'K7M2QX',
    });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 640 });
    await page.goto('');
    await page.getByRole('button', { name: 'Continue with Google' }).click();

    await expect(page.getByText('This is a stand-in for Google.')).toBeVisible();
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('K7M2QX')).toBeVisible();
    await expectAccessible(page);
  });
}
