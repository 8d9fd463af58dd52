import type { ReactElement } from 'react';
import { useColors } from '@/lib/theme';
import { ICON_PATHS } from '@/lib/theme/icons';
import type { AppIconProps } from './app-icon-props';

const STYLE = { flex: 'none', position: 'relative' } as const;
// Neither a paint layer nor a clip of its own.
const PLAIN_STYLE = { flex: 'none', overflow: 'visible' } as const;

/** Drawn from a path, since the phones' icon font is 1.3 MB. */
export function AppIcon({ name, size = 20, tone = 'neutral', color, plain }: AppIconProps): ReactElement {
  const { tones } = useColors();
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={plain ? PLAIN_STYLE : STYLE}>
      <path d={ICON_PATHS[name]} fill={color ?? tones[tone].foreground} />
    </svg>
  );
}
