import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { RESTART_INTERVAL_MS } from '@/features/sound/hooks/use-microphone-level';

import { createFakeAdapters } from '../../fakes/fake-adapters';
import { advanceTime, getFrame, pressControl, renderApp, setAppState } from '../../support/render-app';

const getToggle = () => screen.getByRole('switch', { name: /^Sound/ });
const pressToggle = () => pressControl(/^Sound/, 'switch');

async function enableSound(adapters = createFakeAdapters()) {
  await renderApp(adapters);
  await pressToggle();
  return adapters.microphone;
}

async function playLoudSound(microphone: { decibels: number | undefined }) {
  await advanceTime(300);
  microphone.decibels = -20;
  await advanceTime(250);
}

function measureBrightness(frame: FrameState) {
  const image = renderFrameImage(frame, { width: 12, height: 24 });
  const brightness = Array.from(image.readPixels()!).reduce(
    (sum, channel, index) => sum + (index % 4 < 3 ? channel : 0),
  );
  image.dispose();
  return brightness;
}

jest.useFakeTimers();

describe('level', () => {
  test('a loud sound brightens the rendered frame', async () => {
    await playLoudSound(await enableSound());
    const frame = getFrame();
    expect(measureBrightness(frame)).toBeGreaterThan(1.05 * measureBrightness({ ...frame, soundLevel: 0 }));
  });

  test('the toggle shows it', async () => {
    const getOpacity = () => getAnimatedStyle(screen.getByTestId('sound-level')).opacity;
    const microphone = await enableSound();
    expect(getOpacity()).toBe(0);
    await playLoudSound(microphone);
    expect(getOpacity()).toBe(1);
  });

  test('returns to 0 when sound is turned off', async () => {
    await playLoudSound(await enableSound());
    await pressToggle();
    await advanceTime(400);
    expect(getFrame().soundLevel).toBe(0);
  });

  test('stays 0 with missing, NaN and −160 dB readings', async () => {
    const microphone = await enableSound();
    for (const decibels of [undefined, NaN, -160]) {
      microphone.decibels = decibels;
      await advanceTime(120);
      expect(getFrame().soundLevel).toBe(0);
    }
  });
});

describe('microphone', () => {
  test('is not requested at launch, when leftover recordings are deleted', async () => {
    const { microphone } = await renderApp();
    expect(microphone.requestPermission).not.toHaveBeenCalled();
    expect(microphone.deleteRecordings).toHaveBeenCalledTimes(1);
  });

  test('follows the toggle', async () => {
    const microphone = await enableSound();
    expect(microphone.isMetering).toBe(true);
    await pressToggle();
    expect(microphone.isMetering).toBe(false);
  });

  test('stops while no aurora is visible', async () => {
    const microphone = await enableSound();
    await pressControl('Moments', 'tab');
    expect(microphone.isMetering).toBe(false);
    await pressControl('Canvas', 'tab');
    expect(microphone.isMetering).toBe(true);
  });

  test('stops in the background', async () => {
    const microphone = await enableSound();
    await setAppState('background');
    expect(microphone.isMetering).toBe(false);
    await setAppState('active');
    expect(microphone.isMetering).toBe(true);
  });

  test('keeps running in Ambient', async () => {
    const microphone = await enableSound();
    await pressControl('Ambient');
    expect(screen.getByRole('button', { name: 'Exit Ambient' })).toBeOnTheScreen();
    expect(microphone.isMetering).toBe(true);
  });

  test('stops when sound is turned off during a slow start', async () => {
    const adapters = createFakeAdapters();
    const { microphone } = adapters;
    microphone.start.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      microphone.isMetering = true;
    });
    await enableSound(adapters);
    await pressToggle();
    await advanceTime(300);
    expect(microphone.isMetering).toBe(false);
  });

  test('restarts periodically, which discards the recording', async () => {
    const microphone = await enableSound();
    await pressControl('Pause');
    await advanceTime(RESTART_INTERVAL_MS);
    expect(microphone.start).toHaveBeenCalledTimes(2);
  });

  test('a failed start turns the toggle off and says so', async () => {
    const adapters = createFakeAdapters();
    adapters.microphone.start.mockRejectedValue(new Error('Microphone in use.'));
    await enableSound(adapters);
    expect(screen.getByText(/^Couldn't start the microphone/)).toBeOnTheScreen();
    expect(getToggle()).not.toBeChecked();
  });
});

describe('denied permission', () => {
  async function denyPermission(canAskAgain: boolean) {
    const adapters = createFakeAdapters();
    adapters.microphone.requestPermission.mockResolvedValue({ granted: false, canAskAgain });
    await enableSound(adapters);
  }

  test('offers Settings when the system will not ask again', async () => {
    await denyPermission(false);
    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('does not offer Settings while the system will ask again', async () => {
    await denyPermission(true);
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });
});
