/** A change must show within 1 s, also just after another, and that includes the time that the fetch takes. */
export const AFTER_NOTICE_GAP_MS = 600;

/** Between two refetches of everything, however many gaps the stream reports. */
export const REFETCH_ALL_GAP_MS = 2000;

/** For what changes without a notice. */
export const BY_CLOCK_MS = 60_000;

/** All is read again this often, since a server that is killed can take its last notices with it. */
export const REFETCH_ALL_MS = 5 * BY_CLOCK_MS;
