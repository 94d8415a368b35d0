import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { showConfirmation } from '@/components/ui/toast';
import { renderFrameImage } from '@/features/aurora/services/render-frame-image';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useNativePixelSize } from '@/hooks/use-native-pixel-size';
import { useAdapters } from '@/services/adapters';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { saveCapture } from '../services/save-capture';
import { useCaptureStore } from '../stores/capture-store';

export function CaptureButton({ getFrame }: { getFrame: () => FrameState }): ReactElement {
  const adapters = useAdapters();
  const captureStore = useCaptureStore();
  const navigation = useNavigation();
  const pixelSize = useNativePixelSize();

  const captureAction = useAsyncAction(async () => {
    const frame = getFrame();
    adapters.haptics.playLightImpact();
    // Rendering and encoding block the JS thread, so the spinner is committed first.
    await yieldToEventLoop();
    const image = renderFrameImage(frame, pixelSize);
    try {
      await saveCapture(adapters, captureStore, image);
    } finally {
      image.dispose();
    }
    showConfirmation('Capture saved', {
      label: 'View in Library',
      onPress: () => navigation.navigate('Library', { tab: 'captures' }),
    });
  }, 'Capture failed: nothing was saved.');

  return (
    <IconButton
      label="Capture"
      icon={Camera}
      size="large"
      isBusy={captureAction.isPending}
      onPress={captureAction.run}
    />
  );
}
