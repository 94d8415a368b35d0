import Plus from 'lucide-react-native/icons/plus';
import type { Dispatch, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import type { ColorDraft, ColorDraftAction } from '../utils/color-draft';
import { MAX_COLOR_COUNT } from '../utils/palette';

interface ColorStopRowProps {
  draft: ColorDraft;
  dispatch: Dispatch<ColorDraftAction>;
}

/** The colors of the draft, one of them selected, and the button that adds another. */
export function ColorStopRow({ draft: { colors, selectedIndex }, dispatch }: ColorStopRowProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="caption" color="textSecondary" className="flex-1">
          From the lower edge upwards
        </Text>
        <Text variant="mono" color="textSecondary">{`${colors.length} of ${MAX_COLOR_COUNT}`}</Text>
      </View>
      <View className="flex-row flex-wrap gap-px">
        {colors.map((color, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={`Colour ${index + 1}: ${color.toUpperCase()}`}
            aria-checked={index === selectedIndex}
            onPress={() => dispatch({ type: 'select', index })}
            className={`h-touch-target w-touch-target rounded-full border-2 p-0.5 active:opacity-pressed ${index === selectedIndex ? 'border-primary' : 'border-transparent'}`}
          >
            <View className="flex-1 rounded-full border border-outline" style={{ backgroundColor: color }} />
          </Pressable>
        ))}
        {colors.length < MAX_COLOR_COUNT && (
          <IconButton label="Add colour" icon={Plus} variant="filled" onPress={() => dispatch({ type: 'add' })} />
        )}
      </View>
    </View>
  );
}
