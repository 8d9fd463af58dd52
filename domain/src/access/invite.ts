import { z } from 'zod';
import { idField, textField, timeField, wholeNumberField } from '../input/fields';
import { withoutInvisible } from '../input/text';
import { emailField, isSameAddress } from './email';
import { ROLES } from './permissions';

/** Leaves out 0 O, 1 I L, and the letters that look like a digit or like V: B G S Z U. */
export const INVITE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const INVITE_CODE_LENGTH = 6;
export const DEFAULT_INVITE_DAYS = 7;
export const MAX_INVITE_DAYS = 366;

export const inviteSchema = z.object({
  code: z.string(),
  org_id: z.uuid(),
  role: z.enum(ROLES),
  depot_id: z.uuid().nullable(),
  expires_at: z.iso.datetime(),
  uses_left: z.int(),
  email: z.string().nullable().meta({ description: 'The only address that can redeem it' }),
  mail: z
    .enum(['waiting', 'sent', 'failed'])
    .nullable()
    .meta({ description: 'Null if the code is not mailed' }),
});
export type Invite = z.infer<typeof inviteSchema>;

export const newInviteSchema = z.object({
  role: z.enum(ROLES),
  uses_left: wholeNumberField(1, 1000, 'invite_uses').nullish(),
  expires_at: timeField.nullish(),
  depot_id: idField.nullish(),
  email: emailField.nullish(),
});
export type NewInvite = z.input<typeof newInviteSchema>;

/** A code as people type or paste it: in any case, with spaces or dashes. */
export const inviteCodeField = textField(0, 100, 'invalid_invite').transform((typed) =>
  withoutInvisible(typed)
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase(),
);
export const redemptionSchema = z.object({ code: inviteCodeField });

/** `hosted_domain` is the ID token's `hd`. The end of an address says nothing of who manages the account. */
export function inviteAdmits(
  invite: { email: string | null; email_domains: string[] },
  user: { email: string; hosted_domain: string | null },
): boolean {
  if (invite.email !== null) return isSameAddress(invite.email, user.email);
  return (
    invite.email_domains.length === 0 || invite.email_domains.some((name) => name === user.hosted_domain)
  );
}
