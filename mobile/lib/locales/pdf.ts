import { defineTexts } from './define';

export const pdf = defineTexts({
  en: {
    exported: 'Exported {{time}}. All times are in {{zone}}.',
    photos: 'Photos ({{total}})',
    photosLeftOut_one: '{{count}} photo is left out.',
    photosLeftOut_other: '{{count}} photos are left out.',
    history: {
      action: 'Export history',
      about:
        'One PDF with each case that was open or stopped the vehicle in the period. Leave the dates empty for the whole history.',
      from: 'From',
      to: 'To',
      include: 'Also include',
      photos: 'Photos',
      notes: 'Internal notes',
      export: 'Export PDF',
      progress: { cases: 'Cases: {{done}} of {{total}}', photos: 'Photos: {{done}} of {{total}}' },
      tooMany: {
        cases: 'The period has {{total}} cases, and a PDF takes {{most}}. Choose a shorter period.',
        photos:
          'The period has {{total}} photos, and a PDF takes {{most}}. Choose a shorter period, or leave them out.',
      },
      heading: 'History of {{registration}}',
      whole: 'The whole history',
      since: 'From {{date}}',
      until: 'Up to and including {{date}}',
      offRoad: 'Times off the road',
      noStops: 'No stop was recorded in the period.',
      periodStart: 'Start of the period',
      periodEnd: 'end of the period',
      still: 'still off the road',
      cases: 'Cases ({{total}})',
      noCases: 'No case was open in the period.',
      moved: 'This case has since been corrected to the vehicle {{registration}}.',
    },
    unsentPhotos_one: '{{count}} photo had not been sent when this was exported, and is not shown.',
    unsentPhotos_other: '{{count}} photos had not been sent when this was exported, and are not shown.',
    fingerprintHint:
      'Keep this page. With its fingerprint, the operator can check that the record is unchanged.',
  },
  sv: {
    exported: 'Exporterat {{time}}. Alla tider är i {{zone}}.',
    photos: 'Foton ({{total}})',
    photosLeftOut_one: '{{count}} foto är utelämnat.',
    photosLeftOut_other: '{{count}} foton är utelämnade.',
    history: {
      action: 'Exportera historik',
      about:
        'En PDF med varje ärende som var öppet eller stoppade fordonet under perioden. Lämna datumen tomma för hela historiken.',
      from: 'Från',
      to: 'Till',
      include: 'Ta också med',
      photos: 'Foton',
      notes: 'Interna anteckningar',
      export: 'Exportera PDF',
      progress: { cases: 'Ärenden: {{done}} av {{total}}', photos: 'Foton: {{done}} av {{total}}' },
      tooMany: {
        cases: 'Perioden har {{total}} ärenden, och en PDF rymmer {{most}}. Välj en kortare period.',
        photos:
          'Perioden har {{total}} foton, och en PDF rymmer {{most}}. Välj en kortare period eller utelämna dem.',
      },
      heading: 'Historik för {{registration}}',
      whole: 'Hela historiken',
      since: 'Från {{date}}',
      until: 'Till och med {{date}}',
      offRoad: 'Stopp',
      noStops: 'Inget stopp registrerades under perioden.',
      periodStart: 'Periodens början',
      periodEnd: 'periodens slut',
      still: 'fortfarande stoppat',
      cases: 'Ärenden ({{total}})',
      noCases: 'Inget ärende var öppet under perioden.',
      moved: 'Ärendet har senare rättats till fordonet {{registration}}.',
    },
    unsentPhotos_one: '{{count}} foto var inte skickat vid exporten och visas inte.',
    unsentPhotos_other: '{{count}} foton var inte skickade vid exporten och visas inte.',
    fingerprintHint:
      'Spara sidan. Med fingeravtrycket kan driftansvarig kontrollera att inget har ändrats i efterhand.',
  },
});
