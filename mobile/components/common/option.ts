import type { IconName } from '@/lib/marks';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second, muted line. */
  detail?: string;
  icon?: IconName;
}
