import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { createScene } from '@/features/aurora/utils/scene';
import type { Moment } from '@/features/moments/utils/moment';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import type { ScenesByMomentId } from '../utils/timeline';

/** Bounds the time for which one batch blocks the JS thread. */
const BATCH_SIZE = 50;

interface SceneCache {
  scenes: SharedValue<ScenesByMomentId>;
  /** Resolves once the scenes of `moments` are scheduled on the UI thread, ahead of any later worklet. */
  loadScenes: (moments: Moment[]) => Promise<void>;
}

/** A Moment's composition never changes, so its scene is computed and sent to the UI thread only once. */
export function useSceneCache(): SceneCache {
  const scenes = useSharedValue<ScenesByMomentId>({});
  const [loadedIds] = useState(() => new Set<string>());

  const loadScenes = useCallback(
    async (moments: Moment[]) => {
      const missingMoments = [...new Set(moments)].filter(({ id }) => !loadedIds.has(id));
      for (let startIndex = 0; startIndex < missingMoments.length; startIndex += BATCH_SIZE) {
        await yieldToEventLoop();
        const batch: ScenesByMomentId = {};
        for (const { id, params, colors } of missingMoments.slice(startIndex, startIndex + BATCH_SIZE)) {
          batch[id] = createScene(params, colors);
          loadedIds.add(id);
        }
        scheduleOnUI(() => {
          'worklet';
          scenes.set({ ...scenes.get(), ...batch });
        });
      }
    },
    [loadedIds, scenes],
  );

  return { scenes, loadScenes };
}
