import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, pressButton, test } from './fixtures';
import { openPreview } from '../../scripts/support/preview';

/** Between the top and bottom controls. */
const SKY_REGION = { x: 0, y: 140, width: 390, height: 360 };
const SETTLING_TIME_MS = 2000;

async function captureSky(page: Page) {
  await page.waitForTimeout(SETTLING_TIME_MS);
  return PNG.sync.read(await page.screenshot({ clip: SKY_REGION })).data;
}

/** Pauses by keyboard, so that a held drag stays down. Returns the mean change, in 8-bit levels, after a reload. */
async function measureChangeAfterPauseAndReload(page: Page) {
  await page.getByRole('button', { name: 'Pause' }).press('Enter');
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  const pausedSky = await captureSky(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  const reloadedSky = await captureSky(page);
  return pausedSky.reduce((sum, value, index) => sum + Math.abs(value - reloadedSky[index]), 0) / pausedSky.length;
}

test('the preview loads its own entry and not the phone entry', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  const scriptUrls = await page
    .locator('script[src]')
    .evaluateAll((scripts) => scripts.map((script) => script.getAttribute('src')));
  expect(scriptUrls).toEqual([expect.stringMatching(/^\/dev\/index\.bundle/)]);
});

test('the aurora moves after Play', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  const pausedSky = await captureSky(page);
  await pressButton(page, 'Play');
  await expect.poll(async () => (await captureSky(page)).equals(pausedSky)).toBe(false);
});

test('the canvas reopens on the frame at which it was paused', async ({ page }) => {
  await openPreview(page);
  await page.waitForTimeout(SETTLING_TIME_MS);
  expect(await measureChangeAfterPauseAndReload(page)).toBeLessThan(1);
});

test('a drag bends the picture away from the untouched frame', async ({ page }) => {
  await openPreview(page);
  await page.mouse.move(100, 320);
  await page.mouse.down();
  await page.mouse.move(280, 320, { steps: 12 });
  expect(await measureChangeAfterPauseAndReload(page)).toBeGreaterThan(3);
});
