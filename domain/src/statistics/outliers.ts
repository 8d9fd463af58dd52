import { expectedWrong, pValue, total, type Stratum, type Proportion } from './exact-test';
import { sum } from './sum';

export const MIN_CASES_TO_COMPARE = 5;
const MIN_CASES_APART = 3;
/** Any more, and they are the rule and not the exception. */
const MAX_SHARE_OF_DEPOTS = 2 / 3;

/** One depot's proportions. Every sample has the same strata, in the same order. */
export interface Sample {
  proportions: Proportion[];
  /** The least gap that matters at this depot, in cases. */
  minGap: number;
}

export interface Outlier<Of extends Sample> {
  sample: Of;
  /** At the rate of the samples that are not outliers. */
  expected: number;
  pValue: number;
}

/**
 * The samples with clearly too many wrong cases. If all are alike, the chance of finding any is about `risk` at most.
 *
 * Two bad depots hide each other, since each raises the rate that the other is set against. So, as in Rosner's
 * test for several outliers, they are taken out worst first, and the last one to stand out from the rest decides.
 */
export function findOutliers<Of extends Sample>(all: Of[], risk: number): Outlier<Of>[] {
  const samples = all.filter(({ proportions }) => total(proportions).of > 0);
  const standsOut = (sample: Sample, others: Proportion[]): boolean =>
    isClearGap(against(sample, others), sample.minGap, risk / samples.length);
  const everyone = pool(samples);
  const suspects = samples
    .map((sample) => ({ sample, score: zScore(against(sample, without(everyone, sample))) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, Math.ceil(samples.length * MAX_SHARE_OF_DEPOTS))
    .map(({ sample }) => sample);

  let rest = everyone;
  let last = { count: 0, rest };
  for (const [place, sample] of suspects.entries()) {
    rest = without(rest, sample);
    if (standsOut(sample, rest)) last = { count: place + 1, rest };
  }
  const outliers = suspects.slice(0, last.count).filter((sample) => standsOut(sample, last.rest));
  const ordinary = outliers.reduce(without, everyone);
  return outliers.map((sample) => {
    const strata = against(sample, ordinary);
    return { sample, expected: expectedWrong(strata), pValue: pValue(strata) };
  });
}

export function pool(samples: Sample[]): Proportion[] {
  return (samples[0]?.proportions ?? []).map((_, place) =>
    total(samples.map(({ proportions }) => proportions[place]!)),
  );
}

export function without(pooled: Proportion[], sample: Sample): Proportion[] {
  return against(sample, pooled).map(({ own, others }) => ({
    wrong: others.wrong - own.wrong,
    of: others.of - own.of,
  }));
}

export function against({ proportions }: Sample, others: Proportion[]): Stratum[] {
  return proportions.map((own, place) => ({ own, others: others[place]! }));
}

/** How many cases each side has in the strata where both have some. */
export function opposedCases(strata: Stratum[]): { own: number; others: number } {
  const opposed = strata.filter(({ own, others }) => own.of > 0 && others.of > 0);
  return { own: sum(opposed, ({ own }) => own.of), others: sum(opposed, ({ others }) => others.of) };
}

export function canCompare(strata: Stratum[]): boolean {
  const { own, others } = opposedCases(strata);
  return Math.min(own, others) >= MIN_CASES_TO_COMPARE;
}

function isClearGap(strata: Stratum[], minGap: number, level: number): boolean {
  const gap = sum(strata, ({ own }) => own.wrong) - expectedWrong(strata);
  return gap >= Math.max(MIN_CASES_APART, minGap) && canCompare(strata) && pValue(strata) <= level;
}

/** Only for ordering, so the usual approximation will do. */
function zScore(strata: Stratum[]): number {
  let [excess, variance] = [0, 0];
  for (const { own, others } of strata) {
    const { wrong, of } = total([own, others]);
    if (of === 0) continue;
    excess += own.wrong - (own.of * wrong) / of;
    variance += (own.of * others.of * wrong * (of - wrong)) / of ** 3;
  }
  return variance === 0 ? 0 : excess / Math.sqrt(variance);
}
