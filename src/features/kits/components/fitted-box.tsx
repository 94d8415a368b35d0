import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/hooks/use-measured-size';
import { fitSize, type Size } from '@/utils/geometry';

interface FittedBoxProps {
  /** Only its aspect ratio matters. */
  contentSize: Size;
  renderContent: (size: Size) => ReactNode;
}

/** Fills the remaining space of its parent, and centers the largest box with the content's aspect ratio in it. */
export function FittedBox({ contentSize, renderContent }: FittedBoxProps): ReactElement {
  const [bounds, handleLayout] = useMeasuredSize();
  return (
    <View testID="fitted-box" onLayout={handleLayout} className="flex-1">
      {/* Outside the flow, so that the content cannot feed back into the measured size. */}
      <View className="absolute inset-0 items-center justify-center">
        {bounds && renderContent(fitSize(contentSize, bounds))}
      </View>
    </View>
  );
}
