import type { ImportField, ImportResult } from '@vehicle-cases/domain';

/** The usual headings of each column. Of two columns for one field, the earlier name here wins. */
const HEADINGS: Record<ImportField, string> = {
  registration: `registration, registration number, registration no, registration nr, registration plate,
    registration mark, reg no, reg nr, reg number, reg num, reg plate, reg, rego, vehicle registration,
    vehicle registration number, vehicle reg, vehicle reg no, vrm, vrn, licence plate, license plate,
    licence plate number, license plate number, licence plate no, license plate no, number plate, plate,
    plate number, plate no, registreringsnummer, registreringsnr, reg nummer, registrering,
    registreringsskylt, nummerplåt, nummerskylt, reg skylt`,
  fleet_number: `fleet number, fleet no, fleet nr, fleet num, fleet id, fleet #, unit number, unit no, unit id,
    unit #, vehicle number, vehicle no, vehicle #, asset number, asset no, internal number, internal no,
    internnummer, internnr, internt nummer, internt nr, int nr, fordonsnummer, fordonsnr, vagnnummer,
    vagnsnummer, vagnnr, vagnsnr, flottnummer, flottnr, bilnummer, bilnr, enhetsnummer, enhetsnr,
    inventarienummer, inventarienr, vehicle id, asset id, fordons id, unit`,
  make: 'make, vehicle make, manufacturer, brand, marque, märke, fabrikat, bilmärke, fordonsmärke, tillverkare',
  model: `model, vehicle model, model name, modell, bilmodell, fordonsmodell, handelsbeteckning, make model,
    make and model, märke modell, märke och modell, fabrikat modell, fabrikat och modell`,
  year: `year, model year, vehicle year, year of manufacture, manufacture year, build year, yr, årsmodell,
    modellår, fordonsår, tillverkningsår, år`,
  depot: `depot, depot name, home depot, depå, depånamn, hemdepå, garage, base, site, branch, yard,
    stationeringsort, placering, placeringsort, hemmaort, station, location, ort`,
  active: 'active, aktiv, aktivt',
};

/** How the label of a total begins. */
export const TOTAL = /^(total|totals|totalt|summa|antal|count)\b/i;

const KNOWN = Object.entries(HEADINGS).flatMap(([field, names]) =>
  names.split(',').map((name) => ({ field: field as ImportField, key: headingKey(name) })),
);

/** The columns of a header row, or null if these cells name no registration and so are no header. */
export function readHeader(cells: string[]): ImportResult['columns'] | null {
  const keys = cells.map(headingKey);
  const places = new Map<ImportField, number>();
  for (const { field, key } of KNOWN) {
    if (!places.has(field) && keys.includes(key)) places.set(field, keys.indexOf(key));
  }
  if (!places.has('registration')) return null;
  const fields = new Map([...places].map(([field, place]) => [place, field]));
  return cells.map((header, place) => ({ header, field: fields.get(place) ?? null }));
}

/** "Reg. No. (required)" becomes "regno". */
function headingKey(heading: string): string {
  return heading
    .slice(0, 100)
    .replace(/\(.*\)/s, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, (sign) => (sign === '#' ? 'no' : ''));
}
