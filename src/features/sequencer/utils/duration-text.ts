import { MAX_DURATION_SEC, MIN_DURATION_SEC } from './sequence';

const NUMBER = String.raw`-?(?:\d+\.?\d*|\.\d+)`;
/** "1:30". */
const CLOCK_PATTERN = /^(\d+):([0-5]\d(?:\.\d+)?)$/;
/** "12", "12 s", "1.5 min" or "1m 30s". */
const UNIT_PATTERN = new RegExp(
  `^(?:(${NUMBER}) *m(?:in(?:ute)?s?)?)? *(?:(${NUMBER}) *(?:s(?:ec(?:ond)?s?)?)?)?\\.?$`,
);

export type ParsedDuration = { durationSec: number; errorMessage: null } | { durationSec: null; errorMessage: string };

/** Converts the digits and decimal separators of other locales' keypads to ASCII. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b]/g, '.')
    .trim()
    .toLowerCase();
}

/** Returns the typed duration rounded to a tenth of a second, or the reason to show when it is not valid. */
export function parseDuration(text: string): ParsedDuration {
  const normalizedText = normalizeText(text);
  const [, minutes, seconds] = CLOCK_PATTERN.exec(normalizedText) ?? UNIT_PATTERN.exec(normalizedText) ?? [];
  if (minutes === undefined && seconds === undefined) {
    return { durationSec: null, errorMessage: 'Enter a number of seconds, such as 12 or 12.5.' };
  }
  const totalSec = Number(minutes ?? 0) * 60 + Number(seconds ?? 0);
  if (totalSec < MIN_DURATION_SEC || totalSec > MAX_DURATION_SEC) {
    return { durationSec: null, errorMessage: `Use ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC} seconds.` };
  }
  return { durationSec: Math.round(totalSec * 10) / 10, errorMessage: null };
}

/** "0:07", "12:30" or "1:02:03". */
export function formatClockTime(timeSec: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(timeSec / 3600);
  const minutes = Math.floor(timeSec / 60) % 60;
  const seconds = padDigits(Math.floor(timeSec) % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
