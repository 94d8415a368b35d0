import { z } from 'zod';

export const PARAMETER_RANGES = {
  speed: { min: 0.1, max: 3 },
  bands: { min: 1, max: 8 },
  turbulence: { min: 0, max: 1 },
  brightness: { min: 0, max: 1 },
  horizon: { min: 0, max: 1 },
} as const;

interface Range {
  min: number;
  max: number;
}

function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const sceneParamsSchema = z.object({
  speed: createRangeSchema(PARAMETER_RANGES.speed),
  bands: createRangeSchema(PARAMETER_RANGES.bands).int(),
  turbulence: createRangeSchema(PARAMETER_RANGES.turbulence),
  brightness: createRangeSchema(PARAMETER_RANGES.brightness),
  horizon: createRangeSchema(PARAMETER_RANGES.horizon),
  seed: z.number().int(),
});

export type SceneParams = z.infer<typeof sceneParamsSchema>;

export const DEFAULT_SCENE_PARAMS: SceneParams = {
  speed: 1,
  bands: 3,
  turbulence: 0.5,
  brightness: 0.6,
  horizon: 0.62,
  seed: 714,
};

const SHUFFLE_RANGES = {
  speed: { min: 0.7, max: 1.4 },
  bands: { min: 2, max: 4 },
  turbulence: { min: 0.25, max: 0.85 },
  brightness: { min: 0.5, max: 0.75 },
  horizon: { min: 0.25, max: 0.55 },
  seed: { min: 0, max: 999_999 },
} as const;

/** Returns parameters for Shuffle. `getRandom` returns numbers in [0, 1). */
export function createRandomSceneParams(getRandom: () => number = Math.random): SceneParams {
  const pickDecimal = ({ min, max }: Range): number => Math.round((min + getRandom() * (max - min)) * 100) / 100;
  const pickInteger = ({ min, max }: Range): number => min + Math.floor(getRandom() * (max - min + 1));
  return {
    speed: pickDecimal(SHUFFLE_RANGES.speed),
    bands: pickInteger(SHUFFLE_RANGES.bands),
    turbulence: pickDecimal(SHUFFLE_RANGES.turbulence),
    brightness: pickDecimal(SHUFFLE_RANGES.brightness),
    horizon: pickDecimal(SHUFFLE_RANGES.horizon),
    seed: pickInteger(SHUFFLE_RANGES.seed),
  };
}
