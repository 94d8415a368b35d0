import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from '@/services/device/photo-picker';
import { ImageDecodeError } from '@/services/image-decode-error';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  launchImageLibraryAsync: jest.fn(),
}));

function writeCacheFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'photo');
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('pixels');
  return file.uri;
}

function listCacheEntries() {
  return new Directory(Paths.cache).list().map(({ name }) => name);
}

/** Makes the native modules behave as for one picked photo, including the files that they write. */
function mockPickedPhoto(imageFields = {}) {
  const image = { width: 512, height: 384, isAnimated: false, release: jest.fn(), ...imageFields };
  const renderedImage = {
    saveAsync: jest.fn(async () => ({ uri: writeCacheFile('ImageManipulator'), base64: 'cG5n' })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => renderedImage, release: jest.fn() };
  const uri = writeCacheFile('ImagePicker');
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, width: 16320, height: 12240 }] });
  jest.mocked(Image.loadAsync).mockResolvedValue(image as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { uri, image, renderedImage, context };
}

beforeEach(() => jest.clearAllMocks());

test('resolves to the PNG of a bounded decode', async () => {
  const { uri, image } = mockPickedPhoto();
  expect(await devicePhotoPicker.pickPhoto(512)).toBe('cG5n');
  expect(Image.loadAsync).toHaveBeenCalledWith(uri, { maxWidth: 512, maxHeight: 512 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(image);
});

test('asks the picker for the original file, which needs no full-size decode', async () => {
  mockPickedPhoto();
  await devicePhotoPicker.pickPhoto(512);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

test('reads an animated image from its URI and reduces it to the bounds', async () => {
  const { uri, context } = mockPickedPhoto({ isAnimated: true, width: 2048, height: 1 });
  await devicePhotoPicker.pickPhoto(512);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(uri);
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 1 });
});

test('leaves no copy in the cache directory or the image cache', async () => {
  mockPickedPhoto();
  await devicePhotoPicker.pickPhoto(512);
  expect(listCacheEntries()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('releases every native object when saving fails', async () => {
  const { image, renderedImage, context } = mockPickedPhoto();
  renderedImage.saveAsync.mockRejectedValue(new Error('Disk full.'));
  await expect(devicePhotoPicker.pickPhoto(512)).rejects.toThrow('Disk full.');
  for (const { release } of [image, renderedImage, context]) expect(release).toHaveBeenCalledTimes(1);
});

test('an undecodable photo rejects with ImageDecodeError and leaves no copy', async () => {
  mockPickedPhoto();
  jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load an image'));
  await expect(devicePhotoPicker.pickPhoto(512)).rejects.toBeInstanceOf(ImageDecodeError);
  expect(listCacheEntries()).toEqual([]);
});

test('a cancelled pick resolves to null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoPicker.pickPhoto(512)).toBeNull();
});

test('deleteCopies removes what a killed process left, and nothing else', async () => {
  for (const directoryName of ['ImagePicker', 'ImageManipulator', 'Other']) writeCacheFile(directoryName);
  await devicePhotoPicker.deleteCopies();
  expect(listCacheEntries()).toEqual(['Other']);
  new Directory(Paths.cache, 'Other').delete();
});
