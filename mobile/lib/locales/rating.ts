import { defineTexts } from './define';

export const rating = defineTexts({
  en: {
    label: 'Severity',
    choose: 'Choose a severity.',
    current: 'Current',
    suggested: 'Suggested',
    means: {
      critical: 'Danger to people: brakes, steering, fire',
      high: 'Out of service, or not legal to drive',
      medium: 'Drivable, but needs repair soon',
      low: 'Only looks or comfort are affected',
    },
    due: '{{hours}} · due {{time}}',
    overdueAtOnce: '{{hours}} · would be overdue at once',
    openingHours: '{{value}} h of opening time',
    standing: 'Stays due {{time}}',
    why: 'High is suggested: the vehicle is damaged and not drivable.',
    lowering: 'Lowering the severity is recorded and shown to managers.',
    departing: 'This differs from the suggestion. The timeline will say so.',
  },
  sv: {
    label: 'Allvarlighetsgrad',
    choose: 'Välj en allvarlighetsgrad.',
    current: 'Nuvarande',
    suggested: 'Förslag',
    means: {
      critical: 'Personfara: bromsar, styrning, brand',
      high: 'Ur drift, eller får inte köras',
      medium: 'Körbart, men måste lagas snart',
      low: 'Bara utseende eller komfort',
    },
    due: '{{hours}} · klart senast {{time}}',
    overdueAtOnce: '{{hours}} · blir försenat direkt',
    openingHours: '{{value}} tim öppettid',
    standing: 'Fortsatt klart senast {{time}}',
    why: 'Hög föreslås: fordonet är skadat och inte körbart.',
    lowering: 'En sänkning av allvarlighetsgraden sparas och visas för chefer.',
    departing: 'Det här avviker från förslaget, vilket kommer att stå i tidslinjen.',
  },
});
