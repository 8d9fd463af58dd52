import { defineTexts } from './define';

export const admin = defineTexts({ en: {}, sv: {} });
