import { createRandomGenerator } from '@/features/aurora/utils/random';
import { createRandomSceneParams } from '@/features/aurora/utils/scene-params';
import { getThumbnailPath, type Moment } from '@/features/moments/utils/moment';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';
import type { Sequence } from '@/features/sequencer/utils/sequence';

const NAMES = [
  'First light',
  'Late fire',
  'Blue hour',
  'Slow bloom',
  'Midnight over the fjord, looking north!!',
  'Shallows',
  'Solar wind',
];
const DURATIONS_SEC = [12, 20, 8, 30, 5];
const AGE_STEP_MS = 9 * 60 * 60 * 1000;

/** Returns the same compositions on every call, newest first. The app renders their thumbnails on first display. */
export function createSampleMoments(count: number): Moment[] {
  const getRandom = createRandomGenerator(1);
  return Array.from({ length: count }, (_, index) => {
    const id = `moment-${index}`;
    const palette = BUILTIN_PALETTES[index % BUILTIN_PALETTES.length] ?? DEFAULT_PALETTE;
    return {
      id,
      name: NAMES[index] ?? `${palette.name} ${index + 1}`,
      params: { ...createRandomSceneParams(getRandom), paletteId: palette.id },
      colors: palette.colors,
      phase: 7 * index,
      thumbPath: getThumbnailPath(id),
      createdAt: new Date(Date.now() - index * AGE_STEP_MS).toISOString(),
    };
  });
}

/** Returns a current, looping sequence whose keyframe N uses sample Moment N. */
export function createSampleSequence(keyframeCount: number): Sequence {
  const keyframes = Array.from({ length: keyframeCount }, (_, index) => ({
    id: `keyframe-${index}`,
    momentId: `moment-${index}`,
    durationSec: DURATIONS_SEC[index % DURATIONS_SEC.length] ?? 1,
  }));
  return { id: 'sequence-0', name: 'Evening', loop: true, keyframes, isCurrent: true };
}
