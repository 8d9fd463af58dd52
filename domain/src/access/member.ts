import { z } from 'zod';
import { idField, nameField, parameter } from '../input/fields';
import { listQuerySchema } from '../input/page-schemas';
import { ROLES } from './permissions';

export const memberSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  user_id: z.string(),
  display_name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  depot_id: z.uuid().nullable(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** A row of `GET /members`. Of the optional fields, other staff than admins get only `open_cases`. */
export const memberRowSchema = memberSchema.partial({ email: true }).extend({
  user_id: z.string().nullable().optional(),
  erased: z
    .enum(['account', 'name'])
    .nullable()
    .optional()
    .meta({ description: 'account: the email and the link to Google are gone. name: so is the name' }),
  open_cases: z.int().optional().meta({ description: 'Open cases assigned to this member' }),
  open_invites: z.int().optional().meta({ description: 'Invites by this member that can still be redeemed' }),
  last_active_at: z.iso.datetime().nullable().optional().meta({ description: 'To within a minute' }),
  last_admin: z.boolean().optional().meta({ description: 'Whether this is the only active admin' }),
});
export type MemberRow = z.infer<typeof memberRowSchema>;

export const memberQuerySchema = listQuerySchema.extend({
  assignees: parameter(z.stringbool()).meta({
    description: 'The staff, and former staff who are the assignee of a case',
  }),
});
export type MemberQuery = z.output<typeof memberQuerySchema>;

export const memberChangeSchema = z
  .object({ role: z.enum(ROLES), depot_id: idField.nullable(), display_name: nameField, active: z.boolean() })
  .partial();
export type MemberChange = z.input<typeof memberChangeSchema>;

export const membershipSchema = memberSchema.extend({ org_name: z.string(), time_zone: z.string() });
export type Membership = z.infer<typeof membershipSchema>;
