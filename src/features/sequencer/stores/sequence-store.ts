import type { Adapters } from '@/services/adapters';
import { createCollection, type Collection } from '@/services/collection';
import { createId } from '@/utils/create-id';
import { createRequiredContext } from '@/utils/create-required-context';
import { createUniqueName, renameRecord } from '@/utils/names';

import {
  createKeyframe,
  createSequenceName,
  findCurrentSequence,
  insertKeyframes,
  removeKeyframes,
  sequenceSchema,
  type Sequence,
} from '../utils/sequence';

export interface SequenceStore extends Collection<Sequence> {
  /** Adds an empty sequence and makes it current. */
  createSequence(name: string): Promise<void>;
  selectSequence(id: string): Promise<void>;
  renameSequence(id: string, name: string): Promise<void>;
  deleteSequence(id: string): Promise<void>;
  updateSequence(id: string, change: (sequence: Sequence) => Sequence): Promise<void>;
  /** Appends one keyframe per Moment to the current sequence, which is created if there is none. */
  appendKeyframes(momentIds: string[]): Promise<void>;
  /** Removes the Moment's keyframes from every sequence. */
  removeMomentKeyframes(momentId: string): Promise<void>;
}

function markCurrent(sequences: Sequence[], id: string): Sequence[] {
  return sequences.map((sequence) => ({ ...sequence, isCurrent: sequence.id === id }));
}

function addSequence(sequences: Sequence[], name: string): Sequence[] {
  const id = createId();
  const sequence = { id, name: createUniqueName(name, sequences), loop: true, keyframes: [], isCurrent: true };
  return markCurrent([...sequences, sequence], id);
}

export function createSequenceStore({ storage }: Adapters): SequenceStore {
  const collection = createCollection(storage, 'sequences', sequenceSchema);
  const { update } = collection;
  return {
    ...collection,
    createSequence: (name) => update((sequences) => addSequence(sequences, name)),
    selectSequence: (id) => update((sequences) => markCurrent(sequences, id)),
    renameSequence: (id, name) => update((sequences) => renameRecord(sequences, id, name)),
    deleteSequence: (id) => update((sequences) => sequences.filter((sequence) => sequence.id !== id)),
    updateSequence: (id, change) =>
      update((sequences) => sequences.map((sequence) => (sequence.id === id ? change(sequence) : sequence))),
    appendKeyframes: (momentIds) =>
      update((storedSequences) => {
        const sequences = storedSequences.length > 0 ? storedSequences : addSequence([], createSequenceName([]));
        const currentSequence = findCurrentSequence(sequences);
        const keyframes = momentIds.map((momentId) => createKeyframe(momentId));
        return sequences.map((sequence) =>
          sequence === currentSequence ? insertKeyframes(sequence, keyframes) : sequence,
        );
      }),
    removeMomentKeyframes: (momentId) =>
      update((sequences) =>
        sequences.map((sequence) => removeKeyframes(sequence, (keyframe) => keyframe.momentId === momentId)),
      ),
  };
}

export const [SequenceStoreProvider, useSequenceStore] = createRequiredContext<SequenceStore>('SequenceStore');
