import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';

import { ColorPickerPanel } from './color-picker-panel';
import { ColorStopRow } from './color-stop-row';
import { PaletteFormSheet, type PaletteFormProps } from './palette-form-sheet';
import { createColorDraft, reduceColorDraft } from '../utils/color-draft';
import { areColorsEqual, MIN_COLOR_COUNT } from '../utils/palette';
import { parseHexColor } from '../utils/parse-hex-color';

interface PaletteEditorSheetProps extends PaletteFormProps {
  title: string;
  initialColors: string[];
}

export function PaletteEditorSheet({ initialColors, ...formProps }: PaletteEditorSheetProps): ReactElement {
  const [draft, dispatch] = useReducer(reduceColorDraft, initialColors, createColorDraft);
  const { colors, selectedIndex, hexText } = draft;
  const isHexInvalid = parseHexColor(hexText) === null;

  return (
    <PaletteFormSheet
      {...formProps}
      colors={colors}
      hasEditedColors={isHexInvalid || !areColorsEqual(colors, initialColors)}
      hasInvalidInput={isHexInvalid}
    >
      <ColorStopRow draft={draft} dispatch={dispatch} />
      <ColorPickerPanel target={draft.pickerTarget} dispatch={dispatch} />
      <View className="flex-row flex-wrap justify-end">
        <View className="min-w-32 flex-1 pr-1">
          <TextField
            label="Hex"
            value={hexText}
            onChangeText={(text) => dispatch({ type: 'typeHex', text })}
            errorMessage={isHexInvalid ? 'Use 3 or 6 of 0–9 and A–F.' : null}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
        <IconButton
          label="Move colour left"
          icon={ArrowLeft}
          variant="plain"
          isDisabled={selectedIndex === 0}
          onPress={() => dispatch({ type: 'move', offset: -1 })}
        />
        <IconButton
          label="Move colour right"
          icon={ArrowRight}
          variant="plain"
          isDisabled={selectedIndex === colors.length - 1}
          onPress={() => dispatch({ type: 'move', offset: 1 })}
        />
        <IconButton
          label="Remove colour"
          icon={Trash}
          variant="plain"
          isDisabled={colors.length === MIN_COLOR_COUNT}
          onPress={() => dispatch({ type: 'remove' })}
        />
      </View>
    </PaletteFormSheet>
  );
}
