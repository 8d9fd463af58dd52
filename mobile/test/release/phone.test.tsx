import '../report/devices';
import { screen, within } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';
import { readDraftFile } from '@/lib/photos/draft-files';
import release from '../../../test-support/release-0.1.0/index.json';
import phones from '../../../test-support/release-0.1.0/phones.json';
import { network, press, restartApp } from '../support';
import { keychain } from '../support/device/secure-store';

const SAVED_CASE = `cases/${release.cases.downgraded}`;

/** Starts today's app, with no connection, on what 0.1.0 left on a phone. */
async function startOn(phone: (typeof phones)[keyof typeof phones]): Promise<void> {
  network.goOffline();
  for (const [name, secret] of Object.entries(phone.keychain)) keychain.secrets.set(name, secret);
  for (const [id, values] of Object.entries(phone.stores)) {
    for (const [key, value] of Object.entries<string>(values)) createMMKV({ id }).set(key, value);
  }
  for (const [path, base64] of Object.entries<string>(phone.files)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
  }
  await restartApp();
}

async function expectSavedCase(): Promise<void> {
  await restartApp(SAVED_CASE);
  await screen.findByText('Stenskott i vindrutan, cirka 2 cm');
  await screen.findByText('Glass is on order');
}

test("a driver's phone keeps its session, drafts, photos, half-filled form and saved lists", async () => {
  await startOn(phones.driver);
  const cards = await screen.findAllByTestId('draft');
  const descriptions = cards.flatMap((card) => within(card).queryAllByText(/^Spegeln/));
  expect(descriptions.map(({ props }) => props.children)).toEqual(
    Object.keys(release.drafts).map((name) => `Spegeln är sprucken (${name})`),
  );
  await screen.findByText('This does not exist in your organisation.');
  await screen.findByRole('button', { name: /#10 · ÅÄÖ-789/ });
  for (const path of Object.keys(phones.driver.files)) {
    expect(await readDraftFile(path.replace('draft-photos/', ''))).not.toBeNull();
  }

  await press('Continue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Bucklan på höger dörr är ');
  expect(screen.getByLabelText(/^Odometer/)).toHaveDisplayValue('48 2');
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Back');
  await screen.findByRole('radio', { name: 'Glass and mirrors' });
  await press(/^Vehicle: ÅÄÖ-789/);
  await screen.findByText('GHI-112');

  await expectSavedCase();
});

test('a fleet saved by 0.1.0 does not read as free of stops', async () => {
  await startOn(phones.driver);
  await press('Check another');
  await press(/^GHI-112/);
  expect(await screen.findByTestId('vehicle-state')).toHaveTextContent(
    /GHI-112.*Not known whether it is stopped/,
  );
  expect(screen.queryByText(/No stop reported|Back in service/)).toBeNull();
});

test("a handler's phone keeps its queue, its saved case and an unsent comment", async () => {
  await startOn(phones.handler);
  expect(await screen.findAllByTestId('case-row')).toHaveLength(3);
  await expectSavedCase();
  await restartApp(`${SAVED_CASE}/comment`);
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue(
    'Halvskriven kommentar, ännu inte skickad',
  );
});
