import {
  checkpointText,
  LASTING_FLAGS,
  missedCount,
  SEVERITIES,
  type Checkpoint,
  type Fairness,
  type Language,
  type StaffRow,
  type Stats,
  type StatsQuery,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { useLanguage, useTranslation } from '../i18n';
import { useFormat, type Formats } from '../i18n/format';
import { depotsWithMissed, latestFirst } from '../statistics/depot-rows';
import { commonestFirst, KEY_FIGURES, reportedCount } from '../statistics/key-figures';
import { useFigureText } from '../statistics/use-figure-text';
import { useCoverageText, useFindingText } from '../statistics/use-finding-text';
import { useRowText, type FigureCell, type RowText } from '../statistics/use-row-text';
import { verdictOn } from '../statistics/verdict';
import { useMarks, type Marks } from '../theme/marks';
import { barTable, stackedBar, weekChart } from './charts';
import { markup, type Markup } from './markup';
import { STATISTICS_STYLE } from './statistics-style';

/** Past this many weeks, the chart stands without their numbers. */
const MOST_WEEKS_LISTED = 14;
const SECTIONS = [
  'weeks',
  'fairness',
  'stages',
  'depots',
  'flags',
  'categories',
  'vehicles',
  'staff',
] as const;

export interface StatisticsExport {
  query: StatsQuery;
  /** The organisation, and the depot or vehicle if the figures are for one. */
  subject: string[];
  stats: Stats;
  previous: Stats;
  fairness: Fairness;
  staff: StaffRow[];
  exportedAt: Date;
  checkpoint?: Checkpoint;
}

interface Wording {
  t: TFunction;
  language: Language;
  format: Formats;
  marks: Marks;
  figure: ReturnType<typeof useFigureText>;
  finding: ReturnType<typeof useFindingText>;
  coverage: ReturnType<typeof useCoverageText>;
  row: RowText;
}

/** Makes the page that becomes the PDF of Statistics. It has the screen's own words, with nothing folded away. */
export function useStatisticsPage(): (exported: StatisticsExport) => string {
  const wording: Wording = {
    t: useTranslation().t,
    language: useLanguage(),
    format: useFormat(),
    marks: useMarks(),
    figure: useFigureText(),
    finding: useFindingText(),
    coverage: useCoverageText(),
    row: useRowText(),
  };
  return (exported) => page(exported, wording).html;
}

function page(exported: StatisticsExport, wording: Wording): Markup {
  const { t, format, language } = wording;
  const { stats, subject, exportedAt, checkpoint } = exported;
  const title = t('statistics.title');
  const contents = sectionContents(exported, wording);
  const present = SECTIONS.filter((name) => contents[name]);
  const sections = present.map(
    (name) => markup`<section class="${name === 'depots' ? '' : 'whole'}">
      <h2>${t(`statistics.figure.${name}`)}</h2>${contents[name] ?? null}</section>`,
  );
  const definitions = [...KEY_FIGURES.flat().map(({ name }) => name), ...present].map((name) => {
    const text = t(name === 'staff' ? 'statistics.pdf.staff' : `statistics.definition.${name}`);
    return markup`<p class="definition whole"><b>${t(`statistics.figure.${name}`)}.</b> ${text}</p>`;
  });
  return markup`<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${{ html: STATISTICS_STYLE }}</style></head>
<body>
  <header>
    <h1>${title}</h1>
    <p>${[...subject, `${format.date(stats.from)} – ${format.date(stats.to)}`].join(' · ')}</p>
    <p class="muted">${t('statistics.pdf.exported', { date: format.date(exportedAt) })}</p>
  </header>
  ${keyFigures(exported, wording)}
  ${reportedCount(stats) === 0 ? markup`<h3>${t('statistics.empty.title')}</h3>` : null}
  ${sections}
  <h2>${t('statistics.pdf.definitions')}</h2>
  ${definitions}
  ${checkpoint ? markup`<footer>${t('record.pdf')}<code>${checkpointText(checkpoint)}</code></footer>` : null}
</body>
</html>`;
}

/** A section that the screen leaves out is left out here too. */
function sectionContents(
  exported: StatisticsExport,
  wording: Wording,
): Partial<Record<(typeof SECTIONS)[number], Markup | null>> {
  const { t, format } = wording;
  const { stats, query } = exported;
  const staff = staffTable(exported.staff, wording);
  if (reportedCount(stats) === 0) return { staff };
  const categories = commonestFirst(stats.by_category).map(({ name, kind, count }) => ({
    label: `${name} · ${t(`common.kind.${kind}`)}`,
    count,
  }));
  const vehicles = stats.top_vehicles.map(({ registration, count }) => ({ label: registration, count }));
  return {
    weeks: weeks(stats, wording),
    fairness: findings(exported, wording),
    stages: stages(exported, wording),
    depots: depots(exported, wording),
    flags: flags(exported, wording),
    categories: barTable(categories, format),
    vehicles: query.level === 'vehicle' ? null : barTable(vehicles, format),
    staff,
  };
}

function keyFigures({ stats, previous }: StatisticsExport, { t, format, figure }: Wording): Markup {
  const tiles = KEY_FIGURES.flat().map(
    ({ name, unit, of }) => markup`<div class="tile">
      <strong>${figure[unit](of(stats))}</strong><b>${t(`statistics.figure.${name}`)}</b>
      <p class="muted">${t('statistics.before', { value: figure[unit](of(previous)) })}</p>
    </div>`,
  );
  const period = { from: format.date(previous.from), to: format.date(previous.to) };
  return markup`<div class="tiles">${tiles}</div><p class="muted">${t('statistics.beforeIs', period)}</p>`;
}

function weeks({ per_week }: Stats, { t, format, row }: Wording): Markup {
  const counts = per_week.map(({ week_start, count }) =>
    `${format.dayAndMonth(week_start)}: ${format.number(count)}`.replaceAll(' ', '\u00a0'),
  );
  const listed =
    per_week.length <= MOST_WEEKS_LISTED ? t('statistics.pdf.weeks', { counts: counts.join(' · ') }) : '';
  return markup`${weekChart(per_week, format)}<p>${row.busiestWeek(per_week)} ${listed}</p>`;
}

function findings({ query, fairness }: StatisticsExport, { finding, coverage }: Wording): Markup | null {
  if (query.level === 'vehicle') return null;
  const verdict = verdictOn(fairness.groups, depotOf(query));
  const cards = verdict.findings.map(finding).map(
    ({ title, counts, explanations }) => markup`<div class="finding"><h3>${title}</h3>
      <p><b>${counts.map(({ text }) => text).join(' · ')}</b></p><p>${explanations.join(' ')}</p></div>`,
  );
  return markup`${cards}<p>${coverage(verdict, query.level ?? 'organisation')}</p>`;
}

function stages({ query, fairness }: StatisticsExport, { t, row }: Wording): Markup | null {
  const lines = depotsWithMissed(fairness.groups, depotOf(query)).map(
    ({ name, groups }) => markup`<tr>
      <th class="name"><b>${name}</b><br>${t('statistics.missed', { count: missedCount(groups) })}</th>
      <td>${stackedBar(row.stages(groups))}</td></tr>`,
  );
  return lines.length > 0 ? markup`<table>${lines}</table>` : null;
}

function depots({ query, fairness }: StatisticsExport, { t, marks, row }: Wording): Markup {
  const tables = [...SEVERITIES, null].map((severity) => {
    const groups = fairness.groups.filter((group) => group.severity === severity);
    const lines = latestFirst(groups, depotOf(query)).map((group) => ({
      name: markup`${group.depot_name}<p class="muted">${t('statistics.cases', { count: group.count })}</p>`,
      detail: stackedBar(row.outcomes(group)),
      cells: row.measures(group),
    }));
    return figureTable(marks.severity(severity).label, lines);
  });
  return markup`${tables}`;
}

function flags({ stats, fairness }: StatisticsExport, { t, marks, figure }: Wording): Markup {
  const lines = LASTING_FLAGS.map(
    (flag) => markup`<tr><th>${marks.flag(flag).label}</th><td>${t(`statistics.flagHint.${flag}`)}</td>
      <td class="figure">${figure.count(fairness.flags[flag])}</td></tr>`,
  );
  return markup`<p><b>${figure.percent(stats.within_sla_percent)}</b> ${t('statistics.slaShare')}</p><table>${lines}</table>`;
}

function staffTable(staff: StaffRow[], { t, row }: Wording): Markup {
  if (staff.length === 0) return markup`<p>${t('statistics.staff.none')}</p>`;
  const lines = staff.map((member) => ({
    name: markup`${member.name}`,
    detail: markup`<p class="muted">${row.staffFlags(member).join(' · ')}</p>`,
    cells: row.staffCounts(member),
  }));
  return figureTable('', lines);
}

function figureTable(title: string, lines: { name: Markup; detail: Markup; cells: FigureCell[] }[]): Markup {
  if (!lines[0]) return markup``;
  const labels = lines[0].cells.map(({ label }) => markup`<th class="figure">${label}</th>`);
  const rows = lines.map(
    ({ name, detail, cells }) => markup`<tr><th>${name}</th><td>${detail}</td>
      ${cells.map(({ value }) => markup`<td class="figure">${value}</td>`)}</tr>`,
  );
  return markup`<table class="figures whole"><thead><tr><th>${title}</th><td></td>${labels}</tr></thead>${rows}</table>`;
}

function depotOf({ level, id }: StatsQuery): string | undefined {
  return level === 'depot' ? id : undefined;
}
