import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, sizes } from '@/constants/design-tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconButton } from './icon-button';
import { STANDARD_TIMING } from './motion';
import { Overlay } from './overlay';
import { COMPACT_FONT_SCALE, Text } from './text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Must unmount the sheet, or ask the user first. */
  onClose: () => void;
  /** Actions that stay in view below content that is long enough to scroll. */
  footer?: ReactNode;
  /** False while the sheet holds unsaved input: a swipe or a tap outside then leaves it open. */
  isDismissible?: boolean;
  /** False for content with sliders or other drags, which the sheet's own pan would intercept. */
  isContentDraggable?: boolean;
  /** False keeps the artwork behind the sheet at full brightness. */
  hasScrim?: boolean;
  /** The largest share of the window height; taller content scrolls. */
  maxHeightFraction?: number;
}

interface SheetContextValue extends Pick<SheetProps, 'title' | 'onClose' | 'footer'> {
  onFooterLayout: (event: LayoutChangeEvent) => void;
}

/** The library takes the header and footer as component types, so their props travel through this context. */
const SheetContext = createContext<SheetContextValue | null>(null);

export function useIsInsideSheet(): boolean {
  return useContext(SheetContext) !== null;
}

function SheetSection({ isLast = false, children }: PropsWithChildren<{ isLast?: boolean }>): ReactElement {
  const { padding, isNarrow } = useWindowLayout();
  return (
    <View className={isNarrow ? 'px-3' : 'px-5'} style={{ paddingBottom: isLast ? padding.bottom : 0 }}>
      <View className="gap-3 pb-2 pt-1">{children}</View>
    </View>
  );
}

function SheetBackground(): ReactElement {
  return <View className="pointer-events-none absolute inset-0 rounded-t-sheet bg-sheet-background" />;
}

function SheetHeader(): ReactElement | null {
  const sheet = useContext(SheetContext);
  return (
    sheet && (
      <SheetSection>
        <View className="-mb-2 mt-1 h-1 w-9 self-center rounded-full bg-progress" />
        <View className="flex-row items-center gap-3">
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1"
          >
            {sheet.title}
          </Text>
          <IconButton label="Close" icon={X} variant="filled" onPress={sheet.onClose} />
        </View>
      </SheetSection>
    )
  );
}

function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  const sheet = useContext(SheetContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View onLayout={sheet?.onFooterLayout} className="bg-sheet-background pt-2">
        <SheetSection isLast>{sheet?.footer}</SheetSection>
      </View>
    </BottomSheetFooter>
  );
}

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function Sheet({
  title,
  onClose,
  footer,
  isDismissible = true,
  isContentDraggable = true,
  hasScrim = true,
  maxHeightFraction = 1,
  children,
}: SheetProps): ReactElement {
  const { width, height, padding, isShort } = useWindowLayout();
  // Above the keyboard of a rotated phone there is no room for a field and a pinned footer.
  const isFooterPinned = footer !== undefined && !isShort;
  const [footerSize, onFooterLayout] = useMeasuredSize();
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
        <SheetContext value={{ title, onClose, footer, onFooterLayout }}>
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
            handleComponent={SheetHeader}
            footerComponent={isFooterPinned ? SheetFooter : undefined}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <SheetSection isLast={!isFooterPinned}>
                {children}
                {!isFooterPinned && footer}
              </SheetSection>
              {isFooterPinned && <View style={{ height: footerSize?.height }} />}
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetContext>
      </View>
    </Overlay>
  );
}
