import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState, type FrameState } from '@/features/aurora/utils/frame-state';
import type { FrameRegion } from '@/features/aurora/utils/geometry';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_SCENE_PARAMS, type SceneParams } from '@/features/aurora/utils/scene-params';
import type { Size } from '@/utils/geometry';

export const BOREAL = ['#7dffb0', '#19e6a0', '#1aa6c4', '#7a4dff', '#e04fb8'];
export const EMBER = ['#fff0a8', '#ffb03d', '#ff6238', '#d92a5a', '#7a2a9a'];
export const PHONE_SIZE = { width: 14, height: 30 };

export type Pixel = [red: number, green: number, blue: number];

export function createFrame(overrides: Partial<SceneParams> = {}, colors = BOREAL, phase = 0): FrameState {
  return createFrameState(createScene({ ...DEFAULT_SCENE_PARAMS, ...overrides }, colors), phase);
}

/** Returns the pixels in row-major order. */
export function renderPixels(frame: FrameState, size: Size = PHONE_SIZE, region?: FrameRegion): Pixel[] {
  const image = renderFrameImage(frame, size, region);
  const bytes = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul })!;
  image.dispose();
  return Array.from({ length: bytes.length / 4 }, (_, index) => [...bytes.subarray(index * 4, index * 4 + 3)] as Pixel);
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Mean absolute difference per channel, in 8-bit levels. */
export function computeDifference(first: Pixel[], second: Pixel[]): number {
  const secondChannels = second.flat();
  return computeMean(first.flat().map((channel, index) => Math.abs(channel - secondChannels[index])));
}

export function getShare(pixels: Pixel[], isMatch: (pixel: Pixel) => boolean): number {
  return pixels.filter(isMatch).length / pixels.length;
}

export function isLit(pixel: Pixel): boolean {
  return Math.max(...pixel) > 80;
}
