import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { useLastPress } from '@/lib/common/double-tap';
import { APP_URL, forgetEntryAddress } from '@/lib/device/addresses';
import { useConnection } from '@/store/api/connection';
import { chooseLanguage } from '@/store/common/preferences';
import { queryClient } from '@/store/query/query-client';
import { beginSession, endSession } from '@/store/session';
import { useSignIn } from '@/store/session/sign-in';
import { links } from './device/linking';
import type { SignedIn } from './server';

afterEach(async () => {
  await cleanupAsync();
  endSession({ lost: false });
  chooseLanguage('en');
  useSignIn.setState(useSignIn.getInitialState());
  useConnection.setState(useConnection.getInitialState());
});

/** Starts the whole app with this session on the phone, and waits for its first screen. */
export async function openAs({ token }: SignedIn, address?: string): Promise<void> {
  await cleanupAsync();
  beginSession(token);
  await restartApp(address);
}

/** Starts the app with nothing but what is in the phone's storage. */
export async function restartApp(address?: string): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  links.openedAt = null;
  forgetEntryAddress();
  if (address !== undefined) links.openedAt = APP_URL + address;
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Presses a control once it is there and enabled, as if too long after the last press to be a double tap. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  useLastPress.setState({ recent: false });
  fireEvent.press(control);
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
