import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, useIsTextLarge } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { PaletteSwatch } from './palette-swatch';
import { BUILTIN_PALETTES } from '../utils/builtin-palettes';
import type { Palette } from '../utils/palette';

interface BuiltinPaletteGridProps {
  selectedId: string | undefined;
  onSelect: (palette: Palette) => void;
}

export function BuiltinPaletteGrid({ selectedId, onSelect }: BuiltinPaletteGridProps): ReactElement {
  const { isWide } = useWindowLayout();
  const isTextLarge = useIsTextLarge();
  const columnCount = (isWide ? 4 : 3) - (isTextLarge ? 1 : 0);

  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-1.5">
      {BUILTIN_PALETTES.map((palette) => {
        const isSelected = palette.id === selectedId;
        return (
          <Pressable
            key={palette.id}
            role="radio"
            aria-label={palette.name}
            aria-checked={isSelected}
            onPress={() => onSelect(palette)}
            className="active:opacity-pressed"
            // Rounded down, because a row whose widths sum to a fraction above 100% wraps early.
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <PaletteSwatch colors={palette.colors} variant="gradient" isSelected={isSelected} />
            <View className="flex-row items-center gap-1 px-1">
              <Text variant="label" numberOfLines={1} className="shrink">
                {palette.name}
              </Text>
              {isSelected && <Icon icon={Check} size="small" />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
