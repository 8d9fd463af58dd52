// First, since it mocks the device modules that the app's files load.
import { gallery } from '../report/devices';
import { screen, waitFor } from '@testing-library/react-native';
import { useReportForm } from '@/store/report/form';
import { cachedImage } from '../report/manipulator';
import { apiOf, makeOrganisation, openAs, press, reportCase, restartApp } from '../support';

/** Android ends the app behind the gallery, and has this result for it when it starts again. */
async function endedBehindGallery(result: () => object, reopensForm: boolean) {
  const org = await makeOrganisation();
  const { id } = await reportCase(org);
  await openAs(org.handler, `cases/${id}/photo`);
  gallery.launchImageLibraryAsync.mockResolvedValueOnce({ assets: null });
  await press('Gallery');
  gallery.getPendingResultAsync.mockResolvedValueOnce(result());
  await restartApp(reopensForm ? `cases/${id}/photo` : undefined);
  return () => apiOf(org.handler).cases.get(id);
}

test('a work photo that was picked while the app was ended waits on its case, and not on a report', async () => {
  const read = await endedBehindGallery(() => ({ assets: [{ uri: cachedImage() }] }), true);
  await screen.findByText(/^What you picked for case #1 is not sent yet/);
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Add to the case');
  await waitFor(async () => expect((await read()).photos).toMatchObject([{ kind: 'work' }]));
  await screen.findByTestId('case-summary');
  expect(useReportForm.getState().photos).toEqual([]);
});

test('one that the gallery could not hand over is said to be lost', async () => {
  await endedBehindGallery(() => ({ code: 'E_READ', message: 'Unreadable' }), false);
  await screen.findByText(/^Not all that you picked for case #1 could be kept/);
});
