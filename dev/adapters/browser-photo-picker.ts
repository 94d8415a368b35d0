import type { PhotoPicker } from '@/services/adapters';
import { ImageDecodeError } from '@/services/image-decode-error';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

function encodeBase64Png(bitmap: ImageBitmap, maxDimension: number): string {
  const scale = Math.min(maxDimension / Math.max(bitmap.width, bitmap.height), 1);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(maxDimension) {
    const file = await chooseFile();
    if (!file) return null;
    const bitmap = await createImageBitmap(file).catch((error: unknown) => {
      throw new ImageDecodeError(error);
    });
    try {
      return encodeBase64Png(bitmap, maxDimension);
    } finally {
      bitmap.close();
    }
  },
  // The browser reads the original file and makes no copy.
  deleteCopies: async () => undefined,
};
