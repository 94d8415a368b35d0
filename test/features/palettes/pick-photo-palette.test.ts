import { pickPhotoPalette } from '@/features/palettes/services/pick-photo-palette';
import { ImageDecodeError } from '@/services/image-decode-error';

import { createPng } from '../../../scripts/support/sample-photo';
import { createFakeAdapters } from '../../fakes/fake-adapters';

function pickImage(bytes: Buffer) {
  const { photoPicker } = createFakeAdapters();
  photoPicker.pickPhoto.mockResolvedValue(bytes.toString('base64'));
  return pickPhotoPalette(photoPicker);
}

test.each([
  [1, 1],
  [512, 1],
  [1, 512],
  [300, 200],
])('a %i × %i image gives its color', async (width, height) => {
  const photoPalette = await pickImage(createPng(width, height, () => [200, 40, 90, 255]));
  expect(photoPalette?.colors).toContain('#c8285a');
});

test('the color under transparent pixels does not leak into the thumbnail', async () => {
  const photoPalette = await pickImage(createPng(300, 300, (x) => (x < 0.3 ? [0, 0, 255, 255] : [255, 255, 0, 0])));
  const opaquePalette = await pickImage(createPng(1, 1, () => [0, 0, 255, 255]));
  expect(photoPalette?.colors).toEqual(opaquePalette?.colors);
});

test('a cancelled pick gives null', async () => {
  expect(await pickPhotoPalette(createFakeAdapters().photoPicker)).toBeNull();
});

test('a fully transparent image names the cause', async () => {
  await expect(pickImage(createPng(4, 4, () => [9, 9, 9, 0]))).rejects.toThrow('fully transparent');
});

test('bytes that Skia does not decode name the cause', async () => {
  await expect(pickImage(Buffer.from('Not an image'))).rejects.toThrow('damaged or in an unsupported format');
});

test('a photo that the system does not decode names the cause', async () => {
  const { photoPicker } = createFakeAdapters();
  photoPicker.pickPhoto.mockRejectedValue(new ImageDecodeError());
  await expect(pickPhotoPalette(photoPicker)).rejects.toThrow('damaged or in an unsupported format');
});

test('a failure of the picker is not reported as a damaged photo', async () => {
  const { photoPicker } = createFakeAdapters();
  photoPicker.pickPhoto.mockRejectedValue(new Error('No activity.'));
  await expect(pickPhotoPalette(photoPicker)).rejects.toThrow('No activity.');
});
