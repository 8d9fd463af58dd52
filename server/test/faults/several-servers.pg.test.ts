import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { challengeOf } from '../../../test-support/test-issuer';
import { draftFor, photoFile } from '../commands/fleet';
import { Installation, userWith, type Server } from '../commands/installation';
import { soon, watch } from '../live/watch';

const PUBLIC_URL = 'http://localhost:8080';

async function twoServers(): Promise<[Installation, Server, Server]> {
  const site = await Installation.create();
  return [site, ...(await Promise.all([site.serve({ PUBLIC_URL }), site.serve({ PUBLIC_URL })]))];
}

async function redirectFrom(url: string): Promise<URL> {
  return new URL((await fetch(url, { redirect: 'manual' })).headers.get('Location') ?? '');
}

test('a sign-in may take each step on another server, and its limits hold across them', async () => {
  const [site, first, second] = await twoServers();
  const code_verifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    redirect_uri: 'vehiclecases://sign-in',
    state: randomUUID(),
    nonce: randomUUID(),
    code_challenge: challengeOf(code_verifier),
    code_challenge_method: 'S256',
  });
  const callback = site.issuer.approve((await redirectFrom(`${first.url}/auth/start?${query}`)).href);
  const { searchParams } = await redirectFrom(second.url + callback.pathname + callback.search);
  const stranger = userWith('');
  const { id_token } = await stranger
    .on(first)
    .auth.exchange({ code: searchParams.get('code') ?? '', code_verifier });
  const user = userWith((await stranger.on(second).auth.signIn(id_token)).token);

  expect(await user.on(first).auth.me()).toMatchObject({ membership: null, memberships: [] });
  await expect(stranger.on(first).auth.signIn(id_token)).rejects.toMatchObject({ status: 401 });

  for (let guess = 0; guess < 10; guess++) {
    await expect(user.on(guess % 2 ? first : second).auth.redeem('AAAAAA')).rejects.toMatchObject({
      status: 422,
    });
  }
  for (const server of [first, second]) {
    await expect(user.on(server).auth.redeem('AAAAAA')).rejects.toMatchObject({ status: 429 });
  }
});

test('changes, conflicts, photos and revocation cross between servers', async () => {
  const [site, first, second] = await twoServers();
  const admin = await site.found(first);
  const handler = await site.enrol(second, admin, 'handler');
  const driver = await site.enrol(second, admin, 'reporter');
  const [handlers, drivers] = [await watch(second, handler), await watch(second, driver)];

  const draft = await draftFor(driver.on(first));
  const [made, repeated] = await Promise.all([
    driver.on(first).cases.report(draft),
    driver.on(second).cases.report(draft),
  ]);
  expect(repeated.id).toBe(made.id);

  const take = { type: 'take', expected_updated_at: made.updated_at } as const;
  const { id, updated_at, assignee_id } = await handler.on(first).cases.act(made.id, take);
  await expect(admin.on(second).cases.act(id, take)).rejects.toMatchObject({ code: 'stale' });
  await soon(() => expect(drivers.cases()).toContainEqual({ id, updated_at }));

  const file = await photoFile();
  const photo = await driver.on(first).photos.upload(id, randomUUID(), file);
  expect(await handler.on(second).photos.download(photo)).toEqual(await file.arrayBuffer());

  await admin.on(first).members.change(assignee_id ?? '', { active: false });
  await expect(handler.on(second).cases.list()).rejects.toMatchObject({ status: 401 });
  await soon(() => expect(handlers.ended).toBe(true));

  expect(drivers.ended).toBe(false);
  await driver.on(first).auth.signOut();
  await soon(() => expect(drivers.ended).toBe(true));
});
