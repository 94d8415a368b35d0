import { processUniforms, type SkCanvas, Skia, type SkRuntimeEffect, type Uniforms } from '@shopify/react-native-skia';

import type { AuroraEffects } from './aurora-effects';
import { MIRROR_SCALE } from '../shaders/reflection';
import { MIN_STAR_Y } from '../shaders/stars';
import { TERRAIN_MARGIN } from '../shaders/terrain';
import { createDetailUniforms } from '../uniforms/detail-uniforms';
import { createLightUniforms } from '../uniforms/light-uniforms';
import type { FrameState } from '../utils/frame-state';
import type { Projection } from '../utils/geometry';
import { getShorelineY, type Scene } from '../utils/scene';

/** A shader and the range of scene heights that it fills. */
interface Pass {
  effect: SkRuntimeEffect;
  top: number;
  bottom: number;
}

function drawPasses(canvas: SkCanvas, passes: Pass[], uniforms: Uniforms, scene: Scene, projection: Projection): void {
  'worklet';
  const { origin, pixelSize, width } = projection;
  const originY = origin.y - getShorelineY(scene);
  const allUniforms = { ...uniforms, origin: [origin.x, originY], pixelSize };
  const paint = Skia.Paint();
  // Without anti-aliasing, adjacent passes share no pixel and leave no gap.
  paint.setAntiAlias(false);
  for (const { effect, top, bottom } of passes) {
    const topRow = Math.round((originY - top) / pixelSize);
    const bottomRow = Math.round((originY - bottom) / pixelSize);
    const shader = effect.makeShader(processUniforms(effect, allUniforms));
    paint.setShader(shader);
    canvas.drawRect({ x: 0, y: topRow, width, height: bottomRow - topRow }, paint);
    shader.dispose();
  }
  paint.dispose();
}

/** Draws the sky and the lake: opaque, smooth and different in every frame. One canvas unit is one pixel. */
export function drawLightLayer(
  canvas: SkCanvas,
  effects: AuroraEffects,
  frame: FrameState,
  projection: Projection,
): void {
  'worklet';
  const passes = [
    { effect: effects.sky, top: 1, bottom: 0 },
    { effect: effects.water, top: 0, bottom: -1 },
  ];
  drawPasses(canvas, passes, createLightUniforms(frame), frame.scene, projection);
}

/** Draws the stars and the terrain: translucent, sharp and constant for a scene. One canvas unit is one pixel. */
export function drawDetailLayer(canvas: SkCanvas, effects: AuroraEffects, scene: Scene, projection: Projection): void {
  'worklet';
  const terrainTop = scene.traits.rangeHeight + TERRAIN_MARGIN;
  const passes = [
    { effect: effects.stars, top: 1, bottom: MIN_STAR_Y },
    { effect: effects.terrain, top: terrainTop, bottom: -terrainTop / MIRROR_SCALE },
  ];
  drawPasses(canvas, passes, createDetailUniforms(scene), scene, projection);
}
