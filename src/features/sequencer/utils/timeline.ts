import { computeSmoothStep } from '@/features/aurora/utils/interpolation';
import { blendScenes, type Scene } from '@/features/aurora/utils/scene';
import { clampNumber } from '@/utils/clamp-number';

import type { ResolvedSequence } from './resolve-sequence';

/** The interval in which one keyframe's scene turns into the next one's. */
interface Segment {
  keyframeId: string;
  momentId: string;
  startSec: number;
  endSec: number;
}

/** The part of a sequence that the UI thread needs. It holds no scenes, so it is cheap to send after every edit. */
export interface Timeline {
  segments: Segment[];
  durationSec: number;
  loop: boolean;
}

export type ScenesByMomentId = Partial<Record<string, Scene>>;

export const EMPTY_TIMELINE: Timeline = { segments: [], durationSec: 0, loop: false };

export function createTimeline({ keyframes, durationSec, loop }: ResolvedSequence): Timeline {
  const segments = keyframes.map(({ id, momentId, startSec }, index) => ({
    keyframeId: id,
    momentId,
    startSec,
    endSec: keyframes[index + 1]?.startSec ?? durationSec,
  }));
  return { segments, durationSec, loop };
}

/** Binary search for the last segment that starts at or before `timeSec`. */
export function findSegmentIndex({ segments }: Timeline, timeSec: number): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = segments.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((segments[middleIndex]?.startSec ?? Infinity) <= timeSec) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/**
 * Returns the scene at `timeSec`, or null for an empty timeline. Each segment eases with zero slope at both ends.
 * The last one leads back to the first keyframe with `loop`, and holds its own scene without.
 */
export function interpolateKeyframes(timeline: Timeline, scenes: ScenesByMomentId, timeSec: number): Scene | null {
  'worklet';
  const { segments, loop } = timeline;
  const index = findSegmentIndex(timeline, timeSec);
  const segment = segments[index];
  const nextSegment = segments[index + 1] ?? (loop ? segments[0] : segment);
  if (!segment || !nextSegment) return null;

  const scene = scenes[segment.momentId];
  const nextScene = scenes[nextSegment.momentId];
  if (!scene || !nextScene) throw new Error(`scenes lacks Moment ${segment.momentId} or ${nextSegment.momentId}.`);
  // The renderer redraws its detail layer only for a new scene object.
  if (scene === nextScene) return scene;
  return blendScenes(scene, nextScene, computeSmoothStep(segment.startSec, segment.endSec, timeSec));
}

/** Wraps `timeSec` with `loop`, and stops it at the end without. */
export function normalizeTime({ durationSec, loop }: Timeline, timeSec: number): number {
  'worklet';
  return loop ? timeSec % durationSec : clampNumber(timeSec, 0, durationSec);
}

/**
 * Returns the time in `nextTimeline` that has the same keyframe and progress as `timeSec` has in `timeline`. If that
 * keyframe was removed, returns the start of the keyframe that took its index, or else 0.
 */
export function remapTime(timeline: Timeline, nextTimeline: Timeline, timeSec: number): number {
  'worklet';
  const index = findSegmentIndex(timeline, timeSec);
  const segment = timeline.segments[index];
  const nextSegment = nextTimeline.segments.find(({ keyframeId }) => keyframeId === segment?.keyframeId);
  if (!segment || !nextSegment) return nextTimeline.segments[index]?.startSec ?? 0;

  const progress = (timeSec - segment.startSec) / (segment.endSec - segment.startSec);
  return nextSegment.startSec + progress * (nextSegment.endSec - nextSegment.startSec);
}
