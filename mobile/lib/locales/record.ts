import { defineTexts } from './define';

export const record = defineTexts({
  en: {
    check: 'Check record',
    limit: 'The check shows whether the record has been changed, not whether the report was true.',
    sound: {
      chain: 'The record is sound: every event follows from the one before it.',
      ledger: "The record is sound: every event matches the organisation's ledger.",
      kept: "The record is sound: every event matches the organisation's ledger and what this device has seen before.",
      fingerprint:
        'The record is sound, and the fingerprint matches it up to event {{covered}} of {{events}}.',
      checkpoint: 'The record is sound, and the checkpoint matches it up to event {{covered}} of {{events}}.',
      beforeCase:
        'The checkpoint holds, but it covers none of this case: if the case is older than the checkpoint, have the whole record checked on the server.',
    },
    waiting_one: 'Nothing is wrong so far, but {{count}} entry is not in the ledger yet.',
    waiting_other: 'Nothing is wrong so far, but {{count}} entries are not in the ledger yet.',
    erased:
      'An admin has erased the content of event {{seq}}, so only a checkpoint vouches for the events up to it.',
    fault: {
      event: 'The record has been altered: event {{seq}} is not as it was written.',
      row: 'The record has been altered: the case does not match its own timeline.',
      note: 'The record has been altered: an internal note is not as it was written.',
      removed: 'The record has been altered: an event or an internal note has been removed.',
      kept: 'The history is not what this device saw before: it has been altered, or restored from a backup.',
      fingerprint:
        'This case does not have that fingerprint: if it is from this case and typed correctly, the record has been altered.',
      checkpoint:
        'That checkpoint does not hold: if it is typed correctly, the history has been altered, or restored from a backup.',
      organisation: 'That checkpoint is from another organisation, or its first part is mistyped.',
    },
    printed: {
      title: 'Compare with a copy',
      field: 'Fingerprint or checkpoint',
      hint: 'From the foot of a PDF, or from the weekly mail to admins.',
      unreadable:
        'Type all of it. A fingerprint has 64 digits and letters, and a checkpoint has three parts with colons between.',
      compare: 'Compare',
    },
    warning: {
      title: 'The history has changed',
      message:
        'Something that this device saw in the record on {{time}} has been altered or removed. Restoring a backup does this too. Give the checkpoint below to whoever runs the server, and ask what happened.',
      kept: "This device's checkpoint",
      accept: 'Accept the new history',
    },
    accept: {
      title: 'Accept the new history?',
      message:
        'This device then forgets its checkpoint, which shows that the history changed. Copy it first if you may need it.',
      confirm: 'Accept',
    },
    pdf: "Checkpoint of the organisation's ledger",
  },
  sv: {
    check: 'Kontrollera historiken',
    limit: 'Kontrollen visar om historiken har ändrats, inte om anmälan var sann.',
    sound: {
      chain: 'Historiken är intakt: varje händelse följer av den föregående.',
      ledger: 'Historiken är intakt: varje händelse stämmer med organisationens liggare.',
      kept: 'Historiken är intakt: varje händelse stämmer med organisationens liggare och med det som enheten har sett tidigare.',
      fingerprint:
        'Historiken är intakt, och fingeravtrycket stämmer till och med händelse {{covered}} av {{events}}.',
      checkpoint:
        'Historiken är intakt, och kontrollpunkten stämmer till och med händelse {{covered}} av {{events}}.',
      beforeCase:
        'Kontrollpunkten stämmer, men den omfattar inget av det här ärendet: om ärendet är äldre än kontrollpunkten bör hela historiken kontrolleras på servern.',
    },
    waiting_one: 'Inget är fel hittills, men {{count}} post finns inte i liggaren än.',
    waiting_other: 'Inget är fel hittills, men {{count}} poster finns inte i liggaren än.',
    erased:
      'En administratör har raderat innehållet i händelse {{seq}}, så bara en kontrollpunkt styrker händelserna fram till den.',
    fault: {
      event: 'Historiken har ändrats: händelse {{seq}} är inte som när den skrevs.',
      row: 'Historiken har ändrats: ärendet stämmer inte med sin egen tidslinje.',
      note: 'Historiken har ändrats: en intern anteckning är inte som när den skrevs.',
      removed: 'Historiken har ändrats: en händelse eller en intern anteckning har tagits bort.',
      kept: 'Historiken är inte den som enheten såg tidigare: den har ändrats eller återställts från en säkerhetskopia.',
      fingerprint:
        'Ärendet har inte det fingeravtrycket: om det hör till ärendet och är rätt skrivet har historiken ändrats.',
      checkpoint:
        'Kontrollpunkten stämmer inte: om den är rätt skriven har historiken ändrats eller återställts från en säkerhetskopia.',
      organisation: 'Kontrollpunkten hör till en annan organisation, eller så är dess första del felskriven.',
    },
    printed: {
      title: 'Jämför med en kopia',
      field: 'Fingeravtryck eller kontrollpunkt',
      hint: 'Längst ned i en PDF, eller i veckans mejl till administratörer.',
      unreadable:
        'Skriv allt. Ett fingeravtryck har 64 siffror och bokstäver, och en kontrollpunkt har tre delar med kolon emellan.',
      compare: 'Jämför',
    },
    warning: {
      title: 'Historiken har ändrats',
      message:
        'Något som den här enheten såg i historiken {{time}} har ändrats eller tagits bort. Det händer också när en säkerhetskopia återställs. Ge kontrollpunkten nedan till den som driver servern och fråga vad som har hänt.',
      kept: 'Enhetens kontrollpunkt',
      accept: 'Godta den nya historiken',
    },
    accept: {
      title: 'Godta den nya historiken?',
      message:
        'Enheten glömmer då sin kontrollpunkt, som visar att historiken har ändrats. Kopiera den först om den kan behövas.',
      confirm: 'Godta',
    },
    pdf: 'Kontrollpunkt för organisationens liggare',
  },
});
