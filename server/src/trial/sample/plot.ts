import { DEFAULT_SLA_HOURS, type Severity } from '@vehicle-cases/domain';
import { DEPOTS, FORMER_HANDLER, PEOPLE, type Person, type SampleDepot } from './cast';
import type { Dice } from './dice';
import { STORYLINES, type Deed, type Storyline } from './storylines';
import { TROUBLES, type Trouble } from './troubles';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** One case as it is meant to go. Whether it may go so is for the rules to say. */
export interface Plot {
  depot: SampleDepot;
  reporter: Person;
  trouble: Trouble;
  reportedAt: number;
  deeds: { at: number; deed: Deed }[];
}

type Outline = Pick<Plot, 'depot' | 'reportedAt'> & {
  storyline: Storyline;
  handler?: Person;
  byHandler?: boolean;
};

// prettier-ignore
const USUAL_MIX: Storyline[] = [
  'plain', 'parts', 'question', 'plain', 'reassigned', 'plain', 'downgraded', 'question', 'plain', 'duplicate',
  'parts', 'plain', 'unrated', 'question', 'plain', 'reopened', 'parts', 'plain', 'question', 'dropped',
];

type OpenCase = [hoursAgo: number, depot: number, Severity, Storyline, deedsDone: number];

// prettier-ignore
const OPEN_CASES: OpenCase[] = [
  [0.3, 0, 'high', 'plain', 0], [0.7, 2, 'medium', 'plain', 0], [1.2, 0, 'critical', 'plain', 1],
  [1.6, 1, 'low', 'plain', 0], [2, 1, 'critical', 'plain', 3], [2.5, 0, 'medium', 'plain', 0],
  [3, 2, 'low', 'plain', 2], [5, 1, 'high', 'plain', 1], [6, 2, 'critical', 'plain', 3],
  [7, 0, 'medium', 'plain', 1], [9, 2, 'high', 'plain', 0], [11, 0, 'low', 'plain', 1],
  [14, 0, 'high', 'question', 4], [17, 1, 'medium', 'plain', 1], [20, 1, 'high', 'plain', 3],
  [22, 2, 'medium', 'plain', 0], [26, 0, 'medium', 'plain', 3], [31, 2, 'high', 'plain', 1],
  [38, 1, 'medium', 'downgraded', 3], [46, 0, 'medium', 'parts', 5], [52, 2, 'high', 'parts', 4],
  [60, 1, 'low', 'question', 3], [70, 0, 'low', 'reassigned', 3], [80, 0, 'medium', 'reopened', 6],
  [98, 2, 'medium', 'question', 5], [120, 1, 'low', 'parts', 5], [150, 2, 'medium', 'parts', 5],
  [210, 2, 'low', 'plain', 2],
];

export function plotYear(now: Date, dice: Dice): Plot[] {
  return [...pastCases(now.getTime(), dice), ...openCases(now.getTime(), dice)];
}

function pastCases(now: number, dice: Dice): Plot[] {
  const today = now - (now % DAY_MS);
  const count = 270;
  return Array.from({ length: count }, (_, place) => {
    // Denser towards today, so that the last 30 days have figures worth reading.
    const daysAgo = 3 + Math.floor(358 * (place / count) ** 1.45);
    const outline: Outline = {
      depot: dice.pick(DEPOTS),
      reportedAt: today - daysAgo * DAY_MS + dice.between(5, 16) * HOUR_MS,
      storyline: USUAL_MIX[place % USUAL_MIX.length] ?? 'plain',
      byHandler: place % 40 === 3,
    };
    const trouble = dice.pick(troublesFor(outline.storyline));
    const span = DEFAULT_SLA_HOURS[trouble.severity] * outline.depot.pace * dice.between(0.3, 1.3) * HOUR_MS;
    const plot = plotCase(outline, trouble, dice, span);
    return { ...plot, deeds: plot.deeds.filter(({ at }) => at < now) };
  });
}

function openCases(now: number, dice: Dice): Plot[] {
  const leftBehind: OpenCase[] = [
    [110, 2, 'low', 'plain', 2],
    [135, 2, 'medium', 'plain', 3],
  ];
  return [...OPEN_CASES, ...leftBehind].map((open) => {
    const [hoursAgo, place, severity, storyline, deedsDone] = open;
    const outline: Outline = {
      depot: DEPOTS[place] ?? dice.pick(DEPOTS),
      reportedAt: now - hoursAgo * HOUR_MS,
      storyline,
      handler: leftBehind.includes(open) ? FORMER_HANDLER : undefined,
    };
    const trouble = dice.pick(troublesFor(storyline).filter((one) => one.severity === severity));
    const span = hoursAgo * HOUR_MS * (storyline === 'reopened' ? 0.5 : 1);
    const plot = plotCase(outline, trouble, dice, span);
    return { ...plot, deeds: plot.deeds.slice(0, deedsDone) };
  });
}

/** Nobody puts off failed brakes, or drives another round with them. */
function troublesFor(storyline: Storyline): Trouble[] {
  if (storyline === 'dropped' || storyline === 'unrated')
    return TROUBLES.filter(({ severity }) => severity === 'low');
  if (storyline === 'question' || storyline === 'downgraded')
    return TROUBLES.filter(({ drivable }) => drivable);
  return TROUBLES;
}

function plotCase(outline: Outline, trouble: Trouble, dice: Dice, spanMs: number): Plot {
  const { depot, reportedAt } = outline;
  const handlers = PEOPLE.filter((one) => one.role === 'handler' && one !== FORMER_HANDLER);
  const handler = outline.handler ?? dice.pick(handlers.filter((one) => one.depot === depot));
  const colleague = dice.pick(handlers.filter((one) => one !== handler));
  const drivers = PEOPLE.filter((one) => one.role === 'reporter' && one.depot === depot);
  const reporter = outline.byHandler ? handler : dice.pick(drivers);
  const beats = STORYLINES[outline.storyline]({ trouble, reporter, handler, colleague, dice });
  const deeds = beats.map(([when, deed]) => ({ at: reportedAt + when * spanMs, deed }));
  return { depot, reporter, trouble, reportedAt, deeds };
}
