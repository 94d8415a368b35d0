import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING_UNIT } from '@/constants/design-tokens';

import { STANDARD_TIMING } from './motion';
import { Text } from './text';

/** The track's inner width minus the thumb's width. */
const THUMB_TRAVEL = 5 * SPACING_UNIT;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The label and the switch form one touch target; the platform switch alone is smaller than the minimum. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, STANDARD_TIMING) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-touch-target flex-row items-center justify-between gap-3 active:opacity-pressed"
    >
      <Text variant="label" className="shrink">
        {label}
      </Text>
      <View className={`w-12 rounded-full p-0.5 ${isOn ? 'bg-success' : 'bg-track'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-primary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
