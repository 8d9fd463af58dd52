import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY, HOUR } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { answering, filedBy, losingReply, losingRequest, Phone, working, type App } from './phone';

const server = await startServer();
afterAll(() => server.close());

let org: TestOrganisation;
let phone: Phone;
let app: App;
beforeEach(async () => {
  org = await makeOrganisation(server);
  phone = new Phone(server);
  app = phone.launch(org.reporter);
});

async function submit(widths: number[] = []): Promise<string> {
  const draft = await phone.fillIn(org, widths);
  await app.outbox.submit(draft);
  await phone.wait();
  return draft.client_id;
}

const filed = (): ReturnType<typeof filedBy> => filedBy(server, org.reporter);
const secondsOfRequests = (): number[] => phone.requests.map(({ at }) => (at - phone.requests[0]!.at) / 1000);

describe('sending', () => {
  test('a draft is stored before its first request, and nothing is sent if it cannot be', async () => {
    const draft = await phone.fillIn(org);
    vi.spyOn(phone.stored, 'set').mockImplementationOnce(() => {
      throw new Error('No space left');
    });
    expect(() => app.outbox.submit(draft)).toThrow('No space left');

    const sent = app.outbox.submit(draft);
    expect([phone.stored.size, phone.requests.length]).toEqual([1, 0]);
    await sent;
    expect([phone.stored.size, phone.requests.length]).toEqual([0, 1]);
  });

  test('submitting three times makes one request and one case', async () => {
    const draft = await phone.fillIn(org);
    await Promise.all([1, 2, 3].map(() => app.outbox.submit(draft)));
    expect(phone.requests).toHaveLength(1);
    expect(await filed()).toEqual([[draft.client_id, []]]);
  });

  test('when the reply to the second of three photos is lost, the draft stays and three photos arrive', async () => {
    phone.link = (forward, kind) => (phone.requests.length === 3 ? losingReply : working)(forward, kind);
    const id = await submit([41, 42, 43]);
    expect(await filed()).toEqual([[id, [41, 42]]]);
    expect(app.view.drafts).toMatchObject([{ filed: { number: 1 }, photos: [{}, {}] }]);

    await phone.wait(5000);
    expect(await filed()).toEqual([[id, [41, 42, 43]]]);
    expect([app.view.drafts, phone.files.size]).toEqual([[], 0]);
  });

  test('a slow upload does not hold up the next report', async () => {
    let finish = (): void => undefined;
    const slow = new Promise<void>((resolve) => (finish = resolve));
    phone.link = (forward, kind) => (kind === 'photo' ? slow.then(forward) : forward());
    await app.outbox.submit(await phone.fillIn(org, [41]));
    await app.outbox.submit(await phone.fillIn(org));
    expect((await filed()).map(([, photos]) => photos)).toEqual([[], []]);
    finish();
    await phone.wait();
  });
});

describe('retries', () => {
  test.each([
    ['a lost request', losingRequest],
    ['a 503', answering(503)],
  ])('%s is tried again after 5 s, 30 s and 2 min, and then only by hand', async (_, link) => {
    phone.link = link;
    const id = await submit();
    await phone.wait(DAY);
    expect(secondsOfRequests()).toEqual([0, 5, 35, 155]);

    phone.link = working;
    app.outbox.sendNow(id);
    await phone.wait();
    expect(await filed()).toEqual([[id, []]]);
  });

  test('Send now uses none of the automatic tries, and moves none', async () => {
    phone.link = answering(503);
    const id = await submit();
    for (let n = 0; n < 3; n++) {
      await phone.wait(1000);
      app.outbox.sendNow(id);
    }
    await phone.wait(DAY);
    expect(secondsOfRequests()).toEqual([0, 1, 2, 3, 5, 35, 155]);
  });

  test('a draft whose tries are used up is tried once at each start', async () => {
    phone.link = answering(503);
    const id = await submit();
    for (const link of [answering(503), working]) {
      await phone.wait(DAY);
      app.kill();
      phone.link = link;
      app = phone.launch(org.reporter);
    }
    await phone.wait();
    expect([phone.requests.length, await filed()]).toEqual([6, [[id, []]]]);
  });

  test('a restart keeps to the stored times', async () => {
    phone.link = losingRequest;
    await submit();
    await phone.wait(10_000);
    app.kill();
    phone.launch(org.reporter);
    await phone.wait(HOUR);
    expect(secondsOfRequests()).toEqual([0, 5, 35, 155]);
  });

  test('a clock turned back a day does not hold a draft back for a day', async () => {
    phone.link = losingRequest;
    await submit();
    phone.link = working;
    phone.now -= DAY;
    app.outbox.sendDue();
    await phone.wait();
    expect(await filed()).toHaveLength(1);
  });

  test('time offline uses no attempts, and reconnecting sends at once, oldest first', async () => {
    Object.assign(phone, { offline: true, link: losingRequest });
    const first = await submit();
    await phone.wait(10_000);
    const second = await submit();
    await phone.wait(HOUR / 4);
    expect(app.view.drafts.map(({ attempts }) => attempts)).toEqual([0, 0]);

    Object.assign(phone, { offline: false, link: working });
    app.outbox.sendAll();
    await phone.wait();
    expect((await filed()).map(([id]) => id)).toEqual([first, second]);
  });

  test('a draft made offline goes at once when the app is next started online', async () => {
    Object.assign(phone, { offline: true, link: losingRequest });
    await submit();
    app.kill();
    Object.assign(phone, { offline: false, link: working });
    phone.launch(org.reporter);
    await phone.wait();
    expect(await filed()).toHaveLength(1);
  });

  test('a 429 waits as long as it is told, and uses no attempts', async () => {
    phone.link = answering(429, { 'Retry-After': '60' });
    await submit();
    await phone.wait(300_000);
    expect(secondsOfRequests()).toEqual([0, 60, 120, 180, 240, 300]);
    expect(app.view.drafts).toMatchObject([{ attempts: 0, refused: false }]);
  });

  test('an ended session uses no attempts, and the next one sends the draft', async () => {
    await org.reporter.call('POST', '/auth/sign-out');
    const id = await submit([41]);
    await phone.wait(HOUR);
    expect(phone.requests).toHaveLength(1);

    await org.reporter.signInAgain();
    expect(phone.launch(org.reporter).view.drafts).toMatchObject([{ attempts: 0 }]);
    await phone.wait();
    expect(await filed()).toEqual([[id, [41]]]);
  });
});

describe('refusals', () => {
  test('a refused report stays with its reason, is not repeated, and can be discarded', async () => {
    const draft = await phone.fillIn(org, [41]);
    await app.outbox.submit({ ...draft, payload: { ...draft.payload, vehicle_id: randomUUID() } });
    app.outbox.sendAll();
    await phone.wait(HOUR);
    expect(phone.requests).toHaveLength(1);
    expect(app.view.drafts).toMatchObject([
      { refused: true, last_error: 'This does not exist in your organisation.' },
    ]);

    app.outbox.discard(draft.client_id);
    expect([app.view.drafts, phone.stored.size, phone.files.size]).toEqual([[], 0, 0]);
  });

  test('a draft that the server may have can be neither edited nor discarded, nor lose a sound photo', async () => {
    phone.link = losingReply;
    const id = await submit([41]);
    const edit = vi.fn();
    app.outbox.withdraw(id, edit);
    app.outbox.discard(id);
    app.outbox.dropPhoto(id, app.view.drafts[0]!.photos[0]!.id);
    expect(edit).not.toHaveBeenCalled();
    expect(app.view.drafts).toMatchObject([{ photos: [{}] }]);
  });

  test('a draft made offline has never left, and can be discarded', async () => {
    Object.assign(phone, { offline: true, link: losingRequest });
    const id = await submit([41]);
    await phone.wait(HOUR);
    app.outbox.discard(id);
    expect([phone.requests, app.view.drafts, phone.files.size]).toEqual([[], [], 0]);
  });

  test('a draft that is discarded just before its first request is not sent', async () => {
    const draft = await phone.fillIn(org);
    Object.defineProperty(phone, 'offline', {
      get: () => (queueMicrotask(() => app.outbox.discard(draft.client_id)), false),
    });
    await app.outbox.submit(draft);
    expect([phone.requests, app.view.drafts]).toEqual([[], []]);
  });

  test('a draft from 0.1.0 may have arrived, so it is sent and cannot be discarded', async () => {
    const draft = await phone.fillIn(org);
    const progress = { version: 1, filed: null, refused: false, attempts: 4, due_at: null, last_error: null };
    phone.stored.set(
      `draft.${org.reporter.id}.${draft.client_id}`,
      JSON.stringify({ ...draft, ...progress }),
    );
    app.outbox.discard(draft.client_id);
    phone.launch(org.reporter);
    await phone.wait();
    expect(await filed()).toEqual([[draft.client_id, []]]);
  });

  test('a missing and a refused photo block nothing, and are dropped one by one', async () => {
    const draft = await phone.fillIn(org, [41, 42, 43]);
    const [missing, damaged] = draft.photos;
    phone.files.delete(missing!.file);
    phone.files.set(damaged!.file, Buffer.from('not a picture'));
    await app.outbox.submit(draft);
    await phone.wait(HOUR);
    expect(await filed()).toEqual([[draft.client_id, [43]]]);
    expect(app.view.drafts[0]!.photos.map(({ problem }) => problem)).toEqual([
      { kind: 'missing' },
      { kind: 'refused', message: expect.stringContaining('JPEG or PNG') },
    ]);

    app.outbox.dropPhoto(draft.client_id, missing!.id);
    expect(app.view.drafts).toMatchObject([{ photos: [damaged] }]);
    app.outbox.dropPhoto(draft.client_id, damaged!.id);
    expect([app.view.drafts, phone.files.size]).toEqual([[], 0]);
  });
});

describe('a shared device', () => {
  test('a draft is neither shown nor sent while another driver is signed in', async () => {
    phone.link = losingRequest;
    const id = await submit();
    app.outbox.stop();
    phone.link = working;
    const other = phone.launch(org.otherReporter);
    other.outbox.sendAll();
    await phone.wait(HOUR);
    expect([other.view.drafts, phone.requests.length]).toEqual([[], 1]);

    phone.launch(org.reporter);
    await phone.wait();
    expect(await filed()).toEqual([[id, []]]);
  });

  test('when the driver changes in the middle of a send, the rest waits for its author', async () => {
    phone.link = (forward, kind) => {
      if (kind === 'photo') {
        app.outbox.stop();
        phone.launch(org.otherReporter);
      }
      return forward();
    };
    const id = await submit([41, 42]);
    await phone.wait(HOUR);
    expect(phone.requests.map(({ token }) => token)).toEqual([org.reporter.token, org.reporter.token]);
    expect(await filed()).toEqual([[id, [41]]]);

    phone.link = working;
    phone.launch(org.reporter);
    await phone.wait();
    expect(await filed()).toEqual([[id, [41, 42]]]);
  });

  test("two tabs keep each other's drafts, and send each part once", async () => {
    const tab = phone.launch(org.reporter);
    phone.link = losingRequest;
    await submit([41]);
    await tab.outbox.submit(await phone.fillIn(org, [42, 43]));
    await phone.wait();
    phone.link = working;
    phone.requests.length = 0;
    for (const { outbox } of [app, tab]) outbox.sendAll();
    await phone.wait();
    expect((await filed()).map(([, photos]) => photos)).toEqual([[41], [42, 43]]);
    expect([phone.requests.length, phone.stored.size]).toEqual([5, 0]);
  });

  test('a draft in a later format, or a damaged one, is left alone and stops no other', async () => {
    phone.link = losingRequest;
    await submit();
    const [key, text] = [...phone.stored][0]!;
    const foreign = {
      [`${key}a`]: JSON.stringify({ ...JSON.parse(text), version: 2 }),
      [`${key}b`]: '{"vers',
    };
    for (const entry of Object.entries(foreign)) phone.stored.set(...entry);
    phone.link = working;
    await phone.wait(5000);
    expect(await filed()).toHaveLength(1);
    expect(Object.fromEntries(phone.stored)).toEqual(foreign);
  });
});
