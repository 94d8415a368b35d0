import { act, fireEvent, screen } from '@testing-library/react-native';

import { AuroraView } from '@/features/aurora/components/aurora-view';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import type { Composition } from '@/features/canvas/utils/composition';
import type { Palette } from '@/features/palettes/utils/palette';

import { pressControl } from './render-app';
import type { FakeAdapters } from '../fakes/fake-adapters';

function getStoredRecords({ storage }: FakeAdapters, collectionName: string) {
  return JSON.parse(storage.values.get(`polarglow.${collectionName}.0`) ?? '{"records":[]}').records;
}

export function getStoredPalettes(adapters: FakeAdapters): Palette[] {
  return getStoredRecords(adapters, 'palettes');
}

export function getStoredComposition(adapters: FakeAdapters): Composition | undefined {
  return getStoredRecords(adapters, 'canvas')[0]?.composition;
}

/** Requires fake timers. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getCanvasFrame(): FrameState {
  return screen.UNSAFE_getAllByType(AuroraView)[0].props.frame.get();
}

/** Waits for a palette change to blend in. */
export async function getSettledColorRamp() {
  await advanceTime(800);
  return getCanvasFrame().scene.colorRamp;
}

export function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pickPhoto({ photoPicker }: FakeAdapters, png: Buffer, buttonName = 'From photo') {
  photoPicker.pickPhoto.mockResolvedValueOnce(png.toString('base64'));
  await pressControl(buttonName);
}
