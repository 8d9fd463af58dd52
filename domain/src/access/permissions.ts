export const ROLES = ['reporter', 'handler', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const STAFF = ['handler', 'manager', 'admin'] as const;
const MANAGERS = ['manager', 'admin'] as const;

/** The one permission table, for the server's routes, the in-memory API and the app's tabs and buttons. */
const GRANTS = {
  report: ROLES,
  read_fleet: ROLES,
  read_cases: ROLES,
  comment: ROLES,
  see_all_cases: STAFF,
  handle_cases: STAFF,
  reassign: MANAGERS,
  see_statistics: MANAGERS,
  administer: ['admin'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

/** A member, as far as the rules need to know them. */
export interface Actor {
  id: string;
  role: Role;
  /** An API key, which is never an assignee. */
  is_key?: boolean;
}

export function rolesWith(permission: Permission): readonly Role[] {
  return GRANTS[permission];
}

export function can(role: Role, permission: Permission): boolean {
  return rolesWith(permission).includes(role);
}

export function canSeeCase(actor: Actor, { reporter_id }: { reporter_id: string }): boolean {
  return can(actor.role, 'see_all_cases') || reporter_id === actor.id;
}

export function isActiveStaff(member: { role: Role; active: boolean } | null | undefined): boolean {
  return member != null && member.active && can(member.role, 'handle_cases');
}
