import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiOf, press, type, type Person } from '../support';
import { gallery } from './devices';
import { cachedImage } from './manipulator';

export const DESCRIPTION = 'The left mirror is hanging loose';

/** From Home to the second step, with damage to ABC-123 and the required fields filled in. */
export async function beginReport(): Promise<void> {
  await press('Report case');
  await press(/^Vehicle:/);
  fireEvent.press(await screen.findByText('ABC-123'));
  await press('Damage', 'radio');
  await press('Next');
  await press('Yes', 'radio');
  await type('Description', DESCRIPTION);
}

export async function pickPhoto(): Promise<void> {
  gallery.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: cachedImage() }] });
  await press('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

export async function submit(): Promise<void> {
  await press('Next');
  await press('Submit');
}

/** Waits until the server has exactly these cases for the person. */
export async function expectFiled(person: Person, cases: object[]): Promise<void> {
  await waitFor(async () => expect((await apiOf(person).cases.list()).items).toMatchObject(cases), {
    interval: 200,
  });
}
