import { z } from 'zod';

import { DEFAULT_SCENE_PARAMS, sceneParamsSchema, type SceneParams } from '@/features/aurora/utils/scene-params';
import { DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';
import { colorsSchema, type Palette } from '@/features/palettes/utils/palette';

const canvasParamsSchema = sceneParamsSchema.extend({ paletteId: z.string() });

/** Everything that restores a picture. `colors` is a copy, so the picture outlives changes to its palette. */
export const compositionSchema = z.object({ params: canvasParamsSchema, colors: colorsSchema, phase: z.number() });

export type Composition = z.infer<typeof compositionSchema>;

export const DEFAULT_COMPOSITION: Composition = {
  params: { ...DEFAULT_SCENE_PARAMS, paletteId: DEFAULT_PALETTE.id },
  colors: DEFAULT_PALETTE.colors,
  phase: 0,
};

export function applyPalette(composition: Composition, palette: Palette): Composition {
  return { ...composition, params: { ...composition.params, paletteId: palette.id }, colors: palette.colors };
}

export function applySceneParams(composition: Composition, sceneParams: Partial<SceneParams>): Composition {
  return { ...composition, params: { ...composition.params, ...sceneParams } };
}
