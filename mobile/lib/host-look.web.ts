import type { Look } from './host-look';
import { COLORS } from './theme';

export function matchHost({ scheme, language }: Look): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = COLORS[scheme].ground;
}
