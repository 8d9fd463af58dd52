import { setTimeout as pause } from 'node:timers/promises';
import type { BaseLogger } from 'pino';
import type { TimedJob } from '../../platform/loop';
import { isRefusal, type Mailer } from '../../platform/mailer';
import type { AlertServices } from '../services';
import { composeMail } from './compose';
import { readMailContent } from './content';
import { claimMail, finishMail, retryMail, type Claim } from './queue';

// Many mail servers allow one sender only a few connections.
const CONNECTIONS = 3;
const POLL_MS = 1000;
const BEHIND_AFTER_MS = 5 * 60_000;

interface MailServices extends Pick<AlertServices, 'database' | 'clock'> {
  mailer: Mailer;
  publicUrl: string;
  logger: Pick<BaseLogger, 'warn'>;
}

/** Sends the mails that are due. No database connection is held while it talks to the mail server. */
export function alertMailJob({ database, clock, mailer, publicUrl, logger }: MailServices): TimedJob {
  async function send(claim: Claim, stopping: AbortSignal): Promise<void> {
    const content = await database.withoutTransaction((db) => readMailContent(db, claim, clock()));
    try {
      if (content) await mailer.send(composeMail(content, claim.message_id, publicUrl), stopping);
    } catch (error) {
      const { member_id, failures } = claim;
      if (failures === 0)
        logger.warn({ err: error, member_id }, 'a mail was not sent, and will be tried again');
      const failure = isRefusal(error) ? 'refused' : 'unreachable';
      return database.withoutTransaction((db) => retryMail(db, claim, failure, clock()));
    }
    await database.withoutTransaction((db) => finishMail(db, claim, content !== null));
  }

  const claimNext = (): Promise<Claim | null> => database.withoutTransaction((db) => claimMail(db, clock()));

  return {
    name: 'mail',
    everyMs: POLL_MS,
    async run(stopping) {
      const sending = new Set<Promise<void>>();
      try {
        while (!stopping.aborted) {
          const claim = sending.size < CONNECTIONS ? await claimNext() : null;
          if (claim) {
            const sent: Promise<void> = send(claim, stopping)
              .catch((error: unknown) => logger.warn({ err: error }, 'a mail could not be recorded'))
              .finally(() => sending.delete(sent));
            sending.add(sent);
          } else if (sending.size === 0) return;
          // One recipient whose mail hangs must not hold up the mail that falls due meanwhile.
          else await Promise.race([...sending, pause(POLL_MS, null, { ref: false })]);
        }
      } finally {
        await Promise.all(sending);
      }
    },
    async isBehind() {
      const before = new Date(clock().getTime() - BEHIND_AFTER_MS).toISOString();
      const late = await database.withoutTransaction((db) =>
        db.selectFrom('mail_items').select('alert_id').where('queued_at', '<', before).limit(1).execute(),
      );
      return late.length > 0;
    },
  };
}
