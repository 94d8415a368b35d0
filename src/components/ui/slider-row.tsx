import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { colors, sizes } from '@/constants/design-tokens';
import { createAdjustableProps } from '@/utils/accessibility';
import { clampNumber } from '@/utils/clamp-number';

import { Text, useIsTextLarge } from './text';

/** The number of screen reader swipes from `min` to `max`, unless `step` is coarser. */
const ACCESSIBILITY_STEP_COUNT = 20;

/** Android's native slider is about 20 dp high unless a row stretches it; that of iOS has a fixed height. */
const SLIDER_STYLE: ViewStyle = {
  height: sizes.touchTarget,
  flexDirection: Platform.OS === 'android' ? 'row' : 'column',
};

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
  const isTextLarge = useIsTextLarge();

  /** Android reports single-precision values, which can lie just outside the range. */
  function reportValue(rawValue: number): void {
    onChange(clampNumber(Number(rawValue.toFixed(4)), min, max));
  }

  function adjustValue(direction: number): void {
    const stepCount = Math.max(Math.round((max - min) / ACCESSIBILITY_STEP_COUNT / step), 1);
    if (!isDisabled) reportValue(value + direction * stepCount * step);
  }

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
        {/* The library passes its props straight to a native view, which ignores `aria-*`. */}
        <View {...createAdjustableProps(label, valueText, adjustValue)} aria-disabled={isDisabled} className="flex-1">
          <View aria-hidden>
            <Slider
              disabled={isDisabled}
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              tapToSeek
              onValueChange={reportValue}
              minimumTrackTintColor={isDisabled ? colors.track : colors.primary}
              maximumTrackTintColor={colors.track}
              thumbTintColor={isDisabled ? colors.progress : colors.primary}
              style={SLIDER_STYLE}
            />
          </View>
        </View>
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
