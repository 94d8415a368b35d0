import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { formatCount } from '@/utils/format';

import { PaletteSwatch } from './palette-swatch';
import type { PaletteActions } from '../hooks/use-palette-actions';
import type { Palette } from '../utils/palette';

/** Rows are added a page at a time, so that the sheet opens equally fast with any number of palettes. */
export const PAGE_SIZE = 12;

interface UserPaletteListProps {
  palettes: Palette[];
  selectedId: string | undefined;
  actions: PaletteActions;
  onEdit: (palette: Palette) => void;
}

function UserPaletteRow({
  palette,
  selectedId,
  actions,
  onEdit,
}: Omit<UserPaletteListProps, 'palettes'> & { palette: Palette }): ReactElement {
  const { name, colors, source } = palette;
  const isSelected = palette.id === selectedId;
  return (
    <View className="-ml-1 flex-row items-center">
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => actions.selectPalette(palette)}
        className="flex-1 flex-row items-center gap-2 active:opacity-pressed"
      >
        <View className="w-28">
          <PaletteSwatch colors={colors} variant="stripes" isSelected={isSelected} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="heading" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {isSelected && <Icon icon={Check} size="small" />}
          </View>
          <Text variant="caption" color="textSecondary">
            {source === 'photo' ? 'From a photo' : formatCount(colors.length, 'colour')}
          </Text>
        </View>
      </Pressable>
      <OverflowMenu
        name={name}
        actions={[{ label: 'Edit colours', icon: Pipette, onPress: () => onEdit(palette) }]}
        onRename={(text) => actions.updatePalette(palette, { name: text, colors })}
        deletion={{
          title: 'Delete this palette?',
          message: `“${name}” will be removed from this device. Moments that use it keep their colours.`,
          onConfirm: () => actions.deletePalette(palette),
        }}
      />
    </View>
  );
}

export function UserPaletteList({ palettes, ...rowProps }: UserPaletteListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View className="gap-1">
      {palettes.slice(0, visibleCount).map((palette) => (
        <UserPaletteRow key={palette.id} palette={palette} {...rowProps} />
      ))}
      {palettes.length > visibleCount && (
        <TextButton
          label={`Show older (${palettes.length - visibleCount})`}
          color="success"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
