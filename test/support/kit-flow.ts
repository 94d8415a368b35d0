import { fireEvent, screen } from '@testing-library/react-native';

import { kitSchema } from '@/features/kits/utils/kit';
import { FORMAT_SIZES, KIT_FORMATS } from '@/features/kits/utils/kit-formats';

import { advanceTime, getStoredRecords, pressControl } from './render-app';
import type { FakeAdapters } from '../fakes/fake-adapters';

const SMALL_FORMAT_SIZES = {
  phone: { width: 36, height: 64 },
  square: { width: 48, height: 48 },
  desktop: { width: 64, height: 36 },
};

/** Makes the app build small outputs at the formats' aspect ratios during each test of the enclosing block. */
export function shrinkFormatSizes() {
  const fullSizes = { ...FORMAT_SIZES };
  beforeEach(() => void Object.assign(FORMAT_SIZES, SMALL_FORMAT_SIZES));
  afterEach(() => void Object.assign(FORMAT_SIZES, fullSizes));
}

/** Goes from the canvas to Edit, and gives the preview the layout that Jest does not compute. */
export async function openEdit() {
  await pressControl('Frame Kits');
  await pressControl('Continue');
  fireEvent(screen.getByTestId('fitted-box'), 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });
}

export function getStoredKits(adapters: FakeAdapters) {
  return kitSchema.array().parse(getStoredRecords(adapters, 'kits'));
}

export function getBuildButton() {
  return screen.getByRole('button', { name: /^Build/ });
}

export async function waitForResult() {
  await screen.findByText(/^To use one as your wallpaper/);
  await advanceTime(100);
}

/** Presses Build and returns the stored kit, with its PNGs by format, once Result is shown. */
export async function buildAndReadKit(adapters: FakeAdapters) {
  await pressControl(/^Build \d/);
  await waitForResult();
  const kit = getStoredKits(adapters).at(-1)!;
  const readOutput = (format: string) =>
    adapters.files.contents.get(kit.outputs.find((output) => output.format === format)?.path ?? '')!;
  return { kit, pngs: Object.fromEntries(KIT_FORMATS.map((format) => [format, readOutput(format)])) };
}

/** Returns how far the preview of `format` has moved its picture to the left and up, in points. */
export function getPreviewOffset(format: string) {
  const [{ translateX }, { translateY }] = screen.getByTestId(`${format}-source`).props.jestAnimatedStyle.value
    .transform;
  return { x: Math.abs(Math.round(translateX)), y: Math.abs(Math.round(translateY)) };
}
