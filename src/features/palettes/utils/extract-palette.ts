import { createColorHistogram } from './color-histogram';
import { clusterColors } from './k-means';
import { clampToSrgb, computeChroma, computeMinSquaredDistance, formatOklabHex, type OklabColor } from './oklab';

export const PHOTO_COLOR_COUNT = 5;

/** A bin's weight is multiplied by `(CHROMA_OFFSET + chroma)²`, which keeps a small vivid accent in a dull photo. */
const CHROMA_OFFSET = 0.02;
/** Centroids that are closer than this in OKLab count as one color. */
const MIN_COLOR_DISTANCE = 0.04;
const LIGHTNESS_STEPS = [0.92, 0.8, 0.68, 0.56, 0.44, 0.32];

function removeNearDuplicates(colors: OklabColor[]): OklabColor[] {
  return colors.filter((color, index) => {
    return computeMinSquaredDistance(color, colors.slice(0, index)) >= MIN_COLOR_DISTANCE ** 2;
  });
}

/** Adds lighter or darker versions of `colors`, the most distinct first, until there are `PHOTO_COLOR_COUNT`. */
function completeWithLightnessSteps(colors: OklabColor[]): OklabColor[] {
  if (colors.length === PHOTO_COLOR_COUNT) return colors;
  const candidates = colors.flatMap((color) => LIGHTNESS_STEPS.map((l) => clampToSrgb({ ...color, l })));
  const completedColors = [...colors];
  const getDistance = (color: OklabColor): number => computeMinSquaredDistance(color, completedColors);
  while (completedColors.length < PHOTO_COLOR_COUNT) {
    completedColors.push(candidates.reduce((best, color) => (getDistance(color) > getDistance(best) ? color : best)));
  }
  return completedColors;
}

/** The lightest color becomes the glowing lower edge. Higher up, where the light fades, a pale color would look grey. */
function sortByLightness(colors: OklabColor[]): OklabColor[] {
  return [...colors].sort((left, right) => right.l - left.l);
}

/**
 * Returns `PHOTO_COLOR_COUNT` distinct `#rrggbb` colors of unpremultiplied RGBA `pixels`, or null if every pixel is
 * transparent. The same pixels always give the same palette.
 */
export function extractPalette(pixels: ArrayLike<number>): string[] | null {
  const bins = createColorHistogram(pixels);
  if (bins.length === 0) return null;
  const points = bins.map((bin) => ({ ...bin, weight: bin.weight * (CHROMA_OFFSET + computeChroma(bin)) ** 2 }));
  const dominantColors = removeNearDuplicates(clusterColors(points, PHOTO_COLOR_COUNT));
  return sortByLightness(completeWithLightnessSteps(dominantColors)).map(formatOklabHex);
}
