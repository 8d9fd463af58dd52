import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { upload } from '../../../test-support/upload';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { chain, sha256 } from './published-form';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test("the published form gives the API's hashes for every type of event", async () => {
  const org = await makeOrganisation(server);
  let subject = await reportCase(org, {
    category_id: org.categories.damage.id,
    description: 'Tread <2 mm & "worn"\n\tvänster bak 🚚 \\ \u2028 \u001f end',
    drivable: false,
    lat: 59 + 1 / 3,
    lng: -1e-7,
    reported_at: '2026-03-29T03:30:00+02:00',
  });
  const photo = succeeded(await upload(org.reporter, subject));
  subject = await act(org.reporter, subject, 'comment', { text: 'Står vid grinden' });
  subject = await act(org.handler, subject, 'set_severity', { to: 'low', text: 'Only cosmetic' });
  subject = await act(org.handler, subject, 'take');
  subject = await act(org.handler, subject, 'resolve', { text: 'Tyre replaced' });
  await act(org.handler, subject, 'reopen');

  for (const reader of [org.reporter, org.manager]) {
    const { events, fingerprint } = await readCase(reader, subject);
    expect(new Set(events.map(({ type }) => type)).size).toBe(7);
    expect(chain(events)).toEqual(events.map(({ hash }) => hash));
    expect(chain(events).at(-1)).toBe(fingerprint);
    const { bytes } = await reader.call('GET', `/cases/${subject.id}/photos/${photo.id}`);
    expect(events[1]?.details.photo?.sha256).toBe(sha256(bytes));
  }
});

test('the worked example follows the published form', async () => {
  const page = await readFile(new URL('../../../docs/audit-record.md', import.meta.url), 'utf8');
  const steps = [...page.matchAll(/^printf '%s' '(\w*(\{.*\}))' \| sha256sum\n# (\w+)$/gm)];
  const shown = steps.map(([, , , hash]) => hash);
  expect(shown).toHaveLength(2);
  expect(steps.map(([, text = '']) => sha256(text))).toEqual(shown);
  expect(chain(steps.map(([, , json = '']) => JSON.parse(json)))).toEqual(shown);
});
