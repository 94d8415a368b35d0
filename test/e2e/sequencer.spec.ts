import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import type * as SequenceFramesPage from './sequence-frames-page';
import { openPreview } from '../../scripts/support/preview';
import { openSkiaPage } from '../../scripts/support/skia-page';

test.use({ reducedMotion: 'reduce' });

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getKeyframeRows(page: Page) {
  return page.getByRole('button', { name: /^Keyframe \d+ of/ });
}

async function openSequencer(page: Page, ...scenarioNames: string[]) {
  await openPreview(page, ...scenarioNames);
  await page.getByRole('tab', { name: 'Sequencer' }).click();
}

test('three saved Moments become a sequence that Ambient plays after a reload', async ({ page }) => {
  await openPreview(page);
  for (const name of ['Emerald veil', 'Emerald drift', 'Emerald hour']) {
    await getButton(page, 'Shuffle').click();
    await expect(getButton(page, 'Undo')).toBeVisible();
    await getButton(page, 'Save Moment').click();
    await expect(page.getByText(`Saved “${name}”`)).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Sequencer' }).click();
  await getButton(page, 'Add keyframe').click();
  for (const index of [2, 1, 0]) await page.getByRole('checkbox').nth(index).click();
  await getButton(page, 'Add 3 keyframes').click();
  await expect(getKeyframeRows(page)).toHaveCount(3);

  await openSequencer(page);
  await expect(getKeyframeRows(page)).toHaveText([/veil/, /drift/, /hour/]);
  await getButton(page, 'Ambient').click();
  await expect(getButton(page, 'Exit Ambient')).toContainText('Playing “Sequence 1”');
  const firstScreenshot = await page.screenshot();
  await expect.poll(async () => firstScreenshot.equals(await page.screenshot())).toBe(false);
  await getButton(page, 'Exit Ambient').click();
  await expect(page.getByRole('tab', { name: 'Sequencer', selected: true })).toBeVisible();
});

test('dragging a handle reorders the keyframes', async ({ page }) => {
  await openSequencer(page, 'sample-sequence');
  const handles = page.getByTestId('keyframe-handle');
  const draggedRow = getKeyframeRows(page).filter({ hasText: 'First light' });
  const lastRow = getKeyframeRows(page).filter({ hasText: 'Blue hour' });
  const target = (await handles.last().boundingBox())!;
  // The grid accepts a drag only once it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 10 });
    await expect.poll(async () => (await lastRow.boundingBox())!.y, { timeout: 10_000 }).toBeLessThan(target.y - 30);
  }).toPass();
  await page.mouse.up();
  await expect(draggedRow).toHaveAccessibleName('Keyframe 3 of 3: First light, Starts at 0:28');
});

test('dragging the playhead moves the time in proportion', async ({ page }) => {
  await openSequencer(page, 'sample-sequence');
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const { x, y, width, height } = (await timeline.boundingBox())!;
  await timeline.hover({ position: { x: 2, y: height / 2 } });
  await page.mouse.down();
  await page.mouse.move(x + width * 0.51, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(timeline).toHaveAttribute('aria-valuetext', '0:20 of 0:40, Late fire');
});

test('a missing thumbnail is rendered and shown', async ({ page }) => {
  await openSequencer(page, 'sample-sequence');
  await expect(getKeyframeRows(page).last().locator('img')).toHaveJSProperty('naturalWidth', 180);
});

test('scrolling a long sequence mounts its later rows', async ({ page }) => {
  await openSequencer(page, '500-moments');
  await expect(async () => {
    await getKeyframeRows(page).last().scrollIntoViewIfNeeded();
    expect(await getKeyframeRows(page).count()).toBeGreaterThan(18);
  }).toPass();
});

test('rendered frames have no pop or flicker across a keyframe and the loop boundary', async () => {
  const skiaPage = await openSkiaPage<typeof SequenceFramesPage>(path.join(__dirname, 'sequence-frames-page.ts'));
  const { frameDifferences, cutDifference, meanLevels } = await skiaPage
    .call('measureSequenceFrames')
    .finally(() => skiaPage.close());
  const computeSteps = (values: number[]) => values.slice(1).map((value, index) => value - values[index]);
  const computePeak = (values: number[]) => Math.max(...values.map(Math.abs));

  // A pop makes one frame differ from its predecessor much more than its neighbours do.
  expect(computePeak(computeSteps(frameDifferences))).toBeLessThan(cutDifference / 20);
  // Flicker bends the brightness curve from one frame to the next. The limit is 1% of the 8-bit range.
  expect(computePeak(computeSteps(computeSteps(meanLevels)))).toBeLessThan(0.01 * 255);
});
