// First, since it mocks the device modules that the app's files load.
import { BLOCKED, gallery, GRANTED, location } from './devices';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { draftStorage } from '@/lib/storage/stores';
import { apiOf, makeOrganisation, openAs, press, restartApp, type, type TestOrganisation } from '../support';
import { Camera } from './camera';
import { beginReport, DESCRIPTION, expectFiled, pickPhoto, submit } from './driver';
import { cachedImage } from './manipulator';

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation();
  await openAs(org.reporter);
});

test('a report with a camera photo, a gallery photo and a position opens as a case', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 57.7089, longitude: 11.9746 } });
  await beginReport();
  await press('No', 'radio');
  await screen.findByText('Your safety comes first');
  await press('Use my GPS position');
  await pickPhoto();
  expect(gallery.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 6 }),
  );

  await press('Camera');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  fireEvent(screen.getByTestId('preview'), 'cameraReady');
  await press('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  expect(screen.queryByTestId('preview')).toBeNull();
  await submit();

  await screen.findByRole('heading', { name: /#1\b/ });
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await expectFiled(org.reporter, [{ drivable: false, lat: 57.7089, lng: 11.9746, photo_count: 2 }]);
});

test('Next puts each problem under its field, and a decimal odometer is never read as a whole number', async () => {
  await beginReport();
  await type('Description', 'Too short');
  await type(/^Odometer/, '1234,5');
  await press('Next');
  await screen.findByText('Describe it in 10 to 2,000 characters.');
  await screen.findByText('Give whole kilometres, such as 123456.');

  await type('Description', DESCRIPTION);
  await type(/^Odometer/, '123.456');
  await submit();
  await expectFiled(org.reporter, [{ odometer_km: 123456 }]);
});

test('a blocked camera and location explain themselves, and the camera is asked again after the settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(BLOCKED);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await beginReport();
  await press('Use my GPS position');
  await screen.findByText(/Type the place instead/);
  await press('Camera');
  await screen.findByText(/Choose from the gallery instead/);

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await screen.findByTestId('preview');
});

test('when the app is ended behind the gallery, the form comes back with what was picked', async () => {
  await beginReport();
  gallery.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: cachedImage() }] });
  await restartApp();
  await press('Continue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  await screen.findByRole('button', { name: 'Remove photo 1' });
});

test('Next waits for photos that the gallery has yet to hand over', async () => {
  await beginReport();
  let handOver = (_picked: object): void => undefined;
  gallery.launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (handOver = resolve)));
  await press('Gallery');
  await screen.findByLabelText('Preparing photo');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  handOver({ assets: [{ uri: cachedImage() }] });
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await submit();
  await expectFiled(org.reporter, [{ photo_count: 1 }]);
});

test('a report that cannot be stored is not sent, and stays in the form', async () => {
  await beginReport();
  const full = jest.spyOn(draftStorage, 'setItem').mockImplementation(() => {
    throw new Error('No space left');
  });
  await submit();
  await screen.findByText(/could not be saved on this device/);
  await expectFiled(org.reporter, []);

  full.mockRestore();
  await press('Submit');
  await expectFiled(org.reporter, [{ description: DESCRIPTION }]);
});

test('deactivated vehicles and categories are not offered, and many categories go in the picker', async () => {
  const admin = apiOf(org.admin);
  await admin.vehicles.change(org.vehicles[1].id, { active: false });
  await admin.categories.change(org.categories.other.id, { active: false });
  for (let n = 0; n < 8; n++) await admin.categories.create({ kind: 'fault', name: `Fault ${n}` });
  await openAs(org.reporter, 'report');
  await press('Fault', 'radio');
  await screen.findByLabelText(/^Category/);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await press(/^Vehicle:/);
  await screen.findByText('ABC-123');
  expect(screen.queryByText('DEF-456')).toBeNull();
});
