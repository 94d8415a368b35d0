import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useAuroraAnimation, type AuroraAnimationOptions } from '@/features/aurora/hooks/use-aurora-animation';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { blendScenes, createScene } from '@/features/aurora/utils/scene';

import { useSceneCache } from './use-scene-cache';
import type { PlayableSequence } from '../utils/resolve-sequence';
import {
  createTimeline,
  EMPTY_TIMELINE,
  interpolateKeyframes,
  normalizeTime,
  remapTime,
  type Timeline,
} from '../utils/timeline';

const TRANSITION_TIMING = { duration: 500 };

interface SequencePlayerOptions extends Omit<AuroraAnimationOptions, 'scene' | 'onTick'> {
  /** Called on the JS thread while a sequence without loop runs at its end. */
  onEnd?: () => void;
}

export interface SequencePlayer {
  frame: SharedValue<FrameState>;
  /** Empty until the scenes of all keyframes are on the UI thread; the first keyframe shows meanwhile. */
  timeline: SharedValue<Timeline>;
  timeSec: SharedValue<number>;
  /** While true, the clock leaves `timeSec` to the gesture that writes it. */
  isScrubbing: SharedValue<boolean>;
  /** Worklet. Jumps to `nextTimeSec` and blends from the picture on screen. */
  seekToTime: (nextTimeSec: number) => void;
}

/** Plays `sequence` on the UI thread. An edit keeps the playhead in its keyframe and blends to the new picture. */
export function useSequencePlayer(
  sequence: PlayableSequence,
  { onEnd, ...animationOptions }: SequencePlayerOptions,
): SequencePlayer {
  const [firstMoment] = useState(sequence.keyframes[0].moment);
  const [firstScene] = useState(() => createScene(firstMoment.params, firstMoment.colors));
  const { scenes, loadScenes } = useSceneCache();
  const timeline = useSharedValue(EMPTY_TIMELINE);
  const timeSec = useSharedValue(0);
  const isScrubbing = useSharedValue(false);
  const transitionStartScene = useSharedValue(firstScene);
  const transitionProgress = useSharedValue(1);

  const scene = useDerivedValue(() => {
    const targetScene = interpolateKeyframes(timeline.get(), scenes.get(), timeSec.get()) ?? firstScene;
    const progress = transitionProgress.get();
    return progress === 1 ? targetScene : blendScenes(transitionStartScene.get(), targetScene, progress);
  });

  const seekToTime = useCallback(
    (nextTimeSec: number) => {
      'worklet';
      transitionStartScene.set(scene.get());
      transitionProgress.set(0);
      transitionProgress.set(withTiming(1, TRANSITION_TIMING));
      timeSec.set(nextTimeSec);
    },
    [scene, timeSec, transitionProgress, transitionStartScene],
  );

  const advanceTime = useCallback(
    (deltaSec: number) => {
      'worklet';
      const { segments, durationSec } = timeline.get();
      if (segments.length === 0 || isScrubbing.get()) return;
      timeSec.set(normalizeTime(timeline.get(), timeSec.get() + deltaSec));
      if (onEnd && timeSec.get() === durationSec) scheduleOnRN(onEnd);
    },
    [isScrubbing, onEnd, timeSec, timeline],
  );

  const { frame, setPhase } = useAuroraAnimation({ ...animationOptions, scene, onTick: advanceTime });

  useEffect(() => setPhase(firstMoment.phase), [firstMoment, setPhase]);

  useEffect(() => {
    let isSuperseded = false;
    void loadScenes(sequence.keyframes.map(({ moment }) => moment)).then(() => {
      if (isSuperseded) return;
      const nextTimeline = createTimeline(sequence);
      scheduleOnUI(() => {
        'worklet';
        if (timeline.get().segments.length > 0) seekToTime(remapTime(timeline.get(), nextTimeline, timeSec.get()));
        timeline.set(nextTimeline);
      });
    });
    return () => {
      isSuperseded = true;
    };
  }, [loadScenes, seekToTime, sequence, timeSec, timeline]);

  return useMemo(
    () => ({ frame, timeline, timeSec, isScrubbing, seekToTime }),
    [frame, timeline, timeSec, isScrubbing, seekToTime],
  );
}
