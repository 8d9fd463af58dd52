import { can, refusal } from '@vehicle-cases/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
import { dateRenames } from '../db/name-history';
import { refuse } from '../platform/errors';
import { callerOf } from '../platform/guard';
import { asCaller, type Services } from '../platform/routes';

/** Who makes a change, where and when. An operator's command has no actor. */
export interface Author {
  orgId: string;
  actorId: string | null;
  now: Date;
}

/**
 * Every admin change runs here, one at a time for each organisation. The caller's role is read again after the
 * wait, so an admin who was demoted meanwhile can neither demote in return nor leave an invite behind.
 */
export async function administer<T>(
  services: Services,
  request: FastifyRequest,
  change: (db: Db, author: Author) => Promise<T>,
): Promise<T> {
  const result = await asCaller(services, request, async (db, caller) => {
    await lockAsAdmin(db, caller);
    const now = services.clock();
    dateRenames(db, now);
    return change(db, { orgId: caller.org_id, actorId: caller.id, now });
  });
  services.feed.publish({ type: 'admin_change', org_id: callerOf(request).org_id });
  return result;
}

/** Waits for the organisation's turn, and refuses unless the member is then still an active admin. */
export async function lockAsAdmin(db: Db, { id, org_id }: { id: string; org_id: string }): Promise<void> {
  await lockOrganisation(db, org_id);
  const { role, active } = await db
    .selectFrom('members')
    .select(['role', 'active'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!active) refuse(refusal('unauthenticated'));
  if (!can(role, 'administer')) refuse(refusal('forbidden'));
}

export async function lockOrganisation(db: Db, orgId: string): Promise<void> {
  await db.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
}
