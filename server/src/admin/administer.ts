import { can, refusal } from '@vehicle-cases/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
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
    await db
      .selectFrom('organisations')
      .select('id')
      .where('id', '=', caller.org_id)
      .forNoKeyUpdate()
      .execute();
    const { role, active } = await db
      .selectFrom('members')
      .select(['role', 'active'])
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow();
    if (!active) refuse(refusal('unauthenticated'));
    if (!can(role, 'administer')) refuse(refusal('forbidden'));
    return change(db, { orgId: caller.org_id, actorId: caller.id, now: services.clock() });
  });
  services.feed.publish({ type: 'admin_change', org_id: callerOf(request).org_id });
  return result;
}
