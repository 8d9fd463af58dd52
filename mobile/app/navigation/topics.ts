import { can, type Permission, type Role } from '@vehicle-cases/domain';
import { adminTopic } from '../admin/topic';
import { alertsTopic } from '../alerts/topic';
import { bulkTopic } from '../bulk/topic';
import { casesTopic } from '../cases/topic';
import { erasureTopic } from '../erasure/topic';
import { homeTopic } from '../home/topic';
import { overviewTopic } from '../overview/topic';
import { profileTopic } from '../profile/topic';
import { recordTopic } from '../record/topic';
import { reportTopic } from '../report/topic';
import { statisticsTopic } from '../statistics/topic';
import { triageTopic } from '../triage/topic';
import { vehiclesTopic } from '../vehicles/topic';
import type { ScreenEntry, TabEntry } from './routes';

/** In the order of the tab bar. */
const TOPICS = [
  homeTopic,
  casesTopic,
  overviewTopic,
  profileTopic,
  reportTopic,
  statisticsTopic,
  adminTopic,
  vehiclesTopic,
  alertsTopic,
  triageTopic,
  bulkTopic,
  recordTopic,
  erasureTopic,
];

export const SERVICES = TOPICS.flatMap((topic) => topic.Service ?? []);

export function tabsFor(role: Role): TabEntry[] {
  return TOPICS.flatMap((topic) => topic.tabs ?? []).filter(openTo(role));
}

export function screensFor(role: Role): ScreenEntry[] {
  return TOPICS.flatMap((topic) => topic.screens ?? []).filter(openTo(role));
}

function openTo(role: Role): (entry: { permission?: Permission }) => boolean {
  return ({ permission }) => permission === undefined || can(role, permission);
}
