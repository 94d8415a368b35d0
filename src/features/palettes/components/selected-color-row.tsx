import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { isHexTextValid, type ColorDraft, type ColorDraftAction } from '../utils/color-draft';
import { MIN_COLOR_COUNT } from '../utils/palette';

/** At font scale 1. With larger text the buttons wrap below the field. */
const MIN_HEX_FIELD_WIDTH = 144;

interface SelectedColorRowProps {
  draft: ColorDraft;
  dispatch: Dispatch<ColorDraftAction>;
}

/** The hex field of the selected color, and the buttons that move or remove that color. */
export function SelectedColorRow({ draft, dispatch }: SelectedColorRowProps): ReactElement {
  const { colors, selectedIndex, hexText } = draft;
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap justify-end">
      <View className="flex-1 pr-1" style={{ minWidth: MIN_HEX_FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
        <TextField
          label="Hex"
          value={hexText}
          onChangeText={(text) => dispatch({ type: 'typeHex', text })}
          errorMessage={isHexTextValid(draft) ? null : 'Use 3 or 6 of 0–9 and A–F.'}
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
  );
}
