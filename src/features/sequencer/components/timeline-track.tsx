import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/features/palettes/components/palette-swatch';

import type { PlayableSequence } from '../utils/resolve-sequence';
import { createTimeline, findSegmentIndex } from '../utils/timeline';

/** Above this count the bars would be too thin to tell apart, and each one costs native views. */
const MAX_BAR_COUNT = 24;
const GRADIENT_STOP_COUNT = 64;

/** Returns the body color of the keyframe at each of `GRADIENT_STOP_COUNT` evenly spaced times. */
function sampleColors(sequence: PlayableSequence): string[] {
  const timeline = createTimeline(sequence);
  return Array.from({ length: GRADIENT_STOP_COUNT }, (_, stopIndex) => {
    const timeSec = (stopIndex / (GRADIENT_STOP_COUNT - 1)) * sequence.durationSec;
    return sequence.keyframes[findSegmentIndex(timeline, timeSec)]?.moment.colors.slice(1, 2) ?? [];
  }).flat();
}

/** One bar per keyframe, proportional to its duration. A long sequence is one continuous gradient instead. */
export const TimelineTrack = memo(function TimelineTrack({ sequence }: { sequence: PlayableSequence }): ReactElement {
  const { keyframes, durationSec: totalSec } = sequence;
  return (
    <View className="pointer-events-none h-3.5 overflow-hidden rounded-full">
      {keyframes.length > MAX_BAR_COUNT ? (
        <GradientFill colors={sampleColors(sequence)} />
      ) : (
        keyframes.map(({ id, moment, startSec, durationSec }) => (
          <View
            key={id}
            className="absolute inset-y-0"
            style={{ left: `${(100 * startSec) / totalSec}%`, width: `${(100 * durationSec) / totalSec}%` }}
          >
            <View className="mx-px min-w-px flex-1 overflow-hidden rounded-full">
              <GradientFill colors={moment.colors} />
            </View>
          </View>
        ))
      )}
    </View>
  );
});
