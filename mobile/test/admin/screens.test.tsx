import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { apiOf, makeOrganisation, openAs, press, type } from '../support';

test('every screen under Admin opens and shows what the server holds', async () => {
  const org = await makeOrganisation();
  const { code } = await apiOf(org.admin).invites.create({ role: 'handler' });
  await openAs(org.admin, 'admin');
  const shows = {
    Depots: '2 vehicles',
    Vehicles: 'ÅÄÖ-789',
    Categories: 'Bodywork',
    Members: 'Ada Admin (you)',
    Invites: code,
    'SLA hours': '7 d',
    Organisation: 'Time zone',
    'Admin log': `Ada Admin created the invite ${code}`,
  };
  for (const [link, text] of Object.entries(shows)) {
    await press(new RegExp(`^${link}`));
    expect(await screen.findByText(text)).toBeOnTheScreen();
    await press('Back');
  }
});

test('an edited vehicle shows in its list, and leaving a changed form is questioned', async () => {
  const org = await makeOrganisation();
  await openAs(org.admin, 'admin/vehicles');
  await press(/^ABC-123/);
  await type('Registration', 'xy 987');
  await press('Back');
  await press('Keep editing');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^XY-987/ })).toBeOnTheScreen();
  expect(screen.queryByText('ABC-123')).toBeNull();
});

test('a form opened by its address returns to its list, and that to Admin', async () => {
  const org = await makeOrganisation();
  await openAs(org.admin, 'admin/depots/new');
  await type('Name', 'Harbour');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Harbour/ })).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Admin' })).toBeOnTheScreen();
});

test('the last admin is told why they cannot be deactivated', async () => {
  const org = await makeOrganisation();
  await openAs(org.admin, `admin/members/${org.admin.id}`);

  expect(await screen.findByText(/^An organisation needs one active admin/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
});

test('a new member’s code goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const org = await makeOrganisation();
  await openAs(org.admin, 'admin/members');
  await press('Add member');
  await press('Create code');
  await press('Share code');

  const [invite] = (await apiOf(org.admin).invites.list()).items;
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`code ${invite?.code}`) }),
  );
});
