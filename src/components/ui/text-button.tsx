import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/design-tokens';

import { COMPACT_FONT_SCALE, Text } from './text';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

/** An inline action without a fill, for notices and toasts. */
export function TextButton({ label, onPress, color }: LabeledAction & { color: ColorToken }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-touch-target min-w-touch-target items-center justify-center active:opacity-pressed"
    >
      <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
