import type { TimedJob } from '../platform/loop';
import type { AlertServices } from './services';

const KEPT_MS = 90 * 24 * 3_600_000;
const BATCH_SIZE = 5000;

/** Drops the alerts that were read 90 days ago. */
export function readAlertSweep({ database, clock }: AlertServices): TimedJob {
  return {
    name: 'read_alert_sweep',
    everyMs: 10 * 60_000,
    run: () =>
      database.withoutTransaction(async (db) => {
        const old = db
          .selectFrom('alerts')
          .select('id')
          .where('read_at', '<=', new Date(clock().getTime() - KEPT_MS).toISOString())
          .limit(BATCH_SIZE)
          .forUpdate()
          .skipLocked();
        const { numDeletedRows } = await db
          .deleteFrom('alerts')
          .where('id', 'in', old)
          .executeTakeFirstOrThrow();
        return numDeletedRows === BigInt(BATCH_SIZE);
      }),
  };
}
