import { screen, waitFor } from '@testing-library/react-native';
import {
  apiOf,
  makeOrganisation,
  network,
  openAs,
  press,
  reportCase,
  restartApp,
  runWorker,
} from '../support';

test('an alert that arrives opens its case, which reads it', async () => {
  const org = await makeOrganisation();
  await openAs(org.handler);
  await press('Alerts');
  await screen.findByText('No alerts');
  await press('Back');
  await reportCase(org, { drivable: false });
  await runWorker();
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  await press(/Taken off the road/);

  await screen.findByRole('heading', { name: 'Case #1' });
  await waitFor(async () => expect((await apiOf(org.handler).alerts.list()).unread).toBe(0));
});

test('offline, the list is the saved one, and Mark all read says that it failed', async () => {
  const org = await makeOrganisation();
  await reportCase(org, { drivable: false });
  await runWorker();
  await openAs(org.handler, 'alerts');
  await screen.findByText('Taken off the road');
  await screen.findByText('1 unread');
  network.goOffline();
  await restartApp('alerts');
  await press('Mark all read');

  expect(await screen.findByText(/^The server cannot be reached. Check/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
});

test('Profile says so when the server sends no mail', async () => {
  await openAs((await makeOrganisation()).reporter, 'profile');
  expect(await screen.findByText(/^This server sends no mail/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Off' })).toBeNull();
});
