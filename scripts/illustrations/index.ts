import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type * as IllustrationPage from './illustration-page';
import { openSkiaPage } from '../support/skia-page';

const SEEDS_BY_PALETTE_ID = { boreal: 714, dusk: 12, glacier: 3 };

/** Renders the skies that the empty states show into `assets/`. */
async function renderIllustrations(): Promise<void> {
  const page = await openSkiaPage<typeof IllustrationPage>(path.join(__dirname, 'illustration-page.ts'));
  for (const [paletteId, seed] of Object.entries(SEEDS_BY_PALETTE_ID)) {
    await writeFile(`assets/sky-${paletteId}.jpg`, await page.call('renderIllustration', paletteId, seed), 'base64');
  }
  await page.close();
}

void renderIllustrations();
