import type { Viewpoint } from '@vehicle-cases/domain';
import { localDate } from '@vehicle-cases/domain/calendar';
import type { Caller } from '../platform/sessions';

export function viewpointOf({ role, sla, time_zone }: Caller, now: Date): Viewpoint {
  return {
    role,
    now,
    sla,
    today: localDate(now, time_zone),
    dateOf: (time) => localDate(new Date(time), time_zone),
  };
}
