import { lockOrganisation } from '../admin/administer';
import type { Db } from '../db/database';
import { erasureRecordSchema, type ErasureRecord } from '../db/erasure-tables';
import { eraseFromCase } from './content';
import type { ErasureServices } from './journal';
import { eraseMember } from './member';

const REASON = 'Erased again after a backup was restored';

/** `no_admin`: an erasure needs its admin, who joined after the backup was made. */
export type Repeat = 'erased' | 'absent' | 'no_admin';

/** The erasure on a line of the server's log, whatever a collector has put around it. Null for any other line. */
export function erasureOnLine(line: string): ErasureRecord | null {
  const found = /"erasure"\s*:\s*(\{[^}]*\}?)/.exec(line.replaceAll('\\"', '"'));
  if (!found) return null;
  try {
    return erasureRecordSchema.parse(JSON.parse(found[1]!));
  } catch {
    throw new Error(`This line names an erasure, but is damaged: ${line}`);
  }
}

/** Makes an erasure in a restored database, as the owner. One that is made already changes nothing. */
export async function eraseAgain(services: ErasureServices, db: Db, record: ErasureRecord): Promise<Repeat> {
  const { org_id } = record;
  await lockOrganisation(db, org_id);
  const members = db.selectFrom('members').selectAll().where('org_id', '=', org_id);
  if ('member_id' in record) {
    const member = await members.where('id', '=', record.member_id).executeTakeFirst();
    if (!member) return 'absent';
    await eraseMember(
      services,
      db,
      { orgId: org_id, actorId: null, now: services.clock() },
      member,
      record.kind,
    );
    return 'erased';
  }

  // By its hash, since after a restore the same `seq` can be given to another event.
  const { case_id } = record;
  const target = await (
    record.kind === 'event'
      ? db
          .selectFrom('case_events')
          .select('seq')
          .where((is) => is.and({ case_id, hash: record.hash }))
      : db
          .selectFrom('case_notes')
          .select('id as note_id')
          .where((is) => is.and({ case_id, id: record.note_id }))
  ).executeTakeFirst();
  if (!target) return 'absent';
  const admin = await members.where('id', '=', record.actor_id).executeTakeFirst();
  if (!admin) return 'no_admin';
  await eraseFromCase(services, db, admin, case_id, { ...target, text: REASON });
  return 'erased';
}
