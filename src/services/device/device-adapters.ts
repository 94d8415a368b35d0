import type { Adapters } from '../adapters';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceHasher } from './hasher';
import { deviceKeepAwake } from './keep-awake';
import { deviceMicrophone } from './microphone';
import { devicePhotoLibrary } from './photo-library';
import { devicePhotoPicker } from './photo-picker';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceAdapters: Adapters = {
  storage: deviceStorage,
  files: deviceFiles,
  hasher: deviceHasher,
  sharing: deviceSharing,
  photoLibrary: devicePhotoLibrary,
  photoPicker: devicePhotoPicker,
  microphone: deviceMicrophone,
  haptics: deviceHaptics,
  keepAwake: deviceKeepAwake,
};
