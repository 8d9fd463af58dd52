import { basename } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readCase } from '../../../test-support/cases';
import phones from '../../../test-support/release-0.1.0/phones.json' with { type: 'json' };
import { release, startUpgradedServer } from '../../../test-support/release-0.1.0/server';
import { filedBy, Phone } from './phone';

const { drafts } = release;

test("0.1.0's drafts are read whole, and each reaches the upgraded server once, with its photos", async () => {
  const server = await startUpgradedServer();
  onTestFinished(server.close);
  const { reporter } = server.people;
  const phone = new Phone(server);
  phone.now = Date.parse(release.made_at);
  for (const [key, value] of Object.entries(phones.driver.stores.drafts)) phone.stored.set(key, value);
  for (const [path, bytes] of Object.entries(phones.driver.files)) {
    phone.files.set(basename(path), Buffer.from(bytes, 'base64'));
  }
  const stored = Object.values(drafts).map((id) =>
    JSON.parse(phone.stored.get(`draft.${reporter.id}.${id}`)!),
  );
  const earlier = await filedBy(server, reporter);

  const app = phone.launch(reporter);
  onTestFinished(app.kill);
  // Starting makes the drafts that waited for a connection or ran out of tries due at once.
  expect(app.view.drafts).toMatchObject(stored.map(({ due_at, ...draft }) => draft));
  await phone.wait();
  const left = (): string[] => app.view.drafts.map(({ client_id }) => client_id);
  expect(left()).toEqual([drafts['photo problems'], drafts.refused]);
  const filed = await filedBy(server, reporter);
  expect(filed).toHaveLength(earlier.length + 4);
  expect(Object.fromEntries(filed)).toMatchObject({
    [drafts.offline]: [20, 21],
    [drafts.sending]: [22],
    [drafts.retrying]: [23],
    [drafts.stopped]: [24],
    [drafts['answer lost']]: [25],
    [drafts['photos left']]: [26, 27],
    [drafts['photo problems']]: [],
  });
  const { body } = await reporter.call('GET', '/cases?q=(offline)');
  expect(await readCase(reporter, body.items[0])).toMatchObject(stored[0].payload);
});
