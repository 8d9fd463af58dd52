import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { makeOrganisation, openAs, press, reportCase, type } from '../support';

function hold(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

const heading = (name: string) => screen.queryByRole('heading', { name });

test('a tablet shows a case beside its list when it is turned, and keeps a form through the turn', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  hold(820, 1180);
  await openAs(org.admin, 'cases');
  await press(/#1 · ABC-123/);
  await screen.findByRole('heading', { name: 'Case #1' });
  expect(heading('Cases')).toBeNull();
  expect(screen.queryByRole('tab', { name: 'History' })).toBeNull();

  act(() => hold(1180, 820));
  expect(heading('Cases')).toBeOnTheScreen();
  expect(heading('Case #1')).toBeOnTheScreen();
  await press('History', 'tab');
  await screen.findByRole('heading', { name: 'History' });
  expect(heading('Case #1')).toBeNull();

  await openAs(org.admin, 'admin/depots/new');
  await type('Name', 'Harbour');
  await screen.findByDisplayValue('Harbour');
  act(() => hold(820, 1180));
  expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
});
