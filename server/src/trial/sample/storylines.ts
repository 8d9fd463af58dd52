import { SEVERITIES, type Severity } from '@vehicle-cases/domain';
import { MANAGER, type Person } from './cast';
import type { Dice } from './dice';
import { EXCHANGES, type Trouble } from './troubles';

export type Deed = { by: Person; text?: string } & (
  | { type: 'take' | 'start' | 'wait' | 'resolve' | 'reject' | 'reopen' | 'comment' }
  | { type: 'assign'; to: Person }
  | { type: 'set_severity'; to: Severity }
);

/** A deed and when it is done, where 0 is the report and 1 is when the case is first closed. */
export type Beat = [when: number, deed: Deed];

export interface Setting {
  trouble: Trouble;
  reporter: Person;
  handler: Person;
  colleague: Person;
  dice: Dice;
}

export const STORYLINES = {
  plain: (setting) => [...pickedUp(setting), ...repaired(setting)],

  parts(setting) {
    const by = setting.handler;
    return [
      ...pickedUp(setting),
      [0.25, { by, type: 'start' }],
      [0.35, { by, type: 'wait', text: 'Parts are on order from the dealer.' }],
      [0.55, { by, type: 'comment', text: 'The dealer says that the parts come with the next delivery.' }],
      [0.85, { by, type: 'start', text: 'The parts have arrived.' }],
      resolved(setting),
    ];
  },

  question(setting) {
    const [asked, answered] = setting.dice.pick(EXCHANGES);
    return [
      ...pickedUp(setting),
      [0.2, { by: setting.handler, type: 'comment', text: asked }],
      [0.3, { by: setting.reporter, type: 'comment', text: answered }],
      ...repaired(setting),
    ];
  },

  reassigned: (setting) => [
    rated(setting),
    [0.12, { by: MANAGER, type: 'assign', to: setting.colleague }],
    [0.3, { by: MANAGER, type: 'assign', to: setting.handler, text: 'Evening out the workload.' }],
    ...repaired(setting),
  ],

  downgraded(setting) {
    const { handler: by, trouble } = setting;
    const graver = SEVERITIES[SEVERITIES.indexOf(trouble.severity) - 1] ?? 'critical';
    const text = 'Checked it in the yard. Less urgent than it sounded.';
    return [
      [0.05, { by, type: 'set_severity', to: graver }],
      [0.1, { by, type: 'take' }],
      [0.2, { by, type: 'set_severity', to: trouble.severity, text }],
      ...repaired(setting),
    ];
  },

  unrated: (setting) => [[0.1, { by: setting.handler, type: 'take' }], resolved(setting)],

  reopened: (setting) => [
    ...pickedUp(setting),
    [0.4, { by: setting.handler, type: 'start' }],
    [
      1,
      {
        by: setting.handler,
        type: 'resolve',
        text: 'Made a temporary repair and took it for a short drive.',
      },
    ],
    [1.5, { by: setting.reporter, type: 'comment', text: 'It is just as before, I am afraid.' }],
    [1.6, { by: setting.handler, type: 'reopen', text: 'The first repair did not hold.' }],
    [1.7, { by: setting.handler, type: 'start' }],
    resolved(setting, 2),
  ],

  duplicate: (setting) => [
    rated(setting),
    [0.15, { by: setting.handler, type: 'reject', text: 'Already reported by the previous shift.' }],
  ],

  dropped: (setting) => [
    ...pickedUp(setting),
    [2.5, { by: setting.handler, type: 'reject', text: 'Left until the next planned service.' }],
  ],
} satisfies Record<string, (setting: Setting) => Beat[]>;

export type Storyline = keyof typeof STORYLINES;

function rated({ handler, trouble }: Setting): Beat {
  return [0.05, { by: handler, type: 'set_severity', to: trouble.severity }];
}

function pickedUp(setting: Setting): Beat[] {
  return [rated(setting), [0.1, { by: setting.handler, type: 'take' }]];
}

function repaired(setting: Setting): Beat[] {
  return [[0.45, { by: setting.handler, type: 'start' }], resolved(setting)];
}

function resolved({ handler, trouble }: Setting, when = 1): Beat {
  return [when, { by: handler, type: 'resolve', text: trouble.repair }];
}
