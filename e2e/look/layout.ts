import type { Page } from '@playwright/test';

/** What a person could not read or press, in the top dialog or else on the screen. */
export function layoutFaults(page: Page, { longestWord }: { longestWord: number }): Promise<string[]> {
  return page.evaluate(findFaults, longestWord);
}

/**
 * Enlarges text as a phone's setting does, which a browser has no means for: icons keep their size,
 * and a text stops at its `maxFontSizeMultiplier`. The app does not hand that to the page, so it is read from React.
 */
export async function withLargeText<T>(page: Page, scale: number, look: () => Promise<T>): Promise<T> {
  const undo = await page.evaluateHandle((wanted) => {
    type Fiber = { type: unknown; return?: Fiber; memoizedProps?: { maxFontSizeMultiplier?: number } };
    const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, select')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .map(({ element, style }) => {
        const [, fiber] = Object.entries<Fiber>(Object(element)).find(([key]) => key.includes('Fiber')) ?? [];
        let times = wanted;
        for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return)
          times = Math.min(times, owner.memoizedProps?.maxFontSizeMultiplier ?? times);
        const { fontSize, lineHeight } = element.style;
        return {
          element,
          before: { fontSize, lineHeight },
          font: parseFloat(style.fontSize) * times,
          line: parseFloat(style.lineHeight) * times,
        };
      });
    for (const { element, font, line } of sizes) {
      element.style.fontSize = `${font}px`;
      if (line) element.style.lineHeight = `${line}px`;
    }
    return () => sizes.forEach(({ element, before }) => Object.assign(element.style, before));
  }, scale);
  return look().finally(() => undo.evaluate((restore) => restore()));
}

// This runs in the page, so it can use nothing from outside itself.
function findFaults(longestWord: number): string[] {
  const SMALLEST_TARGET = 43.5;
  const SMALLEST_WINDOW = 140;
  const SHORTEST_EXCERPT = 40;
  const SLACK = 1.5;
  const CONTROLS = 'button, input, textarea, select, [role=tab], [role=radio], [role=checkbox], [role=link]';
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector: string): Element[] =>
    [...root.querySelectorAll(selector)].filter((each) => each.checkVisibility({ visibilityProperty: true }));
  const nameOf = (element: Element): string => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';

  function boxOf(node: Node, start: number, end: number): Range {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function escapes(box: DOMRect, from: Element | null): boolean {
    let upAndDown = true;
    for (let around = from; around; around = around.parentElement) {
      const style = getComputedStyle(around);
      if (scrolls(style.overflowX)) return false;
      if (scrolls(style.overflowY)) upAndDown = false;
      if (style.overflowX === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const edge = around.getBoundingClientRect();
      if (box.left < edge.left - SLACK || box.right > edge.right + SLACK) return true;
      if (upAndDown && (box.top < edge.top - 2 * SLACK || box.bottom > edge.bottom + 2 * SLACK)) return true;
    }
    return false;
  }

  function textFaults(element: Element, text: Node): string[] {
    const words = text.textContent ?? '';
    const { textOverflow } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' && element.textContent.length >= SHORTEST_EXCERPT) return [];
    const runs = [...words.matchAll(/(?<!\S)\p{L}+(?=[\s.,?:]|$)/gu)].map(({ 0: word, index }) => ({
      word,
      range: boxOf(text, index, index + word.length),
    }));
    const parts = [...words.matchAll(/\S+/g)].map(({ 0: part, index }) =>
      boxOf(text, index, index + part.length),
    );
    if (parts.some((part) => escapes(part.getBoundingClientRect(), element)))
      return [`cut off: ${nameOf(element)}`];
    return runs
      .filter(({ word, range }) => word.length <= longestWord && range.getClientRects().length > 1)
      .map(({ word }) => `broken word: ${word}`);
  }

  function controlFaults(control: Element): string[] {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < SMALLEST_TARGET) return [`small target: ${nameOf(control)}`];
    return escapes(box, control.parentElement) ? [`control cut off: ${nameOf(control)}`] : [];
  }

  const texts = shown('*').flatMap((element) =>
    [...element.childNodes].filter((node) => node instanceof Text).map((text) => textFaults(element, text)),
  );
  const squeezed = shown('div').filter(
    (area) =>
      area.clientHeight < Math.min(SMALLEST_WINDOW, area.scrollHeight) &&
      scrolls(getComputedStyle(area).overflowY),
  );
  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : []),
    ...texts.flat(),
    ...shown(CONTROLS).flatMap(controlFaults),
    ...squeezed.map((area) => `only ${area.clientHeight} points to scroll in: ${nameOf(area)}`),
  ];
}
