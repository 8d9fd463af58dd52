import { createHttpCaseApi, type CaseApi } from '@vehicle-cases/client';
import type {
  Category,
  CategoryKind,
  Depot,
  FullCase,
  Member,
  NewReport,
  Organisation,
  Role,
  Vehicle,
} from '@vehicle-cases/domain';
import { SERVER_URL } from '@/lib/device/addresses';
import { newId } from '@/lib/common/ids';
import { nodeFetch } from './device/network';

export interface SignedIn {
  token: string;
}
export type Person = Member & SignedIn;

export interface TestOrganisation extends Organisation, Record<Role | 'otherReporter', Person> {
  /** North and South. */
  depots: [Depot, Depot];
  /** ABC-123 and DEF-456 at North, and ÅÄÖ-789 at South. */
  vehicles: [Vehicle, Vehicle, Vehicle];
  /** Brakes, Bodywork and Cleaning. */
  categories: Record<CategoryKind, Category>;
}

export function makeOrganisation(values: { name?: string } = {}): Promise<TestOrganisation> {
  return control('organisation', values);
}

/** With a `user_id`, it is a further membership of that user. */
export function makePerson(values: Pick<Member, 'org_id' | 'role'> & Partial<Member>): Promise<Person> {
  return control('person', values);
}

export function signInAgain(person: Person): Promise<SignedIn> {
  return control('session', person);
}

/** Has the server raise the alerts that are due. */
export function runWorker(): Promise<object> {
  return control('worker', {});
}

/** Calls from another device, which the phone's being offline does not stop. */
export function apiOf({ token }: SignedIn): CaseApi {
  return createHttpCaseApi({ baseUrl: SERVER_URL, token: () => token, fetch: nodeFetch });
}

export function reportCase(
  org: TestOrganisation,
  values: Partial<NewReport> = {},
  by = org.reporter,
): Promise<FullCase> {
  return apiOf(by).cases.report({
    client_id: newId(),
    vehicle_id: org.vehicles[0].id,
    category_id: org.categories.fault.id,
    description: 'The brakes squeal when cold',
    drivable: true,
    ...values,
  });
}

/** Does what a browser does from the start of sign-in, and gives the address that it returns to the app with. */
export async function passThroughGoogle(
  startUrl: string,
  claims: Record<string, string> = {},
): Promise<string> {
  const { url } = await control<{ url: string }>('approval', { url: await redirectFrom(startUrl), claims });
  return redirectFrom(url);
}

async function redirectFrom(url: string): Promise<string> {
  const response = await nodeFetch(url, { redirect: 'manual' });
  const location = response.headers.get('Location');
  if (location === null) throw new Error(`Expected a redirect, but got ${await response.text()}`);
  return location;
}

async function control<Answer>(path: string, values: object): Promise<Answer> {
  const response = await nodeFetch(`${process.env.CONTROL_URL}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(values),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return JSON.parse(text) as Answer;
}
