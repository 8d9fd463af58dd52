import type { CodeExchange, Me, MeChange, Member, Page, SessionRow, SignedIn } from '@vehicle-cases/domain';
import { path, type Transport } from './transport';

export interface AuthCalls {
  /** Where a browser begins signing in. */
  startUrl(): string;
  exchange(exchange: CodeExchange): Promise<{ id_token: string }>;
  signIn(idToken: string): Promise<SignedIn>;
  switchTo(orgId: string): Promise<{ token: string }>;
  signOut(): Promise<null>;
  sessions(): Promise<Page<SessionRow>>;
  endSession(id: string): Promise<null>;
  me(): Promise<Me>;
  changeMe(change: MeChange): Promise<Me>;
  deleteAccount(): Promise<null>;
  redeem(code: string): Promise<Member>;
}

export function authCalls(transport: Transport): AuthCalls {
  return {
    startUrl: () => transport.url('/auth/start'),
    exchange: (exchange) => transport.json('POST', '/auth/exchange', { json: exchange }),
    signIn: (id_token) => transport.json('POST', '/auth/google', { json: { id_token } }),
    switchTo: (org_id) => transport.json('POST', '/auth/switch', { json: { org_id } }),
    signOut: () => transport.json('POST', '/auth/sign-out'),
    sessions: () => transport.json('GET', '/sessions'),
    endSession: (id) => transport.json('DELETE', path`/sessions/${id}`),
    me: () => transport.json('GET', '/me'),
    changeMe: (change) => transport.json('PATCH', '/me', { json: change }),
    deleteAccount: () => transport.json('DELETE', '/me'),
    redeem: (code) => transport.json('POST', '/invites/redeem', { json: { code } }),
  };
}
