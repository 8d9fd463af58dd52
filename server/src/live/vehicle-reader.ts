import type { VehicleNotice, VehicleRow } from '@vehicle-cases/domain';
import type { BaseLogger } from 'pino';
import type { Caller } from '../platform/sessions';

export type ReadVehicles = (caller: Caller, ids: string[]) => Promise<VehicleRow[]>;

/**
 * Reads a vehicle once for all of an organisation's staff, so that no app has to. The writer cannot say its state,
 * since another case may be changing its own hold. An organisation's reads run one at a time, so the last is right.
 */
export class VehicleReader {
  private readonly waiting = new Map<string, Set<string>>();

  constructor(
    private readonly readVehicles: ReadVehicles,
    private readonly onRead: (orgId: string, notice: VehicleNotice) => void,
    private readonly log: Pick<BaseLogger, 'warn'>,
  ) {}

  read(caller: Caller, id: string): void {
    const ids = this.waiting.get(caller.org_id);
    if (ids) ids.add(id);
    else void this.readAll(caller, new Set([id]));
  }

  private async readAll(caller: Caller, waiting: Set<string>): Promise<void> {
    this.waiting.set(caller.org_id, waiting);
    while (waiting.size > 0) {
      const ids = [...waiting];
      waiting.clear();
      const vehicles = await this.readVehicles(caller, ids).catch((error: unknown) => {
        // A notice without its vehicle has each app ask for itself.
        this.log.warn({ err: error }, 'vehicles could not be read for the streams');
        return [];
      });
      for (const id of ids) {
        this.onRead(caller.org_id, { id, vehicle: vehicles.find((vehicle) => vehicle.id === id) });
      }
    }
    this.waiting.delete(caller.org_id);
  }
}
