import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useMeasuredSize } from '@/hooks/use-measured-size';
import { createAdjustableProps } from '@/utils/accessibility';
import { clampNumber } from '@/utils/clamp-number';

import { TimelineTrack } from './timeline-track';
import type { Playback } from '../hooks/use-playback';
import { formatClockTime } from '../utils/duration-text';
import type { PlayableSequence } from '../utils/resolve-sequence';

/** Horizontal distance in points after which a touch scrubs, so that a vertical swipe still scrolls the page. */
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_COUNT = 20;

interface TimelineScrubberProps {
  sequence: PlayableSequence;
  playback: Playback;
}

/** The timeline with its playhead, which follows a drag or a tap on the UI thread. */
export function TimelineScrubber({ sequence, playback }: TimelineScrubberProps): ReactElement {
  const { timeSec, isScrubbing, seekToTime } = playback.player;
  const { wholeSec, keyframeIndex } = useStore(playback.playheadStore);
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 1;
  const { durationSec } = sequence;

  const gesture = useMemo(() => {
    function convertToTime(x: number): number {
      'worklet';
      return clampNumber(x / width, 0, 1) * durationSec;
    }
    const pan = Gesture.Pan()
      .withTestId('timeline-pan')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => isScrubbing.set(true))
      .onUpdate(({ x }) => timeSec.set(convertToTime(x)))
      .onFinalize(() => isScrubbing.set(false));
    const tap = Gesture.Tap().onStart(({ x }) => seekToTime(convertToTime(x)));
    return Gesture.Race(pan, tap);
  }, [durationSec, isScrubbing, seekToTime, timeSec, width]);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(timeSec.get() / durationSec, 1) * width }],
  }));

  function stepPlayhead(direction: number): void {
    const stepSec = Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT) * direction;
    scheduleOnUI(() => {
      'worklet';
      seekToTime(clampNumber(timeSec.get() + stepSec, 0, durationSec));
    });
  }

  const momentName = sequence.keyframes[keyframeIndex]?.moment.name ?? '';
  const valueText = `${formatClockTime(wholeSec)} of ${formatClockTime(durationSec)}, ${momentName}`;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createAdjustableProps('Timeline', valueText, stepPlayhead)}
        onLayout={handleLayout}
        collapsable={false}
        className="mx-1 h-touch-target justify-center"
      >
        <TimelineTrack sequence={sequence} />
        <Animated.View style={[{ position: 'absolute', left: 0, pointerEvents: 'none' }, playheadStyle]}>
          <View className="-ml-1 h-8 w-2 rounded-full border-2 border-background bg-primary" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
