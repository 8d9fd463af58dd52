// First, since it mocks the device modules that the app's files load.
import { BLOCKED, GRANTED, location } from './devices';
import { MAX_PHOTO_BYTES } from '@vehicle-cases/domain';
import { newId } from '@/lib/common/ids';
import { File, Paths } from 'expo-file-system';
import { readDraftFile } from '@/lib/photos/draft-files';
import { keepPhoto } from '@/lib/photos/keep-photo';
import { blankForm } from '@/lib/report/blank-form';
import { draftOf, stepProblems, type ReportForm } from '@/lib/report/form';
import { locate } from '@/lib/report/locate';
import { endSession } from '@/store/session';
import { cachedImage, encoder } from './manipulator';

describe('keeping a photo', () => {
  test('it is resized by its long side, and its quality lowered until it fits', async () => {
    encoder.lengths = [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES];
    const { file } = await keepPhoto(cachedImage({ width: 3072, height: 4096 }));
    expect(encoder.saved).toEqual(
      [0.8, 0.6].map((compress) => ({ width: 1536, height: 2048, format: 'jpeg', compress })),
    );
    expect((await readDraftFile(file))?.size).toBe(MAX_PHOTO_BYTES);
    expect(encoder.unreleased).toBe(0);
  });

  test('a small one is encoded anew, and not enlarged', async () => {
    await keepPhoto(cachedImage({ width: 640, height: 480 }));
    expect(encoder.saved).toMatchObject([{ width: 640, height: 480, format: 'jpeg' }]);
  });

  test('the original, with its tags, is removed at once, and any that is left over at sign-out', async () => {
    const original = cachedImage();
    await keepPhoto(original);
    expect(new File(original).exists).toBe(false);

    const leftOver = ['Camera', 'ImagePicker'].map((folder) => new File(Paths.cache, folder, 'photo.jpg'));
    for (const file of leftOver) file.create({ intermediates: true });
    endSession({ lost: false });
    expect(leftOver.map(({ exists }) => exists)).toEqual([false, false]);
  });

  test('one that cannot be read fails alone', async () => {
    const outcomes = await Promise.allSettled([
      keepPhoto('file:///mock/cache/gone.heic'),
      keepPhoto(cachedImage()),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(encoder.unreleased).toBe(0);
  });
});

describe('finding the position', () => {
  beforeEach(() => {
    location.hasServicesEnabledAsync.mockResolvedValue(true);
    location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    location.getLastKnownPositionAsync.mockResolvedValue(null);
  });
  afterEach(() => jest.useRealTimers());

  test('a fix that never comes gives way to a recent one after 10 s', async () => {
    jest.useFakeTimers();
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    location.getLastKnownPositionAsync.mockResolvedValue({
      coords: { latitude: 57.70891234, longitude: 12 },
    });
    const found = locate();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await found).toEqual({ position: { lat: 57.708912, lng: 12 } });
    expect(location.getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 120_000 });
  });

  test.each([
    [100, { position: { lat: 57.7, lng: 12 } }],
    [101, { problem: 'approximate' }],
    [2000, { problem: 'approximate' }],
  ])('a fix good to %i m gives %j', async (accuracy, expected) => {
    location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 57.7, longitude: 12, accuracy },
    });
    expect(await locate()).toEqual(expected);
  });

  test('a failed fix, a blocked permission and location switched off are told apart', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
    expect(await locate()).toEqual({ problem: 'no_fix' });
    location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await locate()).toEqual({ problem: 'blocked' });
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await locate()).toEqual({ problem: 'off' });
  });
});

describe('the odometer as typed', () => {
  const filledIn = (odometer: string): ReportForm => ({
    ...blankForm(newId()),
    step: 'details',
    vehicle: { id: newId(), registration: 'ABC-123', make: 'Volvo', model: 'FH16' },
    kind: 'fault',
    category: { id: newId(), kind: 'fault', name: 'Brakes' },
    drivable: true,
    description: 'The brakes squeal',
    odometer,
  });

  test.each(['123 456', '123,456', '123.456', '123456 km'])('"%s" is sent as 123456', (typed) => {
    expect(draftOf(filledIn(typed), new Date())?.payload.odometer_km).toBe(123456);
  });

  test('"1234,5" asks for whole kilometres, and makes no draft', () => {
    expect(stepProblems(filledIn('1234,5'))).toEqual({ odometer: 'odometer_whole' });
    expect(draftOf(filledIn('1234,5'), new Date())).toBeNull();
  });
});
