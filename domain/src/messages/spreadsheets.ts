import type { Catalogue } from './language';

export const spreadsheetMessages = {
  import_form: {
    en: 'Send the list as multipart/form-data, in a field called file.',
    sv: 'Skicka listan som multipart/form-data, i ett fält som heter file.',
  },
  import_bytes: {
    en: 'The file is larger than 5 MB. Split it, or remove the columns and sheets that are not needed.',
    sv: 'Filen är större än 5 MB. Dela upp den, eller ta bort kolumner och blad som inte behövs.',
  },
  import_rows: {
    en: 'The file has more than 20,000 rows. Split it, and import each part.',
    sv: 'Filen har fler än 20 000 rader. Dela upp den och importera varje del.',
  },
  import_unpacked: {
    en: 'The file holds too much to be read. Copy the vehicles to a new workbook, or save them as CSV.',
    sv: 'Filen innehåller för mycket för att kunna läsas. Kopiera fordonen till en ny arbetsbok, eller spara dem som CSV.',
  },
  import_unreadable: {
    en: 'The file cannot be read. Save it as an Excel workbook (.xlsx) without a password, or as CSV.',
    sv: 'Filen går inte att läsa. Spara den som Excel-arbetsbok (.xlsx) utan lösenord, eller som CSV.',
  },
  import_no_registration: {
    en: 'No column of registrations was found. Give it the heading Registration, in a CSV or .xlsx file.',
    sv: 'Ingen kolumn med registreringsnummer hittades. Ge den rubriken Regnr, i en CSV- eller .xlsx-fil.',
  },
  row_quotes: {
    en: 'A quotation mark is out of place, so this row may have swallowed those after it. Remove the mark.',
    sv: 'Ett citattecken står fel, så raden kan ha svalt raderna efter den. Ta bort tecknet.',
  },
  row_too_wide: {
    en: 'The row has more cells than the headings. Put quotation marks around a value that holds the separator.',
    sv: 'Raden har fler celler än rubrikerna. Sätt citattecken runt ett värde som innehåller avgränsaren.',
  },
  row_no_registration: { en: 'The row has no registration.', sv: 'Raden saknar registreringsnummer.' },
  row_not_vehicle: {
    en: 'This looks like a heading, a total or a remark, and not like a registration.',
    sv: 'Det här ser ut som en rubrik, en summa eller en anmärkning, inte som ett registreringsnummer.',
  },
  row_repeated: { en: 'The same vehicle is on row', sv: 'Samma fordon står på rad' },
  row_ambiguous: {
    en: 'Several vehicles fit. Write it as one of these:',
    sv: 'Flera fordon passar. Skriv det som ett av dessa:',
  },
  row_no_depot: {
    en: 'A new vehicle needs a depot. Name one in the row, or choose one for the import.',
    sv: 'Ett nytt fordon behöver en depå. Ange en på raden, eller välj en för importen.',
  },
  cell_date: {
    en: 'The spreadsheet has made a date of this. Format the cell as text, and type it again.',
    sv: 'Kalkylprogrammet har gjort ett datum av det här. Formatera cellen som text och skriv det igen.',
  },
  cell_garbled: {
    en: 'A letter could not be read. Save the file as CSV UTF-8 or .xlsx.',
    sv: 'En bokstav gick inte att läsa. Spara filen som CSV UTF-8 eller .xlsx.',
  },
  cell_yes_no: { en: 'Write Yes or No.', sv: 'Skriv Ja eller Nej.' },
  depot_unknown: { en: 'There is no depot of this name.', sv: 'Det finns ingen depå med det namnet.' },
  depot_deactivated: { en: 'This depot is deactivated.', sv: 'Den här depån är inaktiverad.' },
  depot_ambiguous: {
    en: 'Several depots have this name. Rename one of them.',
    sv: 'Flera depåer har det namnet. Byt namn på en av dem.',
  },
  fleet_number_length: { en: 'Write at most 30 characters.', sv: 'Skriv högst 30 tecken.' },
  optional_name_length: { en: 'Write at most 100 characters.', sv: 'Skriv högst 100 tecken.' },
  too_many_to_export: {
    en: 'A workbook holds at most 50,000 cases. Narrow the period, and export each part.',
    sv: 'En arbetsbok rymmer högst 50 000 ärenden. Välj en kortare period och exportera varje del.',
  },
} satisfies Catalogue;
