import { randomUUID } from 'node:crypto';
import {
  goesByMail,
  recipientsOf,
  rolesWith,
  type AlertNotice,
  type Occasion,
  type Recipient,
} from '@vehicle-cases/domain';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { queueMail, type MailItem } from './mail/queue';
import type { AlertServices } from './services';

// Keeps each statement, and the time in which the transaction lies idle before it, short.
const ROWS_IN_A_STATEMENT = 5000;

type NewAlert = Insertable<Tables['alerts']> & { mails: number };
type Concerned = Recipient & { email_alerts: boolean };
type Written = AlertNotice & { member_id: string };

/** Writes each recipient's alert and queues its mail. The streams hear of them with the commit, or not at all. */
export async function raiseAlerts(
  { settings, feed, clock }: AlertServices,
  db: Db,
  orgId: string,
  occasions: Occasion[],
): Promise<void> {
  await writeAlerts(db, orgId, occasions, (written, mailItems) => {
    if (settings.mail) queueMail(db, mailItems, clock());
    feed.publishWithCommit(
      db,
      written.map((alert) => ({ type: 'alert', ...alert })),
    );
  });
}

export async function writeAlerts(
  db: Db,
  orgId: string,
  occasions: Occasion[],
  onWritten?: (written: Written[], mailItems: MailItem[]) => void,
): Promise<void> {
  if (occasions.length === 0) return;
  const alerts = alertsFor(occasions, await membersConcerned(db, orgId, occasions));
  lockMerged(db, alerts);
  for (let start = 0; start < alerts.length; start += ROWS_IN_A_STATEMENT) {
    const part = alerts.slice(start, start + ROWS_IN_A_STATEMENT);
    const written = await insertAlerts(db, part);
    const storedIds = new Map(written.map((alert) => [mergeKey(alert), alert.id]));
    const mailItems = part.flatMap((alert) =>
      Array<MailItem>(alert.mails).fill({
        alert_id: storedIds.get(mergeKey(alert))!,
        member_id: alert.member_id,
      }),
    );
    onWritten?.(written, mailItems);
  }
}

function membersConcerned(db: Db, orgId: string, occasions: Occasion[]): Promise<Concerned[]> {
  const reporters = [...new Set(occasions.map(({ state }) => state.reporter_id))];
  return db
    .selectFrom('members')
    .select(['id', 'role', 'depot_id', 'active', 'email_alerts'])
    .where('org_id', '=', orgId)
    .where('active', '=', true)
    .where('is_key', '=', false)
    .where((is) => is.or([is('role', 'in', rolesWith('handle_cases')), is('id', 'in', reporters)]))
    .execute();
}

function alertsFor(occasions: Occasion[], members: Concerned[]): NewAlert[] {
  const alerts = new Map<string, NewAlert>();
  for (const occasion of occasions) {
    const { kind, state, at, outcome = null } = occasion;
    const { id: case_id, org_id, vehicle_id } = state;
    for (const { id: member_id, email_alerts } of recipientsOf(occasion, members)) {
      const alert = {
        id: randomUUID(),
        org_id,
        member_id,
        case_id,
        vehicle_id,
        kind,
        outcome,
        created_at: at,
        count: 1,
        mails: Number(email_alerts && goesByMail(occasion)),
      };
      const earlier = alerts.get(mergeKey(alert));
      alert.count += earlier?.count ?? 0;
      alert.mails += earlier?.mails ?? 0;
      alerts.set(mergeKey(alert), alert);
    }
  }
  return [...alerts.values()];
}

/** A member's unread comments on a case are one alert, and so are the notes. The index `alerts_merged` says the same. */
function mergeKey({ id, member_id, case_id, kind }: Written): string {
  return kind === 'comment' || kind === 'note' ? `${case_id} ${kind} ${member_id}` : id;
}

/** In the order in which `markRead` locks, so that the two cannot deadlock. */
function lockMerged(db: Db, alerts: NewAlert[]): void {
  const merged = alerts.filter((alert) => mergeKey(alert) !== alert.id);
  if (merged.length === 0) return;
  db.enqueue(sql`select from alerts
    join json_populate_recordset(null::alerts, ${JSON.stringify(merged)}) wanted using (member_id, case_id, kind)
    where alerts.read_at is null order by alerts.id for no key update of alerts`);
}

function insertAlerts(db: Db, alerts: NewAlert[]): Promise<Written[]> {
  const columns = sql.raw('id, org_id, member_id, case_id, vehicle_id, kind, outcome, count, created_at');
  return runPrepared(
    db,
    sql<Written>`
      insert into alerts (${columns})
      select ${columns} from json_populate_recordset(null::alerts, ${JSON.stringify(alerts)})
      on conflict (member_id, case_id, kind) where read_at is null and kind in ('comment', 'note') do update
      set count = alerts.count + excluded.count, vehicle_id = excluded.vehicle_id,
        created_at = greatest(alerts.created_at, excluded.created_at)
      returning id, member_id, case_id, kind`,
  );
}
