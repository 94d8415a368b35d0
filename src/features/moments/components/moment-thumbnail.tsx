import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/services/adapters';
import { logHandledError } from '@/utils/errors';

import { THUMBNAIL_SIZE } from '../services/write-thumbnail';
import { useMomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

export const THUMBNAIL_ASPECT_RATIO = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;

interface MomentThumbnailProps {
  moment: Moment;
  /** Width and radius classes. The height follows from the width. */
  className: string;
}

/** A file that is missing or does not decode is rendered again and then reloaded once. */
export function MomentThumbnail({ moment, className }: MomentThumbnailProps): ReactElement {
  const { files } = useAdapters();
  const momentStore = useMomentStore();
  const [isRenderedAgain, setIsRenderedAgain] = useState(false);

  return (
    <View
      aria-hidden
      className={`pointer-events-none overflow-hidden bg-surface-raised ${className}`}
      style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
    >
      <Image
        key={String(isRenderedAgain)}
        testID="moment-thumbnail"
        source={{ uri: files.getUri(moment.thumbPath) }}
        cachePolicy="memory"
        onError={() => momentStore.renderThumbnail(moment).then(() => setIsRenderedAgain(true), logHandledError)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
