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
