import type { Tone } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';

export interface AppIconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Cheaper for a browser to draw, inside a `PlainView`. */
  plain?: boolean;
}
