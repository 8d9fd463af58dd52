import type { Invite, Member, NewInvite, SignedIn } from '@vehicle-cases/domain';
import type { JWTPayload } from 'jose';
import { callWith, succeeded, type Call } from '../../../test-support/call';
import type { TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { TestIssuer } from '../../../test-support/test-issuer';

type ServerOptions = NonNullable<Parameters<typeof startServer>[0]>;

/** A server whose Google is a test issuer on the same clock. */
export interface SignInRig {
  server: TestServer;
  issuer: TestIssuer;
  signIn(claims?: JWTPayload): Promise<SignedIn & { call: Call }>;
  /** Another server behind the same public address, on the same database. Closed with the rig. */
  addServer(options?: ServerOptions): Promise<TestServer>;
  close(): Promise<void>;
}

export const PUBLIC_URL = 'http://localhost:8080';

export async function startSignInRig(options: ServerOptions = {}): Promise<SignInRig> {
  const issuer = await TestIssuer.start();
  const env = {
    PUBLIC_URL,
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_CLIENT_ID: issuer.clientId,
    GOOGLE_CLIENT_SECRET: issuer.clientSecret,
  };
  const server = await startServer({ ...options, env: { ...env, ...options.env } });
  issuer.now = server.clock.now;
  const others: TestServer[] = [];
  return {
    server,
    issuer,
    async signIn(claims) {
      const id_token = await issuer.idToken(claims);
      const signedIn = succeeded(await server.call<SignedIn>('POST', '/auth/google', { id_token }));
      return { ...signedIn, call: callWith(server.app, () => signedIn.token) };
    },
    async addServer(more = {}) {
      const other = await startServer({ ...more, beside: server, env: { ...env, ...more.env } });
      others.push(other);
      return other;
    },
    async close() {
      await Promise.all(others.map((other) => other.close()));
      await Promise.all([server.close(), issuer.stop()]);
    },
  };
}

export async function invite(
  { admin }: Pick<TestOrganisation, 'admin'>,
  terms: Partial<NewInvite> = {},
): Promise<Invite> {
  return succeeded(await admin.call<Invite>('POST', '/invites', { role: 'reporter', ...terms }));
}

export async function join(
  { call }: { call: Call },
  org: TestOrganisation,
  terms?: Partial<NewInvite>,
): Promise<Member> {
  const { code } = await invite(org, terms);
  return succeeded(await call<Member>('POST', '/invites/redeem', { code }));
}
