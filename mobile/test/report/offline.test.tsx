import './devices';
import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import {
  apiOf,
  makeOrganisation,
  network,
  openAs,
  press,
  restartApp,
  signInAgain,
  type,
  type TestOrganisation,
} from '../support';
import { beginReport, DESCRIPTION, expectFiled, pickPhoto, submit } from './driver';

const WEEK_MS = 7 * 24 * 60 * 60_000;

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation();
  await openAs(org.reporter, 'report');
  await screen.findByRole('button', { name: /^Vehicle:/ });
  network.goOffline();
});
afterEach(() => jest.restoreAllMocks());

async function reportOffline(): Promise<void> {
  await restartApp();
  await beginReport();
  await pickPhoto();
  await submit();
  await screen.findByText('Waiting for a connection');
}

test('started offline after seven days, the app takes a report and sends it on reconnecting', async () => {
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + WEEK_MS);
  await reportOffline();
  await expectFiled(org.reporter, []);

  network.goOnline();
  await expectFiled(org.reporter, [{ registration: 'ABC-123', description: DESCRIPTION, photo_count: 1 }]);
});

test('a draft that has never left the phone is changed, and then sent with its photo', async () => {
  await reportOffline();
  await screen.findByText('Your report is saved on this device. It is not received yet.');
  await press('Edit');
  await press('Change details');
  await type('Description', 'It is the right mirror after all');
  await submit();
  await screen.findByText('Waiting for a connection');

  network.goOnline();
  await screen.findByText('Your report is received, as case 1.');
  await expectFiled(org.reporter, [{ description: 'It is the right mirror after all', photo_count: 1 }]);
});

test("a draft's photo is sent after an update has moved the document folder and emptied the cache", async () => {
  await reportOffline();
  const moved = new Directory('file:///mock/document-after-update');
  moved.create({ intermediates: true });
  for (const entry of Paths.document.list()) await entry.move(moved);
  for (const entry of Paths.cache.list()) entry.delete();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await restartApp();
  network.goOnline();
  await expectFiled(org.reporter, [{ photo_count: 1 }]);
});

test('sign-out warns of a draft, which the next driver neither sees nor sends, nor the unfinished form', async () => {
  await reportOffline();
  await beginReport();
  await restartApp('profile');
  await press('Sign out');
  await screen.findByText(/1 report/);
  await press('Sign out anyway');
  await screen.findByRole('button', { name: 'Continue with Google' });

  network.goOnline();
  await openAs(org.otherReporter);
  await screen.findByText('No cases yet — report one');
  expect(screen.queryByTestId('draft')).toBeNull();
  expect((await apiOf(org.handler).cases.list()).items).toEqual([]);

  await openAs(await signInAgain(org.reporter));
  await screen.findByText('Not submitted yet');
  await expectFiled(org.handler, [{ reporter_id: org.reporter.id, photo_count: 1 }]);
});
