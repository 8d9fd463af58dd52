import type { ReactNode } from 'react';

export interface SlidingPanelProps {
  /** Points, or a share of the screen. */
  height: number | `${number}%`;
  /** On a tap beside the panel, or when it is dragged down. */
  onClose: () => void;
  children: ReactNode;
}
