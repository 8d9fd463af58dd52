import { defineTexts } from './define';

export const overview = defineTexts({
  en: {
    hint: {
      overdue: 'Open and past the deadline',
      needs_triage: 'Unrated, and overdue if critical',
      needs_owner: 'The assignee is no longer staff',
    },
    outdated: 'These numbers may be out of date',
    outdatedDetails: 'This may be out of date',
    open: 'Open cases',
    closed: 'Closed in the last 30 days',
    oldest: 'Oldest open cases',
    empty: { title: 'No open cases', hint: 'New reports appear here as they arrive.' },
    allOpen: 'Show all {{count}} open cases',
  },
  sv: {
    hint: {
      overdue: 'Öppna och över tidsgränsen',
      needs_triage: 'Obedömda, och försenade om kritiska',
      needs_owner: 'Den ansvariga handlägger inte längre',
    },
    outdated: 'Siffrorna kan vara inaktuella',
    outdatedDetails: 'Det här kan vara inaktuellt',
    open: 'Öppna ärenden',
    closed: 'Stängda de senaste 30 dagarna',
    oldest: 'Äldsta öppna ärenden',
    empty: { title: 'Inga öppna ärenden', hint: 'Nya anmälningar visas här när de kommer in.' },
    allOpen: 'Visa alla {{count}} öppna ärenden',
  },
});
