import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/utils/geometry';

import type { KitEditor } from '../hooks/use-kit-editor';
import type { SourcePreview } from '../services/edit-session';
import { CENTER_CROP, computeCropWindow } from '../utils/crop';
import { FORMAT_SIZES, type KitFormat } from '../utils/kit-formats';

/** Fills its parent with the whole source. Without `cachePolicy="none"` the frozen frame would reach the disk. */
export function SourceImage({ preview }: { preview: SourcePreview }): ReactElement {
  return (
    <Image
      source={{ uri: preview.uri }}
      cachePolicy="none"
      contentFit="fill"
      alt=""
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface CroppedImageProps {
  editor: KitEditor;
  format: KitFormat;
  /** In points, with the aspect ratio of `format`. */
  size: Size;
}

/** Shows the crop window of `format`. A change of the crop only translates the image, on the UI thread. */
export function CroppedImage({ editor: { preview, liveCrop }, format, size }: CroppedImageProps): ReactElement {
  const { sourceSize } = preview;
  const formatSize = FORMAT_SIZES[format];
  const pointsPerPixel = size.width / computeCropWindow(sourceSize, formatSize, CENTER_CROP).width;
  const imageSize = { width: sourceSize.width * pointsPerPixel, height: sourceSize.height * pointsPerPixel };
  const offsetStyle = useAnimatedStyle(() => {
    const { x, y } = computeCropWindow(sourceSize, formatSize, liveCrop.get());
    return { transform: [{ translateX: -x * pointsPerPixel }, { translateY: -y * pointsPerPixel }] };
  });

  return (
    <View className="overflow-hidden" style={size}>
      <Animated.View testID={`${format}-source`} style={[imageSize, offsetStyle]}>
        <SourceImage preview={preview} />
      </Animated.View>
    </View>
  );
}
