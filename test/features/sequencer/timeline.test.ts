import * as fc from 'fast-check';

import { createScene, type Scene } from '@/features/aurora/utils/scene';
import { PARAMETER_RANGES } from '@/features/aurora/utils/scene-params';
import { indexMoments, resolveSequence } from '@/features/sequencer/utils/resolve-sequence';
import { moveKeyframe, removeKeyframes, setKeyframeDuration, type Sequence } from '@/features/sequencer/utils/sequence';
import {
  createTimeline,
  EMPTY_TIMELINE,
  findSegmentIndex,
  interpolateKeyframes,
  normalizeTime,
  remapTime,
} from '@/features/sequencer/utils/timeline';

import { createSampleMoments, createSampleSequence } from '../../../dev/scenarios/sample-moments';

const SAMPLE_MOMENTS = createSampleMoments(200);
const MOMENT_COUNT = 4;
const STEP_SEC = 0.001;
/** The peak slope of the easing is 1.5, and the shortest segment lasts 1 s. */
const MAX_PROGRESS_PER_STEP = 1.5 * STEP_SEC;

const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const sceneArbitrary = fc
  .record({
    speed: fc.double({ ...PARAMETER_RANGES.speed, noNaN: true }),
    bands: fc.integer(PARAMETER_RANGES.bands),
    turbulence: fractionArbitrary,
    brightness: fractionArbitrary,
    horizon: fractionArbitrary,
    seed: fc.integer(),
    colors: fc.array(colorArbitrary, { minLength: 2, maxLength: 8 }),
  })
  .map(({ colors, ...params }) => createScene(params, colors));
const keyframeArbitrary = fc.record({
  id: fc.uuid(),
  momentId: fc.nat(MOMENT_COUNT - 1).map((index) => `moment-${index}`),
  durationSec: fc.double({ min: 1, max: 120, noNaN: true }),
});
const playbackArbitrary = fc
  .record({
    keyframes: fc.array(keyframeArbitrary, { minLength: 1, maxLength: 8 }),
    loop: fc.boolean(),
    sceneList: fc.array(sceneArbitrary, { minLength: MOMENT_COUNT, maxLength: MOMENT_COUNT }),
  })
  .map(({ keyframes, loop, sceneList }) => {
    const timeline = buildTimeline({ ...createSampleSequence(0), keyframes, loop });
    const scenes = Object.fromEntries(sceneList.map((scene, index) => [`moment-${index}`, scene]));
    return { timeline, scenes, getScene: (timeSec: number) => interpolateKeyframes(timeline, scenes, timeSec)! };
  });

function buildTimeline(sequence: Sequence) {
  return createTimeline(resolveSequence(sequence, indexMoments(SAMPLE_MOMENTS)));
}

function listNumbers(value: Scene | number): number[] {
  return typeof value === 'number' ? [value] : Object.values(value).flatMap(listNumbers);
}

function computeDistance(left: Scene, right: Scene) {
  const rightNumbers = listNumbers(right);
  return Math.max(...listNumbers(left).map((value, index) => Math.abs(value - rightNumbers[index])));
}

describe('interpolateKeyframes', () => {
  test('equals each keyframe at its start time', () => {
    fc.assert(
      fc.property(playbackArbitrary, ({ timeline, scenes, getScene }) => {
        for (const { startSec, momentId } of timeline.segments) {
          expect(computeDistance(getScene(startSec), scenes[momentId])).toBe(0);
        }
      }),
    );
  });

  test('stays within the parameter ranges', () => {
    fc.assert(
      fc.property(playbackArbitrary, fractionArbitrary, ({ timeline, getScene }, fraction) => {
        const scene = getScene(fraction * timeline.durationSec);
        for (const [name, { min, max }] of Object.entries(PARAMETER_RANGES)) {
          expect(scene[name]).toBeGreaterThanOrEqual(min);
          expect(scene[name]).toBeLessThanOrEqual(max);
        }
      }),
    );
  });

  test('has no jump inside a segment, across a keyframe or across the loop boundary', () => {
    fc.assert(
      fc.property(playbackArbitrary, fractionArbitrary, ({ timeline, scenes, getScene }, fraction) => {
        const sceneList = Object.values(scenes);
        const maxDistance = Math.max(...sceneList.flatMap((from) => sceneList.map((to) => computeDistance(from, to))));
        const boundaryTimes = timeline.segments.map(({ endSec }) => endSec - STEP_SEC / 2);
        for (const timeSec of [fraction * timeline.durationSec, ...boundaryTimes]) {
          const distance = computeDistance(getScene(timeSec), getScene(normalizeTime(timeline, timeSec + STEP_SEC)));
          expect(distance).toBeLessThanOrEqual(maxDistance * MAX_PROGRESS_PER_STEP + 1e-9);
        }
      }),
    );
  });

  test('holds the last keyframe without loop', () => {
    fc.assert(
      fc.property(playbackArbitrary, fractionArbitrary, ({ timeline, scenes }, fraction) => {
        const { startSec, endSec, momentId } = timeline.segments.at(-1)!;
        const timeSec = startSec + fraction * (endSec - startSec);
        expect(interpolateKeyframes({ ...timeline, loop: false }, scenes, timeSec)).toBe(scenes[momentId]);
      }),
    );
  });

  test('is halfway to the next keyframe after half the duration', () => {
    const [{ params, colors }] = SAMPLE_MOMENTS;
    const scenes = {
      'moment-0': createScene({ ...params, bands: 2 }, colors),
      'moment-1': createScene({ ...params, bands: 5 }, colors),
    };
    expect(interpolateKeyframes(buildTimeline(createSampleSequence(2)), scenes, 6)!.bands).toBe(3.5);
  });

  test('returns null for an empty timeline', () => {
    expect(interpolateKeyframes(EMPTY_TIMELINE, {}, 0)).toBeNull();
  });
});

test('findSegmentIndex reads at most 8 of 200 segments', () => {
  const timeline = buildTimeline(createSampleSequence(200));
  const readIndices = new Set<PropertyKey>();
  const segments = new Proxy(timeline.segments, {
    get(target, key) {
      if (key !== 'length') readIndices.add(key);
      return Reflect.get(target, key);
    },
  });
  expect(findSegmentIndex({ ...timeline, segments }, timeline.segments[150].startSec + 1)).toBe(150);
  expect(readIndices.size).toBeLessThanOrEqual(8);
});

describe('remapTime, halfway through the second of keyframes that last 12, 20 and 8 s', () => {
  const sequence = createSampleSequence(3);

  test.each([
    ['follows that keyframe when it moves', moveKeyframe(sequence, 'keyframe-1', 'keyframe-0'), 10],
    ['keeps the progress when its duration changes', setKeyframeDuration(sequence, 'keyframe-1', 4), 14],
    ['starts the next keyframe when it is removed', removeKeyframes(sequence, ({ id }) => id === 'keyframe-1'), 12],
    ['returns to the start when nothing takes its index', createSampleSequence(1), 0],
  ])('%s', (_description, nextSequence, expectedSec) => {
    expect(remapTime(buildTimeline(sequence), buildTimeline(nextSequence), 22)).toBe(expectedSec);
  });
});
