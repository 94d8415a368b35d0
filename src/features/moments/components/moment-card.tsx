import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { OverflowMenu } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { useSequenceStore } from '@/features/sequencer/stores/sequence-store';
import { countMomentKeyframes } from '@/features/sequencer/utils/sequence';
import { formatCount, formatDayAndTime } from '@/utils/format';

import { MomentThumbnail } from './moment-thumbnail';
import { deleteMomentAndKeyframes } from '../services/delete-moment';
import { useMomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

function getDeletionMessage(keyframeCount: number): string {
  if (keyframeCount === 0) return "This can't be undone.";
  return `Your sequences use it in ${formatCount(keyframeCount, 'keyframe')}, which will be removed too. This can't be undone.`;
}

export function MomentCard({ moment, onPress }: { moment: Moment; onPress: () => void }): ReactElement {
  const momentStore = useMomentStore();
  const sequenceStore = useSequenceStore();
  const keyframeCount = useStore(sequenceStore.state, ({ records }) => countMomentKeyframes(records, moment.id));
  const dateText = formatDayAndTime(moment.createdAt);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${moment.name}, ${dateText}`}
        accessibilityHint="Restores it to the canvas"
        onPress={onPress}
        className="active:opacity-pressed"
      >
        <MomentThumbnail moment={moment} className="w-full rounded-card" />
        <View className="min-h-touch-target justify-center pr-9 pt-2">
          <Text variant="heading" numberOfLines={1}>
            {moment.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </View>
      </Pressable>
      <View className="absolute -bottom-1 right-0">
        <OverflowMenu
          name={moment.name}
          onRename={(name) => momentStore.renameMoment(moment.id, name)}
          deletion={{
            title: `Delete “${moment.name}”?`,
            message: getDeletionMessage(keyframeCount),
            onConfirm: () => deleteMomentAndKeyframes(momentStore, sequenceStore, moment),
          }}
        />
      </View>
    </View>
  );
}
