import { PixelRatio } from 'react-native';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import type { Files } from '@/services/adapters';
import { TEMP_DIRECTORY } from '@/services/temp-directory';
import { encodeThumbnail } from '@/services/thumbnails';
import type { Size } from '@/utils/geometry';

import type { Moment } from '../utils/moment';

/** In points: about one cell of the Moments grid. */
export const THUMBNAIL_SIZE: Size = { width: 180, height: 240 };

function renderThumbnail({ params, colors, phase }: Moment): Uint8Array {
  const image = renderFrameImage(createFrameState(createScene(params, colors), phase), {
    width: PixelRatio.getPixelSizeForLayoutSize(THUMBNAIL_SIZE.width),
    height: PixelRatio.getPixelSizeForLayoutSize(THUMBNAIL_SIZE.height),
  });
  try {
    return encodeThumbnail(image);
  } finally {
    image.dispose();
  }
}

/** Writes through a temp file, so that an interruption leaves `thumbPath` missing instead of truncated. */
export async function writeThumbnail(files: Files, moment: Moment): Promise<void> {
  const tempPath = `${TEMP_DIRECTORY}/${moment.thumbPath}`;
  await files.write(tempPath, renderThumbnail(moment));
  await files.delete(moment.thumbPath);
  await files.move(tempPath, moment.thumbPath);
}
