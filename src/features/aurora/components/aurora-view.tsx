import { Canvas, Picture, type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { Size } from '@/utils/geometry';

import { getAuroraEffects } from '../services/aurora-effects';
import { drawDetailLayer, drawLightLayer } from '../services/draw-layers';
import type { FrameState } from '../utils/frame-state';
import { computeLiveLayout, type LayerLayout } from '../utils/live-layout';

/** Records `draw`, which works in pixels, for a canvas that works in points. */
function recordPicture(pixelRatio: number, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  draw(canvas);
  const picture = recorder.finishRecordingAsPicture();
  // Skia's createPicture leaves this to the garbage collector, to which each recorder reports 1 MiB.
  recorder.dispose();
  return picture;
}

interface LayerProps {
  layout: LayerLayout;
  picture: DerivedValue<SkPicture>;
}

// Memoized, because every render of a Canvas restarts its UI-thread mapper and redraws it.
const Layer = memo(function Layer({ layout: { size, scale }, picture }: LayerProps): ReactElement {
  return (
    <View
      style={{ position: 'absolute', left: 0, top: 0, ...size, transformOrigin: 'left top', transform: [{ scale }] }}
    >
      <Canvas colorSpace="srgb" style={size}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

interface AuroraViewProps {
  frame: SharedValue<FrameState> | DerivedValue<FrameState>;
  /** In points. */
  size: Size;
}

/**
 * The live picture, drawn on the UI thread. The light layer is redrawn for each frame on a small canvas that the
 * system compositor enlarges. The detail layer has native resolution and is redrawn only when the scene changes.
 */
export function AuroraView({ frame, size: { width, height } }: AuroraViewProps): ReactElement {
  const effects = getAuroraEffects();
  const pixelRatio = PixelRatio.get();
  const { light, detail } = useMemo(
    () => computeLiveLayout({ width, height }, pixelRatio),
    [width, height, pixelRatio],
  );

  const scene = useDerivedValue(() => frame.get().scene);
  const lightPicture = useDerivedValue(() =>
    recordPicture(pixelRatio, (canvas) => drawLightLayer(canvas, effects, frame.get(), light.projection)),
  );
  const detailPicture = useDerivedValue(() =>
    recordPicture(pixelRatio, (canvas) => drawDetailLayer(canvas, effects, scene.get(), detail.projection)),
  );

  // In a right-to-left layout, React Native would otherwise place the light layer at the right edge.
  return (
    <View testID="aurora-view" style={{ width, height, direction: 'ltr', overflow: 'hidden', pointerEvents: 'none' }}>
      <Layer layout={light} picture={lightPicture} />
      <Layer layout={detail} picture={detailPicture} />
    </View>
  );
}
