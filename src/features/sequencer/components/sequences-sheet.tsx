import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { NameSheet } from '@/components/ui/name-sheet';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMomentStore } from '@/features/moments/stores/moment-store';
import { useAsyncAction } from '@/hooks/use-async-action';
import { formatCount } from '@/utils/format';

import { useSequenceStore } from '../stores/sequence-store';
import { formatClockTime } from '../utils/duration-text';
import { indexMoments, resolveSequence, type ResolvedSequence } from '../utils/resolve-sequence';
import { createSequenceName, findCurrentSequence } from '../utils/sequence';

interface SequenceRowProps {
  sequence: ResolvedSequence;
  isSelected: boolean;
  onSelect: () => void;
}

function SequenceRow({ sequence, isSelected, onSelect }: SequenceRowProps): ReactElement {
  const sequenceStore = useSequenceStore();
  const { id, name, keyframes, durationSec } = sequence;
  const summaryText = `${formatCount(keyframes.length, 'keyframe')} · ${formatClockTime(durationSec)}`;

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="radio"
        aria-label={`${name}, ${summaryText}`}
        aria-checked={isSelected}
        onPress={onSelect}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-pressed"
      >
        <View className="w-5">{isSelected && <Icon icon={Check} color="success" />}</View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summaryText}
          </Text>
        </View>
      </Pressable>
      <OverflowMenu
        name={name}
        onRename={(nextName) => sequenceStore.renameSequence(id, nextName)}
        deletion={{
          title: `Delete “${name}”?`,
          message: "Its Moments stay saved. This can't be undone.",
          onConfirm: () => sequenceStore.deleteSequence(id),
        }}
      />
    </View>
  );
}

/** Switches, creates, renames and deletes sequences. */
export function SequencesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const sequenceStore = useSequenceStore();
  const sequences = useStore(sequenceStore.state, ({ records }) => records);
  const momentsById = indexMoments(useStore(useMomentStore().state, ({ records }) => records));
  const currentSequence = findCurrentSequence(sequences);
  const [newName, setNewName] = useState<string | null>(null);

  const selectAction = useAsyncAction(async (id: string) => {
    await sequenceStore.selectSequence(id);
    onClose();
  }, "Couldn't switch sequences. Try again.");

  if (newName !== null) {
    return (
      <NameSheet title="New sequence" initialName={newName} onSave={sequenceStore.createSequence} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title="Sequences"
      onClose={onClose}
      footer={<Button label="New sequence" icon={Plus} onPress={() => setNewName(createSequenceName(sequences))} />}
    >
      <Text variant="detail" color="textSecondary">
        {currentSequence ? 'Ambient plays the selected sequence.' : 'Without a sequence, Ambient plays the canvas.'}
      </Text>
      <Card isRaised role="radiogroup">
        {sequences.map((sequence) => (
          <SequenceRow
            key={sequence.id}
            sequence={resolveSequence(sequence, momentsById)}
            isSelected={sequence === currentSequence}
            onSelect={() => selectAction.run(sequence.id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
