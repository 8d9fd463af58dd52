import { z } from 'zod';
import { idField, nameField } from '../input/fields';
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

/** A row of `GET /members`. Only admins get `email`, `user_id` and `open_cases`. */
export const memberRowSchema = memberSchema
  .extend({ open_cases: z.int().meta({ description: 'Open cases assigned to this member' }) })
  .partial({ email: true, user_id: true, open_cases: true });
export type MemberRow = z.infer<typeof memberRowSchema>;

export const memberChangeSchema = z
  .object({ role: z.enum(ROLES), depot_id: idField.nullable(), display_name: nameField, active: z.boolean() })
  .partial();
export type MemberChange = z.input<typeof memberChangeSchema>;

export const membershipSchema = memberSchema.extend({ org_name: z.string(), time_zone: z.string() });
export type Membership = z.infer<typeof membershipSchema>;
