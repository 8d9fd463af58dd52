import { randomUUID } from 'node:crypto';
import { createMemoryCaseApi } from '@vehicle-cases/client/memory';
import { ALWAYS_OPEN, DEFAULT_SLA, SEVERITIES, type Role } from '@vehicle-cases/domain';
import fc from 'fast-check';
import '../../../domain/test/seed';
import { planBulk, type BulkChoice } from '@/lib/bulk/plan';

const member = (role: Role) => ({ id: randomUUID(), role, display_name: role, active: true });
const [handler, manager] = [member('handler'), member('manager')];
const depots = ['North', 'South'].map((name) => ({ id: randomUUID(), name, ...ALWAYS_OPEN }));
const vehicles = depots.map(({ id: depot_id, name }) => ({
  id: randomUUID(),
  depot_id,
  registration: name,
  make: 'Volvo',
  model: 'FH16',
  active: true,
}));
const category = { id: randomUUID(), kind: 'fault' as const, name: 'Brakes' };

const reports = fc.array(
  fc.record({
    vehicle: fc.constantFrom(...vehicles),
    drivable: fc.boolean(),
    severity: fc.constantFrom(null, ...SEVERITIES),
    taken: fc.constantFrom(false, false, true),
    selected: fc.boolean(),
  }),
  { maxLength: 10 },
);
type Reports = typeof reports extends fc.Arbitrary<infer Value> ? Value : never;

async function planAndRun(cases: Reports, choice: BulkChoice, actor = manager) {
  let time = Date.parse('2027-01-04T08:00:00Z');
  const fleet = { org_id: randomUUID(), time_zone: 'UTC', sla: DEFAULT_SLA, depots, vehicles };
  const api = createMemoryCaseApi(
    { ...fleet, categories: [category], members: [handler, manager] },
    () => new Date((time += 1000)),
  );
  const calls = api.as(manager.id);
  const ids = [];
  for (const { vehicle, drivable, severity, taken, selected } of cases) {
    const subject = { vehicle_id: vehicle.id, category_id: category.id, description: 'The brakes squeal' };
    let item = await calls.report({ ...subject, client_id: randomUUID(), drivable });
    if (severity)
      item = await calls.act(item.id, {
        type: 'set_severity',
        to: severity,
        expected_updated_at: item.updated_at,
      });
    if (taken) await calls.act(item.id, { type: 'take', expected_updated_at: item.updated_at });
    if (selected) ids.unshift(item.id);
  }
  const reviewed = await Promise.all(
    ids.map(async (id) => ({ item: await api.as(actor.id).get(id), changed: false })),
  );
  const plan = planBulk(reviewed, choice, actor, new Date(time));
  const results = [];
  for (const step of plan.steps)
    results.push({ step, after: await api.as(actor.id).act(step.item.id, step.action) });
  return { plan, results, selected: ids.length };
}

const choices = fc.oneof(
  fc.constantFrom(handler.id, manager.id).map((to) => ({ type: 'assign' as const, to })),
  fc.constantFrom(...SEVERITIES).map((to) => ({ type: 'set_severity' as const, to })),
);

it('announces exactly what the rules then record, and plans nothing that they refuse', () =>
  fc.assert(
    fc.asyncProperty(reports, choices, fc.constantFrom(handler, manager), async (cases, choice, actor) => {
      const { plan, results, selected } = await planAndRun(cases, choice, actor);

      expect(plan.steps.length + plan.leftOut.length + plan.unchanged.length).toBe(selected);
      for (const { step, after } of results) {
        const raised = after.flags.filter((flag) => !step.item.flags.includes(flag));
        const counts = after.events
          .slice(step.item.events.length)
          .map(({ details }) => ('passed_over' in details ? details.passed_over : 0));
        expect(raised.sort()).toEqual([...step.flags].sort());
        expect(counts[0]).toBe(step.passedOver);
      }
    }),
    { numRuns: 150 },
  ));

it('passes over no case when the whole queue is assigned, in whatever order it was selected', () =>
  fc.assert(
    fc.asyncProperty(reports, async (cases) => {
      const everything = cases.map((one) => ({ ...one, taken: false, selected: true }));
      const { results } = await planAndRun(everything, { type: 'assign', to: handler.id });

      expect(results.map(({ after }) => after.flags.includes('out_of_turn'))).toEqual(cases.map(() => false));
    }),
    { numRuns: 50 },
  ));

it('does not move a case past a newer one that is about to get the same severity', async () => {
  const common = { vehicle: vehicles[0]!, drivable: true, taken: false, selected: true };
  const { results } = await planAndRun(
    [
      { ...common, severity: 'low' },
      { ...common, severity: 'high' },
    ],
    { type: 'set_severity', to: 'medium' },
  );

  expect(results.map(({ after }) => 'promoted_past' in after.events.at(-1)!.details)).toEqual([false, false]);
});
