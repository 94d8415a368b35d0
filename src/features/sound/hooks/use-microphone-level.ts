import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { STANDARD_TIMING } from '@/components/ui/motion';
import { useAdapters } from '@/services/adapters';
import { createTaskQueue } from '@/utils/create-task-queue';
import { logHandledError } from '@/utils/errors';

import { createLevelFollower, READING_INTERVAL_MS } from '../utils/level-follower';

/** Metering records to a file, and each restart deletes it. This bounds the audio on disk at any moment. */
export const RESTART_INTERVAL_MS = 60_000;

/** Interpolates between readings, which arrive less often than frames. Skipping it would add flicker, not remove it. */
const READING_TIMING = { duration: READING_INTERVAL_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Runs the microphone while `isActive` and returns its level from 0 to 1. Calls `onError` if it cannot start. */
export function useMicrophoneLevel(isActive: boolean, onError: (error: unknown) => void): SharedValue<number> {
  const { microphone } = useAdapters();
  const level = useSharedValue(0);
  const [enqueueTask] = useState(createTaskQueue);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    let isStopped = false;
    const followLevel = createLevelFollower();

    function startMetering(): void {
      // Moving to the background can make a pending start fail, which must not turn sound off.
      enqueueTask(() => microphone.start()).catch((error: unknown) =>
        isStopped ? logHandledError(error) : handleError(error),
      );
    }

    function updateLevel(): void {
      level.set(withTiming(followLevel(microphone.readDecibels()), READING_TIMING));
    }

    startMetering();
    const timers = [setInterval(startMetering, RESTART_INTERVAL_MS), setInterval(updateLevel, READING_INTERVAL_MS)];
    return () => {
      isStopped = true;
      for (const timer of timers) clearInterval(timer);
      level.set(withTiming(0, STANDARD_TIMING));
      enqueueTask(() => microphone.stop()).catch(logHandledError);
    };
  }, [enqueueTask, isActive, level, microphone]);

  return level;
}
