import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { fitSize, type Size } from '@/utils/geometry';

import { WIDE_SCENE_SIZE } from './kit-source';

const PREVIEW_JPEG_QUALITY = 96;

/** A picture of a whole source, for display only. */
export interface SourcePreview {
  /** A data URI. Views decode their own copy, so none of them keeps the source's pixels alive. */
  uri: string;
  sourceSize: Size;
}

/** The frozen frame of one visit to Frame Kits. It exists in memory only; its owner disposes `image`. */
export interface EditSession {
  frame: FrameState;
  image: SkImage;
  preview: SourcePreview;
}

function encodePreview(image: SkImage, sourceSize: Size): SourcePreview {
  return { uri: `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, PREVIEW_JPEG_QUALITY)}`, sourceSize };
}

export function createEditSession(frame: FrameState, pixelSize: Size): EditSession {
  const image = renderFrameImage(frame, pixelSize);
  try {
    return { frame, image, preview: encodePreview(image, pixelSize) };
  } catch (error) {
    image.dispose();
    throw error;
  }
}

/** Renders the wide scene as wide as the longer side of the display, which no preview exceeds by much. */
export function createWidePreview({ frame, preview: { sourceSize } }: EditSession): SourcePreview {
  const longerSide = Math.max(sourceSize.width, sourceSize.height);
  const { height } = fitSize(WIDE_SCENE_SIZE, { width: longerSide, height: longerSide });
  const image = renderFrameImage(frame, { width: longerSide, height: Math.round(height) });
  try {
    return encodePreview(image, WIDE_SCENE_SIZE);
  } finally {
    image.dispose();
  }
}
