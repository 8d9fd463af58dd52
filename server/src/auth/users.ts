import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';

export interface Identity {
  issuer: string;
  subject: string;
  email: string;
  name: string;
  /** The Google Workspace domain that manages the account, if one does. */
  hosted_domain?: string;
}

/** Gives the user's id. An address can pass to another person, so it is kept up to date but never matched on. */
export async function rememberUser(db: Db, identity: Identity, now: Date): Promise<string> {
  const { email, name, hosted_domain = null } = identity;
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), ...identity, created_at: now.toISOString() })
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'subject']).doUpdateSet({ email, name, hosted_domain }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('members')
    .set({ email })
    .where('user_id', '=', id)
    .where('email', '!=', email)
    .execute();
  return id;
}
