import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/utils/geometry';

import type { AuroraAnimation } from './use-aurora-animation';
import { convertToViewportPoint } from '../utils/geometry';
import { addPulse, moveDrag, releaseDrag } from '../utils/touch-state';

/** A touch that moves farther than this, in points, is a drag instead of a tap. */
const DRAG_THRESHOLD = 8;

export interface AuroraGestureOptions {
  /** Size of the view that receives the gesture, in points. */
  size: Size;
  /** When false, touches call `onTouch` but do not change the picture. */
  isEnabled: boolean;
  /** Called on the JS thread once per tap and at the start of each drag. */
  onTouch?: () => void;
  /** Called on the JS thread when a tap adds a pulse. */
  onPulse?: () => void;
}

/** Returns a gesture for `<GestureDetector>`: a drag bends the curtains and a tap adds a pulse. */
export function useAuroraGesture(
  { touch }: AuroraAnimation,
  { size: { width, height }, isEnabled, onTouch, onPulse }: AuroraGestureOptions,
): ComposedGesture {
  return useMemo(() => {
    const size = { width, height };

    const pan = Gesture.Pan()
      .withTestId('aurora-pan')
      .minDistance(DRAG_THRESHOLD)
      .maxPointers(1)
      .onStart(() => {
        'worklet';
        if (onTouch) {
          scheduleOnRN(onTouch);
        }
      })
      .onUpdate((event) => {
        'worklet';
        if (isEnabled) {
          touch.set(moveDrag(touch.get(), convertToViewportPoint(event, size)));
        }
      })
      .onFinalize(() => {
        'worklet';
        touch.set(releaseDrag(touch.get()));
      });

    const tap = Gesture.Tap()
      .withTestId('aurora-tap')
      .onStart((event) => {
        'worklet';
        if (onTouch) {
          scheduleOnRN(onTouch);
        }
        if (isEnabled) {
          touch.set(addPulse(touch.get(), convertToViewportPoint(event, size)));
          if (onPulse) {
            scheduleOnRN(onPulse);
          }
        }
      });

    return Gesture.Race(pan, tap);
  }, [height, isEnabled, onPulse, onTouch, touch, width]);
}
