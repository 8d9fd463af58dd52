import { randomUUID } from 'node:crypto';
import { checkpointText, rolesWith, type Checkpoint, type Language } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { BaseLogger } from 'pino';
import type { Database, Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Clock } from '../platform/clock';
import { readCheckpoint } from '../platform/ledger-tree';
import type { TimedJob } from '../platform/loop';
import type { Mail, Mailer } from '../platform/mailer';

const RETRY_MS = 3_600_000;
const WEEK_MS = 7 * 24 * RETRY_MS;
const IS_ACTIVE_ADMIN = sql`active and role = any(${rolesWith('administer')})`;

const WORDS: Record<Language, { subject: string; why: string; how: string; command: string }> = {
  en: {
    subject: "This week's checkpoint of the record",
    why: 'Keep this mail. With the checkpoint below, you can later show whether anything that was recorded up to now has been changed or removed. There is nothing else to do.',
    how: 'To check it, open a case, choose Check record and paste it in.',
    command: 'To check every entry, run this on the server:',
  },
  sv: {
    subject: 'Veckans kontrollpunkt för historiken',
    why: 'Spara det här mejlet. Med kontrollpunkten nedan kan du senare visa om något som har registrerats fram till nu har ändrats eller tagits bort. Du behöver inte göra något mer.',
    how: 'Kontrollera den genom att öppna ett ärende, välja Kontrollera historiken och klistra in den.',
    command: 'Kör det här på servern för att kontrollera varje post:',
  },
};

interface Recipient {
  id: string;
  org_id: string;
  org_name: string;
  email: string;
  language: Language | null;
}

interface MailServices {
  database: Pick<Database, 'withoutTransaction'>;
  clock: Clock;
  mailer: Mailer;
  logger: Pick<BaseLogger, 'warn'>;
}

/** Mails each admin the checkpoint once a week, so that copies exist where the database's owner cannot reach. */
export function checkpointMailJob({ database, clock, mailer, logger }: MailServices): TimedJob {
  const timeIn = (ms: number): string => new Date(clock().getTime() + ms).toISOString();

  /** Moving `next_at` forward is how a server claims the sending. If that fails, it is due again in an hour. */
  async function claimNext(db: Db): Promise<Recipient | undefined> {
    const [recipient] = await runPlanned(
      db,
      sql<Recipient>`update checkpoint_mails set next_at = ${timeIn(RETRY_MS)}
        from members m join organisations o on o.id = m.org_id
        where m.id = member_id and member_id = (
          select member_id from checkpoint_mails due join members on id = member_id
          where next_at <= ${timeIn(0)} and ${IS_ACTIVE_ADMIN} limit 1 for update of due skip locked)
        returning m.id, m.org_id, o.name as org_name, m.email, m.language`,
    );
    // New admins are looked for after the last mail of a round, and not before each.
    if (!recipient) {
      db.enqueue(sql`insert into checkpoint_mails select id, ${timeIn(WEEK_MS)} from members
        where ${IS_ACTIVE_ADMIN} order by id on conflict do nothing`);
    }
    return recipient;
  }

  return {
    name: 'checkpoint_mail',
    everyMs: 10 * 60_000,
    async run(stopping) {
      const admin = await database.withoutTransaction(claimNext);
      if (!admin) return false;
      const checkpoint = await database.withoutTransaction((db) => readCheckpoint(db, admin.org_id));
      try {
        await mailer.send(composeMail(admin, checkpoint), stopping);
      } catch (error) {
        logger.warn(
          { err: error, member_id: admin.id },
          'a checkpoint was not mailed, and will be tried again',
        );
        return true;
      }
      await database.withoutTransaction(async (db) =>
        db.enqueue(
          sql`update checkpoint_mails set next_at = ${timeIn(WEEK_MS)} where member_id = ${admin.id}`,
        ),
      );
      return true;
    },
  };
}

function composeMail({ email, language, org_name }: Recipient, checkpoint: Checkpoint): Mail {
  const words = WORDS[language ?? 'en'];
  const text = checkpointText(checkpoint);
  const command = `${words.command}\nvehicle-cases verify-audit --checkpoint ${text}`;
  return {
    id: randomUUID(),
    to: email,
    subject: `${org_name}: ${words.subject}`,
    text: [words.why, text, words.how, command, `-- \n${org_name}\n`].join('\n\n'),
  };
}
