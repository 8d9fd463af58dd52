import { occasionsIn, type CaseEvent } from '@vehicle-cases/domain';
import { writeAlerts } from '../../alerts/raise';
import { setTimers } from '../../alerts/timers';
import type { Db } from '../../db/database';
import type { CaseSimulator } from './case-simulator';

const DAY_MS = 86_400_000;

/** The alerts of the sample's last three days, of which the last day's are unread. */
export async function storeAlerts(db: Db, orgId: string, simulator: CaseSimulator, now: Date): Promise<void> {
  const daysAgo = (days: number): string => new Date(now.getTime() - days * DAY_MS).toISOString();
  const isRecent = ({ created_at }: CaseEvent): boolean => created_at > daysAgo(3);
  const cases = [...simulator.cases.values()];
  const occasions = cases
    .filter(({ updated_at }) => updated_at > daysAgo(3))
    .flatMap(({ id }) =>
      occasionsIn(
        simulator.events.filter(({ case_id }) => case_id === id),
        isRecent,
      ),
    );
  await writeAlerts(db, orgId, occasions);
  await db
    .updateTable('alerts')
    .set({ read_at: daysAgo(1) })
    .where('created_at', '<', daysAgo(1))
    .execute();
  // The first sweep raises those of the last day.
  await setTimers(db, orgId, cases, now);
  await db.updateTable('alert_timers').set({ raised: true }).where('fires_at', '<', daysAgo(1)).execute();
}
