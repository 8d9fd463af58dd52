import {
  deadlineOutcome,
  type CategoryKind,
  type NamedCase,
  type Severity,
  type Status,
} from '@vehicle-cases/domain';
import { wallClock } from '@vehicle-cases/domain/calendar';
import type { Column, Words } from '../platform/workbook';

const STATUS: Record<Status, Words> = {
  new: { en: 'New', sv: 'Nytt' },
  assigned: { en: 'Assigned', sv: 'Tilldelat' },
  in_progress: { en: 'In progress', sv: 'Pågår' },
  waiting: { en: 'Waiting', sv: 'Väntar' },
  resolved: { en: 'Resolved', sv: 'Löst' },
  rejected: { en: 'Rejected', sv: 'Avvisat' },
};
const DUPLICATE = { en: 'Duplicate', sv: 'Dubblett' };
const SEVERITY: Record<Severity | 'none', Words> = {
  critical: { en: 'Critical', sv: 'Kritisk' },
  high: { en: 'High', sv: 'Hög' },
  medium: { en: 'Medium', sv: 'Medel' },
  low: { en: 'Low', sv: 'Låg' },
  none: { en: 'Unrated', sv: 'Obedömt' },
};
const KIND: Record<CategoryKind, Words> = {
  fault: { en: 'Fault', sv: 'Fel' },
  damage: { en: 'Damage', sv: 'Skada' },
  other: { en: 'Other', sv: 'Övrigt' },
};

/** Only what a reporter may see of a case, so there are no internal notes and no flags. */
export function caseColumns(zone: string, now: Date): Column<NamedCase>[] {
  const inZone = wallClock(zone);
  const time = (en: string, sv: string, field: 'created_at' | 'due_at' | 'closed_at'): Column<NamedCase> => ({
    en,
    sv,
    width: 17,
    of: (row) => (row[field] === null ? null : inZone(new Date(row[field]))),
  });
  function metDeadline(row: NamedCase): boolean | null {
    const outcome = deadlineOutcome(row, now);
    return outcome && outcome === 'met';
  }
  return [
    { en: 'Case', sv: 'Ärende', width: 10, of: (row) => row.number },
    { en: 'Registration', sv: 'Registreringsnummer', width: 22, of: (row) => row.registration },
    { en: 'Fleet number', sv: 'Internnummer', width: 16, of: (row) => row.fleet_number },
    { en: 'Depot', sv: 'Depå', width: 18, of: (row) => row.depot_name },
    { en: 'Kind', sv: 'Typ', width: 10, of: (row) => KIND[row.category_kind] },
    { en: 'Category', sv: 'Kategori', width: 18, of: (row) => row.category_name },
    { en: 'Description', sv: 'Beskrivning', width: 50, of: (row) => row.description },
    {
      en: 'Status',
      sv: 'Status',
      width: 12,
      of: (row) => (row.duplicate_of ? DUPLICATE : STATUS[row.status]),
    },
    { en: 'Severity', sv: 'Allvarlighetsgrad', width: 18, of: (row) => SEVERITY[row.severity ?? 'none'] },
    time('Reported', 'Anmält', 'created_at'),
    time('Due', 'Tidsgräns', 'due_at'),
    time('Closed', 'Avslutat', 'closed_at'),
    { en: 'Deadline met', sv: 'Klart i tid', width: 15, of: metDeadline },
    { en: 'Reporter', sv: 'Anmälare', width: 20, of: (row) => row.reporter_name },
    { en: 'Assignee', sv: 'Ansvarig', width: 20, of: (row) => row.assignee_name },
    { en: 'Drivable', sv: 'Körbart', width: 11, of: (row) => row.drivable },
    { en: 'Off the road', sv: 'Ur trafik', width: 14, of: (row) => row.off_road_since !== null },
    { en: 'Odometer, km', sv: 'Mätarställning, km', width: 20, of: (row) => row.odometer_km },
    { en: 'Location', sv: 'Plats', width: 24, of: (row) => row.location_text },
    { en: 'Photos', sv: 'Foton', width: 9, of: (row) => row.photo_count },
    { en: 'Resolution', sv: 'Åtgärd', width: 40, of: (row) => row.resolution_note },
    {
      en: 'Reason for rejecting',
      sv: 'Skäl till avvisning',
      width: 40,
      of: (row) => (row.duplicate_of ? null : row.reject_reason),
    },
  ];
}
