import { defineTexts } from './define';

export const keys = defineTexts({
  en: {
    title: 'API keys',
    about: 'Access for programs',
    one: 'API key',
    add: 'Create key',
    search: 'Search keys',
    emptyTitle: 'No API keys',
    emptyHint: 'A key lets a program, such as a telematics feed, report or follow cases under its own name.',
    nameHint: 'Shown on the cases that the program reports or changes.',
    roleHint: {
      reporter: 'Reports cases and reads its own.',
      handler: 'Reads and changes every case, but is never the assignee.',
      manager: 'Also reassigns cases and reads statistics.',
    },
    onceTitle: 'It is shown only now',
    once: 'Keep it as you would a password. If it is lost, revoke it and create another.',
    copy: 'Copy or share',
    copied: 'The key is copied.',
    shareFailed: 'It could not be copied. Select the key and copy it instead.',
    done: 'Done',
    created: 'Created',
    revokeSpoken: 'Revoke {{name}}',
    revocation: 'The program that uses it stops working at once. What it has done stays in the record.',
  },
  sv: {
    title: 'API-nycklar',
    about: 'Åtkomst för program',
    one: 'API-nyckel',
    add: 'Skapa nyckel',
    search: 'Sök nyckel',
    emptyTitle: 'Inga API-nycklar',
    emptyHint:
      'Med en nyckel kan ett program, till exempel telematiken, anmäla eller följa ärenden i eget namn.',
    nameHint: 'Visas på de ärenden som programmet anmäler eller ändrar.',
    roleHint: {
      reporter: 'Anmäler ärenden och läser sina egna.',
      handler: 'Läser och ändrar alla ärenden, men är aldrig ansvarig.',
      manager: 'Omfördelar också ärenden och läser statistik.',
    },
    onceTitle: 'Den visas bara nu',
    once: 'Förvara den som ett lösenord. Om den kommer bort återkallar du den och skapar en ny.',
    copy: 'Kopiera eller dela',
    copied: 'Nyckeln är kopierad.',
    shareFailed: 'Det gick inte att kopiera. Markera nyckeln och kopiera den i stället.',
    done: 'Klar',
    created: 'Skapad',
    revokeSpoken: 'Återkalla {{name}}',
    revocation:
      'Programmet som använder den slutar fungera direkt. Det som det har gjort finns kvar i historiken.',
  },
});
