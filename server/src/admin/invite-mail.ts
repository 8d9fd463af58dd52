import { randomUUID } from 'node:crypto';
import type { Invite, Language } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { BaseLogger } from 'pino';
import type { Database, Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Clock } from '../platform/clock';
import type { TimedJob } from '../platform/loop';
import { isRefusal, type Mail, type Mailer } from '../platform/mailer';

const RETRY_MS = 5 * 60_000;

interface InviteToMail {
  code: string;
  email: string;
  expires_at: string;
  mail_language: Language;
  org_name: string;
  time_zone: string;
}

const WORDS: Record<
  Language,
  (invite: InviteToMail, until: string) => Record<'subject' | 'steps' | 'terms', string>
> = {
  en: ({ org_name, email }, until) => ({
    subject: `Your invite to ${org_name}`,
    steps: `To join ${org_name} in Vehicle Cases, open the app or the link below, continue with Google as ${email}, and enter this code:`,
    terms: `The code works only for that account, and until ${until}.`,
  }),
  sv: ({ org_name, email }, until) => ({
    subject: `Din inbjudan till ${org_name}`,
    steps: `Gå med i ${org_name} i Vehicle Cases genom att öppna appen eller länken nedan, fortsätta med Google som ${email} och ange den här koden:`,
    terms: `Koden gäller bara för det kontot, och till ${until}.`,
  }),
};

interface MailServices {
  database: Pick<Database, 'withoutTransaction'>;
  clock: Clock;
  mailer: Mailer;
  publicUrl: string;
  logger: Pick<BaseLogger, 'warn'>;
}

/** Mails each invite that names an address, for as long as it can be redeemed. */
export function inviteMailJob({ database, clock, mailer, publicUrl, logger }: MailServices): TimedJob {
  async function send(invite: InviteToMail, stopping: AbortSignal): Promise<Invite['mail']> {
    try {
      await mailer.send(composeMail(invite, publicUrl), stopping);
      return 'sent';
    } catch (error) {
      // Only the codes: a mail server's answer often repeats the address.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      logger.warn({ code, responseCode }, 'an invite was not mailed');
      return isRefusal(error) ? 'failed' : 'waiting';
    }
  }

  return {
    name: 'invite_mail',
    everyMs: 2000,
    async run(stopping) {
      const [invite] = await database.withoutTransaction((db) => claimNext(db, clock()));
      if (!invite) return false;
      const mail = await send(invite, stopping);
      await database.withoutTransaction((db) =>
        db.updateTable('invites').set({ mail }).where('code', '=', invite.code).execute(),
      );
      return true;
    },
  };
}

/** Moving `mail_due_at` forward is how a server claims the sending. */
function claimNext(db: Db, now: Date): Promise<InviteToMail[]> {
  return runPrepared(
    db,
    sql<InviteToMail>`update invites set mail_due_at = ${new Date(now.getTime() + RETRY_MS).toISOString()}
      from organisations o
      where o.id = org_id and code = (
        select code from invites
        where mail = 'waiting' and mail_due_at <= ${now.toISOString()}
          and uses_left > 0 and expires_at > ${now.toISOString()}
        order by mail_due_at limit 1 for update skip locked)
      returning code, email, expires_at, mail_language, o.name as org_name, o.time_zone`,
  );
}

function composeMail(invite: InviteToMail, publicUrl: string): Mail {
  const { code, email, expires_at, mail_language, time_zone } = invite;
  const until = new Date(expires_at).toLocaleString(mail_language === 'sv' ? 'sv-SE' : 'en-GB', {
    timeZone: time_zone,
    dateStyle: 'long',
    timeStyle: 'short',
  });
  const { subject, steps, terms } = WORDS[mail_language](invite, until);
  return {
    id: randomUUID(),
    to: email,
    subject,
    text: [steps, code, `${publicUrl}/app/`, `${terms}\n`].join('\n\n'),
  };
}
