import { memo, type ReactElement } from 'react';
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

/** `keyframeCount` is null while the sequences are not loaded. */
function getDeletionMessage(keyframeCount: number | null): string {
  if (keyframeCount === null) return "Any keyframes that use it will be removed too. This can't be undone.";
  if (keyframeCount === 0) return "This can't be undone.";
  return `Your sequences use it in ${formatCount(keyframeCount, 'keyframe')}, which will be removed too. This can't be undone.`;
}

interface MomentCardProps {
  moment: Moment;
  onPress: (moment: Moment) => void;
}

// Memoized, because a FlatList with columns renders every mounted row again whenever scrolling adds one.
export const MomentCard = memo(function MomentCard({ moment, onPress }: MomentCardProps): ReactElement {
  const momentStore = useMomentStore();
  const sequenceStore = useSequenceStore();
  const keyframeCount = useStore(sequenceStore.state, ({ status, records }) =>
    status === 'ready' ? countMomentKeyframes(records, moment.id) : null,
  );
  const dateText = formatDayAndTime(moment.createdAt);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${moment.name}, ${dateText}`}
        accessibilityHint="Restores it to the canvas"
        onPress={() => onPress(moment)}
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
});
