import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchBuiltServer } from './built-server';
import { findChromium } from './programs';
import { exitWith } from './run';

const FOLDER = 'docs/screenshots';
const PHONE = { width: 390, height: 844 };
const LAPTOP = { width: 1280, height: 800 };

const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).first().click();
const pressTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).first().click();

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForLoadState('networkidle');
  // Lets fonts arrive, and a demonstration get under way.
  await page.waitForTimeout(1200);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

async function member(page: Page): Promise<void> {
  await press(page, /Margaret/);
  await page.getByText("Today's workout").waitFor();
  await press(page, 'Dismiss');
  await save(page, 'today');
  await pressTab(page, 'Plans');
  await save(page, 'week');
  await pressTab(page, 'Progress');
  await press(page, /Weight goal/);
  await save(page, 'goal');
  await press(page, /^Back$/);
  await pressTab(page, 'Badges');
  await save(page, 'badges');
  await pressTab(page, 'Today');
  await press(page, /^Start$/);
  while ((await page.getByRole('checkbox').count()) < 2) await press(page, 'Next exercise');
  await page.getByRole('checkbox', { name: 'Log set 1' }).click();
  await save(page, 'player');
}

async function coach(page: Page): Promise<void> {
  await press(page, /Priya/);
  await press(page, 'Dismiss');
  await pressTab(page, 'Plans');
  await press(page, /^Dumbbells at home/);
  await press(page, 'Copy and edit');
  await save(page, 'builder');
}

/** Takes the README's pictures from a fresh demo. */
async function main(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'coaching-screenshots-'));
  const server = await launchBuiltServer('demo', { DATA_DIR: join(scratch, 'data') });
  const browser = await chromium.launch({ executablePath: findChromium() });
  mkdirSync(FOLDER, { recursive: true });
  try {
    for (const [visit, viewport] of [
      [member, PHONE],
      [coach, LAPTOP],
    ] as const) {
      const page = await browser.newPage({ viewport, locale: 'en-GB', deviceScaleFactor: 1.5 });
      await page.goto(server.url);
      await visit(page);
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
    rmSync(scratch, { recursive: true });
  }
}

main().catch(exitWith);
