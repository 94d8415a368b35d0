import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { PhotoPicker } from '../adapters';
import { ImageDecodeError } from '../image-decode-error';
import { deleteCacheDirectories } from './delete-cache-directories';

/** expo-image-picker and expo-image-manipulator write here and never delete a file. */
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

async function deleteCopies(): Promise<void> {
  deleteCacheDirectories(COPY_DIRECTORY_NAMES);
  // `Image.loadAsync` has no cache policy option and stores what it loads in the disk cache.
  await Image.clearDiskCache();
}

/** The operating system subsamples while it decodes, so memory does not grow with the photo's resolution. */
async function decodeBoundedImage(uri: string, maxDimension: number): Promise<ImageRef> {
  try {
    return await Image.loadAsync(uri, { maxWidth: maxDimension, maxHeight: maxDimension });
  } catch (error) {
    throw new ImageDecodeError(error);
  }
}

async function encodeBase64Png(image: ImageRef, uri: string, maxDimension: number): Promise<string> {
  // On Android the manipulator rejects an animated `ImageRef`, but reads the first frame from a URI.
  const context = ImageManipulator.manipulate(image.isAnimated ? uri : image);
  try {
    // An animated image can exceed the bounds of `loadAsync`. On iOS, resizing also redraws any pixel format as RGBA.
    const scale = Math.min(maxDimension / Math.max(image.width, image.height), 1);
    const [width, height] = [image.width, image.height].map((length) => Math.max(Math.round(length * scale), 1));
    const renderedImage = await context.resize({ width, height }).renderAsync();
    const { base64 } = await renderedImage
      .saveAsync({ format: SaveFormat.PNG, base64: true })
      .finally(() => renderedImage.release());
    if (!base64) throw new Error('saveAsync returned no base64 data.');
    return base64;
  } finally {
    context.release();
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(maxDimension) {
    try {
      // With any other `quality` or representation mode, the picker decodes the photo at full size to convert it.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      const image = await decodeBoundedImage(uri, maxDimension);
      return await encodeBase64Png(image, uri, maxDimension).finally(() => image.release());
    } finally {
      await deleteCopies();
    }
  },
  deleteCopies,
};
