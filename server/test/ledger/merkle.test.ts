import {
  consistencyPath,
  fullSubtrees,
  GrowingTree,
  inclusionPath,
  joinSubtrees,
  provesConsistency,
  provesInclusion,
  type LeafRange,
} from '@vehicle-cases/domain';
import { expect, test } from 'vitest';
import { sha256OfHex } from '../../src/platform/hash';
import { hashOfLeaf, isConsistent, isIncluded, node } from '../audit/published-form';

const LEAVES = Array.from({ length: 35 }, (_, index) => hashOfLeaf(String(index)));
const SIZES = LEAVES.map((_, index) => index + 1);
const WRONG = hashOfLeaf('wrong');

function rootOf([start, end]: LeafRange): string {
  if (end - start === 1) return LEAVES[start]!;
  const middle = start + 2 ** (Math.ceil(Math.log2(end - start)) - 1);
  return node(rootOf([start, middle]), rootOf([middle, end]));
}

const head = (size: number) => ({ size, root: rootOf([0, size]) });

/** With each hash wrong in turn, one too many, and one too few. */
function spoiled(proof: string[]): string[][] {
  const changed = proof.map((_, wrong) => proof.map((hash, place) => (place === wrong ? WRONG : hash)));
  return [...changed, [...proof, WRONG], ...(proof.length > 0 ? [proof.slice(1)] : [])];
}

test('a growing tree, and its stored subtrees, give the root at every size', () => {
  const tree = new GrowingTree(sha256OfHex);
  for (const leaf of LEAVES) {
    tree.append(leaf);
    expect(tree.root()).toBe(head(tree.size).root);
    expect(joinSubtrees(fullSubtrees([0, tree.size]).map(rootOf), sha256OfHex)).toBe(tree.root());
  }
});

test('every inclusion proof holds, also by the published steps, and none that is spoiled does', () => {
  for (const tree of SIZES.map(head)) {
    for (const [index, hash] of LEAVES.slice(0, tree.size).entries()) {
      const proof = inclusionPath(index, [0, tree.size]).map(rootOf);
      const holds = (given: string[], leaf = hash) =>
        provesInclusion(given, { index, hash: leaf }, tree, sha256OfHex);
      expect([holds(proof), isIncluded(proof, hash, index + 1, tree), holds(proof, WRONG)]).toEqual([
        true,
        true,
        false,
      ]);
      expect(spoiled(proof).filter((given) => holds(given))).toEqual([]);
    }
  }
});

test('every consistency proof holds, also by the published steps, and none that is spoiled does', () => {
  for (const later of SIZES.map(head)) {
    for (const earlier of SIZES.slice(0, later.size).map(head)) {
      const proof = consistencyPath(earlier.size, [0, later.size]).map(rootOf);
      const holds = (given: string[], root = earlier.root) =>
        provesConsistency(given, { ...earlier, root }, later, sha256OfHex);
      expect([holds(proof), isConsistent(proof, earlier, later), holds(proof, WRONG)]).toEqual([
        true,
        true,
        false,
      ]);
      expect(spoiled(proof).filter((given) => holds(given))).toEqual([]);
    }
  }
});
