const CLOCK_TOLERANCE_MS = 10 * 60_000;

/**
 * The time for what follows something stamped `previous`, perhaps by another server. It never runs backwards
 * while the clocks roughly agree. When they do not, it is this server's own, so that one wrong time spreads to no other event.
 */
export function timeAfter(previous: string | null, now: Date): { time: Date; clocksDisagree: boolean } {
  const aheadMs = previous === null ? 0 : Date.parse(previous) - now.getTime();
  const clocksDisagree = aheadMs > CLOCK_TOLERANCE_MS;
  return { time: aheadMs > 0 && !clocksDisagree ? new Date(previous!) : now, clocksDisagree };
}
