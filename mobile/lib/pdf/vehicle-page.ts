import {
  timesOffRoad,
  type FullCase,
  type HistoryQuery,
  type Language,
  type TimeOffRoad,
  type Vehicle,
  type VehicleHistory,
} from '@vehicle-cases/domain';
import { formatsFor } from '../i18n/format';
import { vehicleName } from '../vehicles/name';
import { caseFingerprint, caseSections, statusText } from './case-page';
import { markup, type Markup } from './markup';
import { checkpointFooter, printedPage, wordingFor, type Wording } from './page';

interface Content {
  vehicle: Vehicle;
  period: HistoryQuery;
  /** With the cases of all its pages. */
  history: VehicleHistory;
  /** Data URIs by case id, or null to leave the photos out. */
  photos: Map<string, string[]> | null;
}

/** The page that becomes the PDF of a vehicle's history. */
export function vehiclePage({ vehicle, period, history, photos }: Content, language: Language): string {
  const wording = wordingFor(history, language);
  const { t, time } = wording;
  const { cases, org_name, time_zone, exported_at } = history;
  const title = t('pdf.history.heading', { registration: vehicle.registration });
  const sections = cases.map(
    (item) => markup`<article>
      <h2 class="case">${t('handling.title', { number: item.number })}</h2>
      ${item.vehicle_id === vehicle.id ? null : markup`<p><b>${t('pdf.history.moved', { registration: item.registration })}</b></p>`}
      ${caseSections(item, photos?.get(item.id) ?? null, wording)}
      <footer>${caseFingerprint(item, wording)}</footer>
    </article>`,
  );
  return printedPage(
    title,
    language,
    markup`<header>
      <h1>${title}</h1>
      <p>${vehicleName(vehicle)} · ${org_name}</p>
      <p>${periodText(period, wording)}</p>
      <p class="muted">${t('pdf.exported', { time: time(exported_at), zone: time_zone })}</p>
      ${cases.some(({ notes }) => notes.length > 0) ? markup`<p><b>${t('handling.pdf.contains')}</b></p>` : null}
    </header>
    <h2>${t('pdf.history.offRoad')}</h2>
    ${offRoad(timesOffRoad(vehicle.id, cases), history, wording)}
    <h2>${t('pdf.history.cases', { total: cases.length })}</h2>
    ${cases.length > 0 ? markup`<table>${cases.map((item) => summary(item, wording))}</table>` : t('pdf.history.noCases')}
    ${sections}
    <footer>${checkpointFooter(history, wording)}</footer>`,
  );
}

function periodText({ from, to }: HistoryQuery, { t, language }: Wording): string {
  const { date } = formatsFor(language);
  const ends = [
    from && t('pdf.history.since', { date: date(from) }),
    to && t('pdf.history.until', { date: date(to) }),
  ];
  return ends.filter(Boolean).join(' · ') || t('pdf.history.whole');
}

/** Cut at the period's ends, since the cases that would give the rest are not in the PDF. */
function offRoad(times: TimeOffRoad[], history: VehicleHistory, { t, time, language }: Wording): Markup {
  const { starts_at, exported_at } = history;
  const isPast = history.ends_at !== null && history.ends_at <= exported_at;
  const end = isPast ? history.ends_at! : exported_at;
  const within = times.filter(
    ({ since, until }) => since <= end && (!until || !starts_at || until > starts_at),
  );
  const rows = within.map(({ since, until, numbers }) => {
    const from = starts_at && since < starts_at ? starts_at : since;
    const to = until && until <= end ? until : null;
    const open = t(isPast ? 'pdf.history.periodEnd' : 'pdf.history.still');
    return markup`<tr>
      <td>${from === since ? time(since) : t('pdf.history.periodStart')} – ${to ? time(to) : open}</td>
      <td>${formatsFor(language).duration(Math.max(Date.parse(to ?? end) - Date.parse(from), 0))}</td>
      <td>${numbers.map((number) => `#${number}`).join(', ')}</td>
    </tr>`;
  });
  return rows.length > 0 ? markup`<table>${rows}</table>` : markup`<p>${t('pdf.history.noStops')}</p>`;
}

function summary(item: FullCase, wording: Wording): Markup {
  return markup`<tr>
    <td>#${item.number}</td><td>${wording.time(item.created_at)}</td>
    <td>${item.category_name_then}</td><td>${statusText(item, wording)}</td>
  </tr>`;
}
