import { DEFAULT_SLA_HOURS, type Severity } from '@vehicle-cases/domain';
import { DEPOTS, FORMER_HANDLER, PEOPLE, type Person, type SampleDepot } from './fleet-data';
import type { SeededRandom } from './seeded-random';
import { SCENARIOS, type PlannedAction, type Scenario } from './scenarios';
import { DEFECTS, type Defect } from './defects';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** One case as it is meant to go. Whether it may go so is for the rules to say. */
export interface CasePlan {
  depot: SampleDepot;
  reporter: Person;
  defect: Defect;
  reportedAt: number;
  actions: { at: number; planned: PlannedAction }[];
}

type PlanOptions = Pick<CasePlan, 'depot' | 'reportedAt'> & {
  scenario: Scenario;
  handler?: Person;
  byHandler?: boolean;
};

// prettier-ignore
const USUAL_MIX: Scenario[] = [
  'plain', 'parts', 'question', 'plain', 'reassigned', 'plain', 'downgraded', 'question', 'plain', 'duplicate',
  'parts', 'plain', 'unrated', 'question', 'plain', 'reopened', 'parts', 'plain', 'question', 'dropped',
];

/** By their place among the past cases, newest first. */
const RARE: Record<number, Scenario> = { 7: 'released', 23: 'transferred', 130: 'released' };

type OpenCase = [hoursAgo: number, depot: number, Severity, Scenario, actionsDone: number];

// prettier-ignore
const OPEN_CASES: OpenCase[] = [
  [0.3, 0, 'high', 'plain', 0], [0.7, 2, 'medium', 'plain', 0], [1.2, 0, 'critical', 'plain', 1],
  [1.6, 1, 'low', 'plain', 0], [2, 1, 'critical', 'plain', 3], [2.5, 0, 'medium', 'plain', 0],
  [3, 2, 'high', 'downgraded', 3], [5, 1, 'high', 'plain', 1], [6, 2, 'critical', 'plain', 3],
  [7, 0, 'medium', 'plain', 1], [9, 2, 'high', 'plain', 0], [11, 0, 'low', 'plain', 1],
  [14, 0, 'high', 'question', 4], [17, 1, 'medium', 'plain', 1], [20, 1, 'high', 'plain', 3],
  [22, 2, 'medium', 'plain', 0], [26, 0, 'medium', 'plain', 3], [31, 2, 'high', 'plain', 1],
  [38, 1, 'medium', 'downgraded', 3], [46, 0, 'medium', 'parts', 5], [52, 2, 'high', 'parts', 4],
  [60, 1, 'low', 'question', 3], [70, 0, 'low', 'reassigned', 3], [80, 0, 'medium', 'reopened', 6],
  [98, 2, 'medium', 'question', 5], [120, 1, 'low', 'parts', 5], [150, 2, 'medium', 'parts', 5],
  [210, 2, 'low', 'plain', 2], [100, 0, 'critical', 'leased', 3],
];

export function planYear(now: Date, random: SeededRandom): CasePlan[] {
  return [...pastCases(now.getTime(), random), ...openCases(now.getTime(), random)];
}

function pastCases(now: number, random: SeededRandom): CasePlan[] {
  const today = now - (now % DAY_MS);
  const count = 269;
  return Array.from({ length: count }, (_, place) => {
    // Denser towards today, so that the last 30 days have figures worth reading.
    const daysAgo = 3 + Math.floor(358 * (place / count) ** 1.45);
    const options: PlanOptions = {
      depot: random.pick(DEPOTS),
      reportedAt: today - daysAgo * DAY_MS + random.between(5, 16) * HOUR_MS,
      scenario: RARE[place] ?? USUAL_MIX[place % USUAL_MIX.length] ?? 'plain',
      byHandler: place % 40 === 3,
    };
    const defect = random.pick(defectsFor(options.scenario));
    const span =
      DEFAULT_SLA_HOURS[defect.severity] * options.depot.slaShare * random.between(0.3, 1.3) * HOUR_MS;
    const plan = planCase(options, defect, random, span);
    return { ...plan, actions: plan.actions.filter(({ at }) => at < now) };
  });
}

function openCases(now: number, random: SeededRandom): CasePlan[] {
  const ofFormerHandler: OpenCase[] = [
    [110, 2, 'low', 'plain', 2],
    [135, 2, 'medium', 'plain', 3],
  ];
  return [...OPEN_CASES, ...ofFormerHandler].map((open) => {
    const [hoursAgo, place, severity, scenario, actionsDone] = open;
    const options: PlanOptions = {
      depot: DEPOTS[place] ?? random.pick(DEPOTS),
      reportedAt: now - hoursAgo * HOUR_MS,
      scenario,
      handler: ofFormerHandler.includes(open) ? FORMER_HANDLER : undefined,
    };
    const defect = random.pick(defectsFor(scenario).filter((one) => one.severity === severity));
    const span = hoursAgo * HOUR_MS * (scenario === 'reopened' ? 0.5 : 1);
    const plan = planCase(options, defect, random, span);
    return { ...plan, actions: plan.actions.slice(0, actionsDone) };
  });
}

/** Nobody puts off failed brakes, or drives another round with them. */
function defectsFor(scenario: Scenario): Defect[] {
  if (scenario === 'dropped' || scenario === 'unrated')
    return DEFECTS.filter(({ severity }) => severity === 'low');
  if (scenario === 'leased' || scenario === 'released') return DEFECTS.filter(({ drivable }) => !drivable);
  if (['question', 'downgraded', 'duplicate'].includes(scenario))
    return DEFECTS.filter(({ drivable }) => drivable);
  return DEFECTS;
}

function planCase(options: PlanOptions, defect: Defect, random: SeededRandom, spanMs: number): CasePlan {
  const { depot, reportedAt } = options;
  const handlers = PEOPLE.filter((one) => one.role === 'handler' && one !== FORMER_HANDLER);
  const handler = options.handler ?? random.pick(handlers.filter((one) => one.depot === depot));
  const colleague = random.pick(handlers.filter((one) => one !== handler));
  const drivers = PEOPLE.filter((one) => one.role === 'reporter' && one.depot === depot);
  const reporter = options.byHandler ? handler : random.pick(drivers);
  const timed = SCENARIOS[options.scenario]({ defect, reporter, handler, colleague, random });
  const actions = timed.map(([when, planned]) => ({ at: reportedAt + when * spanMs, planned }));
  return { depot, reporter, defect, reportedAt, actions };
}
