import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../adapters';
import { deviceFiles } from './files';

const IS_WRITE_ONLY = true;

export const devicePhotoLibrary: PhotoLibrary = {
  requestAddPermission: () => requestPermissionsAsync(IS_WRITE_ONLY, []),
  async addImage(path) {
    await Asset.create(deviceFiles.getUri(path));
  },
};
