import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { NameField } from '@/components/ui/text-field';
import { useAsyncAction } from '@/hooks/use-async-action';
import { getNameError } from '@/utils/names';

import { useSheetHeightFraction } from '../hooks/use-sheet-height-fraction';
import type { PaletteContent } from '../stores/palette-store';

export interface PaletteFormProps {
  initialName: string;
  /** If it rejects, the error is shown and the form keeps its input. */
  onSave: (content: PaletteContent) => Promise<void>;
  onPreview: (colors: string[] | null) => void;
  onClose: () => void;
}

interface PaletteFormSheetProps extends PaletteFormProps {
  title: string;
  /** Shown on the aurora while the sheet is open. */
  colors: string[];
  /** True if closing would lose the user's changes to `colors`. */
  hasEditedColors?: boolean;
  hasInvalidInput?: boolean;
  /** Shown beside Save. */
  secondaryAction?: ReactNode;
  /** Lays out the content, including `nameField`. */
  children: (nameField: ReactElement) => ReactNode;
}

/** Previews, names and saves `colors`, and asks before it discards changes. */
export function PaletteFormSheet({
  title,
  initialName,
  colors,
  hasEditedColors = false,
  hasInvalidInput = false,
  secondaryAction,
  onSave,
  onPreview,
  onClose,
  children,
}: PaletteFormSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const maxHeightFraction = useSheetHeightFraction(0.76);
  const hasChanges = hasEditedColors || name !== initialName;
  const saveAction = useAsyncAction(async () => {
    await onSave({ name, colors });
    onClose();
  }, "Couldn't save the palette. Try again.");

  const previewColors = useEffectEvent(onPreview);
  useEffect(() => {
    previewColors(colors);
    return () => previewColors(null);
  }, [colors]);

  return (
    <FormSheet
      title={title}
      onClose={onClose}
      hasChanges={hasChanges}
      isContentDraggable={false}
      hasScrim={false}
      maxHeightFraction={maxHeightFraction}
      footer={
        <View className="flex-row gap-2">
          {secondaryAction}
          <Button
            label="Save palette"
            isDisabled={hasInvalidInput || getNameError(name) !== null}
            isBusy={saveAction.isPending}
            onPress={saveAction.run}
            className="flex-1"
          />
        </View>
      }
    >
      {children(<NameField value={name} onChangeText={setName} />)}
    </FormSheet>
  );
}
