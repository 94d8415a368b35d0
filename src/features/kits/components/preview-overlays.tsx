import { format as formatDate } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/text';

/** Shares of the screen height, as on a typical phone's lock screen. */
const CLOCK_PROPORTIONS = { top: 0.09, dateFontSize: 0.028, timeFontSize: 0.125 };
const LINE_HEIGHT_RATIO = 1.15;

/** The rule-of-thirds lines. Overlays are views above the preview, so they cannot reach an output. */
export function GuideOverlay(): ReactElement {
  return (
    <View testID="guide" aria-hidden className="pointer-events-none absolute inset-0">
      <View className="absolute inset-y-0 left-[33.33%] right-[33.33%] border-x border-guide" />
      <View className="absolute inset-x-0 bottom-[33.33%] top-[33.33%] border-y border-guide" />
    </View>
  );
}

/** Shows which part of a phone wallpaper the lock screen covers. `height` is the preview's, in points. */
export function ClockOverlay({ height }: { height: number }): ReactElement {
  const [now] = useState(() => new Date());
  const getFontStyle = (proportion: number): TextStyle => ({
    fontSize: height * proportion,
    lineHeight: height * proportion * LINE_HEIGHT_RATIO,
  });

  return (
    <View
      testID="lock-screen-clock"
      aria-hidden
      className="pointer-events-none absolute inset-x-0 items-center"
      style={{ top: height * CLOCK_PROPORTIONS.top }}
    >
      <Text variant="label" allowFontScaling={false} style={getFontStyle(CLOCK_PROPORTIONS.dateFontSize)}>
        {formatDate(now, 'EEEE d MMMM')}
      </Text>
      <Text variant="title" allowFontScaling={false} style={getFontStyle(CLOCK_PROPORTIONS.timeFontSize)}>
        {formatDate(now, 'HH:mm')}
      </Text>
    </View>
  );
}
