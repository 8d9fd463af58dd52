import type { Option } from '@/components/common/option';

/** What each filter by id can be set to. One that is left out is not offered. */
export type FilterOptions = Partial<Record<'category' | 'vehicle' | 'depot' | 'assignee', Option[]>>;
