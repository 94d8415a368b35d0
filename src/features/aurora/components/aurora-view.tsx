import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { drawFrame, getAuroraEffect } from '../services/draw-frame';
import type { FrameState } from '../utils/frame-state';
import type { Size } from '../utils/geometry';

interface AuroraViewProps {
  frame: SharedValue<FrameState> | DerivedValue<FrameState>;
  /** In points. */
  size: Size;
}

/** The live picture. It redraws on the UI thread whenever `frame` changes. */
export function AuroraView({ frame, size: { width, height } }: AuroraViewProps): ReactElement {
  const effect = getAuroraEffect();
  const picture = useDerivedValue(() =>
    createPicture((canvas) => drawFrame(canvas, effect, frame.get(), [1 / height, -width / height / 2, 1])),
  );
  return (
    <Canvas testID="aurora-view" colorSpace="srgb" pointerEvents="none" style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
