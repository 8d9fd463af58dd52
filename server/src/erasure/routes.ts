import {
  erasureSchema,
  fullCaseSchema,
  memberRowSchema,
  reasonRefusal,
  refusal,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { lockAsAdmin } from '../admin/administer';
import { readMember } from '../admin/members';
import { found } from '../admin/refusals';
import { readCase } from '../cases/detail';
import type { Database } from '../db/database';
import { removePhotoFile } from '../photos/removals';
import type { PhotoStore } from '../photos/store';
import { refuse } from '../platform/errors';
import { callerOf, sessionOf } from '../platform/guard';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { deleteAccount } from './account';
import { eraseFromCase } from './content';
import type { ErasureServices } from './journal';
import { eraseMember } from './member';

/** No member's database role may change the record, so these routes write as the owner and name the organisation. */
export const erasureRoutes: Routes<ErasureServices & { database: Database; photoStore: PhotoStore }> = async (
  app,
  services,
) => {
  const { database, clock, log } = services;

  app.route({
    method: 'POST',
    url: '/cases/:id/erase',
    config: { access: 'administer', queue: 'heavy' },
    schema: {
      summary: "Erase an event's text, a report's description and place, a photo or a note, for good",
      params: idParams,
      body: erasureSchema,
      response: { 200: fullCaseSchema },
    },
    async handler(request) {
      const { params, body } = request;
      const admin = callerOf(request);
      const refused = reasonRefusal(body.text);
      if (refused) refuse(refused);
      const photoKey = await database.asOwner(async (db) => {
        await lockAsAdmin(db, admin);
        return eraseFromCase(services, db, admin, params.id, { ...body, text: body.text! });
      });
      if (photoKey) {
        await removePhotoFile(services, photoKey).catch((err: unknown) =>
          log.warn({ err }, 'an erased photo is still in the store, and will be removed later'),
        );
      }
      return asCaller(services, request, (db) => readCase(db, admin, params.id, clock()));
    },
  });

  app.route({
    method: 'POST',
    url: '/members/:id/anonymise',
    config: { access: 'administer', queue: 'heavy' },
    schema: {
      summary: "Remove a deactivated member's names, email and link to Google, for good",
      params: idParams,
      response: { 200: memberRowSchema },
    },
    handler: (request) =>
      database.asOwner(async (db) => {
        const admin = callerOf(request);
        const author = { orgId: admin.org_id, actorId: admin.id, now: clock() };
        await lockAsAdmin(db, admin);
        const members = db.selectFrom('members').selectAll().where('org_id', '=', admin.org_id);
        const member = found(
          await members.where('id', '=', request.params.id).where('is_key', '=', false).executeTakeFirst(),
        );
        if (member.active) refuse(refusal('still_active'));
        await eraseMember(services, db, author, member, 'name');
        return readMember(db, admin.org_id, member.id, author.now);
      }),
  });

  app.route({
    method: 'DELETE',
    url: '/me',
    config: { access: 'session', queue: 'heavy' },
    schema: { summary: 'Delete your account, in every organisation', response: { 204: z.undefined() } },
    async handler(request, reply) {
      const { user_id } = sessionOf(request);
      await database.asOwner((db) => deleteAccount(services, db, user_id), { patient: true });
      return reply.code(204).send();
    },
  });
};
