import { URGENT_ALERT_KINDS, type Alert, type AlertPage } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { onCacheWipe } from '../session';

interface Arrivals {
  /** Each alert's count as it was last seen. Null until the server has first answered. */
  known: Map<string, number> | null;
  /** The urgent ones that have arrived and are not dismissed, newest first. */
  urgent: Alert[];
  /** The newest of the others, for a few seconds. */
  passing: Alert | null;
}

const NONE: Arrivals = { known: null, urgent: [], passing: null };

export const useArrivals = create(() => NONE);
onCacheWipe(() => useArrivals.setState(NONE));

/** Compares the newest alerts with those seen before, which works the same with a stream and with polling. */
export function noteArrivals({ items, unread }: AlertPage): void {
  useArrivals.setState(({ known, urgent, passing }) => {
    const arrived = items.filter(({ id, count, read }) => known && !read && count > (known.get(id) ?? 0));
    const isUrgent = ({ kind }: Alert): boolean => URGENT_ALERT_KINDS.includes(kind);
    const isUnread = ({ id }: Alert): boolean =>
      unread > 0 && !items.some((now) => now.id === id && now.read);
    return {
      known: new Map([...(known ?? []), ...items.map(({ id, count }) => [id, count] as const)]),
      urgent: [...arrived.filter(isUrgent), ...urgent.filter(isUnread)],
      passing: arrived.find((alert) => !isUrgent(alert)) ?? (passing && isUnread(passing) ? passing : null),
    };
  });
}

/** Takes alerts off the screen. They stay unread. */
export function dismissArrivals(isDismissed: (alert: Alert) => boolean): void {
  useArrivals.setState(({ urgent, passing }) => ({
    urgent: urgent.filter((alert) => !isDismissed(alert)),
    passing: passing && isDismissed(passing) ? null : passing,
  }));
}
