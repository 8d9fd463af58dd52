// Takes the README's pictures from a fresh trial.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import config from '../playwright.config';
import { startTrial } from '../server/src/trial/trial';

interface Picture {
  name: string;
  account: string;
  colorScheme: 'light' | 'dark';
  arrange(page: Page): Promise<void>;
}

const PICTURES: Picture[] = [
  {
    name: 'driver',
    account: 'Rita Sample',
    colorScheme: 'light',
    arrange: (page) => firstRow(page).waitFor(),
  },
  { name: 'queue', account: 'Hugo Sample', colorScheme: 'dark', arrange: (page) => firstRow(page).waitFor() },
  { name: 'case', account: 'Hugo Sample', colorScheme: 'light', arrange: (page) => firstRow(page).click() },
  {
    name: 'equal-treatment',
    account: 'Maja Sample',
    colorScheme: 'dark',
    arrange: (page) => page.getByRole('button', { name: 'Statistics' }).click(),
  },
];

const folder = await mkdtemp(join(tmpdir(), 'vehicle-cases-'));
const trial = await startTrial({
  folder,
  port: '0',
  reset: false,
  webFolder: resolve('dist/web'),
  onProgress: console.log,
});
const browser = await chromium.launch(config.use?.launchOptions);
try {
  for (const picture of PICTURES) await take(picture);
} finally {
  await browser.close();
  await trial.close();
  await rm(folder, { recursive: true });
}

async function take({ name, account, colorScheme, arrange }: Picture): Promise<void> {
  const { viewport, locale, timezoneId } = config.use ?? {};
  const page = await browser.newPage({ viewport, locale, timezoneId, colorScheme, deviceScaleFactor: 1.5 });
  await page.goto(trial.address);
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: account }).click();
  await arrange(page);
  await page.mouse.move(0, 0);
  // The live stream keeps the network busy, so there is no idle moment to wait for.
  await page.waitForTimeout(2000);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

function firstRow(page: Page): ReturnType<Page['getByTestId']> {
  return page.getByTestId('case-row').first();
}
