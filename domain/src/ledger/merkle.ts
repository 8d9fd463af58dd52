// The Merkle tree of RFC 6962, section 2.1. Every hash is in lower-case hex.
import type { Sha256 } from '../cases/chain';

/** SHA-256 of the bytes that a hex text spells. */
export type Sha256OfHex = (hex: string) => string;

/** The leaves from `start` up to, but not including, `end`. The first leaf is 0. */
export type LeafRange = readonly [start: number, end: number];

export interface TreeHead {
  size: number;
  root: string;
}

const EMPTY_ROOT = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';
const HASH = /^[\da-f]{64}$/;

export function leafHash(leaf: string, sha256: Sha256): string {
  return sha256(`\0${leaf}`);
}

/** The root over neighbouring full subtrees, given largest first. */
export function joinSubtrees(subtrees: string[], hash: Sha256OfHex): string {
  return subtrees.length === 0
    ? EMPTY_ROOT
    : subtrees.reduceRight((right, left) => hash(`01${left}${right}`));
}

/** The full subtrees that a node of the tree consists of, largest first. */
export function fullSubtrees([start, end]: LeafRange): LeafRange[] {
  if (start === end) return [];
  const middle = start + largestPowerBelow(end - start + 1);
  return [[start, middle], ...fullSubtrees([middle, end])];
}

/** The right edge of a tree, which is all that adding a leaf or giving the root needs. */
export class GrowingTree {
  constructor(
    private readonly hash: Sha256OfHex,
    public size = 0,
    private readonly subtrees: string[] = [],
  ) {}

  /** Gives the leaf's hash, then that of each subtree that it completes. */
  append(leaf: string): string[] {
    const completed = [leaf];
    for (let count = ++this.size; count % 2 === 0; count /= 2) {
      completed.push(this.hash(`01${this.subtrees.pop()}${completed.at(-1)}`));
    }
    this.subtrees.push(completed.at(-1)!);
    return completed;
  }

  root(): string {
    return joinSubtrees(this.subtrees, this.hash);
  }
}

/** The nodes whose hashes prove that a leaf is in a tree, from the leaf upwards. */
export function inclusionPath(index: number, [start, end]: LeafRange): LeafRange[] {
  if (end - start <= 1) return [];
  const [left, right] = halves([start, end]);
  return index < left[1] ? [...inclusionPath(index, left), right] : [...inclusionPath(index, right), left];
}

/** The nodes whose hashes prove that a tree extends the tree of its first `from` leaves. */
export function consistencyPath(from: number, [start, end]: LeafRange): LeafRange[] {
  if (from === 0) return [];
  if (from === end) return start === 0 ? [] : [[start, end]];
  const [left, right] = halves([start, end]);
  return from <= left[1] ? [...consistencyPath(from, left), right] : [...consistencyPath(from, right), left];
}

export function provesInclusion(
  proof: string[],
  leaf: { index: number; hash: string },
  { size, root }: TreeHead,
  hash: Sha256OfHex,
): boolean {
  if (leaf.index < 0 || leaf.index >= size) return false;
  const path = inclusionPath(leaf.index, [0, size]);
  if (!fits([leaf.hash, ...proof], path.length + 1)) return false;
  const climb = (node: string, [start]: LeafRange, place: number): string =>
    hash(start < leaf.index ? `01${proof[place]}${node}` : `01${node}${proof[place]}`);
  return path.reduce(climb, leaf.hash) === root;
}

export function provesConsistency(
  proof: string[],
  earlier: TreeHead,
  later: TreeHead,
  hash: Sha256OfHex,
): boolean {
  // An empty tree has nothing to prove.
  if (earlier.size > later.size || earlier.size === 0) return false;
  const path = consistencyPath(earlier.size, [0, later.size]);
  if (!fits(proof, path.length)) return false;
  // A proof leaves out the earlier root when that is itself a node of the later tree.
  let [before, after] = [earlier.root, earlier.root];
  for (const [place, [, end]] of path.entries()) {
    const node = proof[place]!;
    if (end === earlier.size) [before, after] = [node, node];
    else if (end < earlier.size) [before, after] = [hash(`01${node}${before}`), hash(`01${node}${after}`)];
    else after = hash(`01${after}${node}`);
  }
  return before === earlier.root && after === later.root;
}

function fits(hashes: string[], count: number): boolean {
  return hashes.length === count && hashes.every((hash) => HASH.test(hash));
}

function halves([start, end]: LeafRange): [LeafRange, LeafRange] {
  const middle = start + largestPowerBelow(end - start);
  return [
    [start, middle],
    [middle, end],
  ];
}

function largestPowerBelow(count: number): number {
  let power = 1;
  while (power * 2 < count) power *= 2;
  return power;
}
