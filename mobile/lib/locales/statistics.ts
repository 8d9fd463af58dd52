import { defineTexts } from './define';

export const statistics = defineTexts({ en: {}, sv: {} });
