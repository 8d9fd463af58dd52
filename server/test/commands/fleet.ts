import { randomUUID } from 'node:crypto';
import type { CaseApi } from '@vehicle-cases/client';
import type { FullCase, NewReport } from '@vehicle-cases/domain';
import { picture } from '../../../test-support/pictures';

/** A valid report on the first vehicle that this member can pick. */
export async function draftFor(api: CaseApi): Promise<NewReport> {
  const [vehicles, categories] = await Promise.all([api.vehicles.list(), api.categories.list()]);
  return {
    client_id: randomUUID(),
    vehicle_id: vehicles.items[0]?.id ?? '',
    category_id: categories.items[0]?.id ?? '',
    description: 'The brakes squeal when cold',
    drivable: true,
  };
}

export async function reportOn(api: CaseApi): Promise<FullCase> {
  return api.cases.report(await draftFor(api));
}

export async function photoFile(image = picture().jpeg()): Promise<Blob> {
  return new Blob([new Uint8Array(await image.toBuffer())]);
}
