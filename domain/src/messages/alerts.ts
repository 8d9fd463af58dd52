import type { Alert, AlertKind, Outcome } from '../alerts/alert';
import type { Catalogue, Language } from './language';

type TextKey = Exclude<AlertKind, 'closed'> | Outcome | 'comments' | 'notes';

// Each tells of one moment, so that it stays true whatever happens later, or on the vehicle's other cases.
const ALERT_TEXTS = {
  off_road: { en: 'Taken off the road', sv: 'Togs ur trafik' },
  released: { en: 'Stop lifted without a repair', sv: 'Stoppet hävdes utan reparation' },
  critical: { en: 'Rated critical', sv: 'Bedömdes som kritiskt' },
  assigned: { en: 'Assigned to you', sv: 'Tilldelades dig' },
  comment: { en: 'New comment', sv: 'Ny kommentar' },
  comments: { en: '{count} new comments', sv: '{count} nya kommentarer' },
  note: { en: 'New internal note', sv: 'Ny intern anteckning' },
  notes: { en: '{count} new internal notes', sv: '{count} nya interna anteckningar' },
  resolved: { en: 'Repaired', sv: 'Reparerat' },
  rejected: { en: 'Rejected', sv: 'Avvisat' },
  duplicate: { en: 'Already reported', sv: 'Redan anmält' },
  needs_triage: { en: 'Needs triage', sv: 'Behöver bedömas' },
  due_soon: { en: 'Deadline is near', sv: 'Tidsgränsen närmar sig' },
  overdue: { en: 'Past its deadline', sv: 'Över tidsgränsen' },
  needs_owner: { en: 'Needs a new assignee', sv: 'Behöver en ny ansvarig' },
} satisfies Record<TextKey, Catalogue[string]>;

/** What happened, in the same words for the app and for mail. A kind from a newer server is shown by its name. */
export function alertText(alert: Pick<Alert, 'kind' | 'outcome' | 'count'>, language: Language): string {
  const { kind, outcome, count } = alert;
  const texts: Catalogue = ALERT_TEXTS;
  const key = outcome ?? (count > 1 ? `${kind}s` : kind);
  return texts[key]?.[language].replace('{count}', String(count)) ?? kind;
}
