import { defineTexts } from './define';

export const home = defineTexts({ en: {}, sv: {} });
