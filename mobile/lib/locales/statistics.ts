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
      met: 'Deadlines met',
      duplicates: 'Duplicates',
      stages: 'Where late cases spent their time',
      staff: 'Staff',
      weeks: 'Cases per week',
      categories: 'By category',
      vehicles: 'Top 10 vehicles',
      fairness: 'Equal treatment',
      flags: 'Behind the SLA share',
      depots: 'Depots side by side',
    },
    definition: {
      reported:
        'Cases that reached the server in the period, whatever their status is now, apart from duplicates. Both end dates count, in the organisation’s time zone.',
      resolved:
        'Cases that are resolved now and were closed in the period, whenever they were reported. Rejected cases do not count.',
      median:
        'Half of the cases resolved in the period took less time than this, from report to resolution. Time that a case spent closed before it was reopened is left out, and so are rejected cases.',
      sla: 'Of the cases resolved in the period, the share closed by their deadline. Rejected and unrated cases do not count, and nor do open ones, however overdue. A dash means that there are none to count.',
      weeks:
        'Cases reported in each week, Monday to Sunday, in the organisation’s time zone. The first and last week count only their days inside the period.',
      categories: 'Cases reported in the period, by their present category.',
      vehicles: 'The ten vehicles with the most cases reported in the period. Ties go by registration.',
      met: 'Of the cases reported in the period that have met or missed their deadline, the share that met it. A case meets it by being resolved in time. It misses it by being resolved or rejected later, or by being overdue now, so leaving late cases open does not help this share.\n\nUnrated cases, cases that still have time and cases rejected in time do not count.',
      duplicates:
        'Cases reported in the period that are marked as duplicates of another. They are in no other figure.',
      stages:
        'For the cases that missed their deadline, how the time from report to deadline was spent: in the queue with no assignee, assigned but not started, in work, and waiting for parts. It is elapsed time, nights included. Time spent closed before a reopening is left out.',
      staff:
        'In order of name, with no score. Press a row for the member’s open cases.\n\nOpen now: assigned to them, whatever the period.\n\nTook: cases that they took from the queue themselves in the period.\n\nResolved and Rejected: cases that they closed in the period, and that are still closed.\n\nBeneath are the lasting flags that they raised in the period. A flag is a reason to read the case, not proof of a fault.',
      fairness:
        'Cases of the same severity should be handled alike at every depot.\n\nA depot is named when it misses clearly more deadlines, rejects more or leaves more cases unrated than the others, and chance is an unlikely reason. It is also named when it misses most deadlines of a kind that the others have too few of. If the depots are late alike, the fleet is named. No person is ranked.',
      flags:
        'A good SLA share can hide unequal handling. These are the cases reported in the period that carry each flag. None of them is forbidden, and a flag stays for good.',
      depots:
        'Cases reported in the period, by depot and present severity.\n\nWithin SLA: of those now resolved, the share closed by their deadline.\n\nMet: the share of deadlines met, as in the bar. Cases that are overdue or were rejected late count against it.\n\nTo rating and To assignee: the median time from report to the first severity and to the first assignee, among cases that have had one.\n\nRejected: the share that is now rejected.',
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
      title: {
        late: '{{depot}} is late',
        unrated: '{{depot}} leaves cases unrated',
        rejected: '{{depot}} rejects more',
      },
      theFleet: 'The fleet',
      everySeverity: 'All severities',
      wrong: {
        late: '{{wrong, number}} missed their deadline',
        unrated: '{{wrong, number}} have waited too long for a rating',
        rejected: '{{wrong, number}} were rejected',
      },
      open_one: 'One of those is still open',
      open_other: '{{count, number}} of those are still open',
      besideOthers: 'At the other depots’ rate, {{expected, number}} would {{what}}.',
      besideOrdinary: 'At the rate of the depots that do not stand out, {{expected, number}} would {{what}}.',
      what: { late: 'be late', unrated: 'have waited too long', rejected: 'have been rejected' },
      alone: {
        late: 'Most deadlines were missed. The other depots have too few such cases to compare with.',
        unrated: 'No other depot has any. An unrated case has no deadline, so no share shows it.',
      },
      fleet: {
        late: 'Most deadlines were missed, also at depots that do not stand out.',
        unrated: 'They are at more than one depot. An unrated case has no deadline, so no share shows it.',
      },
      stage: {
        queue:
          'The late cases stood in the queue for {{share}} of their time up to the deadline, so look at how cases are taken.',
        not_started:
          'Work was not started: the late cases stayed in Assigned for {{share}} of their time up to the deadline.',
        work: 'The late cases were in work for {{share}} of their time up to the deadline, so look at the repairs.',
        waiting:
          'The late cases waited for parts for {{share}} of their time up to the deadline, so look at the supply.',
      },
    },
    outcome: {
      inTime_one: '{{count}} in time',
      inTime_other: '{{count, number}} in time',
      late_one: '{{count}} resolved late',
      late_other: '{{count, number}} resolved late',
      rejectedLate_one: '{{count}} rejected late',
      rejectedLate_other: '{{count, number}} rejected late',
      overdue_one: '{{count}} overdue',
      overdue_other: '{{count, number}} overdue',
    },
    measure: {
      sla: 'Within SLA',
      met: 'Met',
      rating: 'To rating',
      assignee: 'To assignee',
      rejected: 'Rejected',
    },
    stage: {
      queue: 'In the queue',
      not_started: 'Not started',
      work: 'In work',
      waiting: 'Waiting for parts',
    },
    missed_one: '{{count}} missed deadline',
    missed_other: '{{count, number}} missed deadlines',
    staff: {
      open: 'Open now',
      taken: 'Took',
      resolved: 'Resolved',
      rejected: 'Rejected',
      none: 'Nobody has handled a case here in this period.',
    },
    before: 'Before: {{value}}',
    beforeIs: '“Before” means {{from}} – {{to}}.',
    noFlags: 'No case of this period carries a flag.',
    even: {
      organisation:
        'Among the cases compared, no depot has clearly more late or rejected ones than the others. With few cases, only a large gap would show.',
      depot:
        'Among the cases compared, this depot is not clearly behind the others in late or rejected ones. With few cases, only a large gap would show.',
    },
    leftOut: 'Too few met or missed deadlines to compare: {{depots}}.',
    andMore: 'and {{count}} more',
    unratedLeftOut: 'Unrated cases have no deadline, so lateness leaves them out.',
    tooFew: 'Too few cases to compare depots’ deadlines. If you have several depots, try a longer period.',
    pdf: {
      exported: 'Exported {{date}}. The figures show the cases as they stood then.',
      weeks: 'By the Monday of each week: {{counts}}',
      definitions: 'How the figures are counted',
      staff:
        'In order of name, with no score. Open now: assigned to them at the export, whatever the period. Took: cases that they took from the queue themselves in the period. Resolved and Rejected: cases that they closed in the period, and that are still closed. Beside each name are the lasting flags that they raised in the period. A flag is a reason to read the case, not proof of a fault.',
    },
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
      met: 'Hållna tidsgränser',
      duplicates: 'Dubbletter',
      stages: 'Vart tiden gick för sena ärenden',
      staff: 'Personal',
      weeks: 'Ärenden per vecka',
      categories: 'Per kategori',
      vehicles: 'Topp 10 fordon',
      fairness: 'Likabehandling',
      flags: 'Bakom SLA-andelen',
      depots: 'Depåerna sida vid sida',
    },
    definition: {
      reported:
        'Ärenden som nådde servern under perioden, oavsett status nu, utom dubbletter. Både första och sista dagen räknas, i organisationens tidszon.',
      resolved:
        'Ärenden som nu är lösta och stängdes under perioden, oavsett när de anmäldes. Avvisade ärenden räknas inte.',
      median:
        'Hälften av ärendena som löstes under perioden tog kortare tid än så, från anmälan till lösning. Tid då ett ärende var stängt innan det återöppnades räknas inte, och inte heller avvisade ärenden.',
      sla: 'Andelen av periodens lösta ärenden som stängdes inom sin tidsgräns. Avvisade och obedömda ärenden räknas inte, och inte heller öppna, hur försenade de än är. Ett streck betyder att det inte finns några att räkna.',
      weeks:
        'Ärenden som anmäldes varje vecka, måndag till söndag, i organisationens tidszon. Första och sista veckan räknar bara dagarna inom perioden.',
      categories: 'Ärenden som anmäldes under perioden, efter nuvarande kategori.',
      vehicles:
        'De tio fordon som har flest anmälda ärenden under perioden. Vid lika avgör registreringsnumret.',
      met: 'Andelen som höll sin tidsgräns, av periodens anmälda ärenden som har hållit eller missat den. Ett ärende håller den genom att lösas i tid. Det missar den genom att lösas eller avvisas senare, eller genom att vara försenat nu, så andelen blir inte bättre av att sena ärenden lämnas öppna.\n\nObedömda ärenden, ärenden som har tid kvar och ärenden som avvisades i tid räknas inte.',
      duplicates:
        'Ärenden som anmäldes under perioden och är markerade som dubbletter av ett annat. De ingår inte i någon annan siffra.',
      stages:
        'Hur tiden från anmälan till tidsgräns gick åt för ärendena som missade den: i kön utan ansvarig, tilldelat men inte påbörjat, i arbete och i väntan på delar. Det är förfluten tid, även nätter. Tid då ett ärende var stängt innan det återöppnades räknas inte.',
      staff:
        'I namnordning, utan betyg. Tryck på en rad för att se medlemmens öppna ärenden.\n\nÖppna nu: tilldelade medlemmen, oavsett period.\n\nTagna: ärenden som medlemmen själv tog ur kön under perioden.\n\nLösta och Avvisade: ärenden som medlemmen stängde under perioden och som fortfarande är stängda.\n\nDärunder står de bestående flaggor som medlemmen gav upphov till under perioden. En flagga är ett skäl att läsa ärendet, inte ett bevis på fel.',
      fairness:
        'Ärenden med samma allvarlighetsgrad ska hanteras lika på alla depåer.\n\nEn depå nämns när den missar tydligt fler tidsgränser, avvisar fler eller lämnar fler ärenden obedömda än de andra, och slumpen är en osannolik förklaring. Den nämns också när den missar de flesta tidsgränser av ett slag som de andra har för få av. Om depåerna är lika sena nämns hela flottan. Ingen person rangordnas.',
      flags:
        'En bra SLA-andel kan dölja olika behandling. Här räknas periodens anmälda ärenden som har respektive flagga. Inget av detta är förbjudet, och en flagga sitter kvar.',
      depots:
        'Ärenden som anmäldes under perioden, per depå och nuvarande allvarlighetsgrad.\n\nInom SLA: andelen av de nu lösta som stängdes inom sin tidsgräns.\n\nHållna: andelen hållna tidsgränser, som i stapeln. Ärenden som är försenade eller avvisades för sent sänker den.\n\nBedömt och Tilldelat: mediantiden från anmälan till första allvarlighetsgrad och till första ansvarig, bland ärenden som har fått en.\n\nAvvisade: andelen som nu är avvisad.',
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
      title: {
        late: '{{depot}} ligger efter',
        unrated: '{{depot}} lämnar ärenden obedömda',
        rejected: '{{depot}} avvisar fler',
      },
      theFleet: 'Flottan',
      everySeverity: 'Alla allvarlighetsgrader',
      wrong: {
        late: '{{wrong, number}} missade sin tidsgräns',
        unrated: '{{wrong, number}} har väntat för länge på bedömning',
        rejected: '{{wrong, number}} avvisades',
      },
      open_one: 'Ett av dem är fortfarande öppet',
      open_other: '{{count, number}} av dem är fortfarande öppna',
      besideOthers: 'Med de andra depåernas andel hade {{expected, number}} {{what}}.',
      besideOrdinary: 'Med andelen hos de depåer som inte sticker ut hade {{expected, number}} {{what}}.',
      what: { late: 'missat tidsgränsen', unrated: 'väntat för länge', rejected: 'avvisats' },
      alone: {
        late: 'De flesta tidsgränser missades. De andra depåerna har för få sådana ärenden att jämföra med.',
        unrated:
          'Ingen annan depå har några. Ett obedömt ärende har ingen tidsgräns, så ingen andel visar det.',
      },
      fleet: {
        late: 'De flesta tidsgränser missades, även på depåer som inte sticker ut.',
        unrated:
          'De finns på mer än en depå. Ett obedömt ärende har ingen tidsgräns, så ingen andel visar det.',
      },
      stage: {
        queue:
          'De sena ärendena stod i kön {{share}} av tiden fram till tidsgränsen, så titta på hur ärenden tas.',
        not_started:
          'Arbetet påbörjades inte: de sena ärendena stod som tilldelade {{share}} av tiden fram till tidsgränsen.',
        work: 'De sena ärendena var i arbete {{share}} av tiden fram till tidsgränsen, så titta på reparationerna.',
        waiting:
          'De sena ärendena väntade på delar {{share}} av tiden fram till tidsgränsen, så titta på leveranserna.',
      },
    },
    outcome: {
      inTime_one: '{{count}} i tid',
      inTime_other: '{{count, number}} i tid',
      late_one: '{{count}} löst för sent',
      late_other: '{{count, number}} lösta för sent',
      rejectedLate_one: '{{count}} avvisat för sent',
      rejectedLate_other: '{{count, number}} avvisade för sent',
      overdue_one: '{{count}} försenat',
      overdue_other: '{{count, number}} försenade',
    },
    measure: {
      sla: 'Inom SLA',
      met: 'Hållna',
      rating: 'Bedömt',
      assignee: 'Tilldelat',
      rejected: 'Avvisade',
    },
    stage: { queue: 'I kön', not_started: 'Ej påbörjat', work: 'I arbete', waiting: 'Väntar på delar' },
    missed_one: '{{count}} missad tidsgräns',
    missed_other: '{{count, number}} missade tidsgränser',
    staff: {
      open: 'Öppna nu',
      taken: 'Tagna',
      resolved: 'Lösta',
      rejected: 'Avvisade',
      none: 'Ingen har hanterat något ärende här under perioden.',
    },
    before: 'Innan: {{value}}',
    beforeIs: '”Innan” avser {{from}} – {{to}}.',
    noFlags: 'Inget av periodens ärenden har någon flagga.',
    even: {
      organisation:
        'Bland de jämförda ärendena har ingen depå tydligt fler sena eller avvisade än de andra. Med få ärenden syns bara stora skillnader.',
      depot:
        'Bland de jämförda ärendena har den här depån inte tydligt fler sena eller avvisade än de andra. Med få ärenden syns bara stora skillnader.',
    },
    leftOut: 'För få hållna eller missade tidsgränser för att jämföra: {{depots}}.',
    andMore: 'och {{count}} till',
    unratedLeftOut: 'Obedömda ärenden har ingen tidsgräns och räknas därför inte som sena.',
    tooFew:
      'För få ärenden för att jämföra depåernas tidsgränser. Prova en längre period om ni har flera depåer.',
    pdf: {
      exported: 'Exporterat {{date}}. Siffrorna visar ärendena som de stod då.',
      weeks: 'Per vecka, från dess måndag: {{counts}}',
      definitions: 'Så räknas siffrorna',
      staff:
        'I namnordning, utan betyg. Öppna nu: tilldelade medlemmen vid exporten, oavsett period. Tagna: ärenden som medlemmen själv tog ur kön under perioden. Lösta och Avvisade: ärenden som medlemmen stängde under perioden och som fortfarande är stängda. Bredvid namnet står de bestående flaggor som medlemmen gav upphov till under perioden. En flagga är ett skäl att läsa ärendet, inte ett bevis på fel.',
    },
    chooseHint: 'Då visas siffrorna här.',
  },
});
