import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';

import { expect, test, pressButton } from './fixtures';
import { openPreview } from '../../scripts/support/preview';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openEdit(page: Page) {
  await openPreview(page);
  await pressButton(page, 'Frame Kits');
  await pressButton(page, 'Continue');
}

/** Presses Share on Result, and returns the ZIP's manifest and what pngjs and node:crypto find in its PNGs. */
async function downloadKit(page: Page) {
  const downloadPromise = page.waitForEvent('download', { timeout: 0 });
  await pressButton(page, 'Share');
  const archivePath = test.info().outputPath('kit.zip');
  await (await downloadPromise).saveAs(archivePath);

  const { 'manifest.json': manifestBytes, ...pngs } = unzipSync(await readFile(archivePath));
  const files = Object.entries(pngs).map(([name, bytes]) => {
    const { width, height } = PNG.sync.read(Buffer.from(bytes));
    return { name, width, height, bytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
  });
  return { manifest: JSON.parse(strFromU8(manifestBytes)), files };
}

test.describe('at scale 3', () => {
  test.use({ deviceScaleFactor: 3 });

  test('a built kit downloads as a ZIP whose PNGs match its manifest', async ({ page }) => {
    await openEdit(page);
    await page.getByLabel('Name').fill('Dusk');
    await pressButton(page, 'Build 3 wallpapers');
    const { manifest, files } = await downloadKit(page);

    expect(files.map(({ width, height }) => `${width} × ${height}`)).toEqual([
      '1440 × 2560',
      '2048 × 2048',
      '2560 × 1440',
    ]);
    expect(manifest).toMatchObject({ kitName: 'Dusk', source: { type: 'captured', width: 1170, height: 2532 }, files });
  });
});

test('dragging the wide scene sets the crop of a kit that is not upscaled', async ({ page }) => {
  await openEdit(page);
  await pressButton(page, 'Use wide scene');
  await expect(page.getByRole('button', { name: 'Use as captured' })).toBeVisible();
  await page.getByRole('tab', { name: 'Square' }).click();
  const preview = page.getByRole('img', { name: 'Square preview' });
  await preview.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await preview.boundingBox())!.y, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: 'Left–right' })).toHaveAttribute('aria-valuetext', '0%');

  for (const name of ['Phone', 'Square']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Build 1 wallpaper');
  const { manifest, files } = await downloadKit(page);

  expect(files).toMatchObject([{ name: 'desktop.png', width: 2560, height: 1440 }]);
  expect(manifest).toMatchObject({ source: { type: 'wide' }, crop: { x: 0, y: 0.5 }, files: [{ upscaled: false }] });
});
