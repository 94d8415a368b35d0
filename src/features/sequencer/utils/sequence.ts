import { z } from 'zod';

import { createId } from '@/utils/create-id';
import { UserFacingError } from '@/utils/errors';
import { createUniqueName, nameSchema } from '@/utils/names';

export const MIN_DURATION_SEC = 1;
export const MAX_DURATION_SEC = 120;
export const DEFAULT_DURATION_SEC = 10;
export const MAX_KEYFRAME_COUNT = 500;
export const KEYFRAME_LIMIT_MESSAGE = `A sequence holds up to ${MAX_KEYFRAME_COUNT} keyframes.`;

const keyframeSchema = z.object({
  /** Distinguishes keyframes of the same Moment. */
  id: z.string().min(1),
  momentId: z.string(),
  /** The transition time to the next keyframe. */
  durationSec: z.number().min(MIN_DURATION_SEC).max(MAX_DURATION_SEC),
});

export const sequenceSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  loop: z.boolean(),
  keyframes: z.array(keyframeSchema),
  /** Marks the sequence that the Sequencer shows and Ambient plays. */
  isCurrent: z.boolean(),
});

export type Keyframe = z.infer<typeof keyframeSchema>;
export type Sequence = z.infer<typeof sequenceSchema>;

export function createKeyframe(momentId: string, durationSec = DEFAULT_DURATION_SEC): Keyframe {
  return { id: createId(), momentId, durationSec };
}

/** Falls back to the first sequence, which becomes current when the marked one is deleted. */
export function findCurrentSequence(sequences: readonly Sequence[]): Sequence | undefined {
  return sequences.find((sequence) => sequence.isCurrent) ?? sequences[0];
}

export function createSequenceName(sequences: readonly Sequence[]): string {
  return createUniqueName(`Sequence ${sequences.length + 1}`, sequences);
}

export function countMomentKeyframes(sequences: readonly Sequence[], momentId: string): number {
  return sequences.flatMap(({ keyframes }) => keyframes).filter((keyframe) => keyframe.momentId === momentId).length;
}

function findKeyframeIndex({ keyframes }: Sequence, keyframeId: string): number {
  return keyframes.findIndex(({ id }) => id === keyframeId);
}

/** Inserts `newKeyframes` before keyframe `nextKeyframeId`, or at the end if there is no such keyframe. */
export function insertKeyframes(sequence: Sequence, newKeyframes: Keyframe[], nextKeyframeId?: string): Sequence {
  if (sequence.keyframes.length + newKeyframes.length > MAX_KEYFRAME_COUNT) {
    throw new UserFacingError(KEYFRAME_LIMIT_MESSAGE);
  }
  const keyframes = [...sequence.keyframes];
  const nextIndex = nextKeyframeId === undefined ? -1 : findKeyframeIndex(sequence, nextKeyframeId);
  keyframes.splice(nextIndex === -1 ? keyframes.length : nextIndex, 0, ...newKeyframes);
  return { ...sequence, keyframes };
}

/** Moves keyframe `keyframeId` to the index of keyframe `targetKeyframeId`. */
export function moveKeyframe(sequence: Sequence, keyframeId: string, targetKeyframeId: string): Sequence {
  const fromIndex = findKeyframeIndex(sequence, keyframeId);
  const toIndex = findKeyframeIndex(sequence, targetKeyframeId);
  if (fromIndex === -1 || toIndex === -1) return sequence;
  const keyframes = [...sequence.keyframes];
  const movedKeyframes = keyframes.splice(fromIndex, 1);
  keyframes.splice(toIndex, 0, ...movedKeyframes);
  return { ...sequence, keyframes };
}

export function removeKeyframes(sequence: Sequence, shouldRemove: (keyframe: Keyframe) => boolean): Sequence {
  return { ...sequence, keyframes: sequence.keyframes.filter((keyframe) => !shouldRemove(keyframe)) };
}

export function setKeyframeDuration(sequence: Sequence, keyframeId: string, durationSec: number): Sequence {
  const keyframes = sequence.keyframes.map((keyframe) =>
    keyframe.id === keyframeId ? { ...keyframe, durationSec } : keyframe,
  );
  return { ...sequence, keyframes };
}
