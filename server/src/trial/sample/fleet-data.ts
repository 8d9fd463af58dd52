import type { Role } from '@vehicle-cases/domain';

export const SAMPLE_TIME_ZONE = 'Europe/Stockholm';

export interface SampleDepot {
  name: string;
  /** What its registrations begin with. */
  letters: string;
  vehicles: number;
  /** How long its workshop takes, as a share of the SLA hours. */
  slaShare: number;
  lat: number;
  lng: number;
}

const north: SampleDepot = {
  name: 'North Depot',
  letters: 'NRD',
  vehicles: 14,
  slaShare: 0.75,
  lat: 59.43,
  lng: 17.95,
};
const central: SampleDepot = {
  name: 'Central Depot',
  letters: 'CTR',
  vehicles: 14,
  slaShare: 0.85,
  lat: 59.33,
  lng: 18.04,
};
const harbour: SampleDepot = {
  name: 'Harbour Depot',
  letters: 'HBR',
  vehicles: 12,
  slaShare: 1.7,
  lat: 59.34,
  lng: 18.12,
};
export const DEPOTS = [north, central, harbour];

export interface Person {
  subject: string;
  name: string;
  email: string;
  role: Role;
  depot: SampleDepot | null;
}

function person(firstName: string, role: Role, depot: SampleDepot | null): Person {
  const subject = firstName.toLowerCase();
  return { subject, name: `${firstName} Sample`, email: `${subject}@example.com`, role, depot };
}

export const MANAGER = person('Maja', 'manager', null);
export const ADMIN = person('Adam', 'admin', null);
/** Has left, with cases still assigned. */
export const FORMER_HANDLER = person('Folke', 'handler', harbour);
/** The admin of a second organisation, which is left empty for trying the first steps. */
export const EMPTY_FLEET_ADMIN = person('Elsa', 'admin', null);

/** Those whom the stand-in offers. */
export const SIGN_IN_ACCOUNTS = [
  person('Rita', 'reporter', north),
  person('Ravi', 'reporter', harbour),
  person('Hanna', 'handler', north),
  person('Hugo', 'handler', harbour),
  MANAGER,
  ADMIN,
];

export const PEOPLE = [
  ...SIGN_IN_ACCOUNTS,
  FORMER_HANDLER,
  person('Carin', 'handler', central),
  person('Noor', 'reporter', north),
  person('Olle', 'reporter', central),
  person('Tove', 'reporter', central),
  person('Yusuf', 'reporter', harbour),
];

export const VEHICLE_MODELS = [
  { make: 'Ford', model: 'Transit' },
  { make: 'Mercedes-Benz', model: 'Sprinter' },
  { make: 'Volkswagen', model: 'Crafter' },
  { make: 'Renault', model: 'Master' },
  { make: 'Volvo', model: 'FL' },
  { make: 'Toyota', model: 'Proace' },
  { make: 'Iveco', model: 'Daily' },
];

export const PLACES = [
  'In the yard, by the wash bay',
  'Loading dock 3',
  'Lay-by on the ring road, northbound',
  "Customer's goods entrance",
  'Fuel station by the motorway exit',
  'Parking row B',
  'Outside the parcel terminal',
];
