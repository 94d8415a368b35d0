import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useNativePixelSize } from '@/hooks/use-native-pixel-size';
import { waitForForeground } from '@/utils/wait-for-foreground';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { useEditSession } from './edit-session-provider';
import { createEditSession } from '../services/edit-session';

/** In points at a font scale of 1. In a narrower window, the canvas's round buttons leave room for the label only. */
const MIN_WINDOW_WIDTH_FOR_ICON = 375;

/** Freezes the frame that is on screen at the press and opens Frame Kits with it. */
export function FrameKitsButton({ getFrame }: { getFrame: () => FrameState }): ReactElement {
  const navigation = useNavigation();
  const { setSession } = useEditSession();
  const pixelSize = useNativePixelSize();
  const { width, fontScale } = useWindowDimensions();
  const isIconVisible = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON;

  const openAction = useAsyncAction(async () => {
    const frame = getFrame();
    await yieldToEventLoop();
    await waitForForeground();
    setSession(createEditSession(frame, pixelSize));
    navigation.navigate('FrameKits');
  }, "Couldn't freeze this frame. Try again.");

  return (
    <Button
      label="Frame Kits"
      icon={isIconVisible ? Layers : undefined}
      isBusy={openAction.isPending && isIconVisible}
      onPress={openAction.run}
    />
  );
}
