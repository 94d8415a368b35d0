import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/constants/design-tokens';
import { useAdapters } from '@/services/adapters';
import { logHandledError } from '@/utils/errors';

import { buildKit, type BuildProgress, type BuildRequest } from '../services/build-kit';
import { useKitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';

/** The share of a format's work that is complete after each step, and the time over which the fill approaches it. */
const STEP_ESTIMATES = {
  rendering: { endFraction: 0.85, durationMs: 2500 },
  checking: { endFraction: 1, durationMs: 400 },
};

export interface ActiveBuild {
  /** Null until the first step starts. */
  progress: BuildProgress | null;
  isCancelling: boolean;
  /** From 0 to 1. It advances on the UI thread while a step blocks the JS thread. */
  completedFraction: SharedValue<number>;
}

interface KitBuild {
  activeBuild: ActiveBuild | null;
  /** True from a failure until the next start. A cancelled build has not failed. */
  hasFailed: boolean;
  /** Ignored while a build is active, so that a double tap starts one. */
  start: (request: BuildRequest) => void;
  cancel: () => void;
}

/** Runs `buildKit` for a screen, and cancels it when the screen unmounts. */
export function useKitBuild(onBuilt: (kit: Kit) => void): KitBuild {
  const { files, hasher, haptics } = useAdapters();
  const kitStore = useKitStore();
  const [status, setStatus] = useState<'idle' | 'building' | 'cancelling' | 'failed'>('idle');
  const [progress, setProgress] = useState<BuildProgress | null>(null);
  const completedFraction = useSharedValue(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function showProgress(nextProgress: BuildProgress, { formats }: BuildRequest): void {
    const { endFraction, durationMs } = STEP_ESTIMATES[nextProgress.step];
    const targetFraction = (formats.indexOf(nextProgress.format) + endFraction) / formats.length;
    completedFraction.set(withTiming(targetFraction, { duration: durationMs, easing: Easing.out(Easing.quad) }));
    setProgress(nextProgress);
  }

  async function runBuild(request: BuildRequest): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    completedFraction.set(0);
    setProgress(null);
    setStatus('building');
    try {
      // The progress view needs the JS thread to lay itself out before the first step blocks that thread.
      await new Promise((resolve) => setTimeout(resolve, durations.fast));
      const onProgress = (nextProgress: BuildProgress): void => showProgress(nextProgress, request);
      const kit = await buildKit({ files, hasher, kitStore }, { ...request, signal, onProgress });
      haptics.playLightImpact();
      onBuilt(kit);
    } catch (error) {
      if (!signal.aborted) logHandledError(error);
      setStatus(signal.aborted ? 'idle' : 'failed');
      abortControllerRef.current = null;
    }
  }

  function cancel(): void {
    if (!abortControllerRef.current) return;
    abortControllerRef.current.abort();
    setStatus('cancelling');
  }

  const isCancelling = status === 'cancelling';
  return {
    activeBuild: status === 'building' || isCancelling ? { progress, isCancelling, completedFraction } : null,
    hasFailed: status === 'failed',
    start: (request) => void runBuild(request),
    cancel,
  };
}
