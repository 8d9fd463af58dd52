import { defineTexts } from './define';

export const statistics = defineTexts({
  en: {
    title: 'Statistics',
    level: { organisation: 'Organisation', depot: 'Depot', vehicle: 'Vehicle' },
    choose: { depot: 'Choose a depot', vehicle: 'Choose a vehicle', range: 'Choose both dates' },
    periodLabel: 'Period',
    period: { '30d': '30 days', '90d': '90 days', '12m': '12 months', custom: 'Custom range' },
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
      sla: 'Of the cases resolved in the period, the share closed by their deadline. Rejected cases and cases that never got a severity do not count. A dash means that there are none to count.',
      weeks:
        'Cases reported in each week, Monday to Sunday, in the organisation’s time zone. The first and last week count only their days inside the period.',
      categories: 'Cases reported in the period, by the category that the reporter chose.',
      vehicles: 'The ten vehicles with the most cases reported in the period. Ties go by registration.',
      fairness:
        'Cases of the same severity should be handled alike at every depot. Each depot is set against the median of the others, counting only depots with at least {{minimum}} cases of that severity reported in the period.\n\nA depot stands out when a share is worse by at least 15 points and 3 cases, or a wait is longer by at least half and by 30 minutes. No person is ranked.',
      flags:
        'A good SLA share can hide unequal handling. These are the cases reported in the period that carry each flag. None of them is forbidden, and a flag stays for good.',
      depots:
        'Cases reported in the period, by depot and present severity.\n\nWithin SLA: of those now resolved, the share closed by their deadline.\n\nTo rating and To owner: the median time from report to the first severity and to the first assignee.\n\nRejected: the share that is now rejected.',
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
    },
    finding: {
      late: '{{depot}} is late',
      other: '{{depot}} stands out',
      also: 'It also stands out at: {{severities}}.',
    },
    measure: {
      within_sla_percent: 'Within SLA',
      median_first_rating_seconds: 'To rating',
      median_first_assignment_seconds: 'To owner',
      rejected_percent: 'Rejected',
    },
    gap: {
      within_sla_percent: '{{value}} are resolved within SLA, against {{others}} elsewhere.',
      median_first_rating_seconds: 'They wait {{value}} for a rating, against {{others}}.',
      median_first_assignment_seconds: 'They wait {{value}} for an owner, against {{others}}.',
      rejected_percent: '{{value}} are rejected, against {{others}}.',
      afterAssignment: 'The wait for a rating and an owner does not stand out, so look at the work itself.',
    },
    standsOut: 'stands out',
    even: {
      organisation: 'No depot stands out at any severity.',
      depot: 'This depot does not stand out at any severity.',
    },
    tooFew: 'A comparison needs two depots with {{minimum}} cases each of one severity. Try a longer period.',
    chooseHint: 'The figures then appear here.',
  },
  sv: {
    title: 'Statistik',
    level: { organisation: 'Organisation', depot: 'Depå', vehicle: 'Fordon' },
    choose: { depot: 'Välj en depå', vehicle: 'Välj ett fordon', range: 'Välj båda datumen' },
    periodLabel: 'Period',
    period: { '30d': '30 dagar', '90d': '90 dagar', '12m': '12 månader', custom: 'Egen period' },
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
        'Ärenden som nådde servern under perioden, oavsett status nu. Båda slutdatumen räknas, i organisationens tidszon.',
      resolved:
        'Ärenden som nu är lösta och stängdes under perioden, oavsett när de anmäldes. Avvisade ärenden räknas inte.',
      median:
        'Hälften av ärendena som löstes under perioden tog kortare tid än så, från anmälan till lösning. Tid då ett ärende var stängt innan det återöppnades räknas inte, och inte heller avvisade ärenden.',
      sla: 'Andelen av periodens lösta ärenden som stängdes inom sin tidsgräns. Avvisade ärenden och ärenden som aldrig fick en allvarlighetsgrad räknas inte. Ett streck betyder att det inte finns några att räkna.',
      weeks:
        'Ärenden som anmäldes varje vecka, måndag till söndag, i organisationens tidszon. Första och sista veckan räknar bara dagarna inom perioden.',
      categories: 'Ärenden som anmäldes under perioden, efter kategorin som anmälaren valde.',
      vehicles:
        'De tio fordon som har flest anmälda ärenden under perioden. Vid lika avgör registreringsnumret.',
      fairness:
        'Ärenden med samma allvarlighetsgrad ska hanteras lika på alla depåer. Varje depå jämförs med medianen av de andra, och bara depåer med minst {{minimum}} anmälda ärenden av den graden under perioden räknas.\n\nEn depå sticker ut när en andel är minst 15 procentenheter och 3 ärenden sämre, eller en väntan är minst 50 % och 30 minuter längre. Ingen person rangordnas.',
      flags:
        'En bra SLA-andel kan dölja olika behandling. Här räknas periodens anmälda ärenden som har respektive flagga. Inget av detta är förbjudet, och en flagga sitter kvar.',
      depots:
        'Ärenden som anmäldes under perioden, per depå och nuvarande allvarlighetsgrad.\n\nInom SLA: andelen av de nu lösta som stängdes inom sin tidsgräns.\n\nBedömt och Tilldelat: mediantiden från anmälan till första allvarlighetsgrad och till första ansvarig.\n\nAvvisade: andelen som nu är avvisad.',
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
    },
    finding: {
      late: '{{depot}} ligger efter',
      other: '{{depot}} sticker ut',
      also: 'Sticker även ut vid: {{severities}}.',
    },
    measure: {
      within_sla_percent: 'Inom SLA',
      median_first_rating_seconds: 'Bedömt',
      median_first_assignment_seconds: 'Tilldelat',
      rejected_percent: 'Avvisade',
    },
    gap: {
      within_sla_percent: '{{value}} löses inom SLA, mot {{others}} hos övriga.',
      median_first_rating_seconds: 'De väntar {{value}} på bedömning, mot {{others}}.',
      median_first_assignment_seconds: 'De väntar {{value}} på en ansvarig, mot {{others}}.',
      rejected_percent: '{{value}} avvisas, mot {{others}}.',
      afterAssignment: 'Väntan på bedömning och ansvarig sticker inte ut, så titta på själva arbetet.',
    },
    standsOut: 'sticker ut',
    even: {
      organisation: 'Ingen depå sticker ut vid någon allvarlighetsgrad.',
      depot: 'Den här depån sticker inte ut vid någon allvarlighetsgrad.',
    },
    tooFew:
      'En jämförelse kräver två depåer med {{minimum}} ärenden var av samma allvarlighetsgrad. Prova en längre period.',
    chooseHint: 'Då visas siffrorna här.',
  },
});
