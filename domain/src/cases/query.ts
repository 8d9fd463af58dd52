import { z } from 'zod';
import { says } from '../input/check';
import { booleanParameter, cursorField, dateField, idField, parameter, searchField } from '../input/fields';
import { FLAGS, type Flag } from './flags';
import { SEVERITIES, type Severity } from './severity';
import { CLOSED_STATUSES, OPEN_STATUSES, STATUSES, type Status } from './status';

export const SORTS = ['priority', 'age', 'newest', 'due'] as const;
export type Sort = (typeof SORTS)[number];

/** The filters of `GET /cases`, as a caller writes them. */
export interface CaseFilters {
  status?: (Status | 'open' | 'closed')[];
  severity?: (Severity | 'none')[];
  category?: string;
  vehicle?: string;
  depot?: string;
  /** A member's id, or `me`. */
  assignee?: string;
  flag?: Flag;
  /** Whether the case holds its vehicle. */
  off_road?: boolean;
  /** Whether it is marked as a duplicate. */
  duplicate?: boolean;
  deadline?: 'met' | 'missed';
  from?: string;
  to?: string;
  date?: 'created' | 'closed';
  q?: string;
  sort?: Sort;
}

/** Where a case with no deadline stands in the order by deadline. The database's `due_order` holds it too. */
export const NO_DEADLINE = '2999-12-31T00:00:00.000Z';

const STATUS_GROUPS = { open: OPEN_STATUSES, closed: CLOSED_STATUSES };

function commaSeparated<const Name extends string>(names: readonly Name[]): z.ZodType<Name[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((name) => name.trim()))
    .pipe(z.array(z.enum(names)));
}

function expandStatuses(names: NonNullable<CaseFilters['status']>): Status[] {
  const wanted = names.flatMap((name) =>
    name === 'open' || name === 'closed' ? STATUS_GROUPS[name] : [name],
  );
  return STATUSES.filter((status) => wanted.includes(status));
}

export const caseFiltersSchema = z
  .object({
    status: parameter(commaSeparated([...STATUSES, 'open', 'closed']).transform(expandStatuses)),
    severity: parameter(
      commaSeparated([...SEVERITIES, 'none']).transform((names) =>
        [...new Set(names)].map((name) => (name === 'none' ? null : name)),
      ),
    ),
    category: parameter(idField),
    vehicle: parameter(idField),
    depot: parameter(idField),
    assignee: parameter(z.union([z.literal('me'), idField], says('bad_id'))),
    flag: parameter(z.enum(FLAGS)),
    off_road: parameter(booleanParameter),
    duplicate: parameter(booleanParameter),
    deadline: parameter(z.enum(['met', 'missed'])),
    from: parameter(dateField),
    to: parameter(dateField),
    date: parameter(z.enum(['created', 'closed'])),
    q: parameter(searchField),
    sort: parameter(z.enum(SORTS)),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], ...says('period_order') });
export const caseQuerySchema = caseFiltersSchema.safeExtend({ cursor: parameter(cursorField) });
export type CaseQuery = z.output<typeof caseQuerySchema>;

export const overviewQuerySchema = z.object({ depot: parameter(idField) });
