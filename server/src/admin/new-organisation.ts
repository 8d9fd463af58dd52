import { randomUUID } from 'node:crypto';
import {
  CATEGORY_KINDS,
  checkInput,
  DEFAULT_SLA_HOURS,
  fieldRefusal,
  organisationChangeSchema,
  type CategoryKind,
  type Invite,
  type Organisation,
} from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { issueInvite } from './invites';
import { logEntry } from './log';
import { knownTimeZone } from './organisation';

const STARTER_CATEGORIES: Record<CategoryKind, string[]> = {
  fault: [
    'Brakes',
    'Electrics and lights',
    'Engine',
    'Steering and suspension',
    'Tyres and wheels',
    'Other fault',
  ],
  damage: ['Bodywork', 'Glass and mirrors', 'Interior', 'Other damage'],
  other: ['Cleaning', 'Missing equipment', 'Something else'],
};

/** An organisation with the default SLA hours and starter categories, and the invite for its first admin. */
export async function createOrganisation(
  db: Db,
  values: Pick<Organisation, 'name' | 'time_zone'>,
  now: Date,
): Promise<{ organisation: Organisation; invite: Invite }> {
  const checked = checkInput(organisationChangeSchema.required({ name: true, time_zone: true }), values);
  if (!checked.ok) refuse(fieldRefusal(checked.fields));
  const after = { name: checked.value.name, time_zone: knownTimeZone(checked.value.time_zone) };
  const org_id = randomUUID();
  const organisation = { id: org_id, ...after, email_domains: [], created_at: now.toISOString() };
  const categories = CATEGORY_KINDS.flatMap((kind) =>
    STARTER_CATEGORIES[kind].map((name) => ({
      id: randomUUID(),
      org_id,
      kind,
      name,
      suggested_severity: null,
      active: true,
    })),
  );
  await db.insertInto('organisations').values(organisation).execute();
  await db
    .insertInto('sla_settings')
    .values({ org_id, ...DEFAULT_SLA_HOURS })
    .execute();
  await db.insertInto('categories').values(categories).execute();

  const author = { orgId: org_id, actorId: null, now };
  await logEntry(db, author, { subject: 'organisation', subject_name: after.name, action: 'created', after });
  return { organisation, invite: await issueInvite(db, author, { role: 'admin' }) };
}
