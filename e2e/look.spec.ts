import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { layoutFaults, withLargeText } from './look/layout';
import { makeSample, type Sample, type Who } from './look/sample';
import { enter, SCENES, type Scene } from './look/scenes';
import { expect, expectAccessible, test } from './support';
import { startSignedIn } from './support/sign-in';

/** A word of up to this many letters must not be broken across lines. */
const LONGEST_WORD = { usual: 24, large: 13 };

// The trial's banner leaves the least room.
test.use({ trial: true, viewport: { width: 360, height: 640 }, locale: 'sv-SE', permissions: ['camera'] });

for (const [who, scenes] of Object.entries(SCENES)) {
  test(`all that ${who} sees is accessible, and fits a small phone in Swedish`, async ({ page, server }) => {
    test.slow();
    const sample = await makeSample(server);
    const token = sample.tokens[who as Who];
    if (token) await startSignedIn(page, token);
    for (const scene of scenes) await check(page, scene, sample);
  });
}

/** Screens that are laid out otherwise in a wide window. The narrowest such window leaves each part the least room. */
const WIDE_SCENES: (Scene & { width: number })[] = [
  { name: 'Home', address: 'home', width: 1000 },
  { name: 'A case in one column', address: 'cases/:working', width: 1000 },
  { name: 'An action beside the list', address: 'cases/:working/resolve', width: 1000 },
  { name: 'Overview', address: 'overview', width: 1000 },
  { name: 'Statistics', address: 'statistics?level=organisation', width: 1000 },
  { name: 'A case in two columns', address: 'cases/:working', width: 1440 },
];

test('the wide screens are accessible, and fit a tablet and a desk in Swedish', async ({ page, server }) => {
  test.slow();
  const sample = await makeSample(server);
  await startSignedIn(page, sample.tokens.admin!);
  for (const { width, ...scene } of WIDE_SCENES) {
    await page.setViewportSize({ width, height: 700 });
    await check(page, scene, sample);
  }
});

test('every screen of the app is among the scenes', () => {
  const screens = new URL('../mobile/app/', import.meta.url);
  const paths = readdirSync(screens, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('topic.ts'))
    .flatMap((file) => [...readFileSync(new URL(file, screens), 'utf8').matchAll(/path: '(.+?)'/g)])
    .map(([, path]) => path!);
  const visited = Object.values(SCENES).flatMap((scenes) =>
    scenes.map(({ address }) => address?.split('?')[0]),
  );
  const isVisited = (path: string): boolean =>
    visited.some((address = '') => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(address));

  expect(paths).toContain('cases/:id/:action');
  expect(paths.filter((path) => !isVisited(path))).toEqual([]);
});

test('the layout check finds what it looks for', async ({ page }) => {
  await page.setContent(`
    <button style="width: 60px; height: 40px">Low</button>
    <div style="width: 40px; overflow: hidden; white-space: nowrap">Too long for its box</div>
    <div style="height: 8px; overflow: hidden">Too tall</div>
    <div style="width: 40px; overflow-wrap: anywhere">Allvarlighetsgrad</div>
    <div style="height: 60px; overflow: hidden auto"><p style="height: 500px">Squeezed</p></div>
    <div style="width: 500px; height: 1px"></div>`);

  expect(await layoutFaults(page, { longestWord: 24 })).toEqual([
    'the page scrolls sideways',
    'cut off: Too long for its box',
    'cut off: Too tall',
    'broken word: Allvarlighetsgrad',
    'small target: Low',
    'only 60 points to scroll in: Squeezed',
  ]);
});

async function check(page: Page, scene: Scene, sample: Sample): Promise<void> {
  await test.step(scene.name, async () => {
    await enter(page, scene, sample, 'sv');
    await expectAccessibleInBothSchemes(page);
    await expectToFit(page, scene.name, LONGEST_WORD.usual);
    await withLargeText(page, 2, () => expectToFit(page, `${scene.name} at 200 %`, LONGEST_WORD.large));
  });
}

async function expectAccessibleInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    await expectAccessible(page);
  }
}

/** It looks again for a while, since a sheet may still be sliding in. */
function expectToFit(page: Page, message: string, longestWord: number): Promise<void> {
  return expect.poll(() => layoutFaults(page, { longestWord }), { message }).toEqual([]);
}
