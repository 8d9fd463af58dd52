import { COLORS } from './index';
import type { SystemAppearance } from './system-appearance';

export function applySystemAppearance({ scheme, language }: SystemAppearance): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = COLORS[scheme].background;
}
