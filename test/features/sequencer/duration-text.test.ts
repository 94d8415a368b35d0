import { formatClockTime, parseDuration } from '@/features/sequencer/utils/duration-text';

describe('parseDuration', () => {
  test.each([
    ['12', 12],
    [' 12 s', 12],
    ['12s', 12],
    ['12 Seconds', 12],
    ['12 sec.', 12],
    ['12,5', 12.5],
    ['12.', 12],
    ['012', 12],
    ['12.34', 12.3],
    ['1', 1],
    ['120', 120],
    ['1:30', 90],
    ['1,5 min', 90],
    ['1m 30s', 90],
    ['１２', 12],
    ['١٢٫٥', 12.5],
  ])('reads %j as %d seconds', (text, expectedSec) => {
    expect(parseDuration(text)).toEqual({ durationSec: expectedSec, errorMessage: null });
  });

  test.each(['0', '0.99', '-5', '120.1', '3 min', '2:01'])('names the range for %j', (text) => {
    expect(parseDuration(text)).toEqual({ durationSec: null, errorMessage: 'Use 1 to 120 seconds.' });
  });

  test.each(['', ' ', '.', 's', 'twelve', '1e1', '1,2,3', '12 h', '1 2', '1:75'])(
    'asks for a number for %j',
    (text) => {
      expect(parseDuration(text).errorMessage).toBe('Enter a number of seconds, such as 12 or 12.5.');
    },
  );
});

test.each([
  [0, '0:00'],
  [7.9, '0:07'],
  [750, '12:30'],
  [3723, '1:02:03'],
])('formatClockTime(%d) is %s', (timeSec, expectedText) => {
  expect(formatClockTime(timeSec)).toBe(expectedText);
});
