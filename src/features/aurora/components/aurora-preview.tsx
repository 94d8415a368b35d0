import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useMeasuredSize } from '@/hooks/use-measured-size';

import { AuroraView } from './aurora-view';
import type { FrameState } from '../utils/frame-state';

interface AuroraPreviewProps {
  label: string;
  frame: SharedValue<FrameState>;
  /** Radius classes. */
  className: string;
}

/** Fills its parent with the whole picture. It is empty on a hidden tab, where a change of `frame` would still draw. */
export function AuroraPreview({ label, frame, className }: AuroraPreviewProps): ReactElement {
  const isFocused = useIsFocused();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      className={`absolute inset-0 overflow-hidden bg-black ${className}`}
    >
      {isFocused && size && <AuroraView frame={frame} size={size} />}
    </View>
  );
}
