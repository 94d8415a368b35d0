import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { IDLE_TIMEOUT_MS } from '@/features/canvas/hooks/use-idle-controls';
import { DEFAULT_COMPOSITION } from '@/features/canvas/utils/composition';

import { createFakeAdapters, type FakeAdapters } from '../../fakes/fake-adapters';
import {
  advanceTime,
  getFrame,
  getStoredRecords,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from '../../support/render-app';

function getStoredParams(adapters: FakeAdapters) {
  return getStoredRecords(adapters, 'canvas')[0].composition.params;
}

async function measurePhaseAdvance() {
  await advanceTime(100);
  const startPhase = getFrame().phase;
  await advanceTime(500);
  return getFrame().phase - startPhase;
}

function tapCanvas() {
  return act(async () => fireGestureHandler(getByGestureTestId('aurora-tap'), [{ x: 100, y: 200 }]));
}

function areControlsTouchable() {
  let element = screen.getByRole('button', { name: 'Shuffle' });
  while (!element.props.className?.includes('pointer-events-none') && element.parent) element = element.parent;
  return element.parent === null;
}

// Installed once: resetting the timers would drop the pending frame of Reanimated's global loop.
jest.useFakeTimers();

describe('clock', () => {
  test('runs on the visible canvas', async () => {
    await renderApp();
    expect(await measurePhaseAdvance()).toBeGreaterThan(0);
  });

  test('stops while paused', async () => {
    await renderApp();
    await pressControl('Pause');
    expect(await measurePhaseAdvance()).toBe(0);
  });

  test('stops while another tab covers the canvas', async () => {
    await renderApp();
    await pressControl('Library', 'tab');
    expect(await measurePhaseAdvance()).toBe(0);
  });

  test('stops in the background', async () => {
    await renderApp();
    await setAppState('background');
    expect(await measurePhaseAdvance()).toBe(0);
  });

  test('resumes in the foreground', async () => {
    await renderApp();
    await setAppState('background');
    await setAppState('active');
    expect(await measurePhaseAdvance()).toBeGreaterThan(0);
  });

  test('starts paused with Reduce Motion and says so', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await renderApp();
    expect(await screen.findByText('Paused for Reduce Motion')).toBeOnTheScreen();
    expect(await measurePhaseAdvance()).toBe(0);
  });
});

describe('touch', () => {
  test('a tap plays a haptic', async () => {
    const { haptics } = await renderApp();
    await tapCanvas();
    await advanceTime(100);
    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('pausing keeps the pulse of the held frame', async () => {
    await renderApp();
    await advanceTime(100);
    const idleTouch = getFrame().touch;
    await tapCanvas();
    await advanceTime(100);
    await pressControl('Pause');
    await advanceTime(100);
    expect(getFrame().touch).not.toEqual(idleTouch);
  });

  test('a tap leaves a paused frame unchanged', async () => {
    await renderApp();
    await pressControl('Pause');
    await advanceTime(100);
    const pausedFrame = getFrame();
    await tapCanvas();
    await advanceTime(100);
    expect(getFrame()).toEqual(pausedFrame);
  });
});

describe('controls', () => {
  test('fade when idle and return on touch', async () => {
    await renderApp();
    await pressControl('Got it');
    await advanceTime(IDLE_TIMEOUT_MS);
    expect(areControlsTouchable()).toBe(false);
    await tapCanvas();
    await advanceTime(100);
    expect(areControlsTouchable()).toBe(true);
  });

  test('stay while a screen reader is on', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await renderApp();
    await pressControl('Got it');
    await advanceTime(IDLE_TIMEOUT_MS);
    expect(areControlsTouchable()).toBe(true);
  });

  test('the dismissed hint stays dismissed after a relaunch', async () => {
    const adapters = await renderApp();
    await pressControl('Got it');
    await relaunchApp(adapters);
    expect(screen.queryByText(/Drag to bend/)).toBeNull();
  });
});

describe('shuffle', () => {
  test('Undo restores the previous parameters', async () => {
    const adapters = await renderApp();
    await pressControl('Shuffle');
    expect(getStoredParams(adapters)).not.toEqual(DEFAULT_COMPOSITION.params);
    await pressControl('Undo');
    expect(getStoredParams(adapters)).toEqual(DEFAULT_COMPOSITION.params);
  });

  test('the canvas reopens with the shuffled scene', async () => {
    const adapters = await renderApp();
    await pressControl('Shuffle');
    await advanceTime(1000);
    const { scene } = getFrame();
    await relaunchApp(adapters);
    expect(getFrame().scene).toEqual(scene);
  });

  test('Undo restores the stored sky even if it failed to load', async () => {
    const adapters = await renderApp();
    await pressControl('Shuffle');
    const storedParams = getStoredParams(adapters);
    adapters.faults.failCalls(({ operation, target }) => operation === 'storage.get' && target.includes('canvas'), 1);
    await relaunchApp(adapters);
    await pressControl('Shuffle');
    await pressControl('Undo');
    expect(getStoredParams(adapters)).toEqual(storedParams);
  });

  test('a failed write shows an error', async () => {
    const { faults } = await renderApp();
    faults.failCalls(({ operation }) => operation === 'storage.set');
    await pressControl('Shuffle');
    expect(await screen.findByText("Couldn't save the new sky. Try again.")).toBeOnTheScreen();
  });
});

describe('launch', () => {
  test('deletes temp files', async () => {
    const adapters = createFakeAdapters();
    adapters.files.contents.set('temp/build/phone.png', new Uint8Array(1));
    await renderApp(adapters);
    expect([...adapters.files.contents.keys()]).toEqual([]);
  });

  test('reports a failed read of the last sky, and loads it on retry', async () => {
    const adapters = await renderApp();
    await pressControl('Shuffle');
    adapters.faults.failCalls(({ target }) => target === 'polarglow.canvas.0');
    await relaunchApp(adapters);
    expect(screen.getByText("Couldn't load your last sky.")).toBeOnTheScreen();
    adapters.faults.clearFailures();
    await pressControl('Try again');
    await advanceTime(1000);
    expect(getFrame().scene.horizon).toBe(getStoredParams(adapters).horizon);
  });

  test('reports unreadable stored data once', async () => {
    const adapters = createFakeAdapters();
    adapters.storage.values.set('polarglow.moments.0', '{"schemaVersion":1,"rec');
    await renderApp(adapters);
    expect(await screen.findByText("Some saved data couldn't be read")).toBeOnTheScreen();
    await relaunchApp(adapters);
    await advanceTime(100);
    expect(screen.queryByText("Some saved data couldn't be read")).toBeNull();
  });
});
