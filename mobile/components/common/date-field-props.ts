import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** As `YYYY-MM-DD`. */
  value: string | null;
  onChange: (date: string | null) => void;
}
