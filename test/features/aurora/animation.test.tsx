import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';

import { AuroraView } from '@/features/aurora/components/aurora-view';
import {
  type AuroraAnimation,
  type AuroraAnimationOptions,
  useAuroraAnimation,
} from '@/features/aurora/hooks/use-aurora-animation';
import { type AuroraGestureOptions, useAuroraGesture } from '@/features/aurora/hooks/use-aurora-gesture';
import { useSceneTransition } from '@/features/aurora/hooks/use-scene-transition';
import * as drawLayers from '@/features/aurora/services/draw-layers';
import { PHASE_PERIOD } from '@/features/aurora/utils/phase';

import { createFrame } from './pixels';

const SIZE = { width: 400, height: 800 };
const DIM_SCENE = createFrame({ brightness: 0 }).scene;
const BRIGHT_SCENE = createFrame({ brightness: 1, speed: 2 }).scene;

const frameCallbacks: FrameRequestCallback[] = [];

/** Simulates a display, calling `onRefresh` after each refresh. */
function runDisplay(durationSeconds: number, refreshRate = 60, onRefresh?: () => void) {
  for (let index = 0; index < Math.round(durationSeconds * refreshRate); index++) {
    act(() => {
      jest.advanceTimersByTime(1000 / refreshRate);
      frameCallbacks.splice(0).forEach((callback) => callback(performance.now()));
      jest.runAllTicks();
    });
    onRefresh?.();
  }
}

beforeAll(async () => {
  // Reanimated sets up its frame callback registry in a timer that was scheduled at import.
  await new Promise((resolve) => setTimeout(resolve, 50));
  jest.useFakeTimers();
  global.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
});

function renderAnimation(overrides: Partial<AuroraAnimationOptions> = {}) {
  const scene = makeMutable(DIM_SCENE);
  const initialProps = { scene, isRunning: true, ...overrides };
  const { result, rerender } = renderHook(useAuroraAnimation, { initialProps });
  runDisplay(0.1);
  return { ...result.current, scene, stop: () => rerender({ ...initialProps, isRunning: false }) };
}

describe('useAuroraAnimation', () => {
  test.each([
    [60, 60, 60],
    [60, 120, 60],
    [60, 90, 45],
    [30, 60, 30],
    [30, 120, 30],
  ])('with a limit of %d on a %d Hz display draws %d frames a second', (maxFrameRate, refreshRate, expected) => {
    const { frame } = renderAnimation({ maxFrameRate });
    const frames = new Set();
    runDisplay(1, refreshRate, () => frames.add(frame.get()));
    expect(Math.abs(frames.size - expected)).toBeLessThanOrEqual(1);
  });

  test('integrates the speed, so that a change of speed causes no jump', () => {
    const { frame, scene } = renderAnimation();
    const startPhase = frame.get().phase;
    runDisplay(1);
    scene.set(BRIGHT_SCENE);
    runDisplay(1);
    expect(frame.get().phase - startPhase).toBeCloseTo(1 + 2, 1);
  });

  test('wraps the phase', () => {
    const { frame, setPhase } = renderAnimation();
    setPhase(PHASE_PERIOD - 0.5);
    runDisplay(1);
    expect(frame.get().phase).toBeCloseTo(0.5, 1);
  });

  test('passes the elapsed time to onTick', () => {
    let elapsedSeconds = 0;
    renderAnimation({ maxFrameRate: 30, onTick: (deltaSec) => (elapsedSeconds += deltaSec) });
    elapsedSeconds = 0;
    runDisplay(1);
    expect(elapsedSeconds).toBeCloseTo(1, 1);
  });

  test('copies the sound level into the frame', () => {
    expect(renderAnimation({ soundLevel: makeMutable(0.7) }).frame.get().soundLevel).toBe(0.7);
  });

  test('setPhase clears the sound level of a stopped frame', () => {
    const { frame, stop, setPhase } = renderAnimation({ soundLevel: makeMutable(0.7) });
    stop();
    setPhase(5);
    runDisplay(0.1);
    expect(frame.get().soundLevel).toBe(0);
  });

  test('draws nothing while stopped', () => {
    const { frame, stop } = renderAnimation();
    stop();
    runDisplay(0.1);
    const stoppedFrame = frame.get();
    runDisplay(1);
    expect(frame.get()).toBe(stoppedFrame);
  });

  test('follows the scene while stopped, within the frame rate limit and at the same phase', () => {
    const { frame, scene } = renderAnimation({ isRunning: false, maxFrameRate: 30 });
    const frames = new Set();
    runDisplay(1, 120, () => {
      frames.add(frame.get());
      scene.set({ ...BRIGHT_SCENE });
    });
    runDisplay(0.1);
    expect(frames.size).toBeGreaterThan(20);
    // Fake timers also fire between refreshes, which a phone's UI runtime does not.
    expect(frames.size).toBeLessThan(35);
    expect(frame.get().scene).toBe(scene.get());
    expect(frame.get().phase).toBe(0);
  });
});

describe('useSceneTransition', () => {
  test('reaches a new target gradually', () => {
    const { result, rerender } = renderHook(useSceneTransition, { initialProps: DIM_SCENE });
    rerender(BRIGHT_SCENE);
    runDisplay(0.2);
    expect(result.current.get().brightness).toBeGreaterThan(0.2);
    expect(result.current.get().brightness).toBeLessThan(0.9);
    runDisplay(0.6);
    expect(result.current.get()).toEqual(BRIGHT_SCENE);
  });

  test('continues without a jump when it is interrupted', () => {
    const { result, rerender } = renderHook(useSceneTransition, { initialProps: DIM_SCENE });
    const values = [0];
    const recordValue = () => values.push(result.current.get().brightness);
    rerender(BRIGHT_SCENE);
    runDisplay(0.2, 60, recordValue);
    rerender(DIM_SCENE);
    runDisplay(0.8, 60, recordValue);
    expect(Math.max(...values.slice(1).map((value, index) => Math.abs(value - values[index])))).toBeLessThan(0.1);
    expect(values.at(-1)).toBe(0);
  });
});

describe('a live canvas', () => {
  function renderCanvas(options: Partial<AuroraGestureOptions> = {}) {
    const scene = makeMutable(DIM_SCENE);
    const onCommit = jest.fn();
    const onAnimation = jest.fn<void, [AuroraAnimation]>();
    function LiveCanvas() {
      const animation = useAuroraAnimation({ scene, isRunning: true });
      onAnimation(animation);
      return (
        <GestureDetector gesture={useAuroraGesture(animation, { size: SIZE, isEnabled: true, ...options })}>
          <AuroraView frame={animation.frame} size={SIZE} />
        </GestureDetector>
      );
    }
    render(
      <GestureHandlerRootView>
        <Profiler id="canvas" onRender={onCommit}>
          <LiveCanvas />
        </Profiler>
      </GestureHandlerRootView>,
    );
    runDisplay(0.1);
    return { frame: onAnimation.mock.calls[0][0].frame, scene, onCommit };
  }

  function performDrag() {
    const path = [200, 200, 280].map((x) => ({ x, y: 200 }));
    fireGestureHandler(getByGestureTestId('aurora-pan'), [path[0], ...path]);
    runDisplay(2 / 60);
  }

  function performTap() {
    fireGestureHandler(
      getByGestureTestId('aurora-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 280, y: 200 })),
    );
    runDisplay(2 / 60);
  }

  test('fills its size', () => {
    renderCanvas();
    expect(screen.getByTestId('aurora-view')).toHaveStyle(SIZE);
  });

  test('a drag displaces the curtains under the finger', () => {
    const { frame } = renderCanvas();
    performDrag();
    expect(frame.get().touch.drags).toMatchObject([{ x: 0.1, y: 0.75, offsetX: expect.closeTo(0.1, 1), offsetY: 0 }]);
  });

  test('a tap adds a pulse under the finger and calls onPulse', () => {
    const onPulse = jest.fn();
    const { frame } = renderCanvas({ onPulse });
    performTap();
    expect(frame.get().touch.pulses).toMatchObject([{ x: 0.1, y: 0.75 }]);
    expect(onPulse).toHaveBeenCalledTimes(1);
  });

  test('disabled gestures only call onTouch', () => {
    const [onTouch, onPulse] = [jest.fn(), jest.fn()];
    const { frame } = renderCanvas({ isEnabled: false, onTouch, onPulse });
    performDrag();
    performTap();
    expect(frame.get().touch).toEqual({ drags: [], pulses: [] });
    expect(onTouch).toHaveBeenCalledTimes(2);
    expect(onPulse).not.toHaveBeenCalled();
  });

  test('animating, touching and changing the scene cause no React commit', () => {
    const { scene, onCommit } = renderCanvas();
    onCommit.mockClear();
    performDrag();
    performTap();
    scene.set(BRIGHT_SCENE);
    runDisplay(0.5);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('redraws the light layer for each frame and the detail layer only for a new scene', () => {
    const drawLight = jest.spyOn(drawLayers, 'drawLightLayer');
    const drawDetail = jest.spyOn(drawLayers, 'drawDetailLayer');
    const { scene } = renderCanvas();
    jest.clearAllMocks();
    runDisplay(0.25);
    scene.set(BRIGHT_SCENE);
    runDisplay(0.25);
    expect(drawLight).toHaveBeenCalledTimes(30);
    expect(drawDetail).toHaveBeenCalledTimes(1);
    jest.restoreAllMocks();
  });
});
