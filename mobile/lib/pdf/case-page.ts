import {
  checkpointText,
  notableReportTime,
  type CaseExport,
  type FullCase,
  type Language,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { duplicateStatus, rejectReason } from '../cases/duplicates';
import { eventChanges, eventSentence, eventText } from '../cases/event-table';
import { holdLines } from '../cases/hold-sentences';
import { authorOf, timelineOf } from '../cases/timeline';
import { i18n } from '../i18n';
import { formatsFor } from '../i18n/format';
import { formatOdometer, formatPosition } from '../report/format';
import { vehicleLabel, vehicleName } from '../vehicles/name';
import { markup, type Markup } from './markup';
import { PAGE_STYLE } from './page-style';

interface Wording {
  t: TFunction;
  language: Language;
  time: (iso: string) => string;
}

/** The page that becomes a case's PDF. `photos` are data URIs, and `unsent` more are still on this device. */
export function casePage(exported: CaseExport, photos: string[], language: Language, unsent = 0): string {
  const { case: item, org_name, time_zone, exported_at } = exported;
  const wording = { t: i18n.getFixedT(language), language, time: zonedTime(exported, language) };
  const { t, time } = wording;
  const title = t('handling.title', { number: item.number });
  const images = photos.map((uri) => markup`<img alt="" src="${uri}">`);
  const workPhotos = images.filter((_, place) => item.photos[place]?.kind === 'work');
  const reportPhotos = images.filter((image) => !workPhotos.includes(image));
  return markup`<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${{ html: PAGE_STYLE }}</style></head>
<body>
  <header>
    <h1>${title}</h1>
    <p>${vehicleLabel(item)} · ${item.category_name} · ${org_name}</p>
    <p class="muted">${t('pdf.exported', { time: time(exported_at), zone: time_zone })}</p>
    ${item.notes.length > 0 ? markup`<p><b>${t('handling.pdf.contains')}</b></p>` : null}
  </header>
  <h2>${t('handling.section.report')}</h2>
  ${reportFacts(item, wording)}
  <h2>${t('report.description')}</h2>
  <p class="typed boxed">${item.description}</p>
  <h2>${t('handling.section.handling')}</h2>
  ${handlingFacts(item, wording)}
  <h2>${t('pdf.photos', { total: reportPhotos.length })}</h2>
  ${unsent > 0 ? markup`<p>${t('pdf.unsentPhotos', { count: unsent })}</p>` : null}
  <div class="photos">${reportPhotos.length + unsent > 0 ? reportPhotos : t('report.photos.none')}</div>
  ${workPhotos.length > 0 ? markup`<h2>${t('handling.photo.field')} (${workPhotos.length})</h2><div class="photos">${workPhotos}</div>` : null}
  <h2>${t('handling.section.timeline')}</h2>
  ${timeline(item, wording)}
  <footer>
    ${t('handling.timeline.fingerprint', { seq: item.last_seq })}<code>${item.fingerprint}</code>
    ${exported.checkpoint ? markup`${t('record.pdf')}<code>${checkpointText(exported.checkpoint)}</code>` : null}
    <p class="muted">${t('pdf.fingerprintHint')}</p>
  </footer>
</body>
</html>`.html;
}

function reportFacts(item: FullCase, { t, language, time }: Wording): Markup {
  const { lat, lng, odometer_km } = item;
  const written = notableReportTime(item);
  return facts([
    [t('report.vehicle'), vehicleName(item)],
    [t('handling.field.depot'), item.depot_name],
    [t('report.category'), `${t(`common.kind.${item.category_kind}`)} · ${item.category_name}`],
    [t('report.drivable'), t(item.drivable ? 'common.yes' : 'common.no')],
    [t('report.odometer'), odometer_km === null ? null : formatOdometer(odometer_km, language)],
    [t('report.location.label'), item.location_text],
    [t('report.location.position'), lat === null || lng === null ? null : formatPosition({ lat, lng })],
    [t('handling.field.reporter'), item.reporter_name],
    [t('handling.field.received'), time(item.created_at)],
    [t('handling.field.written'), written && time(written)],
  ]);
}

function handlingFacts(item: FullCase, { t, language, time }: Wording): Markup {
  const asDuplicate = duplicateStatus(item);
  const overdue = item.overdue ? ` · ${t('common.flag.overdue')}` : '';
  return facts([
    [
      t('cases.filter.status'),
      t(asDuplicate ? `handling.duplicate.status.${asDuplicate}` : `common.status.${item.status}`),
    ],
    [t('handling.wait.field'), item.waiting_until && formatsFor(language).date(item.waiting_until)],
    [t('handling.duplicate.label'), item.main_case && `#${item.main_case.number}`],
    [t('handling.duplicate.list'), item.duplicates.map(({ number }) => `#${number}`).join(', ') || null],
    [
      t('vehicles.pdf.label'),
      item.off_road_since && t('vehicles.pdf.since', { time: time(item.off_road_since) }),
    ],
    [t('rating.label'), t(`common.severity.${item.severity ?? 'none'}`)],
    [t('handling.field.assignee'), item.assignee_name ?? '–'],
    [t('handling.field.due'), item.due_at && time(item.due_at) + overdue],
    [t('handling.field.closed'), item.closed_at && time(item.closed_at)],
    [t('handling.text.resolve'), item.resolution_note],
    [t('handling.text.reject'), rejectReason(item, t)],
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
    const { name, role } = authorOf(entry);
    const text = eventText(entry);
    return markup`<tr>
      <th class="muted">${entry.type === 'note' ? '' : `${entry.seq} · `}${time(entry.created_at)}</th>
      <td>
        <b>${name}</b> (${t(`common.role.${role}`)}) ${eventSentence(entry, language, time)}
        ${eventChanges(entry, language).map((change) => markup`<p>${change}</p>`)}
        ${holds.has(entry.id) ? markup`<p><b>${holds.get(entry.id)!.text}</b></p>` : null}
        ${text ? markup`<p class="typed quoted ${entry.type === 'note' ? 'internal' : ''}">${text}</p>` : null}
      </td>
    </tr>`;
  });
  return markup`<table>${rows}</table>`;
}

// The wall-clock time is cut from the ISO text, so the device's own zone and its summer time play no part.
function zonedTime({ utc_offsets }: CaseExport, language: Language): Wording['time'] {
  const { date } = formatsFor(language);
  return (iso) => {
    const offset = utc_offsets[iso];
    const wall = new Date(Date.parse(iso) + (offset ?? 0) * 60_000).toISOString();
    return `${date(wall.slice(0, 10))} ${wall.slice(11, 16)}${offset === undefined ? ' UTC' : ''}`;
  };
}
