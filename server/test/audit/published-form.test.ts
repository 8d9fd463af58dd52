import { readFile } from 'node:fs/promises';
import { saltedLeaf, type CaseProof, type Consistency } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { upload } from '../../../test-support/upload';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { get, settledCheckpoint } from '../ledger/helpers';
import { chain, eventLeaf, hashOfLeaf, isConsistent, isIncluded, node, sha256 } from './published-form';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test("the published form gives the API's hashes, leaves and proofs for every type of event", async () => {
  const org = await makeOrganisation(server);
  const first = await settledCheckpoint(server, org.manager);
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

  const last = await settledCheckpoint(server, org.manager);
  const { events } = await readCase(org.manager, subject);
  const { events: placed } = await get<CaseProof>(org.manager, `/cases/${subject.id}/proof`);
  expect(placed.map(({ leaf }) => leaf)).toEqual(events.map(eventLeaf));
  for (const { proof, leaf, position } of placed)
    expect(isIncluded(proof, hashOfLeaf(leaf), position, last)).toBe(true);
  const { proof } = await get<Consistency>(
    org.manager,
    `/audit/consistency?from=${first.size}&to=${last.size}`,
  );
  expect(isConsistent(proof, first, last)).toBe(true);
});

test('the worked example follows the published form', async () => {
  const page = await readFile(new URL('../../../docs/audit-record.md', import.meta.url), 'utf8');
  const commands = [...page.matchAll(/^printf '(\\0)?%s' '(.*)' (\| xxd -r -p )?\| sha256sum\n# (\w+)$/gm)];
  const texts = commands.map(([, , text]) => text!);
  const shown = commands.map(([, , , , hash]) => hash!);
  const printed = commands.map(([, zero, text = '', isHex]) =>
    sha256(isHex ? Buffer.from(text, 'hex') : (zero ? '\0' : '') + text),
  );
  expect(printed).toEqual(shown);

  const [report, comment, note] = texts.slice(0, 3).map((text) => JSON.parse(text.replace(/^\w+/, '')));
  const [reportHash, commentHash, noteHash, a, b, c, two, three] = shown as string[] &
    Record<0 | 1 | 2 | 3 | 4 | 5 | 6 | 7, string>;
  expect(chain([report, comment])).toEqual([reportHash, commentHash]);
  expect(texts.slice(3, 6)).toEqual([
    eventLeaf({ ...report, hash: reportHash }),
    eventLeaf({ ...comment, hash: commentHash }),
    saltedLeaf('note', note, sha256),
  ]);
  expect(texts[5]).toContain(noteHash);
  expect([node(a, b), node(two, c)]).toEqual([two, three]);
  const checkpoint = { size: 3, root: three };
  expect(page).toContain(`--checkpoint ${report.org_id}:3:${three}`);
  expect(isIncluded([a, c], b, 2, checkpoint)).toBe(true);
  expect(isIncluded([two], c, 3, checkpoint)).toBe(true);
  expect(isConsistent([c], { size: 2, root: two }, checkpoint)).toBe(true);
});
