import { defineTexts } from './define';

export const fleet = defineTexts({
  en: {
    depots: {
      title: 'Depots',
      about: 'Where vehicles are based',
      add: 'Add depot',
      edit: 'Edit depot',
      search: 'Search depots',
      vehicles_one: '{{count}} vehicle',
      vehicles_other: '{{count}} vehicles',
      emptyTitle: 'No depots yet',
      emptyHint: 'Add a depot, then the vehicles that belong to it.',
      deactivation:
        'The depot is no longer offered for vehicles, members or invites. Its vehicles can still be reported on, and its cases stay.',
    },
    vehicles: {
      title: 'Vehicles',
      about: 'What cases are reported on',
      add: 'Add vehicle',
      edit: 'Edit vehicle',
      search: 'Search vehicles',
      emptyTitle: 'Add vehicles first',
      emptyHint: 'Nobody can report a case until there is a vehicle to choose.',
      deactivation: 'The vehicle is hidden when reporting. Its past cases still show it.',
      year: 'Year (optional)',
      savedAs: 'Saved as {{registration}}',
    },
    categories: {
      title: 'Categories',
      about: 'What reporters choose between',
      add: 'Add category',
      edit: 'Edit category',
      search: 'Search categories',
      noSuggestion: 'No suggestion',
      suggestionHint:
        'Offered to whoever rates a case. A vehicle that is not drivable is suggested as at least High.',
      emptyTitle: 'No categories yet',
      emptyHint: 'Add one under Fault, Damage or Other, such as Brakes.',
      deactivation: 'The category is hidden when reporting. Its past cases still show it.',
    },
  },
  sv: {
    depots: {
      title: 'Depåer',
      about: 'Där fordonen hör hemma',
      add: 'Lägg till depå',
      edit: 'Ändra depå',
      search: 'Sök depå',
      vehicles_one: '{{count}} fordon',
      vehicles_other: '{{count}} fordon',
      emptyTitle: 'Inga depåer än',
      emptyHint: 'Lägg till en depå och sedan fordonen som hör dit.',
      deactivation:
        'Depån går inte längre att välja för fordon, medlemmar eller inbjudningar. Dess fordon går fortfarande att anmäla ärenden på, och ärendena finns kvar.',
    },
    vehicles: {
      title: 'Fordon',
      about: 'Det som ärenden anmäls på',
      add: 'Lägg till fordon',
      edit: 'Ändra fordon',
      search: 'Sök fordon',
      emptyTitle: 'Lägg först till fordon',
      emptyHint: 'Ingen kan anmäla ett ärende förrän det finns ett fordon att välja.',
      deactivation: 'Fordonet döljs vid anmälan. Tidigare ärenden visar det fortfarande.',
      year: 'Årsmodell (valfritt)',
      savedAs: 'Sparas som {{registration}}',
    },
    categories: {
      title: 'Kategorier',
      about: 'Det anmälare väljer mellan',
      add: 'Lägg till kategori',
      edit: 'Ändra kategori',
      search: 'Sök kategori',
      noSuggestion: 'Inget förslag',
      suggestionHint:
        'Föreslås den som bedömer ett ärende. För ett fordon som inte är körbart föreslås minst Hög.',
      emptyTitle: 'Inga kategorier än',
      emptyHint: 'Lägg till en under Fel, Skada eller Övrigt, till exempel Bromsar.',
      deactivation: 'Kategorin döljs vid anmälan. Tidigare ärenden visar den fortfarande.',
    },
  },
});
