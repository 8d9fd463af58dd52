import type { Member } from '../access/member';
import { can, canSeeCase, isActiveStaff, type Actor } from '../access/permissions';
import type { CaseState } from '../cases/state';
import { REPORTER_ALERT_KINDS, type AlertKind } from './alert';
import type { Occasion } from './occasions';

export type Recipient = Pick<Member, 'id' | 'role' | 'depot_id' | 'active'>;

type Group = 'reporter' | 'assignee' | 'assigneeOrStaff' | 'staff' | 'managers';

interface Rule {
  to: Group[] | ((occasion: Occasion) => Group[]);
  mail: boolean | ((state: CaseState) => boolean);
}

const RULES: Record<AlertKind, Rule> = {
  off_road: { to: ['staff'], mail: true },
  released: { to: ['reporter', 'managers'], mail: true },
  critical: { to: ['staff'], mail: true },
  assigned: { to: ['assignee'], mail: true },
  comment: {
    to: ({ actorId, state }) => ['reporter', actorId === state.reporter_id ? 'assigneeOrStaff' : 'assignee'],
    mail: true,
  },
  note: { to: ['assignee'], mail: false },
  closed: { to: ['reporter'], mail: true },
  needs_triage: { to: ['staff'], mail: (state) => state.off_road_since !== null },
  due_soon: { to: ['assigneeOrStaff'], mail: false },
  overdue: { to: ['assigneeOrStaff', 'managers'], mail: true },
  needs_owner: { to: ['managers'], mail: false },
};

/** `members` holds at least the organisation's staff and the case's reporter. */
export function recipientsOf<Who extends Recipient>(occasion: Occasion, members: Who[]): Who[] {
  const { kind, state, actorId } = occasion;
  const { to } = RULES[kind];
  const groups = typeof to === 'function' ? to(occasion) : to;
  return [...new Set(groups.flatMap((group) => membersOf(group, state, members)))].filter(
    (member) => member.id !== actorId && maySeeAlert(member, kind, state),
  );
}

export function goesByMail({ kind, state }: Occasion): boolean {
  const { mail } = RULES[kind];
  return typeof mail === 'function' ? mail(state) : mail;
}

export function maySeeAlert(
  member: Actor & { active: boolean },
  kind: AlertKind,
  onCase: { reporter_id: string },
): boolean {
  const isForRole = can(member.role, 'see_all_cases') || REPORTER_ALERT_KINDS.includes(kind);
  return member.active && isForRole && canSeeCase(member, onCase);
}

function membersOf<Who extends Recipient>(group: Group, state: CaseState, members: Who[]): Who[] {
  const staff = members.filter(isActiveStaff);
  const assignee = staff.filter(({ id }) => id === state.assignee_id);
  const ofDepot = (all: Who[]): Who[] =>
    firstNonEmpty(
      all.filter(({ depot_id }) => depot_id === null || depot_id === state.depot_id),
      all,
    );
  switch (group) {
    case 'reporter':
      return members.filter(({ id }) => id === state.reporter_id);
    case 'assignee':
      return assignee;
    case 'assigneeOrStaff':
      return firstNonEmpty(assignee, ofDepot(staff));
    case 'staff':
      return ofDepot(staff);
    case 'managers':
      return ofDepot(staff.filter(({ role }) => can(role, 'reassign')));
  }
}

function firstNonEmpty<Item>(wanted: Item[], otherwise: Item[]): Item[] {
  return wanted.length > 0 ? wanted : otherwise;
}
