import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { DetailHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { showConfirmation, showError } from '@/components/ui/toast';
import { MomentGrid } from '@/features/moments/components/moment-grid';
import { MomentThumbnail } from '@/features/moments/components/moment-thumbnail';
import { useMomentStore } from '@/features/moments/stores/moment-store';
import type { Moment } from '@/features/moments/utils/moment';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useBackButton } from '@/hooks/use-back-button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/utils/format';

import { useSequenceStore } from '../stores/sequence-store';
import { KEYFRAME_LIMIT_MESSAGE, MAX_KEYFRAME_COUNT } from '../utils/sequence';

const TITLE = 'Choose Moments';
const MIN_CELL_WIDTH = { phone: 90, tablet: 140 };
/** On a phone, a keyframe added after this many rows is out of view and needs a confirmation. */
const VISIBLE_ROW_COUNT = 3;

interface MomentOptionProps {
  moment: Moment;
  /** The index in the selection, or -1. */
  selectionIndex: number;
  onPress: () => void;
}

function MomentOption({ moment, selectionIndex, onPress }: MomentOptionProps): ReactElement {
  const isSelected = selectionIndex !== -1;
  return (
    <Pressable
      role="checkbox"
      aria-label={moment.name}
      aria-checked={isSelected}
      onPress={onPress}
      className="gap-1.5 active:opacity-pressed"
    >
      <View>
        <MomentThumbnail moment={moment} className="w-full rounded-field" />
        {isSelected && <View className="absolute inset-0 rounded-field border-2 border-primary" />}
        <View
          className={`absolute right-2 top-2 h-7 min-w-7 items-center justify-center rounded-full border-2 border-primary px-1 ${isSelected ? 'bg-primary' : 'bg-scrim'}`}
        >
          {isSelected && (
            <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
              {selectionIndex + 1}
            </Text>
          )}
        </View>
      </View>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {moment.name}
      </Text>
    </Pressable>
  );
}

interface MomentPickerProps {
  /** The number of keyframes that the current sequence already has. */
  keyframeCount: number;
  onClose: () => void;
}

/** Appends the chosen Moments to the current sequence. A page instead of a sheet, since its grid is virtualized. */
export function MomentPicker({ keyframeCount, onClose }: MomentPickerProps): ReactElement {
  const sequenceStore = useSequenceStore();
  const moments = useStore(useMomentStore().state, ({ records }) => records);
  const { isTablet } = useWindowLayout();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectionText = formatCount(selectedIds.length, 'keyframe');
  useBackButton(onClose);

  const addAction = useAsyncAction(async () => {
    await sequenceStore.appendKeyframes(selectedIds);
    onClose();
    if (keyframeCount >= VISIBLE_ROW_COUNT) showConfirmation(`Added ${selectionText} at the end`);
  }, "Couldn't add the keyframes. Try again.");

  function toggleMoment(id: string): void {
    if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((selectedId) => selectedId !== id));
    else if (keyframeCount + selectedIds.length < MAX_KEYFRAME_COUNT) setSelectedIds([...selectedIds, id]);
    else showError(KEYFRAME_LIMIT_MESSAGE);
  }

  return (
    <Overlay>
      <View role="dialog" aria-label={TITLE} aria-modal onAccessibilityEscape={onClose} className="flex-1">
        <Screen>
          <DetailHeader
            leading={<IconButton label="Close" icon={X} onPress={onClose} />}
            title={TITLE}
            subtitle="They play in the order you tap them"
          />
          <MomentGrid
            moments={moments}
            minCellWidth={isTablet ? MIN_CELL_WIDTH.tablet : MIN_CELL_WIDTH.phone}
            renderCell={(moment) => (
              <MomentOption
                moment={moment}
                selectionIndex={selectedIds.indexOf(moment.id)}
                onPress={() => toggleMoment(moment.id)}
              />
            )}
          />
          <Button
            label={selectedIds.length === 0 ? 'Add keyframes' : `Add ${selectionText}`}
            isDisabled={selectedIds.length === 0}
            isBusy={addAction.isPending}
            onPress={addAction.run}
            className="w-full max-w-floating-bar self-center"
          />
        </Screen>
      </View>
    </Overlay>
  );
}
