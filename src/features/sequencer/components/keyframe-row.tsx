import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { OverflowMenu, type MenuAction } from '@/components/ui/overflow-menu';
import { useOpenSheet } from '@/components/ui/sheet-host';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { MomentThumbnail } from '@/features/moments/components/moment-thumbnail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/utils/format';

import { DurationSheet } from './duration-sheet';
import type { KeyframeActions } from '../hooks/use-keyframe-actions';
import type { Playback } from '../hooks/use-playback';
import { formatClockTime } from '../utils/duration-text';
import type { ResolvedKeyframe } from '../utils/resolve-sequence';

/** In points. Large text makes a row taller. */
export const MIN_ROW_HEIGHT = 72;

interface KeyframeRowProps {
  keyframe: ResolvedKeyframe;
  index: number;
  keyframeCount: number;
  playback: Playback;
  actions: KeyframeActions;
}

function createMenuActions({ keyframe, index, keyframeCount, actions }: KeyframeRowProps): MenuAction[] {
  const moveActions = [
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < keyframeCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => actions.moveKeyframe(keyframe, toIndex) }));
  return [
    ...moveActions,
    { label: 'Duplicate', icon: Copy, onPress: () => actions.duplicateKeyframe(keyframe) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => actions.deleteKeyframe(keyframe) },
  ];
}

/** The menu's actions are also the row's accessibility actions, which replace the drag for a screen reader. */
export function KeyframeRow(props: KeyframeRowProps): ReactElement {
  const { keyframe, index, keyframeCount, playback, actions } = props;
  const { moment, startSec, durationSec } = keyframe;
  const { isNarrow } = useWindowLayout();
  const openSheet = useOpenSheet();
  const isPlaying = useStore(
    playback.playheadStore,
    ({ keyframeIndex }) => playback.isPlaying && keyframeIndex === index,
  );
  const statusText = isPlaying ? 'Playing' : `Starts at ${formatClockTime(startSec)}`;
  const menuActions = createMenuActions(props);

  function openDurationSheet(): void {
    openSheet((closeSheet) => (
      <DurationSheet
        keyframe={keyframe}
        onSave={(nextDurationSec) => actions.setDuration(keyframe, nextDurationSec)}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <View className="flex-row items-center rounded-card bg-surface" style={{ minHeight: MIN_ROW_HEIGHT }}>
      <Sortable.Handle>
        <View testID="keyframe-handle" className="h-16 w-touch-target items-center justify-center">
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        aria-label={`Keyframe ${index + 1} of ${keyframeCount}: ${moment.name}, ${statusText}`}
        accessibilityHint="Moves the playhead here"
        accessibilityActions={menuActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          menuActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => scheduleOnUI(playback.player.seekToTime, startSec)}
        className={`flex-1 flex-row items-center self-stretch py-2 pr-1 active:opacity-pressed ${isNarrow ? 'gap-2' : 'gap-3'}`}
      >
        <MomentThumbnail moment={moment} className={`rounded-thumbnail ${isNarrow ? 'w-8' : 'w-10'}`} />
        <View className="flex-1">
          <Text variant={isNarrow ? 'label' : 'heading'} numberOfLines={1}>
            {moment.name}
          </Text>
          <Text variant="caption" color={isPlaying ? 'success' : 'textSecondary'}>
            {statusText}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Duration of keyframe ${index + 1}: ${formatCount(durationSec, 'second')}`}
        onPress={openDurationSheet}
        className="min-h-touch-target min-w-touch-target justify-center active:opacity-pressed"
      >
        <View className={`items-center rounded-full bg-surface-raised py-2.5 ${isNarrow ? 'px-2' : 'px-3'}`}>
          <Text variant="mono" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{`${durationSec} s`}</Text>
        </View>
      </Pressable>
      <OverflowMenu name={`Keyframe ${index + 1}: ${moment.name}`} actions={menuActions} />
    </View>
  );
}
