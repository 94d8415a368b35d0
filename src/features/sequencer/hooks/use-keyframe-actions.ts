import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showConfirmation, showFailure } from '@/components/ui/toast';

import { useSequenceStore } from '../stores/sequence-store';
import type { ResolvedKeyframe, ResolvedSequence } from '../utils/resolve-sequence';
import {
  createKeyframe,
  insertKeyframes,
  moveKeyframe,
  removeKeyframes,
  setKeyframeDuration,
  type Sequence,
} from '../utils/sequence';

/** Indices count the resolved keyframes. A failed write shows an error, except where noted. */
export interface KeyframeActions {
  /** Resolves to whether the new order was stored. */
  moveKeyframe: (keyframe: ResolvedKeyframe, toIndex: number) => Promise<boolean>;
  duplicateKeyframe: (keyframe: ResolvedKeyframe) => Promise<void>;
  /** Confirms with Undo. */
  deleteKeyframe: (keyframe: ResolvedKeyframe) => Promise<void>;
  /** Rejects on a failed write, so that the form stays open. */
  setDuration: (keyframe: ResolvedKeyframe, durationSec: number) => Promise<void>;
  setLoop: (loop: boolean) => Promise<boolean>;
}

export function useKeyframeActions({ id: sequenceId, keyframes }: ResolvedSequence): KeyframeActions {
  const sequenceStore = useSequenceStore();

  return useMemo(() => {
    async function saveChange(change: (sequence: Sequence) => Sequence): Promise<boolean> {
      try {
        await sequenceStore.updateSequence(sequenceId, change);
        return true;
      } catch (error) {
        showFailure(error, "Couldn't save the sequence. Try again.");
        return false;
      }
    }

    function findNextKeyframeId(keyframeId: string): string | undefined {
      return keyframes[keyframes.findIndex(({ id }) => id === keyframeId) + 1]?.id;
    }

    return {
      async moveKeyframe({ id }, toIndex) {
        const isSaved = await saveChange((sequence) => moveKeyframe(sequence, id, keyframes[toIndex]?.id ?? id));
        if (isSaved) AccessibilityInfo.announceForAccessibility(`Now keyframe ${toIndex + 1} of ${keyframes.length}`);
        return isSaved;
      },
      async duplicateKeyframe({ id, momentId, durationSec }) {
        const copy = createKeyframe(momentId, durationSec);
        await saveChange((sequence) => insertKeyframes(sequence, [copy], findNextKeyframeId(id)));
      },
      async deleteKeyframe({ id, momentId, durationSec }) {
        if (!(await saveChange((sequence) => removeKeyframes(sequence, (keyframe) => keyframe.id === id)))) return;
        const copy = createKeyframe(momentId, durationSec);
        showConfirmation('Keyframe deleted', {
          label: 'Undo',
          onPress: () => saveChange((sequence) => insertKeyframes(sequence, [copy], findNextKeyframeId(id))),
        });
      },
      setDuration: ({ id }, durationSec) =>
        sequenceStore.updateSequence(sequenceId, (sequence) => setKeyframeDuration(sequence, id, durationSec)),
      setLoop: (loop) => saveChange((sequence) => ({ ...sequence, loop })),
    };
  }, [keyframes, sequenceId, sequenceStore]);
}
