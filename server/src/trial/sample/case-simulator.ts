import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  caseActionSchema,
  casesMovedPast,
  decide,
  DEFAULT_SLA_HOURS,
  plainDeadline,
  openCase,
  queuePlace,
  suggestedSeverity,
  type ActionOf,
  type CaseEvent,
  type CaseState,
  type Change,
  type FiledReport,
  type EventContext,
} from '@vehicle-cases/domain';
import { sha256 } from '../../platform/hash';
import { PLACES, type Person } from './fleet-data';
import type { SeededRandom } from './seeded-random';
import type { SampleFleet } from './fleet';
import type { Picture, Pictures } from './pictures';
import type { CasePlan } from './case-plans';
import type { PlannedAction } from './scenarios';
import { CLOSING_REMARKS } from './defects';

const OUT_OF_TURN_REASON = 'The vehicle is already in the workshop.';

/** Runs case plans through the product's own rules, in the order of time, and keeps what the rules write. */
export class CaseSimulator {
  readonly cases = new Map<CasePlan, CaseState>();
  readonly events: CaseEvent[] = [];
  readonly photos: { id: string; picture: Picture; event: CaseEvent }[] = [];

  constructor(
    private readonly fleet: SampleFleet,
    private readonly pictures: Pictures,
    private readonly random: SeededRandom,
  ) {}

  run(plans: CasePlan[]): void {
    const steps = plans.flatMap((plan) => {
      const side = this.random.pick(['left', 'right']);
      return [
        { at: plan.reportedAt, run: () => this.report(plan, side) },
        ...plan.actions.map(({ at, planned }) => ({ at, run: () => this.act(plan, planned, at) })),
      ];
    });
    for (const { run } of steps.sort((a, b) => a.at - b.at)) run();
  }

  private report(plan: CasePlan, side: string): void {
    const context = this.eventContext(plan.reporter, plan.reportedAt);
    let state = this.record(plan, openCase(this.fleet.orgId, this.filedReport(plan, side), context));
    const { scene, kind } = plan.defect;
    if (!scene || !this.random.chance(kind === 'damage' ? 0.85 : 0.35)) return;
    for (const picture of this.random.pick(this.pictures[scene]).slice(0, this.random.pick([1, 2]))) {
      const { bytes, width, height } = picture;
      const id = randomUUID();
      const change = addPhoto(state, { id, sha256: sha256(bytes), width, height }, 'report', context);
      this.photos.push(...change.events.map((event) => ({ id, picture, event })));
      state = this.record(plan, change);
    }
  }

  private filedReport({ depot, defect, reportedAt }: CasePlan, side: string): FiledReport {
    const { random } = this;
    const vehicle = random.pick(this.fleet.vehiclesAt(depot));
    const yearsOnRoad = (reportedAt - Date.UTC(vehicle.year, 0)) / (365 * 86_400_000);
    const near = (degrees: number): number => Number((degrees + random.between(-0.03, 0.03)).toFixed(5));
    const hasPosition = random.chance(0.5);
    return {
      number: this.cases.size + 1,
      client_id: randomUUID(),
      vehicle_id: vehicle.id,
      depot_id: vehicle.depot_id,
      category_id: this.fleet.categoryId(defect),
      description: defect.report.replaceAll('{side}', side) + random.pick(CLOSING_REMARKS),
      drivable: defect.drivable,
      odometer_km: random.chance(0.75) ? Math.round(yearsOnRoad * 31_000) : null,
      lat: hasPosition ? near(depot.lat) : null,
      lng: hasPosition ? near(depot.lng) : null,
      location_text: hasPosition ? null : random.pick(PLACES),
      // Now and then a report has waited in a phone's outbox.
      reported_at: new Date(reportedAt - (random.chance(0.08) ? 50 * 60_000 : 0)).toISOString(),
    };
  }

  private act(plan: CasePlan, planned: PlannedAction, at: number): void {
    const state = this.cases.get(plan);
    if (!state) throw new Error('A sample case was handled before it was reported');
    const queue = [...this.cases.values()].filter(
      ({ status, depot_id }) => status === 'new' && depot_id === state.depot_id,
    );
    const { passedOver } = queuePlace(state, queue);
    const action = caseActionSchema.parse({
      ...planned,
      ...(planned.type === 'assign' && { to: this.fleet.memberId(planned.to) }),
      ...(planned.type === 'correct' && { depot_id: this.fleet.vehiclesAt(planned.depot)[0]?.depot_id }),
      ...(planned.type === 'take' && passedOver > 0 && { text: OUT_OF_TURN_REASON }),
      expected_updated_at: state.updated_at,
    }) as ActionOf<PlannedAction['type']>;
    const decision = decide<PlannedAction['type']>(
      state,
      {
        action,
        facts: {
          deadline:
            action.type === 'set_severity'
              ? plainDeadline(state.created_at, DEFAULT_SLA_HOURS[action.to])
              : null,
          suggestedSeverity: suggestedSeverity({ ...state, category_severity: null }),
          passedOver,
          assigneeIsActiveStaff: true,
          targetIsActiveStaff: true,
          movedPast: action.type === 'set_severity' ? casesMovedPast(state, action.to, queue) : 0,
          duplicates: [],
          hasDuplicates: false,
          correction: { vehicleDepotId: null, categoryExists: true, depotExists: true },
        },
      },
      this.eventContext(planned.by, at),
    );
    if ('refusal' in decision) {
      throw new Error(`The rules refused the sample's ${planned.type}: ${decision.refusal.code}`);
    }
    this.record(plan, decision);
  }

  private record(plan: CasePlan, { state, events }: Change): CaseState {
    this.cases.set(plan, state);
    this.events.push(...events);
    return state;
  }

  private eventContext(person: Person, at: number): EventContext {
    return {
      actor: { id: this.fleet.memberId(person), role: person.role },
      now: new Date(at),
      newId: randomUUID,
      sha256,
    };
  }
}
