import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { indexMoments, resolveSequence } from '@/features/sequencer/utils/resolve-sequence';
import { DEFAULT_DURATION_SEC } from '@/features/sequencer/utils/sequence';
import { createTimeline, interpolateKeyframes, normalizeTime } from '@/features/sequencer/utils/timeline';

import { createSampleMoments, createSampleSequence } from '../../dev/scenarios/sample-moments';

const FRAME_RATE = 30;
const KEYFRAME_COUNT = 2;
const IMAGE_INFO = { width: 48, height: 96, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

/** Returns the RGBA pixels of each frame of a looping sequence, from its start until just after the loop boundary. */
function renderSequenceFrames() {
  const moments = createSampleMoments(KEYFRAME_COUNT);
  const sequence = createSampleSequence(KEYFRAME_COUNT);
  const keyframes = sequence.keyframes.map((keyframe) => ({ ...keyframe, durationSec: DEFAULT_DURATION_SEC }));
  const timeline = createTimeline(resolveSequence({ ...sequence, keyframes }, indexMoments(moments)));
  const scenes = Object.fromEntries(moments.map(({ id, params, colors }) => [id, createScene(params, colors)]));
  let phase = 0;

  return Array.from({ length: (timeline.durationSec + 0.5) * FRAME_RATE }, (_, frameIndex) => {
    const scene = interpolateKeyframes(timeline, scenes, normalizeTime(timeline, frameIndex / FRAME_RATE))!;
    phase += scene.speed / FRAME_RATE;
    const image = renderFrameImage(createFrameState(scene, phase), IMAGE_INFO);
    const pixels = image.readPixels(0, 0, IMAGE_INFO)!;
    image.dispose();
    return pixels;
  });
}

function computeMeanDifference(left: ArrayLike<number>, right: ArrayLike<number>) {
  return Array.from(left).reduce((sum, value, index) => sum + Math.abs(value - right[index]), 0) / left.length;
}

/** All results are in 8-bit levels. */
export function measureSequenceFrames() {
  const frames = renderSequenceFrames();
  return {
    /** Between each frame and the next. */
    frameDifferences: frames.slice(1).map((pixels, index) => computeMeanDifference(pixels, frames[index])),
    /** Between the two keyframes, which is what a cut would show. */
    cutDifference: computeMeanDifference(frames[0], frames[DEFAULT_DURATION_SEC * FRAME_RATE]),
    meanLevels: frames.map((pixels) => computeMeanDifference(pixels, new Uint8Array(pixels.length))),
  };
}
