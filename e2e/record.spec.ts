import { checkpointText } from '@vehicle-cases/domain';
import { rebuildLedger, rewriteCase } from '../test-support/owner';
import { act, expect, reportCase, test } from './support';
import { button, field, shown } from './support/locators';

test('a device that has seen the record notices a rewrite of all of it, also after a sign-out', async ({
  server,
  org,
  apiOf,
  openAs,
  signIn,
}) => {
  const subject = await act(org.handler, await reportCase(org), 'comment', { text: 'Drive on for now' });
  await server.app.worker.runUntilIdle('entries');
  const checkpoint = checkpointText(await apiOf(org.manager).ledger.checkpoint());

  const page = await openAs(org.manager, `cases/${subject.id}`);
  await button(page, 'Check record').click();
  await expect(shown(page, /The record is sound: .* what this device has seen/)).toBeVisible();
  await field(page, 'Fingerprint or checkpoint').fill(subject.fingerprint.slice(1));
  await button(page, 'Compare').click();
  await expect(shown(page, /^Type all of it/)).toBeVisible();
  await field(page, 'Fingerprint or checkpoint').fill(checkpoint);
  await button(page, 'Compare').click();
  await expect(shown(page, /the checkpoint matches it up to event 2 of 2/)).toBeVisible();

  await page.goto('profile');
  await button(page, 'Sign out').click();
  await rewriteCase(server, subject.id, (events) => (events[1]!.text = 'Stop at once'));
  await rebuildLedger(server, org.id);
  await signIn(page, org.manager);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(shown(page, 'The history has changed')).toBeVisible();
  await expect(shown(page, checkpoint)).toBeVisible();
  await page.goto(`check-record/${subject.id}`);
  await expect(shown(page, /not what this device saw before/)).toBeVisible();

  await page.goto('overview');
  await button(page, 'Accept the new history').click();
  await button(page.getByRole('dialog'), 'Accept').click();
  await expect(shown(page, 'The history has changed')).toBeHidden();
  await page.goto(`check-record/${subject.id}`);
  await expect(shown(page, /The record is sound/)).toBeVisible();
});
