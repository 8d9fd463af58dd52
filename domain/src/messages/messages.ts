import { accessMessages } from './access';
import { caseMessages } from './cases';
import { erasureMessages } from './erasure';
import { inputMessages } from './input';
import type { Language } from './language';
import { serviceMessages } from './service';
import { spreadsheetMessages } from './spreadsheets';

const MESSAGES = {
  ...erasureMessages,
  ...inputMessages,
  ...caseMessages,
  ...accessMessages,
  ...serviceMessages,
  ...spreadsheetMessages,
};

export type MessageKey = keyof typeof MESSAGES;

export function messageText(key: MessageKey, language: Language): string {
  return MESSAGES[key][language];
}

export function isMessageKey(text: string): text is MessageKey {
  return Object.hasOwn(MESSAGES, text);
}
