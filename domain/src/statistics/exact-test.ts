import { gammaln } from 'simple-statistics';
import { sum } from './sum';

/** How many cases went wrong, out of how many could have. */
export interface Proportion {
  wrong: number;
  of: number;
}

/** One depot's cases of one kind, and the same kind at the depots that it is set against. */
export interface Stratum {
  own: Proportion;
  others: Proportion;
}

/** The chance of each count, from `least` upwards. */
interface Distribution {
  least: number;
  chances: number[];
}

/** Leaving out counts this unlikely keeps the work small in a large fleet. */
const NEGLIGIBLE = 1e-15;

export function total(proportions: Proportion[]): Proportion {
  return { wrong: sum(proportions, ({ wrong }) => wrong), of: sum(proportions, ({ of }) => of) };
}

/** How many of the depot's cases would have gone wrong at the others' rate. Where they have none, its own count. */
export function expectedWrong(strata: Stratum[]): number {
  return sum(strata, ({ own, others }) => (others.of > 0 ? (own.of * others.wrong) / others.of : own.wrong));
}

/**
 * The chance that the depot would get at least this many of the wrong cases, were all depots alike: the one-sided
 * exact Mantel-Haenszel test, which for one stratum is Fisher's exact test.
 */
export function pValue(strata: Stratum[]): number {
  const { least, chances } = strata.map(hypergeometric).reduce(convolve, { least: 0, chances: [1] });
  const observed = sum(strata, ({ own }) => own.wrong);
  return sum(chances.slice(Math.max(observed - least, 0)), (chance) => chance);
}

function hypergeometric({ own, others }: Stratum): Distribution {
  const wrong = own.wrong + others.wrong;
  const allWays = logChoose(own.of + others.of, wrong);
  const possible = Array.from({ length: Math.min(own.of, wrong) + 1 }, (_, count) =>
    wrong - count > others.of
      ? 0
      : Math.exp(logChoose(own.of, count) + logChoose(others.of, wrong - count) - allWays),
  );
  const counts = (chance: number): boolean => chance > NEGLIGIBLE;
  return { least: possible.findIndex(counts), chances: possible.filter(counts) };
}

function convolve(a: Distribution, b: Distribution): Distribution {
  const chances = new Array<number>(a.chances.length + b.chances.length - 1).fill(0);
  a.chances.forEach((first, i) => b.chances.forEach((second, j) => (chances[i + j]! += first * second)));
  return { least: a.least + b.least, chances };
}

function logChoose(n: number, k: number): number {
  return gammaln(n + 1) - gammaln(k + 1) - gammaln(n - k + 1);
}
