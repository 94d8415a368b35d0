import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

interface ChipButtonProps extends PropsWithChildren {
  /** What the chip chooses, such as "Palette". Only screen readers announce it. */
  label: string;
  value: string;
  onPress: () => void;
  /** Layout classes only. */
  className?: string;
}

/** A floating chip that shows the current choice and opens the list of choices. `children` precede the text. */
export function ChipButton({ label, value, onPress, className, children }: ChipButtonProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <FloatingSurface className={className}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        className={`h-touch-target flex-row items-center active:opacity-disabled ${isNarrow ? 'gap-1.5 px-2.5' : 'gap-2 px-3.5'}`}
      >
        {children}
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
          {value}
        </Text>
        <Icon icon={ChevronDown} size="small" />
      </Pressable>
    </FloatingSurface>
  );
}
