import { allPages, sampleReport } from './worlds';

const LONG_AGO = '2000-01-01T00:00:00.000Z';

/** Makes the call that a move stands for, on one of these cases. */
export function call(calls, org, move, cases) {
  const { client_id } = move;
  const depot = org.depots[move.depot]?.id;
  if (move.move === 'list') return allPages(calls, { ...move.filters, depot });
  if (move.move === 'overview') return calls.overview(depot);
  if (move.move === 'takeNext') return calls.takeNext({ depot_id: depot, client_id });
  if (move.move === 'report') {
    const { description, drivable } = move;
    const chosen = { vehicle_id: org.vehicles[move.vehicle].id, category_id: org.categories[move.kind].id };
    return calls.report(sampleReport(org, { ...chosen, description, drivable, client_id }));
  }
  const target = cases[move.target % Math.min(cases.length, 4)] ?? { id: org.id, updated_at: LONG_AGO };
  if (move.move === 'addNote') return calls.addNote(target.id, { text: move.text, client_id });
  const main = cases[move.main % Math.min(cases.length, 4)] ?? target;
  return calls.act(target.id, {
    type: move.type,
    to: { assign: org[move.assignee].id, duplicate: main.id }[move.type] ?? move.severity,
    off_road: move.off_road,
    until: move.until,
    expected_passed_over: move.expected_passed_over,
    vehicle_id: org.vehicles[move.vehicle]?.id,
    depot_id: depot,
    odometer_km: move.odometer_km,
    text: move.text,
    expected_updated_at: move.stale ? LONG_AGO : target.updated_at,
    client_id,
  });
}
