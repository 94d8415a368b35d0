import { useCallback, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

import type { SequencePlayer } from './use-sequence-player';
import { findSegmentIndex } from '../utils/timeline';

/** A drag can cross a second or a keyframe on every frame. */
const MIN_UPDATE_INTERVAL_MS = 250;

interface Playhead {
  wholeSec: number;
  keyframeIndex: number;
}

export type PlayheadStore = StoreApi<Playhead>;

/** Mirrors the playhead to React when its whole second or its keyframe changes. Only subscribers render again. */
export function usePlayheadStore({ timeline, timeSec }: SequencePlayer): PlayheadStore {
  const [store] = useState(() => createStore<Playhead>(() => ({ wholeSec: 0, keyframeIndex: 0 })));
  const publishedPlayhead = useSharedValue<Playhead>({ wholeSec: 0, keyframeIndex: 0 });
  const isThrottled = useSharedValue(false);
  const publishPlayhead = useCallback((playhead: Playhead) => store.setState(playhead), [store]);

  useAnimatedReaction(
    () =>
      isThrottled.get()
        ? null
        : { wholeSec: Math.floor(timeSec.get()), keyframeIndex: findSegmentIndex(timeline.get(), timeSec.get()) },
    (playhead) => {
      const { wholeSec, keyframeIndex } = publishedPlayhead.get();
      if (!playhead || (playhead.wholeSec === wholeSec && playhead.keyframeIndex === keyframeIndex)) return;
      publishedPlayhead.set(playhead);
      scheduleOnRN(publishPlayhead, playhead);
      isThrottled.set(true);
      setTimeout(() => isThrottled.set(false), MIN_UPDATE_INTERVAL_MS);
    },
  );

  return store;
}
