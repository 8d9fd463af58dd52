import { randomUUID } from 'node:crypto';
import type { Invite, Organisation, Page } from '@vehicle-cases/domain';
import type { JWTPayload } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { succeeded, type Answer } from '../../../test-support/call';
import { HOUR, MINUTE } from '../../../test-support/clock';
import { MailServer } from '../../../test-support/mail-server';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { everyRowOf } from '../access/scene';
import { invite, startSignInRig } from './sign-in-rig';

// O is not in the alphabet of codes.
const WRONG = { code: 'OOOOOO' };

const smtp = await MailServer.start();
const rig = await startSignInRig({ env: smtp.env });
const { server } = rig;
afterAll(() => Promise.all([rig.close(), smtp.down()]));

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});

async function redeemAs(claims: JWTPayload, { code }: { code: string }): Promise<Answer<object>> {
  return (await rig.signIn(claims)).call('POST', '/invites/redeem', { code });
}

function setDomains(email_domains: string[]): Promise<Answer<Organisation>> {
  return org.admin.call('PATCH', '/organisation', { email_domains });
}

describe('an invite that names an address', () => {
  it('answers every other account as a wrong code does, and is not used up by them', async () => {
    const named = await invite(org, { role: 'admin', email: 'kim@fleet.example' });
    const { body: wrong } = await redeemAs({}, WRONG);
    const others = [
      'kim@fleet.example.org',
      'akim@fleet.example',
      'k.im@fleet.example',
      'kim+a@fleet.example',
      '\u212aim@fleet.example',
    ];

    for (const email of others) expect((await redeemAs({ email }, named)).body, email).toEqual(wrong);
    expect((await org.reporter.call('POST', '/invites/redeem', { code: named.code })).body).toEqual(wrong);
    expect((await redeemAs({ email: 'Kim@Fleet.example' }, named)).status).toBe(200);
  });

  it.each([
    [' KIM@fleet.example\u200b\n', 'kim@fleet.example'],
    ['Kim Sample <kim@fleet.example>', 'kim@fleet.example'],
    ['mailto:kim@fleet.example', 'kim@fleet.example'],
    ['kim.sample@gmail.com', 'kimsample@gmail.com'],
  ])('takes %j for %s', async (typed, email) => {
    expect((await redeemAs({ email }, await invite(org, { email: typed }))).status).toBe(200);
  });

  it.each([
    '',
    'kim',
    'a@fleet.example, b@fleet.example',
    'A <a@fleet.example>, B <b@fleet.example>',
    'a@fleet.example\r\nBcc: b@fleet.example',
  ])('refuses %j', async (email) => {
    const { status, body } = await org.admin.call('POST', '/invites', { role: 'admin', email });
    expect([status, body.fields]).toEqual([422, { email: expect.stringContaining('one email address') }]);
  });

  it('is removed with the account that has the address', async () => {
    const email = 'Leaver@fleet.example';
    const [used] = [await invite(org, { email }), await invite(org, { email })];
    const user = await rig.signIn({ email });
    succeeded(await user.call('POST', '/invites/redeem', { code: used.code }));
    succeeded(await user.call('DELETE', '/me'));

    expect((await everyRowOf(server, org)).filter((row) => /leaver@/i.test(row))).toEqual([]);
  });

  it('keeps the address out of the admin log', async () => {
    await invite(org, { email: 'kim@fleet.example' });
    const log = JSON.stringify(succeeded(await org.admin.call('GET', '/admin-log')));
    expect([log.includes('"for_one_address":true'), log.includes('kim@')]).toEqual([true, false]);
  });
});

describe("an invite's mail", () => {
  const address = (): string => `${randomUUID()}@fleet.example`;

  async function mailAfterWorker(): Promise<Invite['mail'][]> {
    await server.app.worker.runUntilIdle();
    return succeeded(await org.admin.call<Page<Invite>>('GET', '/invites')).items.map(({ mail }) => mail);
  }

  it("goes once, in the admin's language, also when the call is repeated", async () => {
    const body = { role: 'handler', email: address(), client_id: randomUUID() };
    const { code } = succeeded(
      await org.admin.call<Invite>('POST', '/invites', body, { 'accept-language': 'sv' }),
    );
    succeeded(await org.admin.call('POST', '/invites', body));

    expect(await mailAfterWorker()).toEqual(['sent']);
    expect(smtp.to(body)).toMatchObject([
      { subject: `Din inbjudan till ${org.name}`, text: expect.stringContaining(`\n${code}\n`) },
    ]);
  });

  it.each([
    [451, 'waiting', 'sent'],
    [550, 'failed', 'failed'],
  ])('is, after the answer %i, %s and then %s', async (answer, first, later) => {
    await invite(org, { email: address() });
    smtp.answer = () => answer;
    expect(await mailAfterWorker()).toEqual([first]);
    smtp.answer = () => 250;
    server.clock.advance(5 * MINUTE);
    expect(await mailAfterWorker()).toEqual([later]);
  });
});

describe("an organisation's domains", () => {
  it("go by the token's hd, not by the address, and also for codes that were made earlier", async () => {
    const open = await invite(org, { uses_left: 5 });
    const { body } = await setDomains([' @Fleet.Example ', 'fleet.example', 'depot.example']);
    const { body: wrong } = await redeemAs({}, WRONG);

    expect(body.email_domains).toEqual(['fleet.example', 'depot.example']);
    for (const hd of [undefined, 'other.example', 'sub.fleet.example', ['fleet.example']]) {
      expect((await redeemAs({ email: 'kim@fleet.example', hd }, open)).body).toEqual(wrong);
    }
    expect((await redeemAs({ email: 'kim@alias.example', hd: 'depot.example' }, open)).status).toBe(200);
    succeeded(await setDomains([]));
    expect((await redeemAs({}, open)).status).toBe(200);
  });

  it('follow the latest sign-in of an account that has left the domain', async () => {
    const sub = randomUUID();
    succeeded(await setDomains(['fleet.example']));
    await rig.signIn({ sub, hd: 'fleet.example' });
    expect((await redeemAs({ sub }, await invite(org))).status).toBe(422);
  });

  it('give way to an address, and lock no member out', async () => {
    succeeded(await setDomains(['fleet.example']));
    const email = 'temp@gmail.com';

    expect((await redeemAs({ email }, await invite(org, { email }))).status).toBe(200);
    expect((await org.reporter.call('GET', '/cases')).status).toBe(200);
  });

  it.each(['', 'fleet', 'kim@fleet.example', 'https://fleet.example', 'gmail.com'])(
    'refuse %j',
    async (domain) => {
      const { status, body } = await setDomains([domain]);
      expect([status, Object.keys(body.fields ?? {})]).toEqual([422, ['email_domains']]);
    },
  );
});

describe('wrong codes from many accounts', () => {
  it('are not forgotten when an account is deleted and made again', async () => {
    const sub = randomUUID();
    const user = await rig.signIn({ sub });
    for (let guess = 0; guess < 10; guess++) await user.call('POST', '/invites/redeem', WRONG);
    succeeded(await user.call('DELETE', '/me'));

    expect((await redeemAs({ sub }, WRONG)).status).toBe(429);
  });

  it('let 600 drivers mistype three times each, and then pause only the codes that name nobody', async () => {
    server.clock.advance(6 * HOUR);
    const failure = {
      account_hash: 'of others',
      failed_at: server.clock.now().toISOString(),
      counts_for_server: true,
    };
    const addFailures = (count: number): Promise<unknown> =>
      server.database.asOwner((db) =>
        db.insertInto('invite_failures').values(Array(count).fill(failure)).execute(),
      );
    const email = 'kim@fleet.example';
    const [open, named] = [await invite(org, { uses_left: 5 }), await invite(org, { email })];
    await addFailures(600 * 3);
    expect((await redeemAs({}, open)).status).toBe(200);
    await addFailures(199);
    expect((await redeemAs({}, WRONG)).status).toBe(422);

    server.clock.advance(HOUR);
    const paused = await redeemAs({}, WRONG);
    expect([paused.status, paused.headers['retry-after']]).toEqual([429, String(5 * 3600)]);
    for (const [claims, code] of [
      [{}, open],
      [{ email }, open],
      [{ email: 'other@fleet.example' }, named],
    ] as const) {
      expect((await redeemAs(claims, code)).body).toEqual(paused.body);
    }
    expect((await redeemAs({ email }, named)).status).toBe(200);
    server.clock.advance(5 * HOUR);
    expect((await redeemAs({}, open)).status).toBe(200);
  });
});
