import { refusal, textField } from '@vehicle-cases/domain';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { sha256 } from '../platform/hash';
import type { Issuer } from './issuer';
import type { Identity } from './users';

const CLOCK_TOLERANCE_S = 30;
const LAST_STORABLE_EXP = Date.UTC(9999, 0) / 1000;
const MAX_NAME_LENGTH = 100;

const claimsSchema = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  exp: z.number().max(LAST_STORABLE_EXP),
  email: textField(1, 320, 'not_allowed_value'),
  email_verified: z.literal([true, 'true']),
  hd: textField(1, 253, 'not_allowed_value').optional().catch(undefined),
  name: textField(1, 1000, 'name_length').optional().catch(undefined),
});

interface CheckedIdToken {
  identity: Identity;
  claims: JWTPayload;
  expiresAt: Date;
}

export function refuseSignIn(): never {
  refuse(refusal('unauthenticated', 'sign_in_failed'));
}

/** Refuses any fault in the token with 401, and with 503 when there are no keys to judge it by. */
export async function checkIdToken(issuer: Issuer, token: string, now: Date): Promise<CheckedIdToken> {
  const claims = await verifiedClaims(issuer, token, now);
  const { sub, exp, email, hd, name = email } = claimsSchema.safeParse(claims).data ?? refuseSignIn();
  const shortName = Array.from(name).slice(0, MAX_NAME_LENGTH).join('');
  return {
    identity: {
      issuer: issuer.client.issuer,
      subject: sub,
      email,
      name: shortName,
      hosted_domain: hd?.toLowerCase(),
    },
    claims,
    expiresAt: new Date(exp * 1000),
  };
}

/** One signature has several base64 spellings, so a token is known by what was signed and not by its text. */
export async function spendIdToken(db: Db, { claims, expiresAt }: CheckedIdToken): Promise<void> {
  const spent = await db
    .insertInto('used_id_tokens')
    .values({ token_hash: sha256(JSON.stringify(claims)), expires_at: expiresAt.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('token_hash')
    .executeTakeFirst();
  if (!spent) refuseSignIn();
}

async function verifiedClaims(issuer: Issuer, token: string, now: Date): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(token, issuer.signingKey, {
      algorithms: ['RS256'],
      issuer: spellings(issuer.client.issuer),
      audience: issuer.client.clientId,
      clockTolerance: CLOCK_TOLERANCE_S,
      currentDate: now,
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) refuseSignIn();
    throw error;
  }
}

/** Google signs as both `https://accounts.google.com` and `accounts.google.com`. */
function spellings(issuer: string): string[] {
  return [issuer, issuer.replace(/^https?:\/\//, '')];
}
