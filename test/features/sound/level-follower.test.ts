import { array, assert, constantFrom, double, oneof, property } from 'fast-check';

import { createLevelFollower, READING_INTERVAL_MS } from '@/features/sound/utils/level-follower';

function createReadings(durationMs: number, getDecibels: (index: number) => number | undefined) {
  return Array.from({ length: durationMs / READING_INTERVAL_MS }, (_, index) => getDecibels(index));
}

function followReadings(...readings: (number | undefined)[][]) {
  const followLevel = createLevelFollower();
  return readings.flat().map((decibels) => followLevel(decibels));
}

const QUIET_ROOM = createReadings(3000, () => -60);
const CLAP = createReadings(150, () => -30);

test('any readings give a level from 0 to 1', () => {
  const reading = oneof(double(), double({ min: -160, max: 0 }), constantFrom(undefined, NaN, -160, Infinity));
  assert(
    property(array(reading, { maxLength: 50 }), (readings) => {
      expect(followReadings(readings).filter((level) => !(level >= 0 && level <= 1))).toEqual([]);
    }),
  );
});

test('rises within 150 ms', () => {
  expect(followReadings(QUIET_ROOM, CLAP).at(-1)).toBeGreaterThan(0.9);
});

test('releases over seconds', () => {
  const getLevelAfter = (durationMs: number) =>
    followReadings(
      QUIET_ROOM,
      CLAP,
      createReadings(durationMs, () => -60),
    ).at(-1);
  expect(getLevelAfter(400)).toBeGreaterThan(0.5);
  expect(getLevelAfter(3000)).toBeLessThan(0.05);
});

test.each([-75, -45, -20])('a beat 12 dB above a room of %i dB gives a high level', (roomDecibels) => {
  const levels = followReadings(createReadings(5000, (index) => roomDecibels + (index % 10 > 7 ? 12 : 0)));
  expect(levels.at(-1)).toBeGreaterThan(0.8);
});

test('steady noise gives level 0, even after a start without input', () => {
  const levels = followReadings(
    [-160, -120, undefined],
    createReadings(3000, (index) => -25 + (index % 2)),
  );
  expect(Math.max(...levels)).toBe(0);
});

test('adapts when the room becomes louder', () => {
  expect(
    followReadings(
      QUIET_ROOM,
      createReadings(10_000, () => -25),
    ).at(-1),
  ).toBeLessThan(0.05);
});

test.each([2, 3, 4, 5, 6])(
  'a full-scale beat every %i readings, above 3 Hz, moves the level by under 0.3',
  (period) => {
    const levels = followReadings(createReadings(8000, (index) => (index % period === 0 ? 0 : -80))).slice(-40);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.3);
  },
);

test('equally loud sounds separated by digital silence raise the level', () => {
  const followLevel = createLevelFollower();
  const levels = Array.from({ length: 40 }, (_, index) => followLevel(index % 10 === 0 ? -13 : -160));
  expect(Math.max(...levels)).toBeGreaterThan(0.5);
});
