import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { DetailHeader } from '@/components/layout/header';
import { colors, durations } from '@/constants/design-tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useAdapters } from '@/services/adapters';
import { fitSize, type Size } from '@/utils/geometry';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { DamagedImagePlaceholder } from './thumbnail';

/** The current image and its two neighbours; each is decoded at full size. */
const MOUNTED_IMAGE_COUNT = 3;
const CLOSING_PULL_DISTANCE = 140;

export interface ViewerImage extends Size {
  path: string;
  thumbnailPath: string;
  isDamaged: boolean;
}

function ViewerPage({ image }: { image: ViewerImage }): ReactElement {
  const { files } = useAdapters();
  const windowSize = useWindowLayout();
  if (image.isDamaged) {
    return (
      <View className="h-32 w-32 overflow-hidden rounded-sheet">
        <DamagedImagePlaceholder />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: files.getUri(image.path) }}
      placeholder={{ uri: files.getUri(image.thumbnailPath) }}
      contentFit="contain"
      placeholderContentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      // A restored image has no size until its first check.
      style={fitSize(image.width > 0 ? image : windowSize, windowSize)}
    />
  );
}

interface ImageViewerProps {
  images: ViewerImage[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  title: string;
  subtitle: string;
  /** The trailing control of the header. */
  menu?: ReactNode;
  /** The actions for the current image. */
  footer: ReactNode;
  onClose: () => void;
}

/** A full-screen viewer: pinch or double-tap to zoom, swipe to page, pull down to close, tap to hide the controls. */
export function ImageViewer({
  images,
  initialIndex,
  onIndexChange,
  title,
  subtitle,
  menu,
  footer,
  onClose,
}: ImageViewerProps): ReactElement {
  const { padding } = useWindowLayout();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const horizontalPadding = { paddingLeft: padding.left, paddingRight: padding.right };
  useBackButton(onClose);

  function handleVerticalPull({ translateY }: VerticalPullOptions): void {
    'worklet';
    // Waiting for the release would fail under Reduce Motion, where the gallery resets the pull in the same frame.
    if (translateY > CLOSING_PULL_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <Overlay>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durations.standard)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}
      >
        <View accessible role="img" aria-label={`${title}, full screen`} className="flex-1">
          <Gallery
            data={images}
            keyExtractor={(image) => image.path}
            renderItem={(image) => <ViewerPage image={image} />}
            initialIndex={initialIndex}
            windowSize={MOUNTED_IMAGE_COUNT}
            gap={padding.left}
            tapOnEdgeToItem={false}
            onIndexChange={onIndexChange}
            onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
            onVerticalPull={handleVerticalPull}
          />
        </View>
        {areControlsVisible && (
          <>
            <View
              className="absolute inset-x-0 top-0 bg-black/85 pb-3"
              style={{ paddingTop: padding.top, ...horizontalPadding }}
            >
              <DetailHeader
                leading={<IconButton label="Close" icon={X} variant="filled" onPress={onClose} />}
                title={title}
                subtitle={subtitle}
              >
                {menu}
              </DetailHeader>
            </View>
            <View
              className="pointer-events-box-none absolute inset-x-0 items-center"
              style={{ bottom: padding.bottom, ...horizontalPadding }}
            >
              <View className="w-full max-w-floating-bar gap-3">{footer}</View>
            </View>
          </>
        )}
      </Animated.View>
    </Overlay>
  );
}
