import { idField, refusal, type AdminSubject, type WithClientId } from '@vehicle-cases/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import { administer, type Author } from './administer';

export interface Creator<Row, New> {
  subject: AdminSubject;
  create(db: Db, author: Author, values: New): Promise<Row>;
  keyOf(row: Row): string;
  /** The row as it is now, for a repeated call. */
  find(db: Db, orgId: string, key: string): Promise<Row | undefined>;
}

/** The body of a route that answers with `createOnce`. */
export function withClientId(schema: z.ZodObject): z.ZodObject {
  return schema.extend({ client_id: idField.nullish() });
}

/** Answers 201 with a new row, or 200 with the row that this admin's `client_id` has made already. */
export async function createOnce<Row, New>(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  creator: Creator<Row, New>,
): Promise<Row> {
  const { client_id, ...values } = request.body as WithClientId<New>;
  // Admin changes run one at a time, so a copy that is still under way has ended before this one looks.
  const { row, status } = await administer(services, request, async (db, author) => {
    const earlier = client_id && (await createdEarlier(db, author, client_id, creator));
    if (earlier) return { row: earlier, status: 200 };
    const created = await creator.create(db, author, values as New);
    if (client_id) await saveReceipt(db, author, client_id, creator.subject, creator.keyOf(created));
    return { row: created, status: 201 };
  });
  reply.code(status);
  return row;
}

async function createdEarlier<Row, New>(
  db: Db,
  { orgId, actorId }: Author,
  clientId: string,
  creator: Creator<Row, New>,
): Promise<Row | null> {
  const receipt = await db
    .selectFrom('admin_receipts')
    .select(['subject', 'row_key'])
    .where('member_id', '=', actorId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  if (!receipt) return null;
  const row = receipt.subject === creator.subject && (await creator.find(db, orgId, receipt.row_key));
  // A late copy must not bring back what has been revoked since.
  return row || refuse(refusal('client_id_reused', 'created_earlier'));
}

async function saveReceipt(
  db: Db,
  { orgId, actorId }: Author,
  client_id: string,
  subject: AdminSubject,
  row_key: string,
): Promise<void> {
  await db
    .insertInto('admin_receipts')
    .values({ org_id: orgId, member_id: actorId!, client_id, subject, row_key })
    .execute();
}
