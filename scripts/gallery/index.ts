// Usage: npm run render:gallery -- [SHEET_PREFIX...] [--palettes FILE]
// FILE holds a JSON array of { "name": string, "colors": string[] }.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type * as ContactSheetPage from './contact-sheet-page';
import { createContactSheets, type NamedPalette } from './contact-sheets';
import { openSkiaPage } from '../support/skia-page';

const OUTPUT_DIRECTORY = 'output/gallery';

const palettesSchema = z.array(z.object({ name: z.string(), colors: z.array(z.string()).min(2).max(8) }));

async function readPalettes(filePath: string): Promise<NamedPalette[]> {
  return palettesSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
}

async function renderGallery(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { palettes: { type: 'string' } } });
  const allSheets = createContactSheets(values.palettes ? await readPalettes(values.palettes) : []);
  const sheets = allSheets.filter(
    ({ name }) => positionals.length === 0 || positionals.some((prefix) => name.startsWith(prefix)),
  );
  if (sheets.length === 0) {
    throw new Error(`No sheet matches. Expected a prefix of: ${allSheets.map(({ name }) => name).join(', ')}.`);
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const page = await openSkiaPage<typeof ContactSheetPage>(path.join(__dirname, 'contact-sheet-page.ts'));
  try {
    for (const sheet of sheets) {
      const filePath = path.join(OUTPUT_DIRECTORY, `${sheet.name}.png`);
      await writeFile(filePath, await page.call('renderContactSheet', sheet), 'base64');
      console.log(`${filePath}: ${sheet.description}`);
    }
  } finally {
    await page.close();
  }
}

renderGallery().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
