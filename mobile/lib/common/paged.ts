/** A list that loads a page at a time, as a store gives it and `PagedList` shows it. */
export interface Paged<Row> {
  /** Undefined until there is a first page. */
  rows: Row[] | undefined;
  error: string | null;
  loadingMore: boolean;
  loadMore(): void;
  /** Tries again whatever failed, or else reloads the list. */
  reload(): Promise<unknown>;
}
