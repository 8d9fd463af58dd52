import { defineTexts } from './define';

export const report = defineTexts({ en: {}, sv: {} });
