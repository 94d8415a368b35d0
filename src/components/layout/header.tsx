import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

/** The large title of a tab. `children` are its trailing controls. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-touch-target flex-row items-center gap-2">
      <Text role="heading" variant="display" numberOfLines={1} className="flex-1 py-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DetailHeaderProps extends PropsWithChildren {
  /** The back or close button. */
  leading: ReactNode;
  title: string;
  subtitle: string;
}

/** The header of a route without a tab button. `children` are its trailing controls. */
export function DetailHeader({ leading, title, subtitle, children }: DetailHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <View className="flex-1 pl-1">
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
