// First, since it mocks the device modules that the app's files load.
import '../report/devices';
import { screen, waitFor } from '@testing-library/react-native';
import { followReleases } from '@/lib/device/releases';
import { hideSnackbar } from '@/store/common/snackbar';
import { beginReport, expectFiled, pickPhoto, submit } from '../report/driver';
import { makeOrganisation, openAs, press, reportCase } from '../support';

jest.mock('@/lib/device/releases', () => ({ followReleases: jest.fn(() => () => {}), lookForRelease() {} }));
beforeEach(() => jest.mocked(followReleases).mockClear());

/** The app begins to watch for releases a second or more after it opens. */
async function openWatching(...args: Parameters<typeof openAs>): Promise<void> {
  await openAs(...args);
  await waitFor(() => expect(followReleases).toHaveBeenCalled());
}

/** What a browser is told when it has a new release. A snackbar would hold the reload too, so it goes first. */
function canReload(): boolean | undefined {
  hideSnackbar();
  return jest.mocked(followReleases).mock.lastCall?.[0]();
}

/** Keeps the requests to such an address from the server, until `resume`. */
function stall(address: RegExp) {
  let resume, onReached;
  const resumed = new Promise((resolve) => (resume = resolve));
  const reached = new Promise((resolve) => (onReached = resolve));
  const send = fetch;
  globalThis.fetch = async (url, request) => {
    if (address.test(String(url))) await Promise.all([onReached(), resumed]);
    return send(url, request);
  };
  return { reached, resume };
}

async function goBackHome(): Promise<void> {
  while (!screen.queryByRole('tab', { name: 'Home' })) await press('Back');
}

test("a new release waits while a report's photo is being sent", async () => {
  const { reporter } = await makeOrganisation();
  await openWatching(reporter);
  await waitFor(() => expect(canReload()).toBe(true));
  const upload = stall(/\/photos$/);
  await beginReport();
  await pickPhoto();
  await submit();
  await upload.reached;
  await screen.findByTestId('case-summary');
  await goBackHome();
  expect(canReload()).toBe(false);

  upload.resume();
  await expectFiled(reporter, [{ photo_count: 1 }]);
  await waitFor(() => expect(canReload()).toBe(true));
});

test('it waits for a work photo, also when its form has been left', async () => {
  const org = await makeOrganisation();
  const { id } = await reportCase(org);
  await openWatching(org.handler, `cases/${id}/photo`);
  const upload = stall(/\/photos$/);
  await pickPhoto();
  await press('Add to the case');
  await upload.reached;
  await goBackHome();
  expect(canReload()).toBe(false);

  upload.resume();
  await expectFiled(org.handler, [{ photo_count: 1 }]);
  await waitFor(() => expect(canReload()).toBe(true));
});

test('it waits for a selection, and for a run over many cases that has been left to go on', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  await reportCase(org);
  await openWatching(org.handler, 'cases');
  await waitFor(() => expect(canReload()).toBe(true));
  await press('Select cases');
  await press('Select all');
  await screen.findByText('2 selected');
  expect(canReload()).toBe(false);

  const run = stall(/\/actions$/);
  await press('Rate');
  await press(/^Low/, 'radio');
  await press('Rate 2 cases');
  await run.reached;
  await goBackHome();
  expect(canReload()).toBe(false);

  run.resume();
  await expectFiled(org.handler, [{ severity: 'low' }, { severity: 'low' }]);
  await waitFor(() => expect(canReload()).toBe(true));
});
