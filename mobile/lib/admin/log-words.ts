import {
  ADMIN_SUBJECTS,
  CATEGORY_KINDS,
  ROLES,
  SEVERITIES,
  WEEKDAYS,
  type OpeningHours,
  type AdminLogEntry,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { nameThen, translated } from '../common/names';
import { spansText } from './typed-hours';

/** In the order that they are read out. */
const FIELDS = [
  'name',
  'display_name',
  'registration',
  'fleet_number',
  'kind',
  'suggested_severity',
  'role',
  'depot_id',
  'make',
  'model',
  'year',
  'time_zone',
  'email_domains',
  'opening_hours',
  'opening_hours_for',
  'uses_left',
  'expires_at',
  'code',
] as const;

type Field = (typeof FIELDS)[number] | (typeof SEVERITIES)[number];
type Value = NonNullable<AdminLogEntry['after']>[string] | undefined;

export interface LogWording {
  t: TFunction;
  depotName: (id: string) => string | undefined;
  dateTime: (time: string) => string;
}

export function logSentence(entry: AdminLogEntry, t: TFunction): string {
  const actor =
    entry.actor_name === null
      ? t('admin.log.operator')
      : nameThen(entry.actor_name_then, entry.actor_name, t);
  // The second choices are for a subject or an action from a server that is newer than this app.
  const name = nameThen(entry.subject_name, entry.subject_name_now, t);
  const subject = isOneOf(ADMIN_SUBJECTS, entry.subject)
    ? t(`admin.log.subject.${entry.subject}`, { name })
    : name;
  return t([`admin.log.sentence.${shownAction(entry)}`, 'admin.log.sentence.changed'], { actor, subject });
}

/** One line for each field, leaving out what the sentence has said already. */
export function logDetails(entry: AdminLogEntry, today: LogWording): string[] {
  const { t } = today;
  const depotName = (id: string): string => nameThen(entry.depot_names_then?.[id], today.depotName(id), t);
  const wording = { ...today, depotName };
  const { before, after } = entry;
  const values = after ?? before ?? {};
  const lines = [...FIELDS, ...SEVERITIES].flatMap((name) => {
    if (!(name in values)) return [];
    const field = isOneOf(SEVERITIES, name) ? t(`common.severity.${name}`) : t(`admin.field.${name}`);
    const value = valueText(name, values[name], wording);
    if (before && after)
      return t('admin.log.change', { field, before: valueText(name, before[name], wording), after: value });
    return isEmpty(values[name]) || values[name] === entry.subject_name
      ? []
      : t('admin.log.value', { field, value });
  });
  const named = values.for_one_address ? [t('access.invite.forOneAddress')] : [];
  const count = after?.blanked_ids ? String(after.blanked_ids).split(',').length : 0;
  const blanked = count > 0 ? [t('erasure.member.blanked', { count })] : [];
  return [...lines, ...named, ...closedDateLines(entry, t), ...blanked];
}

function closedDateLines({ before, after }: AdminLogEntry, t: TFunction): string[] {
  const [old = [], now = []] = [before, after].map((values) => values?.closed_dates?.toString().split(','));
  const changes = {
    datesAdded: now.filter((date) => !old.includes(date)),
    datesRemoved: old.filter((date) => !now.includes(date)),
  };
  return (['datesAdded', 'datesRemoved'] as const)
    .filter((change) => changes[change].length > 0)
    .map((change) => t(`admin.hours.${change}`, { dates: changes[change].join(', ') }));
}

function weekText(week: OpeningHours, t: TFunction): string {
  return WEEKDAYS.filter((day) => week[day]?.length)
    .map((day) => `${t(`admin.hours.day.${day}`)} ${spansText(week[day])}`)
    .join('; ');
}

function shownAction({
  action,
  after,
}: AdminLogEntry): AdminLogEntry['action'] | 'deactivated' | 'reactivated' {
  if (action !== 'changed' || after?.active === undefined) return action;
  return after.active ? 'reactivated' : 'deactivated';
}

function valueText(field: Field, value: Value, { t, depotName, dateTime }: LogWording): string {
  if (isEmpty(value)) return t(field === 'opening_hours' ? 'admin.hours.always' : 'admin.log.none');
  const text = String(value);
  if (field === 'role' && isOneOf(ROLES, text)) return t(`common.role.${text}`);
  if (field === 'kind' && isOneOf(CATEGORY_KINDS, text)) return t(`common.kind.${text}`);
  if (field === 'suggested_severity' && isOneOf(SEVERITIES, text)) return t(`common.severity.${text}`);
  if (field === 'depot_id') return depotName(text) ?? '–';
  if (field === 'opening_hours') return weekText(JSON.parse(text), t);
  if (field === 'opening_hours_for') {
    return SEVERITIES.filter((level) => text.includes(level))
      .map((level) => t(`common.severity.${level}`))
      .join(', ');
  }
  if (field === 'expires_at') return dateTime(text);
  return isOneOf(SEVERITIES, field) ? t('common.time.hours', { value: text }) : translated(text, t);
}

function isEmpty(value: Value): boolean {
  return value == null || value === '';
}

function isOneOf<Name extends string>(names: readonly Name[], text: string): text is Name {
  return names.some((name) => name === text);
}
