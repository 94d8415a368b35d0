import { Skia } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import type { Size } from '@/utils/geometry';

const GAP = 6;

export interface ContactSheet {
  name: string;
  description: string;
  cellSize: Size;
  columnCount: number;
  frames: FrameState[];
}

/** Returns the sheet as a base64 PNG. */
export function renderContactSheet({ name, cellSize, columnCount, frames }: ContactSheet): string {
  const [pitchX, pitchY] = [cellSize.width + GAP, cellSize.height + GAP];
  const surface = Skia.Surface.Make(columnCount * pitchX - GAP, Math.ceil(frames.length / columnCount) * pitchY - GAP);
  if (!surface) {
    throw new Error(`Could not create a surface for the sheet "${name}".`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  frames.forEach((frame, index) => {
    const cell = renderFrameImage(frame, cellSize);
    canvas.drawImage(cell, (index % columnCount) * pitchX, Math.floor(index / columnCount) * pitchY);
    cell.dispose();
  });
  const sheet = surface.makeImageSnapshot();
  const encoded = sheet.encodeToBase64();
  sheet.dispose();
  surface.dispose();
  return encoded;
}
