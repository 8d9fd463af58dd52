import type { Vehicle } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import '../../../domain/test/seed';
import { ImportPlan } from '../../src/admin/import/plan';
import type { TableRow } from '../../src/admin/import/table';

const NORTH = { id: 'north', name: 'North', active: true };

function vehicle(registration: string): Vehicle {
  const values = { fleet_number: null, make: 'Volvo', model: '', year: null, active: true };
  return { id: registration, org_id: 'org', depot_id: 'north', registration, ...values };
}

function planOf(
  fleet: Vehicle[],
  rows: TableRow['cells'][],
  depots = [NORTH],
  options: object = { depotId: 'north' },
) {
  const plan = new ImportPlan(fleet, depots, { orgId: 'org', ...options });
  rows.forEach((cells, index) => plan.add({ row: index + 2, cells, standsAlone: false }));
  return plan;
}

it.each([
  ['ab 123', ['AB-123'], 'AB-123'],
  ['AB123', ['AB-123'], 'AB-123'],
  ['AB 123', ['AB123'], 'AB123'],
  ['AB123', ['AB-123', 'AB123'], 'AB123'],
  ['AB--123', ['AB-123', 'AB--123'], 'AB--123'],
  ['B MW 555', ['BM-W-555'], 'a new vehicle'],
  ['BMW555', ['B-MW-555', 'BM-W-555'], 'row_ambiguous'],
])('the row %s among %j is %s', (registration, fleet, outcome) => {
  const { changes, problems } = planOf(fleet.map(vehicle), [{ registration, model: 'FH' }]);
  expect(problems[0]?.key ?? changes[0]!.before?.registration ?? 'a new vehicle').toBe(outcome);
});

it.each([
  ['north', [NORTH], 'north'],
  ['North', [{ ...NORTH, active: false }], 'depot_deactivated'],
  ['North', [{ ...NORTH, id: 'old', active: false }, NORTH], 'north'],
  ['North', [{ ...NORTH, id: 'twin' }, NORTH], 'depot_ambiguous'],
  ['Nord', [NORTH], 'depot_unknown'],
])('the depot %s among %j is %s', (depot, depots, outcome) => {
  const { changes, problems } = planOf([], [{ registration: 'AB1', depot }], depots);
  expect(problems[0]?.key ?? changes[0]!.after.depot_id).toBe(outcome);
});

it('accounts for every row, and the same rows again change nothing', () => {
  const plates = ['BMW555', 'B-MW-555', 'BM-W-555', 'AB-1', 'AB1'];
  const row = fc.record(
    {
      registration: fc.constantFrom(...plates, 'b mw 555', 'ab 1', '?'),
      make: fc.constantFrom('Volvo', 'Ford'),
      year: fc.constantFrom('2019', '19'),
      depot: fc.constantFrom('North', 'South', 'SOUTH'),
      active: fc.constantFrom('Ja', 'No'),
    },
    { requiredKeys: ['registration'] },
  );
  const options = fc.record({ depotId: fc.constantFrom('north', undefined), createDepots: fc.boolean() });
  fc.assert(
    fc.property(fc.subarray(plates), fc.array(row, { maxLength: 6 }), options, (existing, rows, chosen) => {
      const first = planOf(existing.map(vehicle), rows, [NORTH], chosen);
      expect(first.changes.length + first.unchanged + first.problems.length).toBe(rows.length);
      const saved = [...existing.map(vehicle), ...first.changes.map(({ after }) => after)];
      const fleet = [...new Map(saved.map((each) => [each.id, each])).values()];
      expect(new Set(fleet.map(({ registration }) => registration)).size).toBe(fleet.length);
      const depots = [NORTH, ...(chosen.createDepots ? first.newDepots.values() : [])];
      expect(planOf(fleet, rows, depots, chosen).changes).toEqual([]);
    }),
    { numRuns: 3000 },
  );
});
