import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

/** Places `children` beside a fixed-width `panel`, for landscape windows. */
export function SidePanelLayout({ panel, children }: PropsWithChildren<{ panel: ReactNode }>): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <View className={`flex-1 flex-row ${isTablet ? 'gap-6' : 'gap-4'}`}>
      <View className="flex-1 gap-3">{children}</View>
      <View className="w-side-panel max-w-[60%] gap-3">{panel}</View>
    </View>
  );
}
