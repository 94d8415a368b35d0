import { createHash } from 'node:crypto';

import { ImageFormat } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';

import * as frameRenderer from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { renderOutputImage } from '@/features/kits/services/kit-source';
import { CENTER_CROP, computeCropWindow } from '@/features/kits/utils/crop';
import { FORMAT_SIZES, KIT_FORMATS } from '@/features/kits/utils/kit-formats';

import type { FakeAdapters } from '../fakes/fake-adapters';
import {
  buildAndReadKit,
  getBuildButton,
  getPreviewOffset,
  getStoredKits,
  openEdit,
  shrinkFormatSizes,
} from '../support/kit-flow';
import { advanceTime, getFrame, moveSlider, pressControl, renderApp } from '../support/render-app';
import { launchLibrary, listPaths } from '../support/stored-items';
import { createCoordinateImage, decodePng, locateSourceRegion, matchRegion } from '../support/test-images';

const CAPTURE_SIZE = { width: 39, height: 84 };
/** Between the phone and square aspect ratios, so that the crop can move on both axes. */
const TABLET_WINDOW = { width: 900, height: 1200, scale: 0.05, fontScale: 1 };

jest.useFakeTimers();

function encodePhoneOutput(frame: FrameState) {
  const image = frameRenderer.renderFrameImage(frame, CAPTURE_SIZE);
  const cropWindow = computeCropWindow(CAPTURE_SIZE, FORMAT_SIZES.phone, CENTER_CROP);
  return renderOutputImage({ type: 'captured', image }, cropWindow, FORMAT_SIZES.phone).encodeToBytes(ImageFormat.PNG);
}

describe('at full size', () => {
  let adapters: FakeAdapters;
  let build: Awaited<ReturnType<typeof buildAndReadKit>>;

  const readManifest = () => JSON.parse(Buffer.from(adapters.files.contents.get(build.kit.manifestPath)!).toString());

  beforeAll(async () => {
    adapters = await renderApp();
    await openEdit();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Dusk');
    build = await buildAndReadKit(adapters);
  });

  test('Acceptance check 1: Fresh kit build', () => {
    const files = KIT_FORMATS.map((format) => {
      const { width, height } = decodePng(build.pngs[format]);
      const sha256 = createHash('sha256').update(build.pngs[format]).digest('hex');
      return { format, width, height, bytes: build.pngs[format].length, sha256 };
    });

    expect(files.map(({ width, height }) => `${width}×${height}`)).toEqual(['1440×2560', '2048×2048', '2560×1440']);
    expect(readManifest()).toMatchObject({ kitName: 'Dusk', source: { type: 'captured', ...CAPTURE_SIZE }, files });
    expect(getStoredKits(adapters)).toMatchObject([{ name: 'Dusk', status: 'verified', outputs: files }]);
    expect(screen.getAllByText('Verified')).toHaveLength(3);
  });

  test('Acceptance check 5: Upscale notice', async () => {
    await renderApp();
    await openEdit();
    await pressControl('Desktop', 'tab');

    expect(screen.getByText('Enlarged 65.6× to 2560 × 1440.')).toBeOnTheScreen();
    const desktopOutput = { format: 'desktop', upscaled: true, scale: 2560 / 39 };
    expect(readManifest().files[2]).toMatchObject(desktopOutput);
    expect(build.kit.outputs[2]).toMatchObject(desktopOutput);
  });
});

describe('with small outputs', () => {
  shrinkFormatSizes();

  test('Acceptance check 2: Guide stays out of output', async () => {
    const adapters = await renderApp();
    await pressControl('Pause');
    await advanceTime(100);
    await openEdit();
    const plainBuild = await buildAndReadKit(adapters);
    await pressControl('Back');

    await openEdit();
    await pressControl('Guide', 'switch');
    await pressControl('Lock-screen clock', 'switch');
    expect(screen.getByTestId('guide', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByTestId('lock-screen-clock', { includeHiddenElements: true })).toBeOnTheScreen();
    const overlaidBuild = await buildAndReadKit(adapters);

    expect(overlaidBuild.kit.id).not.toBe(plainBuild.kit.id);
    expect(overlaidBuild.pngs).toEqual(plainBuild.pngs);
  });

  test('Acceptance check 3: Frozen source', async () => {
    const adapters = await renderApp();
    await advanceTime(1000);
    const capturedFrame = getFrame();
    await pressControl('Frame Kits');
    await pressControl('Continue');
    await advanceTime(30_000);
    const { pngs } = await buildAndReadKit(adapters);
    await pressControl('Back');
    await advanceTime(1000);

    expect(capturedFrame.phase).toBeGreaterThan(0);
    expect(decodePng(pngs.phone).data).toEqual(decodePng(encodePhoneOutput(capturedFrame)).data);
    expect(decodePng(pngs.phone).data).not.toEqual(decodePng(encodePhoneOutput(getFrame())).data);
  });

  test('Acceptance check 4: Shared crop', async () => {
    const adapters = await renderApp(undefined, TABLET_WINDOW);
    jest.spyOn(frameRenderer, 'renderFrameImage').mockImplementationOnce((_frame, size) => createCoordinateImage(size));
    await openEdit();
    await advanceTime(100);
    const topLeftOffset = { x: 0, y: 0 };
    expect(KIT_FORMATS.map(getPreviewOffset)).not.toContainEqual(topLeftOffset);

    await moveSlider('Left–right', 0);
    await moveSlider('Up–down', 0);
    await advanceTime(100);
    expect(KIT_FORMATS.map(getPreviewOffset)).toEqual([topLeftOffset, topLeftOffset, topLeftOffset]);

    const { pngs } = await buildAndReadKit(adapters);
    expect(KIT_FORMATS.map((format) => locateSourceRegion(pngs[format]))).toEqual([
      matchRegion({ left: 0, top: 0, right: 0.75, bottom: 1 }),
      matchRegion({ left: 0, top: 0, right: 1, bottom: 0.75 }),
      matchRegion({ left: 0, top: 0, right: 1, bottom: 0.42 }),
    ]);
  });

  test('Acceptance check 6: Kit limit', async () => {
    const { adapters, addKit } = await launchLibrary();
    for (let kitNumber = 1; kitNumber <= 20; kitNumber++) {
      await Promise.all([addKit(`Kit ${kitNumber}`, ['phone']), jest.advanceTimersByTimeAsync(10)]);
    }
    await renderApp(adapters);
    await openEdit();
    const getPreviewSource = () => screen.getByTestId('phone-source').findByProps({ cachePolicy: 'none' }).props.source;
    const frozenFrameSource = getPreviewSource();
    expect(getBuildButton()).toBeDisabled();
    expect(screen.getByText('Delete a kit to make room.')).toBeOnTheScreen();

    await pressControl('Choose a kit');
    await pressControl('Delete Kit 7');
    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: 'Build 3 wallpapers' })).toBeEnabled();
    expect(screen.queryByText('Delete a kit to make room.')).toBeNull();
    expect(getPreviewSource()).toEqual(frozenFrameSource);
  });

  test('Acceptance check 7: Failed build cleanup', async () => {
    const adapters = await renderApp();
    adapters.faults.failCalls(({ operation, target }) => operation === 'files.write' && target.endsWith('square.png'));
    await openEdit();
    await pressControl('Build 3 wallpapers');

    expect(await screen.findByText('Build failed: nothing was saved.')).toBeOnTheScreen();
    expect(getStoredKits(adapters)).toEqual([]);
    expect(listPaths(adapters)).toEqual([]);
  });

  test('Acceptance check 10: Source not retained', async () => {
    const adapters = await renderApp();
    await openEdit();
    const { kit } = await buildAndReadKit(adapters);
    await pressControl('Back');
    await pressControl('Library', 'tab');
    await pressControl(/^Captures/, 'tab');

    expect(await screen.findByText(/^No captures yet/)).toBeOnTheScreen();
    const outputFileNames = KIT_FORMATS.flatMap((format) => [`${format}.png`, `${format}-thumbnail.jpg`]);
    const expectedPaths = [...outputFileNames, 'manifest.json'].map((fileName) => `kits/${kit.id}/${fileName}`);
    expect(listPaths(adapters)).toEqual(expectedPaths.sort());
  });
});
