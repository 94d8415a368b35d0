import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

/** The floating chip that names the current sequence and opens the list of sequences. */
export function SequenceButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  return (
    <FloatingSurface className="max-w-full self-start">
      <Pressable
        role="button"
        aria-label={`Sequence: ${name}`}
        onPress={onPress}
        className="h-touch-target flex-row items-center gap-2 pl-4 pr-3.5 active:opacity-disabled"
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
          {name}
        </Text>
        <Icon icon={ChevronDown} size="small" />
      </Pressable>
    </FloatingSurface>
  );
}
