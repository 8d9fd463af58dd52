import {
  can,
  inviteCodeField,
  inviteSchema,
  listQuerySchema,
  memberChangeSchema,
  memberQuerySchema,
  memberRowSchema,
  newInviteSchema,
  pageSchema,
  type NewInvite,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { languageOf } from '../platform/errors';
import { callerOf } from '../platform/guard';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { administer } from './administer';
import { createOnce, withClientId } from './create-once';
import { findInvite, issueInvite, listInvites, revokeInvite } from './invites';
import { listRequest } from './listing';
import { changeMember, listMembers, listStaff, readMember, signOutMember } from './members';

export const peopleRoutes: Routes = async (app, services) => {
  app.route({
    method: 'GET',
    url: '/members',
    config: { access: 'handle_cases' },
    schema: {
      summary: 'List the members for an admin, and the staff for other staff',
      querystring: memberQuerySchema,
      response: { 200: pageSchema(memberRowSchema) },
    },
    handler(request) {
      const inFull = can(callerOf(request).role, 'administer') && !request.query.assignees;
      const list = inFull ? listMembers : listStaff;
      return asCaller(services, request, (db, { org_id }) =>
        list(db, org_id, listRequest(request), services.clock()),
      );
    },
  });

  app.route({
    method: 'GET',
    url: '/members/:id',
    config: { access: 'administer' },
    schema: { summary: 'Read a member', params: idParams, response: { 200: memberRowSchema } },
    handler: (request) =>
      asCaller(services, request, (db, { org_id }) =>
        readMember(db, org_id, request.params.id, services.clock()),
      ),
  });

  app.route({
    method: 'PATCH',
    url: '/members/:id',
    config: { access: 'administer' },
    schema: {
      summary: 'Change, deactivate or reactivate a member',
      params: idParams,
      body: memberChangeSchema,
      response: { 200: memberRowSchema },
    },
    async handler(request) {
      const { member, accessChanged } = await administer(services, request, (db, author) =>
        changeMember(db, author, request.params.id, request.body),
      );
      if (accessChanged) services.feed.publish({ type: 'member_changed', member_id: member.id });
      return member;
    },
  });

  app.route({
    method: 'POST',
    url: '/members/:id/sign-out',
    config: { access: 'administer' },
    schema: {
      summary: "End all of a member's sessions in this organisation",
      params: idParams,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await administer(services, request, (db, author) => signOutMember(db, author, request.params.id));
      services.feed.publish({ type: 'member_changed', member_id: request.params.id });
      return reply.code(204).send();
    },
  });

  app.route({
    method: 'GET',
    url: '/invites',
    config: { access: 'administer' },
    schema: {
      summary: 'List the invites that can still be redeemed',
      querystring: listQuerySchema,
      response: { 200: pageSchema(inviteSchema) },
    },
    handler: (request) =>
      asCaller(services, request, (db, { org_id }) =>
        listInvites(db, org_id, request.query, services.clock()),
      ),
  });

  app.route({
    method: 'POST',
    url: '/invites',
    config: { access: 'administer' },
    schema: {
      summary: 'Make an invite',
      body: withClientId(newInviteSchema),
      response: { 200: inviteSchema, 201: inviteSchema },
    },
    handler: (request, reply) =>
      createOnce(services, request, reply, {
        subject: 'invite',
        create: (db, author, values: NewInvite) =>
          issueInvite(db, author, values, services.settings.mail ? languageOf(request) : undefined),
        find: findInvite,
        keyOf: ({ code }) => code,
      }),
  });

  app.route({
    method: 'DELETE',
    url: '/invites/:code',
    config: { access: 'administer' },
    schema: {
      summary: 'Revoke an invite',
      params: z.object({ code: inviteCodeField }),
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await administer(services, request, (db, author) => revokeInvite(db, author, request.params.code));
      return reply.code(204).send();
    },
  });
};
