import { createHash, randomUUID } from 'node:crypto';
import { caseActionSchema, decide, DEFAULT_SLA_HOURS, openCase, plainDeadline } from '../src';

export const HOUR = 3_600_000;
export const START = Date.parse('2026-03-02T08:00:00.000Z');
export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const people = Object.fromEntries(
  ['reporter', 'handler', 'manager', 'admin'].map((role) => [role, { id: randomUUID(), role }]),
);

const usual = {
  suggestedSeverity: null,
  passedOver: 0,
  movedPast: 0,
  targetIsActiveStaff: true,
  mainCase: null,
  duplicates: [],
  hasDuplicates: false,
  correction: { vehicleDepotId: randomUUID(), categoryExists: true, depotExists: true },
};

/** A case reported at START, which a test moves along one action at a time. */
export function givenCase(reporter = people.reporter, values = {}) {
  const context = (actor, ms) => ({ actor, now: new Date(START + ms), newId: randomUUID, sha256 });
  const report = {
    number: 1,
    client_id: randomUUID(),
    vehicle_id: randomUUID(),
    depot_id: randomUUID(),
    category_id: randomUUID(),
    description: 'The brakes grind when cold',
    drivable: true,
    odometer_km: null,
    lat: null,
    lng: null,
    location_text: null,
    reported_at: null,
    ...values,
  };
  const subject = {
    ...openCase(randomUUID(), report, context(reporter, 0)),
    /** Gives the refusal's code, or the events written. */
    when(request, { by = people.handler, after = 0, clientId, sla = DEFAULT_SLA_HOURS, ...given } = {}) {
      const action = caseActionSchema.parse({ expected_updated_at: subject.state.updated_at, ...request });
      const deadline =
        action.type === 'set_severity' ? plainDeadline(subject.state.created_at, sla[action.to]) : null;
      const facts = {
        ...usual,
        deadline,
        assigneeIsActiveStaff: subject.state.assignee_id !== null,
        ...given,
      };
      const decision = decide(subject.state, { action, facts, clientId }, context(by, after));
      if ('refusal' in decision) return decision.refusal.code;
      subject.state = decision.state;
      subject.events.push(...decision.events);
      return decision.events;
    },
  };
  return subject;
}
