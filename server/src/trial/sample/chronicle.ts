import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  caseActionSchema,
  decide,
  DEFAULT_SLA_HOURS,
  openCase,
  queuePlace,
  suggestedSeverity,
  type CaseEvent,
  type CaseState,
  type Change,
  type FiledReport,
  type EventContext,
} from '@vehicle-cases/domain';
import { sha256 } from '../../platform/hash';
import { PLACES, type Person } from './cast';
import type { Dice } from './dice';
import type { SampleFleet } from './fleet';
import type { Picture, Pictures } from './pictures';
import type { Plot } from './plot';
import type { Deed } from './storylines';
import { AFTERTHOUGHTS } from './troubles';

const OUT_OF_TURN_REASON = 'The vehicle is already in the workshop.';

/** Plays plots through the product's own rules, in the order of time, and keeps what the rules write. */
export class Chronicle {
  readonly cases = new Map<Plot, CaseState>();
  readonly events: CaseEvent[] = [];
  readonly photos: { id: string; picture: Picture; event: CaseEvent }[] = [];

  constructor(
    private readonly fleet: SampleFleet,
    private readonly pictures: Pictures,
    private readonly dice: Dice,
  ) {}

  play(plots: Plot[]): void {
    const moments = plots.flatMap((plot) => {
      const side = this.dice.pick(['left', 'right']);
      return [
        { at: plot.reportedAt, happen: () => this.report(plot, side) },
        ...plot.deeds.map(({ at, deed }) => ({ at, happen: () => this.act(plot, deed, at) })),
      ];
    });
    for (const { happen } of moments.sort((a, b) => a.at - b.at)) happen();
  }

  private report(plot: Plot, side: string): void {
    const context = this.eventContext(plot.reporter, plot.reportedAt);
    let state = this.keep(plot, openCase(this.fleet.orgId, this.filedReport(plot, side), context));
    const { scene, kind } = plot.trouble;
    if (!scene || !this.dice.chance(kind === 'damage' ? 0.85 : 0.35)) return;
    for (const picture of this.dice.pick(this.pictures[scene]).slice(0, this.dice.pick([1, 2]))) {
      const { bytes, width, height } = picture;
      const id = randomUUID();
      const change = addPhoto(state, { id, sha256: sha256(bytes), width, height }, context);
      this.photos.push(...change.events.map((event) => ({ id, picture, event })));
      state = this.keep(plot, change);
    }
  }

  private filedReport({ depot, trouble, reportedAt }: Plot, side: string): FiledReport {
    const { dice } = this;
    const vehicle = dice.pick(this.fleet.vehiclesAt(depot));
    const yearsOnRoad = (reportedAt - Date.UTC(vehicle.year, 0)) / (365 * 86_400_000);
    const near = (degrees: number): number => Number((degrees + dice.between(-0.03, 0.03)).toFixed(5));
    const hasPosition = dice.chance(0.5);
    return {
      number: this.cases.size + 1,
      client_id: randomUUID(),
      vehicle_id: vehicle.id,
      depot_id: vehicle.depot_id,
      category_id: this.fleet.categoryId(trouble),
      description: trouble.report.replaceAll('{side}', side) + dice.pick(AFTERTHOUGHTS),
      drivable: trouble.drivable,
      odometer_km: dice.chance(0.75) ? Math.round(yearsOnRoad * 31_000) : null,
      lat: hasPosition ? near(depot.lat) : null,
      lng: hasPosition ? near(depot.lng) : null,
      location_text: hasPosition ? null : dice.pick(PLACES),
      // Now and then a report has waited in a phone's outbox.
      reported_at: new Date(reportedAt - (dice.chance(0.08) ? 50 * 60_000 : 0)).toISOString(),
    };
  }

  private act(plot: Plot, deed: Deed, at: number): void {
    const state = this.cases.get(plot);
    if (!state) throw new Error('A sample case was handled before it was reported');
    const queue = [...this.cases.values()].filter(
      ({ status, depot_id }) => status === 'new' && depot_id === state.depot_id,
    );
    const { passedOver } = queuePlace(state, queue);
    const action = caseActionSchema.parse({
      ...deed,
      ...(deed.type === 'assign' && { to: this.fleet.memberId(deed.to) }),
      ...(deed.type === 'take' && passedOver > 0 && { text: OUT_OF_TURN_REASON }),
      expected_updated_at: state.updated_at,
    });
    const decision = decide(
      state,
      {
        action,
        facts: {
          sla: DEFAULT_SLA_HOURS,
          suggestedSeverity: suggestedSeverity({ ...state, category_kind: plot.trouble.kind }),
          passedOver,
          assigneeIsActiveStaff: true,
          targetIsActiveStaff: true,
        },
      },
      this.eventContext(deed.by, at),
    );
    if ('refusal' in decision) {
      throw new Error(`The rules refused the sample's ${deed.type}: ${decision.refusal.code}`);
    }
    this.keep(plot, decision);
  }

  private keep(plot: Plot, { state, events }: Change): CaseState {
    this.cases.set(plot, state);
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
