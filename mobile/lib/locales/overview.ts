import { defineTexts } from './define';

export const overview = defineTexts({
  en: {
    hint: {
      overdue: 'Open and past the deadline',
      needs_triage: 'Unrated for too long',
      needs_owner: 'Handed back, or the assignee has left',
      stalled: 'Not started in half its time, or the parts are late',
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
      needs_triage: 'Obedömda för länge',
      needs_owner: 'Återlämnade, eller den ansvariga har slutat',
      stalled: 'Inte påbörjade efter halva tiden, eller sena delar',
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
