import { defineTexts } from './define';

export const cases = defineTexts({ en: {}, sv: {} });
