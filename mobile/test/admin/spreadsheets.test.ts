import { caseTitle, makeAndModel } from '@/lib/vehicles/name';
import { pickSpreadsheet } from '@/lib/spreadsheets/pick-file';
import { shareWorkbook } from '@/lib/spreadsheets/share-workbook';
import { clearCachedFiles } from '@/lib/storage/cached-files';
import { matchesSearch, WORKBOOK_TYPE } from '@vehicle-cases/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a workbook is shared from a file, which a second export replaces and sign-out removes', async () => {
  await shareWorkbook(new Uint8Array([1, 2, 3]).buffer, 'cases');
  await shareWorkbook(new Uint8Array([4]).buffer, 'cases');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType: WORKBOOK_TYPE, dialogTitle: 'cases.xlsx' });
  expect([...(await new File(uri).bytes())]).toEqual([4]);
  clearCachedFiles();
  expect(new File(uri).exists).toBe(false);
});

test('a picked file is read from the picker’s copy, which sign-out removes', async () => {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create();
  const copy = new File(folder, 'copy.csv');
  copy.write('Regnr');
  const asset = { name: 'fordon.csv', uri: copy.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  const picked = await pickSpreadsheet();
  expect([picked?.name, await picked?.content.text()]).toEqual(['fordon.csv', 'Regnr']);
  clearCachedFiles();
  expect(copy.exists).toBe(false);

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeNull();
});

test.each([null, '007123', 'Bus 12', '#4-B'])(
  'a case’s title finds it, with the fleet number %s',
  (fleet_number) => {
    const row = { number: 12, registration: 'ÅB-123', fleet_number, description: 'The brakes squeal' };
    expect(caseTitle(row)).toContain(fleet_number ?? 'ÅB-123');
    expect(matchesSearch(row, caseTitle(row))).toBe(true);
    expect(
      matchesSearch({ ...row, number: 99, fleet_number: null, registration: 'ÅB-999' }, caseTitle(row)),
    ).toBe(false);
  },
);

test('a missing make leaves no stray space', () => {
  expect(makeAndModel({ make: '', model: 'FH16' })).toBe('FH16');
});
