import { STAGES, type Stage } from '../cases/stages';
import type { FairnessGroup } from './statistics';
import { sum } from './sum';

export interface DepotGroups {
  id: string;
  name: string;
  groups: FairnessGroup[];
}

export interface StageShare {
  stage: Stage;
  percent: number;
}

export function groupsByDepot(all: FairnessGroup[]): DepotGroups[] {
  const depots = new Map<string, DepotGroups>();
  for (const group of all) {
    const { depot_id: id, depot_name: name } = group;
    depots.set(id, { id, name, groups: [...(depots.get(id)?.groups ?? []), group] });
  }
  return [...depots.values()];
}

export function missedCount(groups: FairnessGroup[]): number {
  return sum(groups, ({ missed_count }) => missed_count);
}

/** Null when no deadline has been met or missed. */
export function deadlinesMetPercent(groups: FairnessGroup[]): number | null {
  const met = sum(groups, ({ met_count }) => met_count);
  const decided = met + missedCount(groups);
  return decided === 0 ? null : (100 * met) / decided;
}

/** How the missed cases spent their time up to the deadline, in the order of the stages. Empty if there was none. */
export function stageShares(groups: FairnessGroup[]): StageShare[] {
  const seconds = (stage: Stage): number => sum(groups, ({ missed_seconds }) => missed_seconds[stage]);
  const whole = sum(STAGES, seconds);
  return whole === 0 ? [] : STAGES.map((stage) => ({ stage, percent: (100 * seconds(stage)) / whole }));
}
