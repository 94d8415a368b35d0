import { ImageFormat } from '@shopify/react-native-skia';

import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import { createFrameState } from '@/features/aurora/utils/frame-state';
import { createScene } from '@/features/aurora/utils/scene';
import { DEFAULT_SCENE_PARAMS } from '@/features/aurora/utils/scene-params';
import { BUILTIN_PALETTES, DEFAULT_PALETTE } from '@/features/palettes/utils/builtin-palettes';

const IMAGE_SIZE = { width: 800, height: 450 };
const JPEG_QUALITY = 85;

/** Returns a base64 JPEG. */
export function renderIllustration(paletteId: string, seed: number): string {
  const { colors } = BUILTIN_PALETTES.find(({ id }) => id === paletteId) ?? DEFAULT_PALETTE;
  const frame = createFrameState(createScene({ ...DEFAULT_SCENE_PARAMS, seed }, colors));
  return renderFrameImage(frame, IMAGE_SIZE).encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
}
