import {
  eventsOfType,
  notableReportTime,
  type CaseExport,
  type FullCase,
  type Language,
} from '@vehicle-cases/domain';
import { duplicateStatus, rejectReason } from '../cases/duplicates';
import { erasureMark, eventChanges, eventSentence, eventText } from '../cases/event-table';
import { holdLines } from '../cases/hold-sentences';
import { authorOf, keyOf, timelineOf } from '../cases/timeline';
import { nameThen, translated } from '../common/names';
import { formatsFor } from '../i18n/format';
import { formatOdometer, formatPosition } from '../report/format';
import { vehicleLabel, vehicleName } from '../vehicles/name';
import { markup, type Markup } from './markup';
import { checkpointFooter, printedPage, wordingFor, type Wording } from './page';

/** The page that becomes a case's PDF. `photos` are data URIs, and `unsent` more are still on this device. */
export function casePage(exported: CaseExport, photos: string[], language: Language, unsent = 0): string {
  const { case: item, org_name, time_zone, exported_at } = exported;
  const wording = wordingFor(exported, language);
  const { t, time } = wording;
  const title = t('handling.title', { number: item.number });
  const { registration, category } = namesWhenReported(item, wording);
  return printedPage(
    title,
    language,
    markup`<header>
      <h1>${title}</h1>
      <p>${vehicleLabel({ ...item, registration })} · ${category} · ${org_name}</p>
      <p class="muted">${t('pdf.exported', { time: time(exported_at), zone: time_zone })}</p>
      ${item.notes.length > 0 ? markup`<p><b>${t('handling.pdf.contains')}</b></p>` : null}
    </header>
    ${caseSections(item, photos, wording, unsent)}
    <footer>${caseFingerprint(item, wording)}${checkpointFooter(exported, wording)}</footer>`,
  );
}

/** With null for `photos`, it only says how many there are. */
export function caseSections(item: FullCase, photos: string[] | null, wording: Wording, unsent = 0): Markup {
  const { t } = wording;
  const count = item.photos.length;
  const leftOut = count > 0 ? markup`<p class="muted">${t('pdf.photosLeftOut', { count })}</p>` : null;
  return markup`<h2>${t('handling.section.report')}</h2>
    ${reportFacts(item, wording)}
    <h2>${t('report.description')}</h2>
    <p class="typed boxed">${translated(item.description, t)}</p>
    <h2>${t('handling.section.handling')}</h2>
    ${handlingFacts(item, wording)}
    ${photos ? photoSections(item, photos, unsent, wording) : leftOut}
    <h2>${t('handling.section.timeline')}</h2>
    ${timeline(item, wording)}`;
}

export function caseFingerprint({ last_seq: seq, fingerprint }: FullCase, { t }: Wording): Markup {
  return markup`${t('handling.timeline.fingerprint', { seq })}<code>${fingerprint}</code>`;
}

export function statusText(item: FullCase, { t }: Wording): string {
  const asDuplicate = duplicateStatus(item);
  return t(asDuplicate ? `handling.duplicate.status.${asDuplicate}` : `common.status.${item.status}`);
}

function namesWhenReported(
  item: FullCase,
  { t }: Wording,
): Record<'registration' | 'depot' | 'category' | 'reporter', string> {
  return {
    registration: nameThen(item.registration_then, item.registration, t),
    depot: nameThen(item.depot_name_then, item.depot_name, t),
    category: nameThen(item.category_name_then, item.category_name, t),
    reporter: nameThen(item.events[0]?.actor_name_then, item.reporter_name, t),
  };
}

function photoSections(item: FullCase, photos: string[], unsent: number, { t }: Wording): Markup {
  const images = photos.map((uri) => markup`<img alt="" src="${uri}">`);
  const workPhotos = images.filter((_, place) => item.photos[place]?.kind === 'work');
  const reportPhotos = images.filter((image) => !workPhotos.includes(image));
  return markup`<h2>${t('pdf.photos', { total: reportPhotos.length })}</h2>
    ${unsent > 0 ? markup`<p>${t('pdf.unsentPhotos', { count: unsent })}</p>` : null}
    <div class="photos">${reportPhotos.length + unsent > 0 ? reportPhotos : t('report.photos.none')}</div>
    ${workPhotos.length > 0 ? markup`<h2>${t('handling.photo.field')} (${workPhotos.length})</h2><div class="photos">${workPhotos}</div>` : null}`;
}

function reportFacts(item: FullCase, wording: Wording): Markup {
  const { t, language, time } = wording;
  const { registration, depot, category, reporter } = namesWhenReported(item, wording);
  const { lat, lng, odometer_km } = item;
  const written = notableReportTime(item);
  return facts([
    [t('report.vehicle'), vehicleName({ ...item, registration })],
    [t('handling.field.depot'), depot],
    [t('report.category'), `${t(`common.kind.${item.category_kind}`)} · ${category}`],
    [t('report.drivable'), t(item.drivable ? 'common.yes' : 'common.no')],
    [t('report.odometer'), odometer_km === null ? null : formatOdometer(odometer_km, language)],
    [t('report.location.label'), item.location_text],
    [t('report.location.position'), lat === null || lng === null ? null : formatPosition({ lat, lng })],
    [t('handling.field.reporter'), reporter],
    [t('handling.field.received'), time(item.created_at)],
    [t('handling.field.written'), written && time(written)],
  ]);
}

function handlingFacts(item: FullCase, wording: Wording): Markup {
  const { t, language, time } = wording;
  const assigned = eventsOfType(item.events, 'assigned').at(-1);
  const overdue = item.overdue ? ` · ${t('common.flag.overdue')}` : '';
  return facts([
    [t('cases.filter.status'), statusText(item, wording)],
    [t('handling.wait.field'), item.waiting_until && formatsFor(language).date(item.waiting_until)],
    [t('handling.duplicate.label'), item.main_case && `#${item.main_case.number}`],
    [t('handling.duplicate.list'), item.duplicates.map(({ number }) => `#${number}`).join(', ') || null],
    [
      t('vehicles.pdf.label'),
      item.off_road_since && t('vehicles.pdf.since', { time: time(item.off_road_since) }),
    ],
    [t('rating.label'), t(`common.severity.${item.severity ?? 'none'}`)],
    [t('handling.field.assignee'), nameThen(assigned?.to_name_then, item.assignee_name, t)],
    [t('handling.field.due'), item.due_at && time(item.due_at) + overdue],
    [t('handling.field.closed'), item.closed_at && time(item.closed_at)],
    [t('handling.text.resolve'), translated(item.resolution_note, t)],
    [t(item.duplicate_of ? 'handling.field.rejection' : 'handling.text.reject'), rejectReason(item, t)],
  ]);
}

function facts(rows: [label: string, value: string | null][]): Markup {
  const present = rows.filter(([, value]) => value !== null);
  const cells = present.map(
    ([label, value]) => markup`<tr><th>${label}</th><td class="typed">${value}</td></tr>`,
  );
  return markup`<table>${cells}</table>`;
}

function timeline({ events, notes }: FullCase, { t, language, time }: Wording): Markup {
  const holds = holdLines(events, t);
  const rows = timelineOf(events, notes).map((entry) => {
    const { name, role } = authorOf(entry, t);
    const text = eventText(entry) ?? erasureMark(entry, t);
    const hold = holds.get(keyOf(entry));
    return markup`<tr>
      <th class="muted">${entry.type === 'note' ? '' : `${entry.seq} · `}${time(entry.created_at)}</th>
      <td>
        <b>${name}</b> (${t(`common.role.${role}`)}) ${eventSentence(entry, language, time)}
        ${eventChanges(entry, language).map((change) => markup`<p>${change}</p>`)}
        ${hold ? markup`<p><b>${hold.text}</b></p>` : null}
        ${text ? markup`<p class="typed quoted ${entry.type === 'note' ? 'internal' : ''}">${text}</p>` : null}
      </td>
    </tr>`;
  });
  return markup`<table>${rows}</table>`;
}
