import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from './text';

/** Places `action` beside the message in `children`, or below it when large text needs the whole width. */
export function MessageWithAction({ action, children }: PropsWithChildren<{ action: ReactNode }>): ReactElement {
  return (
    <View className={`shrink grow ${useIsTextLarge() ? 'items-start' : 'flex-row items-center justify-between gap-3'}`}>
      {children}
      {action}
    </View>
  );
}
