import type { Catalogue } from './language';

export const inputMessages = {
  invalid_input: { en: 'The request is not valid.', sv: 'Anropet är inte giltigt.' },
  required: { en: 'This is required.', sv: 'Det här måste fyllas i.' },
  wrong_type: { en: 'This has the wrong type.', sv: 'Det här har fel typ.' },
  not_allowed_value: { en: 'This value is not allowed.', sv: 'Det här värdet är inte tillåtet.' },
  bad_characters: {
    en: 'The text holds characters that cannot be stored. Type it again.',
    sv: 'Texten innehåller tecken som inte kan sparas. Skriv den igen.',
  },
  bad_id: { en: 'This is not an id.', sv: 'Det här är inte ett id.' },
  unknown_id: {
    en: 'This does not exist in your organisation.',
    sv: 'Det här finns inte i din organisation.',
  },
  bad_date: { en: 'Give a date as YYYY-MM-DD.', sv: 'Ange ett datum som ÅÅÅÅ-MM-DD.' },
  bad_time: { en: 'Give a time in ISO 8601 with its zone.', sv: 'Ange en tid i ISO 8601 med tidszon.' },
  bad_cursor: {
    en: 'This cursor does not belong to this list. Start from the first page.',
    sv: 'Markören hör inte till den här listan. Börja från första sidan.',
  },
  bad_limit: { en: 'Ask for 1 to 1,000 rows.', sv: 'Be om 1 till 1 000 rader.' },
  period_order: { en: 'The period ends before it starts.', sv: 'Perioden slutar innan den börjar.' },
  period_length: { en: 'Choose a period of at most 10 years.', sv: 'Välj en period på högst 10 år.' },
  search_length: { en: 'Search for at most 200 characters.', sv: 'Sök på högst 200 tecken.' },
  name_length: { en: 'Write 1 to 100 characters.', sv: 'Skriv 1 till 100 tecken.' },
  description_length: {
    en: 'Describe it in 10 to 2,000 characters.',
    sv: 'Beskriv det med 10 till 2 000 tecken.',
  },
  text_length: { en: 'Write at most 2,000 characters.', sv: 'Skriv högst 2 000 tecken.' },
  location_length: { en: 'Write at most 200 characters.', sv: 'Skriv högst 200 tecken.' },
  bad_position: {
    en: 'Give both latitude (−90 to 90) and longitude (−180 to 180), or neither.',
    sv: 'Ange både latitud (−90 till 90) och longitud (−180 till 180), eller ingendera.',
  },
  odometer_whole: {
    en: 'Give whole kilometres, such as 123456.',
    sv: 'Ange hela kilometer, till exempel 123456.',
  },
  odometer_range: { en: 'Give 0 to 2,000,000 km.', sv: 'Ange 0 till 2 000 000 km.' },
  registration_spaces: {
    en: 'A registration has no spaces. Use a hyphen.',
    sv: 'Ett registreringsnummer har inga mellanslag. Använd bindestreck.',
  },
  registration_form: {
    en: 'Use 2 to 10 letters, digits or hyphens.',
    sv: 'Använd 2 till 10 bokstäver, siffror eller bindestreck.',
  },
  duplicate_registration: {
    en: 'A vehicle with this registration already exists. It may be deactivated.',
    sv: 'Det finns redan ett fordon med det registreringsnumret. Det kan vara inaktiverat.',
  },
  year_range: { en: 'Give a year from 1900 to 2100.', sv: 'Ange ett år från 1900 till 2100.' },
  sla_hours: { en: 'Give whole hours from 1 to 8,760.', sv: 'Ange hela timmar från 1 till 8 760.' },
  bad_clock_time: {
    en: 'Give a time such as 07:30. Only a closing time can be 24:00.',
    sv: 'Ange ett klockslag, till exempel 07:30. Bara en stängningstid kan vara 24:00.',
  },
  bad_weekday: {
    en: 'Name the days mon, tue, wed, thu, fri, sat and sun.',
    sv: 'Ange dagarna som mon, tue, wed, thu, fri, sat och sun.',
  },
  bad_span: {
    en: 'Give each day as a list of opening and closing times, such as [["07:00", "16:00"]].',
    sv: 'Ange varje dag som en lista med öppnings- och stängningstider, till exempel [["07:00", "16:00"]].',
  },
  empty_span: {
    en: 'It opens and closes at the same time. For the whole day, give 00:00 to 24:00.',
    sv: 'Den öppnar och stänger samtidigt. Ange 00:00 till 24:00 för hela dygnet.',
  },
  too_many_spans: { en: 'Give at most 6 spans a day.', sv: 'Ange högst 6 pass per dag.' },
  never_open: {
    en: 'The depot would never be open. Give it hours on at least one day.',
    sv: 'Depån skulle aldrig ha öppet. Ange tider för minst en dag.',
  },
  too_many_closed_dates: {
    en: 'Give at most 1,000 closed dates. Remove some that have passed.',
    sv: 'Ange högst 1 000 stängda datum. Ta bort några som har passerat.',
  },
  week_too_short: {
    en: 'With so few hours a week, a deadline would be over five years away. Add hours, or shorten the SLA.',
    sv: 'Med så få timmar i veckan hamnar en tidsgräns mer än fem år bort. Lägg till tid eller korta SLA-timmarna.',
  },
  sla_too_long: {
    en: 'At the depot that is open least, this would take over five years. Give fewer hours.',
    sv: 'På den depå som har öppet minst skulle det ta mer än fem år. Ange färre timmar.',
  },
  bad_time_zone: {
    en: 'Give a time zone by its name, such as Europe/Stockholm.',
    sv: 'Ange en tidszon med dess namn, till exempel Europe/Stockholm.',
  },
} satisfies Catalogue;
