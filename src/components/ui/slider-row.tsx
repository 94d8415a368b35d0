import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { colors, sizes } from '@/constants/design-tokens';

import { COMPACT_FONT_SCALE, Text } from './text';

interface SliderRowProps {
  label: string;
  value: number;
  /** The readout, which screen readers also announce. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Dims and disables the slider, and is shown below it. */
  disabledReason?: string;
}

export function SliderRow({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  disabledReason,
}: SliderRowProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  const isTextLarge = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const labelText = (
    <Text aria-hidden variant="label" color={isDisabled ? 'textSecondary' : 'textPrimary'} className="min-w-20">
      {label}
    </Text>
  );

  return (
    <View>
      {isTextLarge && labelText}
      <View className="flex-row items-center gap-2">
        {!isTextLarge && labelText}
        <Slider
          aria-label={label}
          aria-valuetext={valueText}
          aria-disabled={isDisabled}
          disabled={isDisabled}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          // Android reports single-precision values, which can lie just outside the range.
          onValueChange={(rawValue) => onChange(Math.min(Math.max(Number(rawValue.toFixed(4)), min), max))}
          minimumTrackTintColor={isDisabled ? colors.track : colors.primary}
          maximumTrackTintColor={colors.track}
          thumbTintColor={isDisabled ? colors.progress : colors.primary}
          style={{ flex: 1, height: sizes.touchTarget }}
        />
        <Text aria-hidden variant="mono" color="textSecondary" className="min-w-10 text-right">
          {valueText}
        </Text>
      </View>
      {isDisabled && (
        <Text variant="caption" color="textSecondary" className="-mt-2 pb-1">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}
