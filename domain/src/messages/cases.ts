import type { Catalogue } from './language';

export const caseMessages = {
  stale: { en: 'Case changed by someone else', sv: 'Ärendet har ändrats av någon annan' },
  invalid_transition: {
    en: 'That cannot be done to a case in this status.',
    sv: 'Det går inte att göra med ett ärende i den här statusen.',
  },
  take_first: { en: 'Take or assign the case first.', sv: 'Ta eller tilldela ärendet först.' },
  already_taken: {
    en: 'The case already has an assignee. A manager can reassign it.',
    sv: 'Ärendet har redan en ansvarig. En chef kan omfördela det.',
  },
  already_started: {
    en: 'Work on this case has already started.',
    sv: 'Arbetet med ärendet har redan börjat.',
  },
  already_waiting: {
    en: 'The case is already waiting for parts.',
    sv: 'Ärendet väntar redan på delar.',
  },
  start_first: { en: 'Start work on the case first.', sv: 'Påbörja arbetet med ärendet först.' },
  resolve_instead: {
    en: 'Work has started, so the case cannot be rejected. Resolve it with a note.',
    sv: 'Arbetet har börjat, så ärendet kan inte avvisas. Lös det med en anteckning.',
  },
  reopen_first: {
    en: 'The case is closed. Reopen it first.',
    sv: 'Ärendet är stängt. Öppna det igen först.',
  },
  not_closed: { en: 'The case is still open.', sv: 'Ärendet är fortfarande öppet.' },
  severity_required: {
    en: 'Set a severity before starting work.',
    sv: 'Ange allvarlighetsgrad innan arbetet påbörjas.',
  },
  severity_and_owner_required: {
    en: 'Set a severity and take the case before starting work.',
    sv: 'Ange allvarlighetsgrad och ta ärendet innan arbetet påbörjas.',
  },
  text_required: { en: 'Write at least 5 characters.', sv: 'Skriv minst 5 tecken.' },
  comment_required: { en: 'Write a comment first.', sv: 'Skriv en kommentar först.' },
  reopen_expired: {
    en: 'The case was closed more than 14 days ago. Report a new case.',
    sv: 'Ärendet stängdes för mer än 14 dagar sedan. Anmäl ett nytt ärende.',
  },
  invalid_assignee: {
    en: 'Choose an active handler, manager or admin.',
    sv: 'Välj en aktiv handläggare, chef eller administratör.',
  },
  reassign_forbidden: {
    en: 'Only a manager or an admin can reassign a case.',
    sv: 'Bara en chef eller en administratör kan omfördela ett ärende.',
  },
  client_id_reused: {
    en: 'This client_id was already used for something else. Send a new one.',
    sv: 'Detta client_id har redan använts till något annat. Skicka ett nytt.',
  },
  queue_changed: {
    en: 'More cases now stand ahead of this one in the queue.',
    sv: 'Fler ärenden står nu före det här i kön.',
  },
  self_promotion: {
    en: 'Your own rating moved the next case ahead of others. If you take it, that is recorded and shown to managers.',
    sv: 'Din egen bedömning flyttade nästa ärende före andra. Om du tar det sparas det och visas för chefer.',
  },
  not_your_case: {
    en: 'Only the assignee can hand a case back.',
    sv: 'Bara den ansvariga kan lämna tillbaka ett ärende.',
  },
  already_handed_back: {
    en: 'You have already handed this case back. It is yours until a manager reassigns it.',
    sv: 'Du har redan lämnat tillbaka ärendet. Det är ditt tills en chef omfördelar det.',
  },
  nothing_to_correct: {
    en: 'Change the vehicle, category, depot or odometer.',
    sv: 'Ändra fordon, kategori, depå eller mätarställning.',
  },
  has_duplicates: {
    en: 'A case that has duplicates cannot change vehicle.',
    sv: 'Ett ärende som har dubbletter kan inte byta fordon.',
  },
  bad_main_case: {
    en: 'Choose another open case on the same vehicle.',
    sv: 'Välj ett annat öppet ärende på samma fordon.',
  },
  duplicate_after_start: {
    en: 'Work has started, so the case cannot be a duplicate. Make it the main case instead.',
    sv: 'Arbetet har börjat, så ärendet kan inte vara en dubblett. Gör det till huvudärende i stället.',
  },
  note_required: { en: 'Write a note first.', sv: 'Skriv en anteckning först.' },
  case_full: {
    en: 'The case has 1,000 events, so it can only be closed. Report a new case.',
    sv: 'Ärendet har 1 000 händelser och kan bara stängas. Anmäl ett nytt ärende.',
  },
  comments_full: {
    en: 'The case has 500 events, and takes no more comments.',
    sv: 'Ärendet har 500 händelser och tar inte emot fler kommentarer.',
  },
  notes_full: { en: 'A case holds at most 500 notes.', sv: 'Ett ärende kan ha högst 500 anteckningar.' },
  too_many_work_photos: {
    en: 'A case holds at most 24 work photos.',
    sv: 'Ett ärende kan ha högst 24 arbetsfoton.',
  },
  photo_not_yours: {
    en: 'Only the person who reported the case can add photos.',
    sv: 'Bara den som anmälde ärendet kan lägga till foton.',
  },
  too_many_photos: { en: 'A report holds at most 6 photos.', sv: 'En anmälan kan ha högst 6 foton.' },
  invalid_photo: {
    en: 'The file is not a whole JPEG or PNG image.',
    sv: 'Filen är inte en hel JPEG- eller PNG-bild.',
  },
  photo_pixels: { en: 'A photo has at most 25 megapixels.', sv: 'Ett foto får ha högst 25 megapixlar.' },
  photo_memory: {
    en: 'This photo is too large to process. Send a smaller copy.',
    sv: 'Fotot är för stort för att bearbetas. Skicka en mindre kopia.',
  },
  photo_bytes: { en: 'A photo is at most 1.5 MB.', sv: 'Ett foto får vara högst 1,5 MB.' },
  photo_form: {
    en: 'Send multipart form data: a client_id field, then a file.',
    sv: 'Skicka multipart-formulärdata: fältet client_id och sedan en fil.',
  },
  photo_store_unavailable: {
    en: 'The server cannot reach or write to its photo store. Try again later.',
    sv: 'Servern kan inte nå eller skriva till sitt fotolager. Försök igen senare.',
  },
} satisfies Catalogue;
