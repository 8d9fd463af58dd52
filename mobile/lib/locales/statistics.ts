import { defineTexts } from './define';

export const statistics = defineTexts({
  en: {
    title: 'Statistics',
    level: { organisation: 'Organisation', depot: 'Depot', vehicle: 'Vehicle' },
    choose: { depot: 'Choose a depot', vehicle: 'Choose a vehicle', range: 'Choose both dates' },
    periodLabel: 'Period',
    period: {
      '30d': '30 days',
      '90d': '90 days',
      '12m': '12 months',
      this_month: 'This month',
      last_month: 'Last month',
      custom: 'Custom range',
    },
    from: 'From',
    to: 'To',
    cases_one: '{{count}} case',
    cases_other: '{{count, number}} cases',
    explain: 'What “{{figure}}” means',
    showMore: 'Show {{count}} more',
    empty: {
      title: 'No cases were reported in this period',
      hint: 'Choose a longer period or another level.',
    },
    figure: {
      reported: 'Cases reported',
      resolved: 'Cases resolved',
      median: 'Median time to resolve',
      sla: 'Resolved within SLA',
      weeks: 'Cases per week',
      categories: 'By category',
      vehicles: 'Top 10 vehicles',
      fairness: 'Equal treatment',
      flags: 'Behind the SLA share',
      depots: 'Depots side by side',
    },
    definition: {
      reported:
        'Cases that reached the server in the period, whatever their status is now. Both end dates count, in the organisation’s time zone.',
      resolved:
        'Cases that are resolved now and were closed in the period, whenever they were reported. Rejected cases do not count.',
      median:
        'Half of the cases resolved in the period took less time than this, from report to resolution. Time that a case spent closed before it was reopened is left out, and so are rejected cases.',
      sla: 'Of the cases resolved in the period, the share closed by their deadline. Rejected and unrated cases do not count, and nor do open ones, however overdue. A dash means that there are none to count.',
      weeks:
        'Cases reported in each week, Monday to Sunday, in the organisation’s time zone. The first and last week count only their days inside the period.',
      categories: 'Cases reported in the period, by the category that the reporter chose.',
      vehicles: 'The ten vehicles with the most cases reported in the period. Ties go by registration.',
      fairness:
        'Cases of the same severity should be handled alike at every depot. A case is late if it was resolved after its deadline or is overdue now.\n\nA depot is named when it has clearly more late or rejected cases than the other depots have at the same severities, and chance is an unlikely reason. No person is ranked.',
      flags:
        'A good SLA share can hide unequal handling. These are the cases reported in the period that carry each flag. None of them is forbidden, and a flag stays for good.',
      depots:
        'Cases reported in the period, by depot and present severity.\n\nWithin SLA: of those now resolved, the share closed by their deadline. The bar also shows those that are overdue now.\n\nTo rating and To assignee: the median time from report to the first severity and to the first assignee, among cases that have had one.\n\nRejected: the share that is now rejected.',
    },
    weeks: {
      summary: 'Busiest: the week of {{week}}, with {{cases}}.',
      week: 'Week of {{date}}',
      showList: 'Show week by week',
      hideList: 'Hide the weeks',
    },
    slaShare: 'resolved within SLA',
    flagHint: {
      out_of_turn: 'Taken while others stood ahead',
      downgraded: 'Severity was lowered',
      rejected_overdue: 'Late, but left out of the share',
      resolved_unrated: 'Never had a deadline',
      reopened: 'Closed, then opened again',
      self_handled: 'Closed by its own reporter',
      released_unrepaired: 'Its stop was lifted without a repair',
      transferred: 'Moved to another depot',
      under_rated: 'First rated below the suggestion',
      self_promoted: 'Taken by the person whose rating moved it ahead',
    },
    finding: {
      title: { late: '{{depot}} is late', rejected: '{{depot}} rejects more' },
      everySeverity: 'All severities',
      gap: {
        late: '{{wrong, number}} missed their deadline. At the other depots’ rate it would be {{expected, number}}.',
        rejected:
          '{{wrong, number}} were rejected. At the other depots’ rate it would be {{expected, number}}.',
      },
      inQueue: '{{cases, number}} of them waited over half their time for an assignee, so look at the queue.',
      inWork:
        '{{cases, number}} of them had an assignee within half their time, so look at the repairs and the wait for parts.',
      open_one: 'One is still open.',
      open_other: '{{count, number}} are still open.',
    },
    outcome: {
      inTime_one: '{{count}} in time',
      inTime_other: '{{count, number}} in time',
      late_one: '{{count}} resolved late',
      late_other: '{{count, number}} resolved late',
      overdue_one: '{{count}} overdue',
      overdue_other: '{{count, number}} overdue',
    },
    measure: { sla: 'Within SLA', rating: 'To rating', assignee: 'To assignee', rejected: 'Rejected' },
    even: {
      organisation:
        'No depot has clearly more late or rejected cases than the others. With few cases, only a large gap would show.',
      depot:
        'This depot is not clearly behind the others in late or rejected cases. With few cases, only a large gap would show.',
    },
    tooFew: 'Too few cases to compare depots. If you have several depots, try a longer period.',
    chooseHint: 'The figures then appear here.',
  },
  sv: {
    title: 'Statistik',
    level: { organisation: 'Organisation', depot: 'Depå', vehicle: 'Fordon' },
    choose: { depot: 'Välj en depå', vehicle: 'Välj ett fordon', range: 'Välj båda datumen' },
    periodLabel: 'Period',
    period: {
      '30d': '30 dagar',
      '90d': '90 dagar',
      '12m': '12 månader',
      this_month: 'Denna månad',
      last_month: 'Förra månaden',
      custom: 'Egen period',
    },
    from: 'Från',
    to: 'Till',
    cases_one: '{{count}} ärende',
    cases_other: '{{count, number}} ärenden',
    explain: 'Vad ”{{figure}}” betyder',
    showMore: 'Visa {{count}} till',
    empty: {
      title: 'Inga ärenden anmäldes under perioden',
      hint: 'Välj en längre period eller en annan nivå.',
    },
    figure: {
      reported: 'Anmälda ärenden',
      resolved: 'Lösta ärenden',
      median: 'Mediantid till lösning',
      sla: 'Lösta inom SLA',
      weeks: 'Ärenden per vecka',
      categories: 'Per kategori',
      vehicles: 'Topp 10 fordon',
      fairness: 'Likabehandling',
      flags: 'Bakom SLA-andelen',
      depots: 'Depåerna sida vid sida',
    },
    definition: {
      reported:
        'Ärenden som nådde servern under perioden, oavsett status nu. Både första och sista dagen räknas, i organisationens tidszon.',
      resolved:
        'Ärenden som nu är lösta och stängdes under perioden, oavsett när de anmäldes. Avvisade ärenden räknas inte.',
      median:
        'Hälften av ärendena som löstes under perioden tog kortare tid än så, från anmälan till lösning. Tid då ett ärende var stängt innan det återöppnades räknas inte, och inte heller avvisade ärenden.',
      sla: 'Andelen av periodens lösta ärenden som stängdes inom sin tidsgräns. Avvisade och obedömda ärenden räknas inte, och inte heller öppna, hur försenade de än är. Ett streck betyder att det inte finns några att räkna.',
      weeks:
        'Ärenden som anmäldes varje vecka, måndag till söndag, i organisationens tidszon. Första och sista veckan räknar bara dagarna inom perioden.',
      categories: 'Ärenden som anmäldes under perioden, efter kategorin som anmälaren valde.',
      vehicles:
        'De tio fordon som har flest anmälda ärenden under perioden. Vid lika avgör registreringsnumret.',
      fairness:
        'Ärenden med samma allvarlighetsgrad ska hanteras lika på alla depåer. Ett ärende är sent om det löstes efter sin tidsgräns eller är försenat nu.\n\nEn depå nämns när den har tydligt fler sena eller avvisade ärenden än de andra har vid samma allvarlighetsgrader, och slumpen är en osannolik förklaring. Ingen person rangordnas.',
      flags:
        'En bra SLA-andel kan dölja olika behandling. Här räknas periodens anmälda ärenden som har respektive flagga. Inget av detta är förbjudet, och en flagga sitter kvar.',
      depots:
        'Ärenden som anmäldes under perioden, per depå och nuvarande allvarlighetsgrad.\n\nInom SLA: andelen av de nu lösta som stängdes inom sin tidsgräns. Stapeln visar även de som är försenade nu.\n\nBedömt och Tilldelat: mediantiden från anmälan till första allvarlighetsgrad och till första ansvarig, bland ärenden som har fått en.\n\nAvvisade: andelen som nu är avvisad.',
    },
    weeks: {
      summary: 'Flest under veckan från {{week}}: {{cases}}.',
      week: 'Veckan från {{date}}',
      showList: 'Visa vecka för vecka',
      hideList: 'Dölj veckorna',
    },
    slaShare: 'lösta inom SLA',
    flagHint: {
      out_of_turn: 'Togs när andra stod före',
      downgraded: 'Allvarlighetsgraden sänktes',
      rejected_overdue: 'Sena, men räknas inte i andelen',
      resolved_unrated: 'Fick aldrig en tidsgräns',
      reopened: 'Stängdes och öppnades igen',
      self_handled: 'Stängdes av anmälaren själv',
      released_unrepaired: 'Stoppet hävdes utan reparation',
      transferred: 'Flyttades till en annan depå',
      under_rated: 'Bedömdes först lägre än förslaget',
      self_promoted: 'Togs av den vars bedömning flyttade fram det',
    },
    finding: {
      title: { late: '{{depot}} ligger efter', rejected: '{{depot}} avvisar fler' },
      everySeverity: 'Alla allvarlighetsgrader',
      gap: {
        late: '{{wrong, number}} missade sin tidsgräns. Med de andra depåernas andel hade det varit {{expected, number}}.',
        rejected:
          '{{wrong, number}} avvisades. Med de andra depåernas andel hade det varit {{expected, number}}.',
      },
      inQueue: '{{cases, number}} av dem väntade över halva tiden på en ansvarig, så titta på kön.',
      inWork:
        '{{cases, number}} av dem fick en ansvarig inom halva tiden, så titta på reparationerna och väntan på delar.',
      open_one: 'Ett är fortfarande öppet.',
      open_other: '{{count, number}} är fortfarande öppna.',
    },
    outcome: {
      inTime_one: '{{count}} i tid',
      inTime_other: '{{count, number}} i tid',
      late_one: '{{count}} löst för sent',
      late_other: '{{count, number}} lösta för sent',
      overdue_one: '{{count}} försenat',
      overdue_other: '{{count, number}} försenade',
    },
    measure: { sla: 'Inom SLA', rating: 'Bedömt', assignee: 'Tilldelat', rejected: 'Avvisade' },
    even: {
      organisation:
        'Ingen depå har tydligt fler sena eller avvisade ärenden än de andra. Med få ärenden syns bara stora skillnader.',
      depot:
        'Den här depån har inte tydligt fler sena eller avvisade ärenden än de andra. Med få ärenden syns bara stora skillnader.',
    },
    tooFew: 'För få ärenden för att jämföra depåer. Prova en längre period om ni har flera depåer.',
    chooseHint: 'Då visas siffrorna här.',
  },
});
