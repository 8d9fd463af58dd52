import { defineTexts } from './define';

export const overview = defineTexts({ en: {}, sv: {} });
