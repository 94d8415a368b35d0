import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from './fixtures';
import { choosePhoto } from '../../scripts/support/choose-photo';
import { openPreview } from '../../scripts/support/preview';
import { createPng } from '../../scripts/support/sample-photo';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Returns the mean of red minus green in the sky above the sheet. It is negative for the default palette. */
async function measureSkyRedness(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot({ clip: { x: 0, y: 130, width: 390, height: 120 } }));
  let sum = 0;
  for (let offset = 0; offset < data.length; offset += 4) sum += data[offset] - data[offset + 1];
  return sum / (data.length / 4);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: /^Palette/ }).click();
});

test('a photo from the file input becomes a stored palette that colors the aurora', async ({ page }) => {
  const redPhoto = createPng(1600, 1200, (x, y) => [120 + 135 * x, 30 * y, 40, 255]);
  await expect.poll(() => measureSkyRedness(page)).toBeLessThan(0);

  await choosePhoto(page, redPhoto);
  await expect(page.getByRole('img', { name: /^Colour \d/ })).toHaveCount(5);
  await page.getByRole('textbox', { name: 'Name' }).fill('Poppies');
  await page.getByRole('button', { name: 'Save palette' }).click();
  await expect(page.getByRole('radio', { name: 'Poppies' })).toBeChecked();

  await openPreview(page);
  await expect(page.getByRole('button', { name: 'Palette: Poppies' })).toBeVisible();
  await expect.poll(() => measureSkyRedness(page)).toBeGreaterThan(10);
});

test('a file that is not an image names the cause', async ({ page }) => {
  await choosePhoto(page, Buffer.from('Not an image'));
  await expect(page.getByRole('alert')).toContainText('damaged or in an unsupported format');
});

test('dragging the hue slider changes the selected color', async ({ page }) => {
  await page.getByRole('button', { name: 'New' }).click();
  const hexField = page.getByRole('textbox', { name: 'Hex' });
  const hueSlider = page.getByRole('slider', { name: 'Hue' });
  await expect(hexField).toHaveValue('#7DFFB0');

  await hueSlider.dragTo(hueSlider, { sourcePosition: { x: 150, y: 24 }, targetPosition: { x: 4, y: 24 }, steps: 5 });

  await expect(hexField).toHaveValue('#FF7D7D');
  await expect(page.getByRole('radio', { name: 'Colour 1: #FF7D7D' })).toBeChecked();
});
