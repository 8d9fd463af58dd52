export const OPEN_STATUSES = ['new', 'assigned', 'in_progress', 'waiting'] as const;
export const CLOSED_STATUSES = ['resolved', 'rejected'] as const;
export const STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const;
export type Status = (typeof STATUSES)[number];
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];

export function isClosed(status: Status): boolean {
  return status === 'resolved' || status === 'rejected';
}
