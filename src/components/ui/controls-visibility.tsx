import { createContext, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createRequiredContext } from '@/utils/create-required-context';

import { STANDARD_TIMING } from './motion';

const VisibilityContext = createContext(true);
const [SetterProvider, useSetControlsVisible] =
  createRequiredContext<(isVisible: boolean) => void>('ControlsVisibility');

export { useSetControlsVisible };

export function useAreControlsVisible(): boolean {
  return useContext(VisibilityContext);
}

/** Lets the canvas fade every floating control, including the tab bar, which lies outside its screen. */
export function ControlsVisibilityProvider({ children }: PropsWithChildren): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <SetterProvider value={setIsVisible}>
      <VisibilityContext value={isVisible}>{children}</VisibilityContext>
    </SetterProvider>
  );
}

/** Follows the controls' visibility. While hidden, touches pass through to the artwork. */
export function FadingControl({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const isVisible = useAreControlsVisible();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, STANDARD_TIMING) }));
  return (
    <Animated.View style={[style, { pointerEvents: isVisible ? 'auto' : 'none' }, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
