import type { Language } from '@vehicle-cases/domain';
import { access } from './access';
import { admin } from './admin';
import { alerts } from './alerts';
import { bulk } from './bulk';
import { cases } from './cases';
import { common } from './common';
import { erasure } from './erasure';
import { handling } from './handling';
import { home } from './home';
import { overview } from './overview';
import { pdf } from './pdf';
import { rating } from './rating';
import { record } from './record';
import { report } from './report';
import { session } from './session';
import { spreadsheets } from './spreadsheets';
import { statistics } from './statistics';
import { triage } from './triage';
import { vehicles } from './vehicles';

const TOPICS = {
  access,
  admin,
  alerts,
  bulk,
  cases,
  common,
  erasure,
  handling,
  home,
  overview,
  pdf,
  rating,
  record,
  report,
  session,
  spreadsheets,
  statistics,
  triage,
  vehicles,
};

export type EnglishTexts = { [Topic in keyof typeof TOPICS]: (typeof TOPICS)[Topic]['en'] };

export function textsIn(language: Language): object {
  return Object.fromEntries(Object.entries(TOPICS).map(([topic, texts]) => [topic, texts[language]]));
}
