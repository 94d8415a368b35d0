import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { STANDARD_TIMING } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';

const HINT_DURATION_MS = 3500;

/** Says what is playing and how to leave, then fades out. */
export function ExitHint({ sequenceName }: { sequenceName?: string }): ReactElement {
  const { padding } = useWindowLayout();
  const [isVisible, setIsVisible] = useState(true);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, STANDARD_TIMING) }));

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      className="pointer-events-none absolute items-center pb-6"
      style={{ bottom: padding.bottom, left: padding.left, right: padding.right }}
    >
      <Animated.View style={opacityStyle}>
        <View className="rounded-sheet border border-outline bg-floating-fill px-6 py-3">
          <Text variant="label" className="text-center">
            Tap anywhere to exit
          </Text>
          {sequenceName !== undefined && (
            <Text variant="caption" color="textFloating" className="text-center">{`Playing “${sequenceName}”`}</Text>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
