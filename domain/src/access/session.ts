import { z } from 'zod';
import { idField, textField } from '../input/fields';
import { LANGUAGES } from '../messages/language';
import { membershipSchema } from './member';
import { can, type Role } from './permissions';

export const STAFF_SESSION_DAYS = 30;
export const REPORTER_SESSION_DAYS = 90;

/** When a session ends however much it is used. One without a membership counts as a reporter's. */
export function sessionExpiry(signedInAt: string, role: Role | null): string {
  const days = role !== null && can(role, 'handle_cases') ? STAFF_SESSION_DAYS : REPORTER_SESSION_DAYS;
  return new Date(Date.parse(signedInAt) + days * 24 * 3_600_000).toISOString();
}

// prettier-ignore
export const DEVICES = [
  'ios_app', 'android_app', 'ios_browser', 'android_browser', 'windows_browser', 'mac_browser', 'other_browser', 'unknown',
] as const;
export type Device = (typeof DEVICES)[number];

export const sessionRowSchema = z.object({
  id: z.uuid(),
  current: z.boolean().meta({ description: 'Whether this call was made with it' }),
  device: z.enum(DEVICES),
  org_name: z.string().nullable(),
  signed_in_at: z.iso.datetime(),
  last_used_at: z.iso.datetime(),
  expires_at: z.iso.datetime(),
});
export type SessionRow = z.infer<typeof sessionRowSchema>;

export const googleSignInSchema = z.object({ id_token: z.string() });
export const codeExchangeSchema = z.object({
  code: textField(1, 2048, 'not_allowed_value'),
  code_verifier: textField(1, 128, 'not_allowed_value'),
});
export type CodeExchange = z.input<typeof codeExchangeSchema>;
export const organisationSwitchSchema = z.object({ org_id: idField });

export const signedInSchema = z.object({ token: z.string(), memberships: z.array(membershipSchema) });
export type SignedIn = z.infer<typeof signedInSchema>;

export const meSchema = z.object({
  membership: membershipSchema.nullable(),
  memberships: z.array(membershipSchema),
  email: z.string().meta({ description: 'Of the account that is signed in' }),
  deactivated_in: z
    .array(z.string())
    .meta({ description: 'Names of the organisations that have deactivated this user' }),
  language: z
    .enum(LANGUAGES)
    .nullable()
    .meta({ description: "Of this membership's mail. English until it is set" }),
  email_alerts: z.boolean().meta({ description: "Whether this membership's alerts also go by mail" }),
  erasures: z.int().meta({ description: 'When this changes, drop what is cached: some of it may be erased' }),
  sends_mail: z.boolean().meta({ description: 'Whether the server has a mail server to send through' }),
});
export type Me = z.infer<typeof meSchema>;

export const meChangeSchema = z.object({ language: z.enum(LANGUAGES), email_alerts: z.boolean() }).partial();
export type MeChange = z.input<typeof meChangeSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  trial: z.boolean().meta({ description: 'Whether this is the trial, with its sample fleet' }),
  behind: z
    .array(z.string())
    .optional()
    .meta({ description: "The worker's jobs that have fallen behind, if any has" }),
});
export type Health = z.infer<typeof healthSchema>;
