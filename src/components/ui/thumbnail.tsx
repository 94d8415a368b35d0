import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/services/adapters';
import { isDamaged, type FileStatus } from '@/services/file-status';

import { Icon } from './icon';

export function DamagedImagePlaceholder(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-surface-raised">
      <Icon icon={ImageOff} color="textSecondary" />
    </View>
  );
}

interface ThumbnailProps {
  path: string;
  /** The status of the PNG that the thumbnail stands for, once it is checked. */
  status?: FileStatus;
  blurRadius?: number;
}

/** Covers its parent. The thumbnail of a damaged PNG is not shown, since it no longer represents the file. */
export function Thumbnail({ path, status, blurRadius }: ThumbnailProps): ReactElement {
  const { files } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (isDamaged(status)) return <DamagedImagePlaceholder />;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Image
        // A check makes a missing thumbnail again, so an image that failed loads once more after it.
        key={String(hasFailed && status === 'intact')}
        source={{ uri: files.getUri(path) }}
        // A disk cache would keep a copy of a deleted item.
        cachePolicy="memory"
        blurRadius={blurRadius}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
