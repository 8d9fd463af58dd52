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
    whyNotDrivable: 'High is suggested: the vehicle is not drivable.',
    whyCategory: '{{severity}} is suggested for {{category}}.',
    lowering: 'Lowering the severity is recorded and shown to managers.',
    underRating: 'A rating below the suggestion is recorded and shown to managers.',
    selfPromotion:
      'Your own rating moved this case ahead of others. If you take it, that is recorded and shown to managers.',
    takeAnyway: 'Take it anyway',
    unstarted: 'You have cases to start. One that waits half its time is shown to managers as stalled.',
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
    whyNotDrivable: 'Hög föreslås: fordonet är inte körbart.',
    whyCategory: '{{severity}} föreslås för {{category}}.',
    lowering: 'En sänkning av allvarlighetsgraden sparas och visas för chefer.',
    underRating: 'En bedömning under förslaget sparas och visas för chefer.',
    selfPromotion:
      'Din egen bedömning flyttade ärendet före andra. Om du tar det sparas det och visas för chefer.',
    takeAnyway: 'Ta det ändå',
    unstarted: 'Du har ärenden att påbörja. Ett som väntar halva sin tid visas för chefer som stillastående.',
    departing: 'Det här avviker från förslaget, vilket kommer att stå i tidslinjen.',
  },
});
