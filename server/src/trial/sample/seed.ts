import { randomUUID } from 'node:crypto';
import { insertCases, insertEvents } from '../../cases/store';
import type { Db } from '../../db/database';
import { photoKey, type PhotoStore } from '../../photos/store';
import { storeAlerts } from './alerts';
import { FORMER_HANDLER } from './fleet-data';
import { CaseSimulator } from './case-simulator';
import { SeededRandom } from './seeded-random';
import { createEmptyFleet, createFleet } from './fleet';
import { drawPictures } from './pictures';
import { planYear } from './case-plans';

const FLEET_AGE_MS = 370 * 86_400_000;

/** Fills an empty database with a fleet and the year of cases that leads up to `now`. */
export async function seedSample(db: Db, store: PhotoStore, issuer: string, now: Date): Promise<void> {
  const random = new SeededRandom();
  const fleet = await createFleet(db, issuer, new Date(now.getTime() - FLEET_AGE_MS), random);
  await createEmptyFleet(db, issuer, now);

  const simulator = new CaseSimulator(fleet, await drawPictures(), random);
  simulator.run(planYear(now, random));
  await storeCases(db, fleet.orgId, simulator);
  await storePhotos(db, store, simulator);
  await db
    .updateTable('members')
    .set({ active: false })
    .where('id', '=', fleet.memberId(FORMER_HANDLER))
    .execute();
  await storeAlerts(db, fleet.orgId, simulator, now);
}

async function storeCases(db: Db, org_id: string, simulator: CaseSimulator): Promise<void> {
  const cases = [...simulator.cases.values()];
  await insertCases(cases).execute(db);
  await insertEvents(simulator.events).execute(db);
  await db.insertInto('case_counters').values({ org_id, last_number: cases.length }).execute();
  await db
    .insertInto('ledger_backfills')
    .values({ org_id, done_number: 0, last_number: cases.length })
    .execute();
}

async function storePhotos(db: Db, store: PhotoStore, { photos }: CaseSimulator): Promise<void> {
  const rows = await Promise.all(
    photos.map(async ({ id, picture: { bytes, width, height }, event: { org_id, case_id, created_at } }) => {
      const storage_path = photoKey(id, 'jpg');
      await store.put(storage_path, bytes);
      return {
        id,
        org_id,
        case_id,
        created_at,
        client_id: randomUUID(),
        kind: 'report' as const,
        storage_path,
        width,
        height,
      };
    }),
  );
  await db.insertInto('photos').values(rows).execute();
}
