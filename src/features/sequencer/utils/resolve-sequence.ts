import type { Moment } from '@/features/moments/utils/moment';

import type { Keyframe, Sequence } from './sequence';

export interface ResolvedKeyframe extends Keyframe {
  moment: Moment;
  startSec: number;
}

export interface ResolvedSequence extends Sequence {
  keyframes: ResolvedKeyframe[];
  durationSec: number;
}

export interface PlayableSequence extends ResolvedSequence {
  keyframes: [ResolvedKeyframe, ...ResolvedKeyframe[]];
}

export function indexMoments(moments: readonly Moment[]): ReadonlyMap<string, Moment> {
  return new Map(moments.map((moment) => [moment.id, moment]));
}

/** Adds each keyframe's Moment and start time. A keyframe whose Moment no longer exists is skipped. */
export function resolveSequence(sequence: Sequence, momentsById: ReadonlyMap<string, Moment>): ResolvedSequence {
  const keyframes: ResolvedKeyframe[] = [];
  // Whole milliseconds keep a sum of tenths exact.
  let elapsedMs = 0;
  for (const keyframe of sequence.keyframes) {
    const moment = momentsById.get(keyframe.momentId);
    if (!moment) continue;
    keyframes.push({ ...keyframe, moment, startSec: elapsedMs / 1000 });
    elapsedMs += Math.round(keyframe.durationSec * 1000);
  }
  return { ...sequence, keyframes, durationSec: elapsedMs / 1000 };
}

export function isPlayable(sequence: ResolvedSequence | undefined): sequence is PlayableSequence {
  return sequence !== undefined && sequence.keyframes.length > 0;
}
