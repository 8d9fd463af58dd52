// An outsider's view: written from docs/audit-record.md, with none of the product's hashing code.
import { createHash } from 'node:crypto';

const HASHED_FIELDS =
  'id org_id case_id seq type actor_id actor_role from_value to_value text details created_at'.split(' ');

export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

function canonical(value: unknown): string {
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonical).join(',')}]`;
  const members = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
  return `{${members.map(([key, member]) => `${JSON.stringify(key)}:${canonical(member)}`).join(',')}}`;
}

export function chain(events: Record<string, unknown>[]): string[] {
  let previous = '';
  return events.map((event) => {
    const content = Object.fromEntries(HASHED_FIELDS.map((field) => [field, event[field]]));
    previous = sha256(previous + canonical(content));
    return previous;
  });
}

export function eventLeaf(event: Record<string, unknown>): string {
  const pinned = 'org_id case_id seq type actor_id actor_role from_value to_value created_at hash'.split(' ');
  const details = structuredClone(event.details) as Record<string, Record<string, unknown> | undefined>;
  for (const field of ['description', 'location_text', 'lat', 'lng']) delete details.report?.[field];
  delete details.photo?.sha256;
  return canonical({
    ...Object.fromEntries(pinned.map((field) => [field, event[field]])),
    details,
    kind: 'event',
  });
}

type Head = { size: number; root: string };

export const hashOfLeaf = (leaf: string): string => sha256(`\0${leaf}`);
export const node = (left: string, right: string): string => sha256(Buffer.from(`01${left}${right}`, 'hex'));

/** The roots that a proof leads to, or null if it is too long or too short. */
function climb(proof: string[], start: string, i: number, last: number) {
  let [h, old] = [start, start];
  for (const p of proof) {
    if (last === 0) return null;
    while (i === last && i % 2 === 0 && i !== 0) [i, last] = [i / 2, last / 2];
    [h, old] = i % 2 === 1 ? [node(p, h), node(p, old)] : [node(h, p), old];
    [i, last] = [i >> 1, last >> 1];
  }
  return last === 0 ? { h, old } : null;
}

export function isIncluded(proof: string[], hash: string, position: number, { size, root }: Head): boolean {
  return climb(proof, hash, position - 1, size - 1)?.h === root;
}

export function isConsistent(proof: string[], earlier: Head, later: Head): boolean {
  if (earlier.size === later.size) return earlier.root === later.root;
  if (earlier.size === 0) return true;
  const [first, ...rest] = Number.isInteger(Math.log2(earlier.size)) ? [earlier.root, ...proof] : proof;
  let [i, last] = [earlier.size - 1, later.size - 1];
  while (i % 2 === 1) [i, last] = [i >> 1, last >> 1];
  const roots = climb(rest, first!, i, last);
  return roots?.old === earlier.root && roots?.h === later.root;
}
