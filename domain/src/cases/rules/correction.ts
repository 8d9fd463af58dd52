import { fieldRefusal } from '../../messages/refusal';
import { CORRECTABLE_FIELDS, type Correction, type EventOf } from '../event';
import type { LastingFlag } from '../flags';
import { onlyComment, type Rule } from './rule';

export const correct: Rule<'correct'> = ({ state, action, facts: { correction, hasDuplicates } }) => {
  const { vehicleDepotId, categoryExists, depotExists } = correction;
  if (action.vehicle_id && !vehicleDepotId) return fieldRefusal({ vehicle_id: 'unknown_id' });
  if (action.category_id && !categoryExists) return fieldRefusal({ category_id: 'unknown_id' });
  if (action.depot_id && !depotExists) return fieldRefusal({ depot_id: 'unknown_id' });
  const changesVehicle = (action.vehicle_id ?? state.vehicle_id) !== state.vehicle_id;
  if (changesVehicle && hasDuplicates) return fieldRefusal({ vehicle_id: 'has_duplicates' });

  const wanted = { ...action, depot_id: action.depot_id ?? (changesVehicle ? vehicleDepotId! : undefined) };
  const changed = CORRECTABLE_FIELDS.filter(
    (name) => wanted[name] !== undefined && wanted[name] !== state[name],
  );
  if (changed.length === 0) return onlyComment(action.text);
  const valuesOf = (source: Correction): Correction =>
    Object.fromEntries(changed.map((name) => [name, source[name]]));

  const details: EventOf<'corrected'>['details'] = { before: valuesOf(state), after: valuesOf(wanted) };
  const flags: LastingFlag[] = [];
  if (changesVehicle && state.off_road_since) {
    details.hold = 'moved';
    flags.push('released_unrepaired');
  }
  if (changed.includes('depot_id')) flags.push('transferred');
  if (flags.length > 0) details.flags = flags;
  return { events: [{ type: 'corrected', text: action.text, details }] };
};
