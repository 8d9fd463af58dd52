import { z } from 'zod';
import { says } from './check';
import { cursorField, parameter, searchField, wholeNumberField } from './fields';
import { MAX_PAGE_SIZE, type Page } from './page';

export function pageSchema<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const listQuerySchema = z.object({
  q: parameter(searchField),
  cursor: parameter(cursorField),
  limit: parameter(z.coerce.number(says('bad_limit')).pipe(wholeNumberField(1, MAX_PAGE_SIZE, 'bad_limit'))),
});
export type ListQuery = z.output<typeof listQuerySchema>;
