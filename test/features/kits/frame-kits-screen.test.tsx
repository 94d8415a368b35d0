import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as frameRenderer from '@/features/aurora/services/render-frame-image';

import { createFakeAdapters, type FakeAdapters } from '../../fakes/fake-adapters';
import {
  buildAndReadKit,
  getBuildButton,
  getPreviewOffset,
  getStoredKits,
  openEdit,
  shrinkFormatSizes,
  waitForResult,
} from '../../support/kit-flow';
import {
  advanceTime,
  moveSlider,
  PHONE_WINDOW,
  pressAndroidBack,
  pressControl,
  renderApp,
  setAppState,
} from '../../support/render-app';
import { trackSkiaAllocations } from '../../support/skia-allocations';
import { listPaths } from '../../support/stored-items';

/** Makes a capture 8 × 17 pixels, since no test here inspects them. */
const TINY_CAPTURE_WINDOW = { ...PHONE_WINDOW, scale: 0.02 };

jest.useFakeTimers();
shrinkFormatSizes();

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = await renderApp(createFakeAdapters(), TINY_CAPTURE_WINDOW);
  await openEdit();
});

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

function isCanvasShown() {
  return screen.queryByLabelText('Live aurora') !== null;
}

/** Starts a build and holds it while it checks the square format. Returns the function that lets it continue. */
async function holdBuild() {
  const { computeSha256 } = adapters.hasher;
  let resumeBuild: (() => void) | undefined;
  jest
    .spyOn(adapters.hasher, 'computeSha256')
    .mockImplementationOnce(computeSha256)
    .mockImplementationOnce((bytes) => new Promise((resolve) => (resumeBuild = () => resolve(computeSha256(bytes)))));
  await pressControl('Build 3 wallpapers');
  await waitFor(() => expect(resumeBuild).toBeDefined());
  return () => act(async () => resumeBuild?.());
}

describe('Edit', () => {
  test('an invalid name disables Build and shows the reason', () => {
    const reasonsByName = {
      '': 'Enter a name.',
      '  ': 'Enter a name.',
      ['n'.repeat(41)]: 'Use 40 characters or fewer.',
    };
    for (const [name, reason] of Object.entries(reasonsByName)) {
      typeName(name);
      expect(getBuildButton()).toBeDisabled();
      expect(screen.getByText(reason)).toBeOnTheScreen();
    }
  });

  test('no selected format disables Build and shows the reason', async () => {
    for (const label of ['Phone', 'Square', 'Desktop']) await pressControl(label, 'checkbox');
    expect(getBuildButton()).toBeDisabled();
    expect(screen.getByText('Choose at least one format.')).toBeOnTheScreen();
  });

  test('only the selected formats are built', async () => {
    await pressControl('Square', 'checkbox');
    const { kit } = await buildAndReadKit(adapters);
    expect(kit.outputs.map(({ format }) => format)).toEqual(['phone', 'desktop']);
  });

  test('a drag keeps the picture under the finger and sets the crop', async () => {
    await pressControl('Square', 'tab');
    await advanceTime(100);
    const startOffset = getPreviewOffset('square');
    const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { translationX: 30, translationY: 101 }];
    await act(async () => fireGestureHandler(getByGestureTestId('crop-drag'), events));
    await advanceTime(100);

    expect(getPreviewOffset('square')).toEqual({ x: 0, y: startOffset.y - 101 });
    const { kit } = await buildAndReadKit(adapters);
    expect(kit).toMatchObject({ cropX: 0.5, cropY: expect.closeTo(0.25) });
  });

  test('a slider that moves no format is dimmed with the reason and keeps its value', async () => {
    expect(screen.getByText('Your formats already use the full width.')).toBeOnTheScreen();
    await moveSlider('Up–down', 0.2);
    await pressControl('Use wide scene');

    expect(await screen.findByText('Your formats already use the full height.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up–down')).toBeDisabled();
    expect(screen.getByLabelText('Up–down')).toHaveAccessibilityValue({ text: '20%' });
    expect(screen.getByLabelText('Left–right')).toBeEnabled();
  });

  test('the wide scene replaces the upscale notice until the user switches back', async () => {
    await pressControl('Desktop', 'tab');
    await pressControl('Use wide scene');
    expect(await screen.findByText('Full detail at 64 × 36.')).toBeOnTheScreen();
    await pressControl('Use as captured');
    expect(screen.getByText('Enlarged 8.0× to 64 × 36.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('the back button goes to Capture, then to the canvas', async () => {
    await pressAndroidBack();
    expect(screen.getByText('Frame frozen · 8 × 17')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(isCanvasShown()).toBe(true);
  });

  test('Discard asks before it drops a typed name', async () => {
    typeName('Dusk');
    await pressControl('Discard');
    await pressControl('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dusk');
    await pressControl('Discard');
    await pressControl('Discard kit');
    expect(isCanvasShown()).toBe(true);
  });

  test('the next session starts from the defaults', async () => {
    await pressControl('Use wide scene');
    await screen.findByText('Use as captured');
    await pressControl('Phone', 'checkbox');
    await pressControl('Discard');
    await openEdit();
    expect(screen.getByText('Use wide scene')).toBeOnTheScreen();
    expect(screen.getByText('Build 3 wallpapers')).toBeOnTheScreen();
  });

  test('the back button on Result goes to the canvas and never to the ended session', async () => {
    await buildAndReadKit(adapters);
    await pressAndroidBack();
    expect(isCanvasShown()).toBe(true);
    await pressAndroidBack();
    expect(isCanvasShown()).toBe(true);
  });

  test.each([
    ['Discard', () => pressControl('Discard')],
    ['a build', () => buildAndReadKit(adapters)],
  ])('%s releases the frozen frame', async (_ending, endSession) => {
    await pressControl('Discard');
    const allocations = trackSkiaAllocations();
    await openEdit();
    expect(allocations.countUndisposed()).toBe(1);
    await endSession();
    allocations.stop();
    expect(allocations.countUndisposed()).toBe(0);
  });

  test('a frame that cannot be rendered shows an error on the canvas', async () => {
    await pressControl('Discard');
    jest.spyOn(frameRenderer, 'renderFrameImage').mockImplementationOnce(() => {
      throw new Error('Injected failure of renderFrameImage.');
    });
    await pressControl('Frame Kits');
    expect(await screen.findByText("Couldn't freeze this frame. Try again.")).toBeOnTheScreen();
    expect(isCanvasShown()).toBe(true);
  });
});

describe('Build', () => {
  test('progress shows the state of each format', async () => {
    await holdBuild();
    expect(screen.getByText('Building 2 of 3')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem').map((row) => row.props['aria-label'])).toEqual([
      'Phone, 36 × 64, Verified',
      'Square, 48 × 48, Checking',
      'Desktop, 64 × 36, Waiting',
    ]);
  });

  test('a double tap starts one build', async () => {
    const buildButton = getBuildButton();
    await act(async () => {
      fireEvent.press(buildButton);
      fireEvent.press(buildButton);
    });
    await waitForResult();
    expect(getStoredKits(adapters)).toHaveLength(1);
  });

  test.each([
    ['Cancel build', () => pressControl('Cancel build')],
    ['the back button', pressAndroidBack],
  ])('%s removes the partial kit and returns to the draft', async (_control, cancelBuild) => {
    typeName('Dusk');
    const resumeBuild = await holdBuild();
    await cancelBuild();
    await resumeBuild();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dusk');
    expect(screen.queryByText('Build failed: nothing was saved.')).toBeNull();
    expect(getStoredKits(adapters)).toEqual([]);
    expect(listPaths(adapters)).toEqual([]);
  });

  test('a failed build can be repeated from the same session', async () => {
    typeName('Dusk');
    adapters.faults.failCalls(({ operation }) => operation === 'files.move', 1);
    await pressControl('Build 3 wallpapers');
    await screen.findByText('Build failed: nothing was saved.');
    const { kit } = await buildAndReadKit(adapters);
    expect(kit).toMatchObject({ name: 'Dusk', status: 'verified' });
  });

  test('a captured build finishes in the background', async () => {
    const resumeBuild = await holdBuild();
    await setAppState('background');
    await resumeBuild();
    await waitForResult();
    expect(getStoredKits(adapters)).toMatchObject([{ status: 'verified' }]);
  });

  test('a wide build waits for the foreground before it renders', async () => {
    await pressControl('Use wide scene');
    await screen.findByText('Use as captured');
    const resumeBuild = await holdBuild();
    await setAppState('background');
    await resumeBuild();
    await advanceTime(5000);
    expect(listPaths(adapters).filter((path) => path.endsWith('desktop.png'))).toEqual([]);

    await setAppState('active');
    await waitForResult();
    expect(getStoredKits(adapters)).toMatchObject([{ status: 'verified', sourceType: 'wide' }]);
  });
});
