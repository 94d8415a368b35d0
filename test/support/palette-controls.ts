import type { Composition } from '@/features/canvas/utils/composition';
import type { Palette } from '@/features/palettes/utils/palette';

import { advanceTime, getFrame, getStoredRecords, pressControl } from './render-app';
import type { FakeAdapters } from '../fakes/fake-adapters';

export function getStoredPalettes(adapters: FakeAdapters): Palette[] {
  return getStoredRecords(adapters, 'palettes');
}

export function getStoredComposition(adapters: FakeAdapters): Composition | undefined {
  return getStoredRecords(adapters, 'canvas')[0]?.composition;
}

/** Waits for a palette change to blend in. */
export async function getSettledColorRamp() {
  await advanceTime(800);
  return getFrame().scene.colorRamp;
}

export async function pickPhoto({ photoPicker }: FakeAdapters, png: Buffer, buttonName = 'From photo') {
  photoPicker.pickPhoto.mockResolvedValueOnce(png.toString('base64'));
  await pressControl(buttonName);
}
