import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test, pressButton } from './fixtures';
import { openPreview } from '../../scripts/support/preview';

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

async function openCaptures(page: Page) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: /^Captures/ }).click();
}

test('a capture survives a reload, is shared at native resolution and stays deleted', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Capture');
  await page.getByRole('button', { name: 'Capture', exact: true, disabled: false }).waitFor();

  await openPreview(page);
  await openCaptures(page);
  await pressButton(page, /^Open capture/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  expect(PNG.sync.read(await readFile(await download.path()))).toMatchObject({ width: 780, height: 1688 });

  await pressButton(page, 'Delete');
  await page.getByRole('dialog', { name: 'Delete this capture?' }).getByRole('button', { name: 'Delete' }).click();
  await page.getByText('No captures yet.').waitFor();
  await openPreview(page);
  await openCaptures(page);
  await expect(page.getByText('No captures yet.')).toBeVisible();
});

test('a swipe in the viewer shows the next PNG', async ({ page }) => {
  await openPreview(page, 'sample-library');
  await page.getByRole('tab', { name: 'Library' }).click();
  await pressButton(page, /^Open Dusk/);
  await pressButton(page, 'Inspect Phone');
  const viewer = page.getByRole('img', { name: 'Phone wallpaper, full screen' });
  // Repeats the swipe if the gallery had not measured itself yet.
  await expect(async () => {
    await viewer.hover({ position: { x: 370, y: 400 } });
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 10 });
    await page.mouse.up();
    await expect(viewer).toBeHidden({ timeout: 15_000 });
  }).toPass();
  await expect(page.getByRole('dialog', { name: 'Square wallpaper' })).toBeVisible();
});
