import { clampNumber } from '@/utils/clamp-number';
export const READING_INTERVAL_MS = 50;

/** The level is relative to the readings of this period, so it adapts to a quiet or a loud room. */
const WINDOW_MS = 6000;
const FLOOR_QUANTILE = 0.15;
const CEILING_QUANTILE = 0.95;
/** Fluctuations of steady noise stay below this margin above the floor and leave the level at 0. */
const NOISE_MARGIN_DECIBELS = 2;
const MIN_RANGE_DECIBELS = 10;
/** Recorders report −120 or −160 dB while they start up, and between sounds if the microphone has a noise gate. */
const NO_INPUT_DECIBELS = -100;
/** Stands in for the room while a noise gate is closed. Without it, the sounds themselves would set the floor. */
const GATED_FLOOR_DECIBELS = -60;

const ATTACK_TIME_CONSTANT_MS = 60;
/** Slow enough that a fast beat keeps the level raised instead of flashing. */
const RELEASE_TIME_CONSTANT_MS = 800;

function isValidReading(decibels: number | undefined): decibels is number {
  return decibels !== undefined && Number.isFinite(decibels) && decibels > NO_INPUT_DECIBELS;
}

/** Maps `decibels` to 0–1 within the range of `recentReadings`. */
function normalizeReading(decibels: number, recentReadings: readonly number[]): number {
  const sortedReadings = [...recentReadings].sort((left, right) => left - right);
  const getQuantile = (quantile: number): number =>
    sortedReadings[Math.floor(quantile * sortedReadings.length)] ?? decibels;
  const floor = getQuantile(FLOOR_QUANTILE) + NOISE_MARGIN_DECIBELS;
  const range = Math.max(getQuantile(CEILING_QUANTILE) - floor, MIN_RANGE_DECIBELS);
  return clampNumber((decibels - floor) / range, 0, 1);
}

/**
 * Returns a function that takes one dBFS reading every `READING_INTERVAL_MS` and returns a smoothed level from 0 to 1.
 * A missing or invalid reading counts as silence.
 */
export function createLevelFollower(): (decibels: number | undefined) => number {
  let recentReadings: number[] = [];
  let level = 0;

  function addReading(decibels: number): void {
    recentReadings = [...recentReadings, decibels].slice(-WINDOW_MS / READING_INTERVAL_MS);
  }

  return (decibels) => {
    const isGated = decibels !== undefined && decibels <= NO_INPUT_DECIBELS && recentReadings.length > 0;
    if (isGated) addReading(GATED_FLOOR_DECIBELS);
    else if (isValidReading(decibels)) addReading(decibels);

    const targetLevel = isValidReading(decibels) ? normalizeReading(decibels, recentReadings) : 0;
    const timeConstantMs = targetLevel > level ? ATTACK_TIME_CONSTANT_MS : RELEASE_TIME_CONSTANT_MS;
    level += (targetLevel - level) * (1 - Math.exp(-READING_INTERVAL_MS / timeConstantMs));
    return level;
  };
}
