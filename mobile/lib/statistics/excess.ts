import { sum } from './sum';

/** How many cases went wrong, out of how many could have. */
export interface Tally {
  wrong: number;
  of: number;
}

/** One depot's cases of one severity, and the same cases at all the other depots. */
export interface Match {
  own: Tally;
  others: Tally;
}

export function total(tallies: Tally[]): Tally {
  return { wrong: sum(tallies, ({ wrong }) => wrong), of: sum(tallies, ({ of }) => of) };
}

/** How many of the depot's cases would have gone wrong at the others' rate, severity by severity. */
export function expectedWrong(matches: Match[]): number {
  return sum(matches, ({ own, others }) => (others.of > 0 ? (own.of * others.wrong) / others.of : own.wrong));
}

/**
 * How badly "all depots are alike" explains the counts: the log-likelihood ratio of a G-test. Unlike a gap in
 * percentage points it grows with the number of cases, on both sides.
 */
export function evidence(matches: Match[]): number {
  const own = total(matches.map((match) => match.own));
  const others = total(matches.map((match) => match.others));
  const ownIfAlike = sum(matches, (match) => {
    const both = total([match.own, match.others]);
    return (match.own.of * both.wrong) / both.of;
  });
  return misfit(own, ownIfAlike) + misfit(others, own.wrong + others.wrong - ownIfAlike);
}

function misfit({ wrong, of }: Tally, expected: number): number {
  const term = (seen: number, due: number): number => (seen === 0 ? 0 : seen * Math.log(seen / due));
  return term(wrong, expected) + term(of - wrong, of - expected);
}
