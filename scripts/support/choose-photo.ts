import type { Page } from '@playwright/test';

/** Presses the button that opens the photo picker, and passes `buffer` to its file input. */
export async function choosePhoto(page: Page, buffer: Buffer, buttonName = 'From photo'): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
