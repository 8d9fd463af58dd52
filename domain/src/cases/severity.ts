/** Gravest first. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export function isLowerSeverity(severity: Severity, than: Severity | null): boolean {
  return than !== null && SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);
}

/** High for a report that is not drivable, or its category's suggestion. The graver wins. */
export function suggestedSeverity(report: {
  category_severity: Severity | null;
  drivable: boolean;
}): Severity | null {
  const suggestions = [report.category_severity, report.drivable ? null : 'high'];
  return SEVERITIES.find((severity) => suggestions.includes(severity)) ?? null;
}
