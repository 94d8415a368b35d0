import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileType, Sharing } from '../adapters';
import { deviceFiles } from './files';

const TYPE_OPTIONS: Record<SharedFileType, SharingOptions> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const deviceSharing: Sharing = {
  isAvailable: isAvailableAsync,
  // Without `anchor`, the iPad popover points at the bottom centre of the window, where the actions are.
  shareFile: (path, type) => shareAsync(deviceFiles.getUri(path), TYPE_OPTIONS[type]),
};
