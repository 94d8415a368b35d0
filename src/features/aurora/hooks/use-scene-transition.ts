import { useEffect, useRef } from 'react';
import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { blendScenes, type Scene } from '../utils/scene';

/** Ease-out responds at once, so that a target that changes on every frame is still followed. */
const TRANSITION_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Eases to each new `target`, compared by identity. An interrupted transition continues from its current value. */
export function useSceneTransition(target: Scene): SharedValue<Scene> {
  const scene = useSharedValue(target);
  const endpoints = useSharedValue({ from: target, to: target });
  const progress = useSharedValue(1);
  const previousTarget = useRef(target);

  useEffect(() => {
    if (target === previousTarget.current) {
      return;
    }
    previousTarget.current = target;
    scheduleOnUI(() => {
      'worklet';
      endpoints.set({ from: scene.get(), to: target });
      progress.set(0);
      progress.set(withTiming(1, TRANSITION_TIMING));
    });
  }, [endpoints, progress, scene, target]);

  useAnimatedReaction(
    () => ({ ...endpoints.get(), progress: progress.get() }),
    (blend) => scene.set(blend.progress === 1 ? blend.to : blendScenes(blend.from, blend.to, blend.progress)),
  );

  return scene;
}
