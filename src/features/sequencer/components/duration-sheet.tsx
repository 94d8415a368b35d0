import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAsyncAction } from '@/hooks/use-async-action';

import { parseDuration } from '../utils/duration-text';
import type { ResolvedKeyframe } from '../utils/resolve-sequence';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '../utils/sequence';

const PRESETS_SEC = [5, 10, 30, 60, 120];

interface DurationSheetProps {
  keyframe: ResolvedKeyframe;
  /** If it rejects, the error is shown and the typed text stays. */
  onSave: (durationSec: number) => Promise<void>;
  onClose: () => void;
}

export function DurationSheet({ keyframe, onSave, onClose }: DurationSheetProps): ReactElement {
  const initialText = String(keyframe.durationSec);
  const [text, setText] = useState(initialText);
  const { durationSec, errorMessage } = parseDuration(text);
  const saveAction = useAsyncAction(async (nextDurationSec: number | null) => {
    if (nextDurationSec === null) return;
    await onSave(nextDurationSec);
    onClose();
  }, "Couldn't save the duration. Try again.");

  return (
    <FormSheet title="Duration" onClose={onClose} hasChanges={text !== initialText}>
      {/* The field and its action come first, where the keyboard cannot cover them in any window. */}
      <View className="flex-row items-start gap-2">
        <View className="flex-1 pt-0.5">
          <TextField
            label="Seconds"
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => saveAction.run(durationSec)}
            errorMessage={errorMessage}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <Button
          label="Save"
          className="min-w-20"
          isDisabled={durationSec === null}
          isBusy={saveAction.isPending}
          onPress={() => saveAction.run(durationSec)}
        />
      </View>
      <View className="flex-row gap-2">
        {PRESETS_SEC.map((presetSec) => (
          <Pressable
            key={presetSec}
            role="button"
            aria-label={`${presetSec} seconds`}
            aria-selected={presetSec === durationSec}
            onPress={() => saveAction.run(presetSec)}
            className={`h-touch-target flex-1 items-center justify-center rounded-full border bg-surface-raised active:opacity-pressed ${presetSec === durationSec ? 'border-primary' : 'border-transparent'}`}
          >
            <Text variant="mono" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{`${presetSec} s`}</Text>
          </Pressable>
        ))}
      </View>
      <Text variant="detail" color="textSecondary">
        {`How long “${keyframe.moment.name}” takes to become the next keyframe, from ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC} seconds.`}
      </Text>
    </FormSheet>
  );
}
