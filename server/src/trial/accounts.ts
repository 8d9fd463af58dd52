import type { Member } from '@vehicle-cases/domain';
import { issueInvite } from '../admin/invites';
import type { Db } from '../db/database';
import { ADMIN, EMPTY_FLEET_ADMIN, SIGN_IN_ACCOUNTS } from './sample/fleet-data';
import type { StandInAccount } from './stand-in/pages';

const NEWCOMER = 'newcomer';
const TIME_TO_JOIN_MS = 3_600_000;

interface Membership extends Pick<Member, 'email' | 'org_id' | 'role' | 'active'> {
  subject: string;
  name: string;
  org: string;
  depot: string | null;
}

/** The accounts as they are now: roles may have been changed, and the next newcomer is offered once the last has joined. */
export async function sampleAccounts(db: Db, now: Date): Promise<StandInAccount[]> {
  const members = await memberships(db);
  const first = (subject: string): Membership[] =>
    members.filter((one) => one.subject === subject).slice(0, 1);
  const newcomers = [...new Set(members.map(({ subject }) => subject))].filter((one) =>
    one.startsWith(NEWCOMER),
  );
  const joined = [...SIGN_IN_ACCOUNTS, EMPTY_FLEET_ADMIN].map(({ subject }) => subject).concat(newcomers);

  const next = newcomers.length + 1;
  const [admin] = first(ADMIN.subject);
  const newcomer = {
    subject: `${NEWCOMER}-${next}`,
    name: next === 1 ? 'Nils Sample' : `Nils Sample ${next}`,
    email: `nils${next}@example.com`,
    note: 'No organisation yet',
    inviteCode: admin && (await validInviteCode(db, admin.org_id, now)),
  };
  return [...joined.flatMap(first).map(account), newcomer];
}

function memberships(db: Db): Promise<Membership[]> {
  return db
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .leftJoin('depots as d', 'd.id', 'm.depot_id')
    .select([
      'u.subject',
      'u.name',
      'u.email',
      'm.org_id',
      'm.role',
      'm.active',
      'o.name as org',
      'd.name as depot',
    ])
    .orderBy('o.created_at')
    .orderBy('u.created_at')
    .execute();
}

function account({ subject, name, email, role, active, org, depot }: Membership): StandInAccount {
  const title = role.charAt(0).toUpperCase() + role.slice(1);
  const place = subject === EMPTY_FLEET_ADMIN.subject ? `${org}, which begins empty` : (depot ?? org);
  return { subject, name, email, note: `${title}, ${place}${active ? '' : ' (deactivated)'}` };
}

async function validInviteCode(db: Db, orgId: string, now: Date): Promise<string> {
  const unused = await db
    .selectFrom('invites')
    .select('code')
    .where((is) => is.and({ org_id: orgId, role: 'reporter' }))
    .where('created_by', 'is', null)
    .where('uses_left', '>', 0)
    .where('expires_at', '>', new Date(now.getTime() + TIME_TO_JOIN_MS).toISOString())
    .executeTakeFirst();
  return (unused ?? (await issueInvite(db, { orgId, actorId: null, now }, { role: 'reporter' }))).code;
}
