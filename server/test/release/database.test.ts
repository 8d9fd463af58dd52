import type { FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { auditRecord } from '../../../test-support/audit';
import { callWith, succeeded } from '../../../test-support/call';
import { act, readCase } from '../../../test-support/cases';
import answers from '../../../test-support/release-0.1.0/answers.json' with { type: 'json' };
import {
  release,
  startUpgradedServer,
  type UpgradedServer,
} from '../../../test-support/release-0.1.0/server';
import { download, photoForm, upload } from '../../../test-support/upload';
import type { AuditCounts } from '../../src/audit/verify';
import { openPhotoStore } from '../../src/photos/open-store';
import { chain, sha256 } from '../audit/published-form';

type Name = keyof UpgradedServer['people'];

let server: UpgradedServer;

function onFreshCopy(): void {
  beforeAll(async () => void (server = await startUpgradedServer()));
  afterAll(() => server.close());
}

async function expectSound(counts: Partial<AuditCounts>): Promise<void> {
  const photoStore = await openPhotoStore({ folder: server.photoFolder }, server.database);
  const found = await auditRecord({ database: server.database, photoStore });
  expect(found).toMatchObject({ faults: [], counts });
}

/** What today's rules work out differently. None of it was stored. */
function withoutDerived(key, value) {
  if (key === 'suggested_severity' || key === 'would_pass_over') return undefined;
  return key === 'flags' && Array.isArray(value) ? value.filter((flag) => flag !== 'stalled') : value;
}

/** Lists of names, and those with unrated cases that hold a vehicle, now have another order. */
function comparable(url, answer) {
  const body = JSON.parse(JSON.stringify(answer, withoutDerived));
  const keepsItsOrder = !body.items?.[0]?.id || /sort=(age|newest)|admin-log/.test(url);
  return keepsItsOrder ? body : { ...body, items: body.items.sort((a, b) => a.id.localeCompare(b.id)) };
}

describe("0.1.0's database, as it was left", () => {
  onFreshCopy();

  test.each(answers)(
    "$by's old session gets all that 0.1.0 gave for $url",
    async ({ by, url, status, body }) => {
      const token = by === 'newcomer' ? release.newcomer_token : release.people[by as Name].token;
      const answer = await callWith(server.app, () => token)('GET', url);
      expect([answer.status, comparable(url, answer.body)]).toMatchObject([status, comparable(url, body)]);
    },
  );

  test('open cases that were reported as not drivable hold their vehicle, and closed ones do not', async () => {
    const holds = async (name) => {
      const { off_road_since, hold_restorable } = await readCase(server.people.manager, server.cases[name]);
      return [off_road_since, hold_restorable];
    };
    const [reported, reopened] = await Promise.all(
      [server.cases.newNotDrivable, server.cases.reopenedNotDrivable].map((one) =>
        readCase(server.people.manager, one),
      ),
    );
    expect(await holds('newNotDrivable')).toEqual([reported.created_at, false]);
    expect(await holds('reopenedNotDrivable')).toEqual([
      reopened.events.findLast(({ type }) => type === 'reopened').created_at,
      false,
    ]);
    expect([await holds('resolvedNotDrivable'), await holds('rejectedNotDrivable')]).toEqual([
      [null, true],
      [null, true],
    ]);
  });

  test('descriptions and registrations are found without their accents', async () => {
    const { body } = await server.people.manager.call('GET', '/cases?q=lacker+aao789+kylarvatska');
    expect(body.items.map(({ id }) => id)).toEqual([server.cases.newNotDrivable.id]);
  });

  test('verify-audit finds every case, event and photo, and no fault', () => expectSound(release.tally));

  test('the published form gives every hash, and each photo has the bytes that its event recorded', async () => {
    const { manager, otherAdmin } = server.people;
    const checked = { events: 0, photos: 0 };
    for (const reader of [manager, otherAdmin]) {
      for (const row of succeeded(await reader.call<{ items: FullCase[] }>('GET', '/cases')).items) {
        const { events, photos } = await readCase(reader, row);
        expect(chain(events)).toEqual(events.map(({ hash }) => hash));
        for (const photo of photos) {
          const added = events.find(({ to_value }) => to_value === photo.id);
          const { bytes } = await download(reader, photo);
          expect(added).toMatchObject({ details: { photo: { sha256: sha256(bytes) } } });
        }
        checked.events += events.length;
        checked.photos += photos.length;
      }
    }
    expect(release.tally).toMatchObject(checked);
  });

  test.each(release.retries)('$name, sent again under its old id, changes nothing', async (retry) => {
    const sender = server.people[retry.by as Name];
    const before = await readCase(sender, { id: retry.case_id });
    expect(await sender.call('POST', retry.url, retry.body)).toMatchObject({ status: 200, body: before });
    await expectSound(release.tally);
  });

  test('a photo that is sent again under its old id is not added twice', async () => {
    const { case_id, client_id, id } = release.photo_retry;
    const again = await upload(server.people.reporter, { id: case_id }, photoForm(undefined, client_id));
    expect(again).toMatchObject({ status: 200, body: { id } });
  });

  test('an old retry id is refused for another request', async () => {
    const { by, url, body } = release.retries.find(({ name }) => name === 'comment')!;
    const answer = await server.people[by as Name].call('POST', url, { ...body, text: 'Something else' });
    expect(answer).toMatchObject({ status: 422, body: { code: 'client_id_reused' } });
  });
});

describe("0.1.0's database, in further use", () => {
  onFreshCopy();

  test('old cases go on, numbers continue, and the record stays sound', async () => {
    const { people, cases } = server;
    const waiting = await readCase(people.manager, cases.downgraded);
    const started = await act(people.manager, waiting, 'start');
    await act(people.manager, started, 'resolve', { text: 'Windscreen replaced' });
    await act(people.manager, await readCase(people.manager, cases.selfHandled), 'reopen', {
      text: 'Torn again',
    });

    const { url, body } = release.retries.find(({ name }) => name === 'report')!;
    const reported = await people.reporter.call('POST', url, { ...body, client_id: crypto.randomUUID() });
    expect(reported).toMatchObject({ status: 201, body: { number: 14 } });
    await expectSound({ cases: release.tally.cases + 1 });
  });

  test('an old invite lets in a user who signed in to 0.1.0', async () => {
    const newcomer = callWith(server.app, () => release.newcomer_token);
    const joined = await newcomer('POST', '/invites/redeem', { code: release.open_invite });
    expect(succeeded(joined)).toMatchObject({ org_id: release.people.admin.org_id, role: 'reporter' });
  });
});
