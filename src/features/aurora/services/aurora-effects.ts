import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

import { SKY_SKSL } from '../shaders/sky';
import { STARS_SKSL } from '../shaders/stars';
import { TERRAIN_SKSL } from '../shaders/terrain';
import { WATER_SKSL } from '../shaders/water';

export type AuroraEffects = Record<'sky' | 'water' | 'stars' | 'terrain', SkRuntimeEffect>;

let cachedEffects: AuroraEffects | null = null;

function compileEffect(name: string, source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`The ${name} shader did not compile.`);
  }
  return effect;
}

/** Compiles the shaders on first use, on the JS thread. Effects are immutable, so any thread can draw with them. */
export function getAuroraEffects(): AuroraEffects {
  cachedEffects ??= {
    sky: compileEffect('sky', SKY_SKSL),
    water: compileEffect('water', WATER_SKSL),
    stars: compileEffect('stars', STARS_SKSL),
    terrain: compileEffect('terrain', TERRAIN_SKSL),
  };
  return cachedEffects;
}
