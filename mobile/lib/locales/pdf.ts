import { defineTexts } from './define';

export const pdf = defineTexts({
  en: {
    exported: 'Exported {{time}}. All times are in {{zone}}.',
    photos: 'Photos ({{total}})',
    unsentPhotos_one: '{{count}} photo had not been sent when this was exported, and is not shown.',
    unsentPhotos_other: '{{count}} photos had not been sent when this was exported, and are not shown.',
    fingerprintHint:
      'Keep this page. With its fingerprint, the operator can check that the record is unchanged.',
  },
  sv: {
    exported: 'Exporterat {{time}}. Alla tider är i {{zone}}.',
    photos: 'Foton ({{total}})',
    unsentPhotos_one: '{{count}} foto var inte skickat vid exporten och visas inte.',
    unsentPhotos_other: '{{count}} foton var inte skickade vid exporten och visas inte.',
    fingerprintHint:
      'Spara sidan. Med fingeravtrycket kan driftansvarig kontrollera att inget har ändrats i efterhand.',
  },
});
