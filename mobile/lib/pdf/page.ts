import { checkpointText, type CaseExport, type Language } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { i18n } from '../i18n';
import { formatsFor } from '../i18n/format';
import { markup, type Markup } from './markup';
import { PAGE_STYLE } from './page-style';

export interface Wording {
  t: TFunction;
  language: Language;
  time: (iso: string) => string;
}

export function printedPage(title: string, language: Language, body: Markup): string {
  return markup`<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${{ html: PAGE_STYLE }}</style></head>
<body>${body}</body>
</html>`.html;
}

export function wordingFor({ utc_offsets }: Pick<CaseExport, 'utc_offsets'>, language: Language): Wording {
  const { date } = formatsFor(language);
  // The wall-clock time is cut from the ISO text, so the device's own zone and its summer time play no part.
  function time(iso: string): string {
    const offset = utc_offsets[iso];
    const wall = new Date(Date.parse(iso) + (offset ?? 0) * 60_000).toISOString();
    return `${date(wall.slice(0, 10))} ${wall.slice(11, 16)}${offset === undefined ? ' UTC' : ''}`;
  }
  return { t: i18n.getFixedT(language), language, time };
}

export function checkpointFooter({ checkpoint }: Pick<CaseExport, 'checkpoint'>, { t }: Wording): Markup {
  return markup`${checkpoint ? markup`${t('record.pdf')}<code>${checkpointText(checkpoint)}</code>` : null}
    <p class="muted">${t('pdf.fingerprintHint')}</p>`;
}
