// Apart from its schemas, so that the app can draw its first list without loading zod.
export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 1000;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
