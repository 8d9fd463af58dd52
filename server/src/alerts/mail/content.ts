import { maySeeAlert, type Alert, type Language, type Member } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { oldestMailed, type Claim } from './queue';

export type MailedAlert = Pick<
  Alert,
  'kind' | 'outcome' | 'count' | 'case_id' | 'case_number' | 'registration'
>;

export interface MailContent {
  member: Pick<Member, 'email' | 'org_id'> & {
    language: Language | null;
    org_name: string;
    has_other_organisations: boolean;
  };
  /** Oldest first. */
  alerts: MailedAlert[];
}

/** What a claimed mail has to say at this moment. Null when its alerts are read, too old, or no longer the member's to see. */
export async function readMailContent(db: Db, claim: Claim, now: Date): Promise<MailContent | null> {
  const hasOthers = sql<boolean>`exists (
    select from members other where other.user_id = members.user_id and other.id <> members.id and other.active)`;
  const [member, waiting] = await Promise.all([
    db
      .selectFrom('members')
      .innerJoin('organisations', 'organisations.id', 'members.org_id')
      .select(['members.id', 'org_id', 'role', 'active', 'email', 'email_alerts', 'language'])
      .select(['organisations.name as org_name', hasOthers.as('has_other_organisations')])
      .where('members.id', '=', claim.member_id)
      .executeTakeFirst(),
    db
      .selectFrom('mail_items')
      .innerJoin('alerts', 'alerts.id', 'mail_items.alert_id')
      .innerJoin('cases', 'cases.id', 'alerts.case_id')
      .innerJoin('vehicles', 'vehicles.id', 'alerts.vehicle_id')
      .select(['kind', 'outcome', 'case_id', 'number as case_number', 'reporter_id', 'registration'])
      .select(sql<number>`count(*)`.as('count'))
      .where('mail_items.member_id', '=', claim.member_id)
      .where('message_id', '=', claim.message_id)
      .where('queued_at', '>', oldestMailed(now))
      .where('read_at', 'is', null)
      .groupBy(['alerts.id', 'number', 'reporter_id', 'registration'])
      .orderBy('alerts.created_at')
      .orderBy('alerts.position')
      .execute(),
  ]);
  if (!member?.email_alerts) return null;
  const alerts = waiting.filter((alert) => maySeeAlert(member, alert.kind, alert));
  return alerts.length > 0 ? { member, alerts } : null;
}
