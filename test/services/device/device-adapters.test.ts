import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/device/files';
import { deviceHasher } from '@/services/device/hasher';
import { devicePhotoLibrary } from '@/services/device/photo-library';
import { deviceSharing } from '@/services/device/sharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: jest.requireActual('node:crypto').subtle.digest.bind(jest.requireActual('node:crypto').subtle),
}));

test('the hasher returns the published SHA-256 digest of "abc"', async () => {
  expect(await deviceHasher.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('sharing passes a file URI with its type for both platforms', async () => {
  await deviceSharing.shareFile('temp/Dusk.zip', 'zip');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/temp\/Dusk\.zip$/), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

test('the photo library asks for write-only access', async () => {
  await devicePhotoLibrary.requestAddPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('the photo library adds an image without an album', async () => {
  await devicePhotoLibrary.addImage('kits/a/phone.png');
  expect(Asset.create).toHaveBeenCalledWith(deviceFiles.getUri('kits/a/phone.png'));
});
