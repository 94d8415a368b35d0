import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, sizes } from '@/constants/design-tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconButton } from './icon-button';
import { STANDARD_TIMING } from './motion';
import { Overlay } from './overlay';
import { Text } from './text';

const InsideSheetContext = createContext(false);

export function useIsInsideSheet(): boolean {
  return useContext(InsideSheetContext);
}

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Must unmount the sheet, or ask the user first. */
  onClose: () => void;
  /** False while the sheet holds unsaved input: a swipe or a tap outside then leaves it open. */
  isDismissible?: boolean;
  /** False for content with sliders or other drags, which the sheet's own pan would intercept. */
  isContentDraggable?: boolean;
  /** False keeps the artwork behind the sheet at full brightness. */
  hasScrim?: boolean;
  /** The largest share of the window height; taller content scrolls. */
  maxHeightFraction?: number;
}

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function Sheet({
  title,
  onClose,
  isDismissible = true,
  isContentDraggable = true,
  hasScrim = true,
  maxHeightFraction = 1,
  children,
}: SheetProps): ReactElement {
  const { width, height, padding, isNarrow } = useWindowLayout();
  useBackButton(onClose);

  return (
    <Overlay>
      <View role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onClose} className="flex-1">
        <Animated.View entering={FadeIn.duration(durations.standard)} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={isDismissible ? onClose : Keyboard.dismiss}
            className={`flex-1 ${hasScrim ? 'bg-scrim' : 'bg-transparent'}`}
          />
        </Animated.View>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={onClose}
          enablePanDownToClose={isDismissible}
          enableContentPanningGesture={isContentDraggable}
          keyboardBlurBehavior="restore"
          topInset={padding.top}
          maxDynamicContentSize={Math.min(height * maxHeightFraction, height - padding.top)}
          animationConfigs={STANDARD_TIMING}
          style={{ marginHorizontal: Math.max((width - sizes.sheet) / 2, 0) }}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View
              className={`gap-3 ${isNarrow ? 'px-3' : 'px-5'}`}
              style={{ paddingBottom: padding.bottom + sizes.narrowPhoneMargin }}
            >
              <View className="flex-row items-center gap-3">
                <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton label="Close" icon={X} variant="filled" onPress={onClose} />
              </View>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function SheetBackground(): ReactElement {
  return <View className="pointer-events-none absolute inset-0 rounded-t-sheet bg-sheet-background" />;
}

function SheetHandle(): ReactElement {
  return (
    <View aria-hidden className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-progress" />
    </View>
  );
}
