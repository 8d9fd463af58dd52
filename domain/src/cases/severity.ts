import type { CategoryKind } from '../fleet/fleet';

/** Gravest first. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export function isLowerSeverity(severity: Severity, than: Severity | null): boolean {
  return than !== null && SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);
}

export function suggestedSeverity(report: {
  category_kind: CategoryKind;
  drivable: boolean;
}): Severity | null {
  return report.category_kind === 'damage' && !report.drivable ? 'high' : null;
}
