import { mixNumbers } from './interpolation';
import { createRandomGenerator } from './random';

// Stored seeds depend on every range in this file and on the order of the entries.

type Range = readonly [min: number, max: number];

const ANY_ANGLE: Range = [0, 2 * Math.PI];
const UNIT_RANGE: Range = [0, 1];

/** Lengths are in scene units; elevation and column are defined in `shaders/band-field.ts`. */
const BASE_RANGES = {
  // The point on which the rays converge.
  zenithX: [-0.45, 0.45],
  zenithY: [1.5, 2.4],
  // The baseline of the main band, and the spacing of the others.
  baseElevation: [-0.2, 0.05],
  tilt: [0.5, 1],
  tiltFalloff: [2, 5],
  arch: [0.1, 0.6],
  bandSpacing: [0.95, 1.2],
  swellAmplitude: [0.05, 0.12],
  swellFrequency: [3, 6],
  swellPhase: ANY_ANGLE,
  // Steepness is amplitude times frequency; above 1 the band folds. Shear is the frequency along the columns.
  foldSteepness: [1.2, 1.8],
  foldFrequency: [4.5, 7],
  foldShear: [6, 11],
  foldPhase: ANY_ANGLE,
  pleatShear: [-24, -14],
  pleatPhase: ANY_ANGLE,
  // The curtains.
  activityPhase: ANY_ANGLE,
  curtainHeight: [0.75, 1.2],
  thickness: [0.018, 0.033],
  rayContrast: [0.85, 1.3],
  crownStrength: [0.025, 0.1],
  colorRate: [0.75, 1.2],
  gain: [1, 1],
  // The terrain and the stars.
  rangeHeight: [0.1, 0.19],
  rangeFrequency: [4.5, 8],
  summitX: [-0.17, 0.17],
  summitProminence: [0.1, 0.6],
  peakPhase: UNIT_RANGE,
  shoulderPhase: UNIT_RANGE,
  ridgePhase: UNIT_RANGE,
  reliefPhase: UNIT_RANGE,
  snowCover: [0.3, 1],
  headlandHeight: [0.012, 0.04],
  bayLeft: [-0.22, 0],
  bayRight: [0, 0.24],
  treeHeight: [-0.004, 0.024],
  starOffset: [0, 0.1],
} satisfies Record<string, Range>;

/** The numbers that a seed stands for. The picture is continuous in each of them. */
export type SeedTraits = Record<keyof typeof BASE_RANGES, number>;

/** Each form overrides some of `BASE_RANGES`. */
const FORMS: Record<string, Partial<Record<keyof SeedTraits, Range>>> = {
  arc: {
    tilt: [0.6, 1.3],
    arch: [2.5, 4],
    bandSpacing: [1, 1.3],
    foldSteepness: [0.5, 0.85],
    foldShear: [-2, 8],
    curtainHeight: [1, 1.3],
    rayContrast: [1.1, 1.45],
  },
  diagonal: {
    tilt: [2, 3],
    tiltFalloff: [4, 9],
    bandSpacing: [1.1, 1.4],
    foldSteepness: [0.7, 1.2],
    foldShear: [-6, 0],
  },
  serpentine: {
    baseElevation: [-0.4, -0.15],
    tilt: [2.8, 4],
    tiltFalloff: [5, 10],
    bandSpacing: [1.2, 1.6],
    foldSteepness: [2, 2.8],
    foldFrequency: [5, 7.5],
    foldShear: [-4, 0],
    gain: [1.2, 1.4],
  },
  drapery: {
    tilt: [0.7, 1.4],
    bandSpacing: [1.2, 1.5],
    foldSteepness: [2, 2.6],
    foldFrequency: [7, 9.5],
    foldShear: [9, 14],
    pleatShear: [-14, -6],
    gain: [1.05, 1.2],
  },
  swirl: {
    zenithY: [1.05, 1.4],
    tilt: [0.8, 1.8],
    arch: [0.5, 1.2],
    bandSpacing: [1.1, 1.4],
    foldSteepness: [2, 2.8],
    foldFrequency: [4.5, 6.5],
    foldShear: [5, 9],
    curtainHeight: [1, 1.3],
    gain: [1.1, 1.3],
  },
  corona: {
    zenithX: [-0.12, 0.12],
    zenithY: [0.66, 0.82],
    baseElevation: [0, 0.25],
    tilt: [0.3, 1],
    arch: [0.5, 1.2],
    bandSpacing: [1.6, 1.95],
    foldSteepness: [1.3, 1.8],
    foldFrequency: [3, 4.5],
    foldShear: [12, 18],
    curtainHeight: [1.3, 1.7],
    thickness: [0.06, 0.09],
    rayContrast: [1.3, 1.6],
    gain: [0.9, 1.05],
  },
};

export function createSeedTraits(seed: number): SeedTraits {
  const getRandom = createRandomGenerator(seed);
  const forms = Object.values(FORMS);
  const ranges = { ...BASE_RANGES, ...forms[Math.floor(getRandom() * forms.length)] };
  const direction = getRandom() < 0.5 ? -1 : 1;
  const entries = Object.entries(ranges).map(([name, [min, max]]) => [name, mixNumbers(min, max, getRandom())]);
  const traits = Object.fromEntries(entries) as SeedTraits;
  return {
    ...traits,
    tilt: traits.tilt * direction,
    foldShear: traits.foldShear * direction,
    pleatShear: traits.pleatShear * direction,
  };
}

export function blendSeedTraits(from: SeedTraits, to: SeedTraits, progress: number): SeedTraits {
  'worklet';
  const blended = { ...from };
  for (const name of Object.keys(from) as (keyof SeedTraits)[]) {
    blended[name] = mixNumbers(from[name], to[name], progress);
  }
  return blended;
}
