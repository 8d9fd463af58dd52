import './devices';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { newId } from '@/lib/common/ids';
import { apiFor } from '@/store/api';
import { signOut } from '@/store/session/account';
import { makeOrganisation, openAs, press, reportCase } from '../support';
import { beginReport, pickPhoto, submit } from './driver';
import { cachedImage, JPEG_BASE64 } from './manipulator';

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const printed = new File(Paths.cache, `${newId()}.pdf`);
    printed.write(`%PDF ${options?.html}`);
    return { uri: printed.uri, numberOfPages: 1 };
  });
});

test('acceptance check 11: the share sheet receives the printed PDF, also a second time', async () => {
  const org = await makeOrganisation();
  const { id } = await reportCase(org, { description: 'Tread <2 mm & "worn" <b>badly</b>' });
  await apiFor(org.reporter.token).photos.upload(id, newId(), new File(cachedImage()));
  const { cases } = apiFor(org.handler.token);
  const { updated_at } = await cases.get(id);
  const closed = await cases.act(id, {
    type: 'reject',
    expected_updated_at: updated_at,
    text: 'Within limits',
  });
  await openAs(org.reporter, `cases/${id}`);

  for (const times of [1, 2]) {
    await press('Export PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/case-1\.pdf$/);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
  const shared = await new File(uri).text();
  for (const part of [
    '%PDF',
    'Case #1',
    `data:image/jpeg;base64,${JPEG_BASE64}`,
    'Within limits',
    closed.fingerprint,
  ]) {
    expect(shared).toContain(part);
  }
  expect(shared).not.toContain('<b>badly');
});

test('a PDF says that a photo is still on the phone, not that there are none', async () => {
  const org = await makeOrganisation();
  const working = fetch;
  globalThis.fetch = (url, request) =>
    String(url).endsWith('/photos')
      ? Promise.reject(new Error('Network request failed'))
      : working(url, request);
  await openAs(org.reporter);
  await beginReport();
  await pickPhoto();
  await submit();
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const html = jest.mocked(printToFileAsync).mock.lastCall![0]?.html;
  expect(html).toContain('1 photo had not been sent');
  expect(html).not.toContain('No photos');
});

test('a shared PDF stays on the phone only until its member signs out', async () => {
  const org = await makeOrganisation();
  await openAs(org.reporter, `cases/${(await reportCase(org)).id}`);
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).exists).toBe(true);

  await signOut();
  expect(new File(uri).exists).toBe(false);
});

test('a PDF that cannot be printed says so, and nothing is shared', async () => {
  const org = await makeOrganisation();
  await openAs(org.reporter, `cases/${(await reportCase(org)).id}`);
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Printing failed'));
  await press('Export PDF');
  await screen.findByText('Something went wrong. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a PDF has the notes only if staff ask for them, and has corrections and work photos', async () => {
  const org = await makeOrganisation();
  const { id, updated_at } = await reportCase(org, { odometer_km: 301464 });
  const { cases, photos } = apiFor(org.handler.token);
  await cases.act(id, {
    type: 'correct',
    expected_updated_at: updated_at,
    odometer_km: 154754,
    text: 'Misread',
  });
  await cases.addNote(id, { text: 'Claim from the haulier' });
  await photos.upload(id, newId(), new File(cachedImage()), 'work');
  await openAs(org.handler, `cases/${id}`);

  const pages = [];
  for (const answer of ['Without notes', 'With notes']) {
    await press('More');
    await press('Export PDF');
    await press(answer);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(pages.length + 1));
    pages.push(jest.mocked(printToFileAsync).mock.lastCall![0]?.html);
  }
  expect(pages[0]).toMatch(/No photos.*Work photos \(1\).*301,464 km → 154,754 km.*added a work photo/s);
  expect(pages[0]).not.toMatch(/haulier|internal note/);
  expect(pages[1]).toMatch(/Contains internal notes.*added an internal note.*Claim from the haulier/s);
  expect(pages[1]).not.toContain(' UTC');
});
