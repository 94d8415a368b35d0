import { useEffect, useMemo } from 'react';

import {
  useAuroraAnimation,
  type AuroraAnimation,
  type AuroraAnimationOptions,
} from '@/features/aurora/hooks/use-aurora-animation';
import { useSceneTransition } from '@/features/aurora/hooks/use-scene-transition';
import { createScene } from '@/features/aurora/utils/scene';

import type { Composition } from '../utils/composition';

/** Animates a composition. New `params` and `colors` blend in; a new `phase` applies at once. */
export function useCompositionAnimation(
  { params, colors, phase }: Composition,
  options: Omit<AuroraAnimationOptions, 'scene'>,
): AuroraAnimation {
  const scene = useSceneTransition(useMemo(() => createScene(params, colors), [params, colors]));
  const animation = useAuroraAnimation({ ...options, scene });
  const { frame, setPhase } = animation;

  useEffect(() => {
    // Storing the phase of a stopped canvas must not clear the drag and pulses of its held frame.
    if (frame.get().phase !== phase) setPhase(phase);
  }, [frame, phase, setPhase]);

  return animation;
}
