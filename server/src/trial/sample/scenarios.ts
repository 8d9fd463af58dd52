import { SEVERITIES, type Severity } from '@vehicle-cases/domain';
import { DEPOTS, MANAGER, type Person, type SampleDepot } from './fleet-data';
import type { SeededRandom } from './seeded-random';
import { QUESTIONS_AND_ANSWERS, type Defect } from './defects';

export type PlannedAction = { by: Person; text?: string } & (
  | { type: 'take' | 'start' | 'wait' | 'resolve' | 'reject' | 'reopen' | 'comment' }
  | { type: 'assign'; to: Person }
  | { type: 'set_severity'; to: Severity }
  | { type: 'set_off_road'; off_road: boolean }
  | { type: 'correct'; depot: SampleDepot }
);

/** An action and when it is done, where 0 is the report and 1 is when the case is first closed. */
export type TimedAction = [when: number, planned: PlannedAction];

export interface ScenarioInput {
  defect: Defect;
  reporter: Person;
  handler: Person;
  colleague: Person;
  random: SeededRandom;
}

export const SCENARIOS = {
  plain: (input) => [...ratedAndTaken(input), ...repaired(input)],

  parts(input) {
    const by = input.handler;
    return [
      ...ratedAndTaken(input),
      [0.25, { by, type: 'start' }],
      [0.35, { by, type: 'wait', text: 'Parts are on order from the dealer.' }],
      [0.55, { by, type: 'comment', text: 'The dealer says that the parts come with the next delivery.' }],
      [0.85, { by, type: 'start', text: 'The parts have arrived.' }],
      resolved(input),
    ];
  },

  question(input) {
    const [asked, answered] = input.random.pick(QUESTIONS_AND_ANSWERS);
    return [
      ...ratedAndTaken(input),
      [0.2, { by: input.handler, type: 'comment', text: asked }],
      [0.3, { by: input.reporter, type: 'comment', text: answered }],
      ...repaired(input),
    ];
  },

  reassigned: (input) => [
    rated(input),
    [0.12, { by: MANAGER, type: 'assign', to: input.colleague }],
    [0.3, { by: MANAGER, type: 'assign', to: input.handler, text: 'Evening out the workload.' }],
    ...repaired(input),
  ],

  downgraded(input) {
    const { handler: by, defect } = input;
    const higher = SEVERITIES[SEVERITIES.indexOf(defect.severity) - 1] ?? 'critical';
    const text = 'Checked it in the yard. Less urgent than it sounded.';
    return [
      [0.05, { by, type: 'set_severity', to: higher }],
      [0.1, { by, type: 'take' }],
      [0.2, { by, type: 'set_severity', to: defect.severity, text }],
      ...repaired(input),
    ];
  },

  unrated: (input) => [[0.1, { by: input.handler, type: 'take' }], resolved(input)],

  reopened: (input) => [
    ...ratedAndTaken(input),
    [0.4, { by: input.handler, type: 'start' }],
    [
      1,
      {
        by: input.handler,
        type: 'resolve',
        text: 'Made a temporary repair and took it for a short drive.',
      },
    ],
    [1.5, { by: input.reporter, type: 'comment', text: 'It is just as before, I am afraid.' }],
    [1.6, { by: input.handler, type: 'reopen', text: 'The first repair did not hold.' }],
    [1.7, { by: input.handler, type: 'start' }],
    resolved(input, 2),
  ],

  duplicate: (input) => [
    rated(input),
    [0.15, { by: input.handler, type: 'reject', text: 'Already reported by the previous shift.' }],
  ],

  // Rejecting keeps the hold, so this closed case still stops its vehicle.
  leased: (input) => [
    ...ratedAndTaken(input),
    [
      0.3,
      {
        by: input.handler,
        type: 'reject',
        text: 'A warranty job. The leasing company will collect the vehicle.',
      },
    ],
  ],

  released(input) {
    const by = input.handler;
    return [
      [0.05, { by, type: 'set_severity', to: 'medium', text: 'Could not be reproduced in the yard.' }],
      [0.1, { by, type: 'take' }],
      [
        0.2,
        {
          by,
          type: 'set_off_road',
          off_road: false,
          text: 'Test driven without fault. Booked in for a closer look.',
        },
      ],
      ...repaired(input),
    ];
  },

  transferred(input) {
    const depot = input.random.pick(DEPOTS.filter((other) => other !== input.handler.depot));
    const text = 'The vehicle is on loan there this week.';
    return [
      ...ratedAndTaken(input),
      [0.2, { by: MANAGER, type: 'correct', depot, text }],
      ...repaired(input),
    ];
  },

  dropped: (input) => [
    ...ratedAndTaken(input),
    [2.5, { by: input.handler, type: 'reject', text: 'Left until the next planned service.' }],
  ],
} satisfies Record<string, (input: ScenarioInput) => TimedAction[]>;

export type Scenario = keyof typeof SCENARIOS;

function rated({ handler, defect }: ScenarioInput): TimedAction {
  return [0.05, { by: handler, type: 'set_severity', to: defect.severity }];
}

function ratedAndTaken(input: ScenarioInput): TimedAction[] {
  return [rated(input), [0.1, { by: input.handler, type: 'take' }]];
}

function repaired(input: ScenarioInput): TimedAction[] {
  return [[0.45, { by: input.handler, type: 'start' }], resolved(input)];
}

function resolved({ handler, defect }: ScenarioInput, when = 1): TimedAction {
  return [when, { by: handler, type: 'resolve', text: defect.repair }];
}
