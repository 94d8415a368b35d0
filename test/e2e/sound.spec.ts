import { expect, test } from './fixtures';
import { getChromiumLaunchOptions } from '../../scripts/support/chromium';
import { openPreview } from '../../scripts/support/preview';

const launchOptions = getChromiumLaunchOptions();

// Chromium's fake microphone beeps twice a second.
test.use({
  launchOptions: { ...launchOptions, args: [...(launchOptions.args ?? []), '--use-fake-device-for-media-stream'] },
  contextOptions: { reducedMotion: 'reduce' },
  permissions: ['microphone'],
});

test('the toggle shows the level of the Web Audio microphone', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('switch', { name: /^Sound/ }).click();
  await expect(page.getByTestId('sound-level')).not.toHaveCSS('opacity', '0');
});
