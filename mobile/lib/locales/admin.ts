import { fleet } from './admin-fleet';
import { hours } from './admin-hours';
import { keys } from './admin-keys';
import { log } from './admin-log';
import { people } from './admin-people';
import { defineTexts } from './define';

export const admin = defineTexts({
  en: {
    ...fleet.en,
    ...people.en,
    apiKeys: keys.en,
    hours: hours.en,
    log: log.en,
    title: 'Admin',
    group: { fleet: 'Fleet', people: 'People', settings: 'Settings' },
    setup: {
      step: 'Getting started: step {{step}} of 3',
      depot: {
        title: 'Add a depot first',
        hint: 'Every vehicle belongs to a depot: a garage, a yard or a site.',
      },
      vehicle: {
        title: 'Add vehicles first',
        hint: 'Nobody can report a case until there is a vehicle to choose.',
      },
      invite: {
        title: 'Invite your people',
        hint: 'Drivers and workshop staff join with a six-character code.',
      },
    },
    deactivate: 'Deactivate',
    reactivate: 'Reactivate',
    deactivated: 'Deactivated',
    deactivateQuestion: 'Deactivate {{name}}?',
    missing: { title: 'This is no longer here', hint: 'Go back and choose from the list.' },
    saveAnyway: 'Save anyway',
    duplicateName: {
      question: '{{name}} already exists',
      active: 'Two with one name cannot be told apart, and their cases are counted separately.',
      deactivated: 'It is deactivated. Reactivate it instead, so that its cases are counted together.',
    },
    noDepot: 'No depot',
    deactivatedDepot: '{{name}} (deactivated)',
    field: {
      name: 'Name',
      display_name: 'Name',
      registration: 'Registration',
      fleet_number: 'Fleet number',
      depot_id: 'Depot',
      make: 'Make',
      model: 'Model',
      year: 'Year',
      kind: 'Kind',
      suggested_severity: 'Suggested severity',
      role: 'Role',
      email_domains: 'Company domains',
      uses_left: 'Uses',
      expires_at: 'Expires',
      time_zone: 'Time zone',
      opening_hours: 'Opening hours',
      opening_hours_for: 'Only opening hours for',
      code: 'Invite code',
    },
    sla: {
      title: 'SLA hours',
      about: 'Time to resolve, by severity',
      standing:
        'Existing deadlines stand. New hours apply whenever a severity is set from now on, counted from when the case was reported.',
      label: '{{severity}}, hours',
      invertedQuestion: 'Give a graver level more time?',
      inverted:
        '{{graver}} would get {{graverHours}} h and {{milder}} only {{milderHours}} h, so a milder case would be due first.',
    },
    organisation: {
      title: 'Organisation',
      about: 'Name, time zone and who can join',
      zoneHint:
        'Such as Europe/Stockholm. It decides opening hours, date filters, weeks and the times in PDFs.',
      useDeviceZone: 'Use this device’s: {{zone}}',
    },
  },
  sv: {
    ...fleet.sv,
    ...people.sv,
    apiKeys: keys.sv,
    hours: hours.sv,
    log: log.sv,
    title: 'Admin',
    group: { fleet: 'Fordonsflotta', people: 'Personer', settings: 'Inställningar' },
    setup: {
      step: 'Kom igång: steg {{step}} av 3',
      depot: {
        title: 'Lägg först till en depå',
        hint: 'Varje fordon hör till en depå: ett garage, en gård eller en arbetsplats.',
      },
      vehicle: {
        title: 'Lägg först till fordon',
        hint: 'Ingen kan anmäla ett ärende förrän det finns ett fordon att välja.',
      },
      invite: {
        title: 'Bjud in dina kollegor',
        hint: 'Förare och verkstadspersonal går med via en kod på sex tecken.',
      },
    },
    deactivate: 'Inaktivera',
    reactivate: 'Aktivera igen',
    deactivated: 'Inaktiverad',
    deactivateQuestion: 'Inaktivera {{name}}?',
    missing: { title: 'Det här finns inte längre', hint: 'Gå tillbaka och välj i listan.' },
    saveAnyway: 'Spara ändå',
    duplicateName: {
      question: '{{name}} finns redan',
      active: 'Två med samma namn går inte att skilja åt, och deras ärenden räknas var för sig.',
      deactivated: 'Den är inaktiverad. Aktivera den igen i stället, så räknas ärendena ihop.',
    },
    noDepot: 'Ingen depå',
    deactivatedDepot: '{{name}} (inaktiverad)',
    field: {
      name: 'Namn',
      display_name: 'Namn',
      registration: 'Registreringsnummer',
      fleet_number: 'Internnummer',
      depot_id: 'Depå',
      make: 'Märke',
      model: 'Modell',
      year: 'Årsmodell',
      kind: 'Typ',
      suggested_severity: 'Föreslagen allvarlighetsgrad',
      role: 'Roll',
      email_domains: 'Företagets domäner',
      uses_left: 'Användningar',
      expires_at: 'Går ut',
      time_zone: 'Tidszon',
      opening_hours: 'Öppettider',
      opening_hours_for: 'Bara öppettid för',
      code: 'Inbjudningskod',
    },
    sla: {
      title: 'SLA-timmar',
      about: 'Tid till lösning per allvarlighetsgrad',
      standing:
        'Befintliga tidsgränser ligger fast. Nya timmar gäller när en allvarlighetsgrad sätts från och med nu, räknat från när ärendet anmäldes.',
      label: '{{severity}}, timmar',
      invertedQuestion: 'Ge en allvarligare nivå mer tid?',
      inverted:
        '{{graver}} får då {{graverHours}} tim och {{milder}} bara {{milderHours}} tim, så ett lindrigare ärende ska vara klart först.',
    },
    organisation: {
      title: 'Organisation',
      about: 'Namn, tidszon och vilka som kan gå med',
      zoneHint:
        'Till exempel Europe/Stockholm. Den styr öppettider, datumfilter, veckor och tiderna i PDF:er.',
      useDeviceZone: 'Använd enhetens: {{zone}}',
    },
  },
});
