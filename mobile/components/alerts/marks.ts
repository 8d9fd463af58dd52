import { alertText, type Alert, type AlertKind, type Outcome } from '@vehicle-cases/domain';
import { useLanguage } from '@/lib/i18n';
import { useMarks, type Mark } from '@/lib/theme/marks';

/** An alert looks like the status, severity or flag that it tells of. */
export function useAlertMark(alert: Alert): Mark {
  const marks = useMarks();
  const looks: Record<AlertKind | Outcome, Omit<Mark, 'label'>> = {
    off_road: marks.notDrivable,
    released: { tone: 'amber', icon: 'lock-open-alert' },
    critical: marks.severity('critical'),
    assigned: marks.status('assigned'),
    comment: { tone: 'blue', icon: 'comment-text' },
    note: { tone: 'neutral', icon: 'note-text' },
    closed: marks.status('resolved'),
    resolved: marks.status('resolved'),
    rejected: marks.status('rejected'),
    duplicate: { tone: 'neutral', icon: 'content-duplicate' },
    needs_triage: marks.flag('needs_triage'),
    due_soon: { tone: 'amber', icon: 'clock-outline' },
    overdue: marks.flag('overdue'),
    needs_owner: marks.flag('needs_owner'),
  };
  const { tone, icon } = looks[alert.outcome ?? alert.kind] ?? { tone: 'neutral', icon: 'bell' };
  return { tone, icon, label: alertText(alert, useLanguage()) };
}

export function caseTitle({ case_number, registration }: Alert): string {
  return `#${case_number} · ${registration}`;
}
