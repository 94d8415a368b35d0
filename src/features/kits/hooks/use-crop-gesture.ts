import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/utils/clamp-number';
import type { Size } from '@/utils/geometry';

import type { KitEditor } from './use-kit-editor';
import { CENTER_CROP, computeCropTravel, computeCropWindow } from '../utils/crop';
import { FORMAT_SIZES } from '../utils/kit-formats';

/** Below a scroll view's threshold, so that a drag along the crop's axis moves the crop instead of the page. */
const ACTIVATION_OFFSETS: [number, number] = [-2, 2];

/** Returns a pan that keeps the picture under the finger in a preview of `viewSize`. */
export function useCropGesture({ draft, preview, liveCrop, setCrop }: KitEditor, viewSize: Size): PanGesture {
  const formatSize = FORMAT_SIZES[draft.previewFormat];
  const sourceTravel = computeCropTravel(preview.sourceSize, formatSize);
  const pointsPerPixel = viewSize.width / computeCropWindow(preview.sourceSize, formatSize, CENTER_CROP).width;
  const travelX = sourceTravel.x * pointsPerPixel;
  const travelY = sourceTravel.y * pointsPerPixel;

  const pan = Gesture.Pan()
    .withTestId('crop-drag')
    .enabled(travelX > 0 || travelY > 0)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y } = liveCrop.get();
      liveCrop.set({
        x: travelX > 0 ? clampNumber(x - changeX / travelX, 0, 1) : x,
        y: travelY > 0 ? clampNumber(y - changeY / travelY, 0, 1) : y,
      });
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setCrop, liveCrop.get());
    });

  // A window always spans the source on one axis, so it moves along the other one only.
  return travelX > 0 ? pan.activeOffsetX(ACTIVATION_OFFSETS) : pan.activeOffsetY(ACTIVATION_OFFSETS);
}
