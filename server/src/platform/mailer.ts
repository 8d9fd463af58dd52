import { createTransport } from 'nodemailer';
import type { MailSettings } from './mail-settings';

export const SEND_LIMIT_MS = 30_000;
// Cutting a send short may repeat the mail, so at shutdown it first gets the time that it usually needs.
const SHUTDOWN_GRACE_MS = 3000;

export interface Mail {
  /** Makes the Message-ID, by which a repeat is known. */
  id: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server has accepted the mail. Never await it inside a transaction. */
  send(mail: Mail, stopping: AbortSignal): Promise<void>;
}

export function smtpMailer({ from, ...server }: MailSettings): Mailer {
  const transport = createTransport({ ...server, ignoreTLS: !server.requireTLS, connectionTimeout: 10_000 });
  return {
    async send({ id, to, subject, text }, stopping) {
      const limit = new AbortController();
      const abortAfter = (ms: number): NodeJS.Timeout =>
        setTimeout(() => limit.abort(new Error('The mail server did not answer in time')), ms).unref();
      const timer = abortAfter(SEND_LIMIT_MS);
      const hurry = (): void => void abortAfter(SHUTDOWN_GRACE_MS);
      if (stopping.aborted) hurry();
      stopping.addEventListener('abort', hurry);
      try {
        await transport.sendMail({
          from,
          // As an object, so that nothing in it is read as a list of addresses.
          to: { name: '', address: to },
          subject,
          text,
          messageId: `<${id}@${from.address.split('@').at(-1)}>`,
          // Asks for no out-of-office replies (RFC 3834).
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: limit.signal,
        });
      } finally {
        clearTimeout(timer);
        stopping.removeEventListener('abort', hurry);
      }
    },
  };
}

/** Whether the mail server answered with a permanent failure. */
export function isRefusal(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}
