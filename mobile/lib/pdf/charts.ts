import { sum, type Stats } from '@vehicle-cases/domain';
import type { Formats } from '../i18n/format';
import { countAxis } from '../statistics/chart-geometry';
import type { BarPart } from '../statistics/use-row-text';
import { weekPlot } from '../statistics/week-plot';
import { COLORS } from '../theme';
import { markup, type Markup } from './markup';

const { primary, divider, muted, tones } = COLORS.light;
const WEEK_CHART = { width: 680, height: 190, em: 11 };

export function weekChart(weeks: Stats['per_week'], format: Formats): Markup {
  const { width, height, em } = WEEK_CHART;
  const plot = weekPlot(weeks, WEEK_CHART, format);
  const counts = plot.countTicks.map(
    ({ y, label }) => markup`<line x2="${plot.width}" y1="${y}" y2="${y}" stroke="${divider}"/>
      <text x="-8" y="${y + 0.35 * em}" text-anchor="end">${label}</text>`,
  );
  const dates = plot.weekTicks.map(
    ({ x, label }) =>
      markup`<text x="${x}" y="${plot.height + 1.45 * em}" text-anchor="middle">${label}</text>`,
  );
  return markup`<svg viewBox="0 0 ${width} ${height}" font-size="${em}" fill="${muted}">
    <g transform="${plot.transform}">${counts}<path d="${plot.bars}" fill="${primary}"/>${dates}</g>
  </svg>`;
}

/** Counts as bars on one scale. */
export function barTable(rows: { label: string; count: number }[], format: Formats): Markup {
  const { top } = countAxis(Math.max(0, ...rows.map(({ count }) => count)));
  const lines = rows.map(
    ({
      label,
      count,
    }) => markup`<tr><th class="name">${label}</th><td class="figure">${format.number(count)}</td>
      <td><div class="bar">${segment(count / top, primary)}</div></td></tr>`,
  );
  return markup`<table>${lines}</table>`;
}

/** Its parts are named beneath it in their order, so that it also reads in black and white. */
export function stackedBar(parts: BarPart[]): Markup {
  const whole = sum(parts, ({ count }) => count);
  const segments = parts
    .filter(({ count }) => count > 0)
    .map(({ count, tone }) => segment(count / whole, tones[tone].foreground));
  const legend = parts.map(
    ({ tone, words }) => markup`<b style="color:${tones[tone].foreground}">${words}</b> `,
  );
  return markup`<div class="bar">${segments}</div><p class="legend">${legend}</p>`;
}

function segment(share: number, color: string): Markup {
  return markup`<i style="width:${100 * share}%;background:${color}"></i>`;
}
