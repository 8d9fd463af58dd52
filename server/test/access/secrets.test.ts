import type { Invite, SignedIn } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { begin, follow, obtainCode, returned } from '../auth/browser';
import { startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import { callWith, succeeded } from '../../../test-support/call';
import { makeOrganisation } from '../../../test-support/organisation';

let rig: SignInRig;
let log = '';
let addresses: string;
let code: string;
let invite: Invite;
let secrets: Record<string, string>;

// One whole sign-in, with failures along the way, on a server that logs everything.
beforeAll(async () => {
  rig = await startSignInRig({ logger: createLogger('trace', { write: (line) => (log += line) }) });
  const { server, issuer } = rig;
  const { location, code_verifier } = await begin(server);
  const back = await follow(server, issuer.approve(location));
  addresses = `${location} ${back.headers.location}`;
  code = returned(back).code ?? '';
  const exchanged = await server.call<{ id_token: string }>('POST', '/auth/exchange', {
    code,
    code_verifier,
  });
  const { id_token } = succeeded(exchanged);
  const { token } = succeeded(await server.call<SignedIn>('POST', '/auth/google', { id_token }));
  await server.call('POST', '/auth/google', { id_token });
  await server.call('POST', '/auth/google', `{"id_token": "${id_token}"`, {
    'content-type': 'application/json',
  });
  await server.call('GET', `/nowhere/${token}?token=${token}`);

  const { admin } = await makeOrganisation(server);
  invite = succeeded(await admin.call<Invite>('POST', '/invites', { role: 'handler', uses_left: 2 }));
  succeeded(await callWith(server.app, () => token)('POST', '/invites/redeem', { code: invite.code }));
  succeeded(await admin.call('DELETE', `/invites/${invite.code}`));

  issuer.broken.add('/token');
  const failing = await obtainCode(rig);
  await server.call('POST', '/auth/exchange', failing);
  secrets = {
    'session token': token,
    'ID token': id_token.split('.')[2] ?? '',
    verifier: code_verifier,
    'verifier of a failed exchange': failing.code_verifier,
    'client secret': issuer.clientSecret,
  };
});
afterAll(() => rig.close());

function foundIn(text: string, more: Record<string, string> = {}): string[] {
  return Object.entries({ ...secrets, ...more })
    .filter(([, secret]) => text.includes(secret) || text.includes(encodeURIComponent(secret)))
    .map(([name]) => name);
}

it('puts no token or secret in an address', () => {
  expect(foundIn(addresses, { code })).toEqual(['code']);
});

it('logs each request and the cause of a failure, but no token, code or secret', () => {
  expect(log).toContain('"route":"/auth/callback"');
  expect(log).toContain('No usable answer from');
  expect(foundIn(log, { code, invite: invite.code })).toEqual([]);
});

it('stores no token, so a copy of the database signs nobody in', async () => {
  const { code: pending } = await obtainCode(rig);
  const { rows } = await rig.server.database.asOwner((db) =>
    sql`select s::text from sessions s
      union all select a::text from sign_in_attempts a
      union all select u::text from used_id_tokens u`.execute(db),
  );

  expect(rows.length).toBeGreaterThan(2);
  expect(foundIn(JSON.stringify(rows), { pending })).toEqual([]);
});
