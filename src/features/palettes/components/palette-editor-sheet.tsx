import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { ColorPickerPanel } from './color-picker-panel';
import { ColorStopRow } from './color-stop-row';
import { PaletteFormSheet, type PaletteFormProps } from './palette-form-sheet';
import { SelectedColorRow } from './selected-color-row';
import { createColorDraft, isHexTextValid, reduceColorDraft } from '../utils/color-draft';
import { areColorsEqual } from '../utils/palette';

interface PaletteEditorSheetProps extends PaletteFormProps {
  title: string;
  initialColors: string[];
}

/** The text fields come before the picker, so that they stay in view when the keyboard shortens the sheet. */
export function PaletteEditorSheet({ initialColors, ...formProps }: PaletteEditorSheetProps): ReactElement {
  const [draft, dispatch] = useReducer(reduceColorDraft, initialColors, createColorDraft);
  const { isShort } = useWindowLayout();
  const isHexInvalid = !isHexTextValid(draft);

  return (
    <PaletteFormSheet
      {...formProps}
      colors={draft.colors}
      hasEditedColors={isHexInvalid || !areColorsEqual(draft.colors, initialColors)}
      hasInvalidInput={isHexInvalid}
    >
      {(nameField) => (
        <View className={`gap-3 ${isShort ? 'flex-row' : 'flex-col'}`}>
          <View className={`gap-3 ${isShort ? 'flex-1' : ''}`}>
            {nameField}
            <ColorStopRow draft={draft} dispatch={dispatch} />
            <SelectedColorRow draft={draft} dispatch={dispatch} />
          </View>
          <View className={isShort ? 'w-48' : 'w-full'}>
            <ColorPickerPanel target={draft.pickerTarget} dispatch={dispatch} />
          </View>
        </View>
      )}
    </PaletteFormSheet>
  );
}
