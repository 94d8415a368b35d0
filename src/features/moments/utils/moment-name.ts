import { converter } from 'culori';

import { createUniqueName } from '@/utils/names';

/** One word per 30° of HSL hue, starting at red. */
const HUE_WORDS = [
  'Crimson',
  'Amber',
  'Golden',
  'Lime',
  'Green',
  'Emerald',
  'Teal',
  'Azure',
  'Indigo',
  'Violet',
  'Orchid',
  'Rose',
];
const NEUTRAL_WORD = 'Silver';
const MAX_NEUTRAL_SATURATION = 0.12;
const NOUNS = ['veil', 'drift', 'hour', 'tide', 'bloom', 'ribbon', 'glow', 'arc', 'hush', 'crown', 'wave', 'night'];

const convertToHsl = converter('hsl');

/** The second color fills the body of a curtain; the first only lights its lower edge. */
function getColorWord([, bodyColor]: readonly string[]): string {
  const color = convertToHsl(bodyColor);
  if (color?.h === undefined || color.s <= MAX_NEUTRAL_SATURATION) return NEUTRAL_WORD;
  return HUE_WORDS[Math.round((color.h / 360) * HUE_WORDS.length) % HUE_WORDS.length] ?? NEUTRAL_WORD;
}

/** Returns a name such as "Emerald veil" that describes `colors` and differs from every name in `moments`. */
export function createMomentName(colors: readonly string[], moments: readonly { name: string }[]): string {
  return createUniqueName(`${getColorWord(colors)} ${NOUNS[moments.length % NOUNS.length]}`, moments);
}
