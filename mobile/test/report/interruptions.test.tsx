// First, since it mocks the device modules that the app's files load.
import { gallery, GRANTED, location } from './devices';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { draftStorage } from '@/lib/storage/stores';
import { apiOf, makeOrganisation, openAs, press, restartApp, type, type TestOrganisation } from '../support';
import { beginReport, DESCRIPTION, expectFiled, pickPhoto, submit } from './driver';
import { cachedImage } from './manipulator';

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation();
  await openAs(org.reporter);
  await beginReport();
});

function deferred() {
  let resolve = (_value: object): void => undefined;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}

async function reviewWhileLocating(): Promise<(accuracy: number) => void> {
  const fix = deferred();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getCurrentPositionAsync.mockReturnValue(fix.promise);
  await press('Use my GPS position');
  await press('Next');
  await screen.findByText(/^Still finding your position/);
  await screen.findByRole('button', { name: 'Submit without GPS', disabled: false });
  return (accuracy) => fix.resolve({ coords: { latitude: 57.7, longitude: 12, accuracy } });
}

test('the review says that a slow fix is still to come, and then includes it', async () => {
  const arrive = await reviewWhileLocating();
  arrive(8);
  await press('Submit');
  await screen.findByText('Your report is received, as case 1.');
  await expectFiled(org.reporter, [{ lat: 57.7, lng: 12 }]);
});

test('the review says that a late fix was only approximate, and it is not stored', async () => {
  const arrive = await reviewWhileLocating();
  arrive(1500);
  await screen.findByText(/not accurate to 100 m.*Type the place/);
  await press('Submit');
  await expectFiled(org.reporter, [{ lat: null }]);
});

test('with storage full, the form and its card on Home say that it is not saved', async () => {
  const full = jest.spyOn(draftStorage, 'setItem').mockImplementation(() => {
    throw new Error('No space left');
  });
  await type('Description', 'Typed while the storage was full');
  await screen.findByText(/^Storage is full/);
  await press('Finish later');
  await waitFor(() => expect(screen.getByTestId('draft')).toHaveTextContent(/Storage is full/));

  full.mockRestore();
  await press('Continue');
  await type('Description', DESCRIPTION);
  await waitFor(() => expect(screen.queryByText(/^Storage is full/)).toBeNull());
});

test('a removed photo comes back with Undo, and one that stays removed leaves no file', async () => {
  await pickPhoto();
  const files = () => new Directory(Paths.document, 'draft-photos').list().length;
  const before = files();
  await press('Remove photo 1');
  await screen.findByText('0 of 6');
  await press('Undo');
  await press('Remove photo 1');
  expect(files()).toBe(before);
  await submit();
  await expectFiled(org.reporter, [{ photo_count: 0 }]);
  expect(files()).toBe(before - 1);
});

test('a vehicle and a category that were retired meanwhile must be chosen again', async () => {
  await press('Next');
  const admin = apiOf(org.admin);
  await admin.vehicles.change(org.vehicles[0].id, { active: false });
  await admin.categories.change(org.categories.damage.id, { active: false });
  await restartApp('report');
  await screen.findByText('ABC-123 is no longer in use. Choose the vehicle again.');
  await screen.findByText(/^The category .* is no longer in use/);
  await press('Next');
  expect(await screen.findAllByText('This is required.')).toHaveLength(2);

  await press('Fault', 'radio');
  await press(/^Vehicle:/);
  await press(/^DEF-456/);
  await press('Next');
  await submit();
  await expectFiled(org.reporter, [
    { registration: 'DEF-456', category_kind: 'fault', description: DESCRIPTION },
  ]);
});

test('Report case asks before it resumes a report, and the step names its vehicle', async () => {
  await press('Finish later');
  await press('Report case');
  await screen.findByText('You have an unfinished report');
  await press('Discard and start new');
  await screen.findByText(/^Step 1 of 3/);

  await restartApp();
  await beginReport();
  await screen.findByText(`ABC-123 · ${org.categories.damage.name}`);
});

test('when Android destroys the screen behind the gallery, the photo arrives and Next works', async () => {
  const unanswered = deferred();
  gallery.launchImageLibraryAsync.mockReturnValueOnce(unanswered.promise);
  await press('Gallery');
  jest.mocked(AppState.addEventListener).mockClear();
  await restartApp('report');
  gallery.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: cachedImage() }] });
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') listener('active');
  }
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await press('Gallery');
  await screen.findByText(/restart the app/);
  await submit();
  await expectFiled(org.reporter, [{ photo_count: 1 }]);
  unanswered.resolve({ assets: null });
});
