import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TAB_ROLE } from '@/utils/accessibility';

import { COMPACT_FONT_SCALE, Text } from './text';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Secondary text after the label, such as a count. */
  detail?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses a darker track, for a control inside a card or sheet. */
  isInset?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isInset = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-full ${isInset ? 'bg-background' : 'bg-surface'}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-touch-target flex-1 p-1 active:opacity-pressed"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-1 ${isSelected ? 'bg-surface-selected' : 'bg-transparent'}`}
            >
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="shrink"
              >
                {segment.label}
              </Text>
              {segment.detail !== undefined && (
                <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {segment.detail}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
