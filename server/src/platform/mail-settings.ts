import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

export interface MailSettings {
  host: string;
  port: number;
  /** TLS from the first byte, and not by STARTTLS. */
  secure: boolean;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
  from: { name: string; address: string };
}

const URL_FORM =
  'must look like smtp://user:password@host:587 or smtps://…, with any / ? # or % in the password percent-encoded';

export const mailSchema = z.object({
  SMTP_URL: z.string().transform((text, context) => {
    const server = smtpServer(text);
    if (!server) context.addIssue(URL_FORM);
    return server ?? z.NEVER;
  }),
  MAIL_FROM: z.string('must be set when SMTP_URL is').transform((text, context) => {
    const [first, ...others] = addressparser(text, { flatten: true });
    const isOne = first && others.length === 0 && /^[^\s@]+@[^\s@]+$/.test(first.address);
    if (!isOne) context.addIssue('must be one address, such as Workshop <workshop@example.com>');
    return first ?? z.NEVER;
  }),
});

function smtpServer(text: string): Omit<MailSettings, 'from' | 'requireTLS'> | null {
  if (!/^smtps?:\/\/[^/?#]+\/?$/.test(text)) return null;
  try {
    const { protocol, hostname, port, username, password } = new URL(text);
    const secure = protocol === 'smtps:';
    return {
      host: hostname.replace(/^\[|\]$/g, ''),
      port: Number(port) || (secure ? 465 : 587),
      secure,
      ...(username && { auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) } }),
    };
  } catch {
    return null;
  }
}
