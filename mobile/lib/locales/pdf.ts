import { defineTexts } from './define';

export const pdf = defineTexts({
  en: {
    exported: 'Exported {{time}}. All times are in {{zone}}.',
    photos: 'Photos ({{total}})',
    fingerprintHint:
      'Keep this page. With its fingerprint, the operator can check that the record is unchanged.',
  },
  sv: {
    exported: 'Exporterat {{time}}. Alla tider är i {{zone}}.',
    photos: 'Foton ({{total}})',
    fingerprintHint:
      'Spara sidan. Med fingeravtrycket kan driftansvarig kontrollera att inget har ändrats i efterhand.',
  },
});
