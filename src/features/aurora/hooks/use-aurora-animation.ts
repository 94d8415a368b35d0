import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getMinFrameIntervalMs } from '../utils/frame-rate';
import { createFrameState, type FrameState } from '../utils/frame-state';
import { wrapPhase } from '../utils/phase';
import type { Scene } from '../utils/scene';
import { advanceTouchState, createTouchState, type TouchState } from '../utils/touch-state';

const DEFAULT_MAX_FRAME_RATE = 60;
/** After a stall the animation continues from where it was instead of jumping. */
const MAX_DELTA_SEC = 0.25;

export interface AuroraAnimationOptions {
  scene: SharedValue<Scene> | DerivedValue<Scene>;
  isRunning: boolean;
  maxFrameRate?: number;
  /** From 0 (silence) to 1. */
  soundLevel?: SharedValue<number>;
  /** Worklet, called once per drawn frame while `isRunning` is true. */
  onTick?: (deltaSec: number) => void;
}

export interface AuroraAnimation {
  /** The frame on screen. `frame.get()` returns an immutable value, so it also freezes the frame. */
  frame: SharedValue<FrameState>;
  /** Written by gestures and copied into `frame` at the next tick, so that touch events cause no extra redraws. */
  touch: SharedValue<TouchState>;
  /** Jumps to `phase` and clears drags, pulses and the held sound level. */
  setPhase: (phase: number) => void;
}

/** Advances a `FrameState` on the UI thread, without React commits. */
export function useAuroraAnimation({
  scene,
  isRunning,
  maxFrameRate = DEFAULT_MAX_FRAME_RATE,
  soundLevel,
  onTick,
}: AuroraAnimationOptions): AuroraAnimation {
  const [initialFrame] = useState(() => createFrameState(scene.get()));
  const frame = useSharedValue(initialFrame);
  const touch = useSharedValue(initialFrame.touch);
  const pendingTimeMs = useSharedValue(0);
  const isRedrawThrottled = useSharedValue(false);
  const minFrameIntervalMs = getMinFrameIntervalMs(maxFrameRate);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedMs = pendingTimeMs.get() + (timeSincePreviousFrame ?? 0);
      if (elapsedMs < minFrameIntervalMs) {
        pendingTimeMs.set(elapsedMs);
        return;
      }
      pendingTimeMs.set(0);
      const deltaSec = Math.min(elapsedMs / 1000, MAX_DELTA_SEC);
      onTick?.(deltaSec);
      touch.set(advanceTouchState(touch.get(), deltaSec));
      frame.set({
        scene: scene.get(),
        phase: wrapPhase(frame.get().phase + scene.get().speed * deltaSec),
        soundLevel: soundLevel?.get() ?? 0,
        touch: touch.get(),
      });
    },
    [frame, minFrameIntervalMs, onTick, pendingTimeMs, scene, soundLevel, touch],
  );

  const clock = useFrameCallback(advanceFrame, false);
  useEffect(() => {
    clock.setActive(isRunning);
  }, [clock, isRunning]);

  // While the clock is stopped, a scene change is drawn at once, and then at most once per frame interval.
  useAnimatedReaction(
    () => (isRunning || isRedrawThrottled.get() ? null : scene.get()),
    (nextScene) => {
      if (nextScene && nextScene !== frame.get().scene) {
        frame.set({ ...frame.get(), scene: nextScene });
        isRedrawThrottled.set(true);
        setTimeout(() => isRedrawThrottled.set(false), minFrameIntervalMs);
      }
    },
    [isRunning, minFrameIntervalMs, scene],
  );

  const setPhase = useCallback(
    (phase: number) => {
      scheduleOnUI(() => {
        'worklet';
        touch.set(createTouchState());
        frame.set({ ...frame.get(), phase: wrapPhase(phase), soundLevel: 0, touch: touch.get() });
      });
    },
    [frame, touch],
  );

  return useMemo(() => ({ frame, touch, setPhase }), [frame, touch, setPhase]);
}
