import type { CategoryKind, Flag, Language, Role, Severity, Status } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { i18n, useLanguage } from '../i18n';
import type { ICON_PATHS } from './icons';
import type { Tone } from './index';

export type IconName = keyof typeof ICON_PATHS;

/** A colour, an icon and a word, so that colour is never the only signal. */
export interface Mark {
  tone: Tone;
  icon: IconName;
  label: string;
}

type Looks<Name extends string> = Record<Name, Omit<Mark, 'label'>>;

const STATUS: Looks<Status> = {
  new: { tone: 'blue', icon: 'inbox-arrow-down' },
  assigned: { tone: 'violet', icon: 'account-check' },
  in_progress: { tone: 'teal', icon: 'wrench' },
  waiting: { tone: 'amber', icon: 'timer-sand' },
  resolved: { tone: 'green', icon: 'check-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
};

const DUPLICATE: Looks<'open' | 'resolved'> = {
  open: { tone: 'blue', icon: 'call-merge' },
  resolved: STATUS.resolved,
};

const SEVERITY: Looks<Severity | 'none'> = {
  critical: { tone: 'red', icon: 'alert-octagon' },
  high: { tone: 'amber', icon: 'chevron-double-up' },
  medium: { tone: 'blue', icon: 'equal' },
  low: { tone: 'neutral', icon: 'chevron-down' },
  none: { tone: 'neutral', icon: 'help-circle-outline' },
};

const KIND: Looks<CategoryKind> = {
  fault: { tone: 'neutral', icon: 'engine' },
  damage: { tone: 'neutral', icon: 'car-wrench' },
  other: { tone: 'neutral', icon: 'dots-horizontal-circle' },
};

const FLAG: Looks<Flag> = {
  overdue: { tone: 'red', icon: 'clock-alert' },
  needs_triage: { tone: 'amber', icon: 'clipboard-alert' },
  needs_owner: { tone: 'amber', icon: 'account-alert' },
  out_of_turn: { tone: 'violet', icon: 'debug-step-over' },
  downgraded: { tone: 'violet', icon: 'arrow-down-bold' },
  rejected_overdue: { tone: 'violet', icon: 'clock-remove' },
  resolved_unrated: { tone: 'violet', icon: 'help-rhombus' },
  reopened: { tone: 'violet', icon: 'restore' },
  self_handled: { tone: 'violet', icon: 'account-sync' },
  stalled: { tone: 'amber', icon: 'pause-circle' },
  released_unrepaired: { tone: 'violet', icon: 'car-arrow-right' },
  transferred: { tone: 'violet', icon: 'swap-horizontal' },
  under_rated: { tone: 'violet', icon: 'chevron-double-down' },
  self_promoted: { tone: 'violet', icon: 'account-arrow-up' },
};

const ROLE: Looks<Role> = {
  reporter: { tone: 'neutral', icon: 'steering' },
  handler: { tone: 'teal', icon: 'account-wrench' },
  manager: { tone: 'blue', icon: 'account-tie' },
  admin: { tone: 'violet', icon: 'shield-account' },
};

export interface Marks {
  status(status: Status): Mark;
  /** By how its main case stands. */
  duplicate(mainCase: 'open' | 'resolved'): Mark;
  severity(severity: Severity | 'none' | null): Mark;
  kind(kind: CategoryKind): Mark;
  flag(flag: Flag): Mark;
  role(role: Role): Mark;
  notDrivable: Mark;
}

const MARKS: Partial<Record<Language, Marks>> = {};

export function useMarks(): Marks {
  return marksIn(useLanguage());
}

/** Made once for each language, since every row of a list draws several. */
function marksIn(language: Language): Marks {
  return (MARKS[language] ??= makeMarks(i18n.getFixedT(language)));
}

function makeMarks(t: TFunction): Marks {
  return {
    status: marksOf(STATUS, (status) => t(`common.status.${status}`)),
    duplicate: marksOf(DUPLICATE, (mainCase) => t(`handling.duplicate.status.${mainCase}`)),
    severity: orNone(marksOf(SEVERITY, (severity) => t(`common.severity.${severity}`))),
    kind: marksOf(KIND, (kind) => t(`common.kind.${kind}`)),
    flag: marksOf(FLAG, (flag) => t(`common.flag.${flag}`)),
    role: marksOf(ROLE, (role) => t(`common.role.${role}`)),
    notDrivable: { tone: 'red', icon: 'car-off', label: t('common.notDrivable') },
  };
}

function orNone(mark: (severity: Severity | 'none') => Mark): Marks['severity'] {
  return (severity) => mark(severity ?? 'none');
}

/** A value from a server that is newer than this app is shown plainly, by its own name. */
function marksOf<Name extends string>(
  looks: Looks<Name>,
  labelOf: (name: Name) => string,
): (name: Name) => Mark {
  const made: Partial<Record<Name, Mark>> = {};
  return (name) =>
    name in looks
      ? (made[name] ??= { ...looks[name], label: labelOf(name) })
      : { tone: 'neutral', icon: 'information-outline', label: name };
}
