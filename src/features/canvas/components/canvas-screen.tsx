import { StatusBar } from 'expo-status-bar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { FadingControl } from '@/components/ui/controls-visibility';
import { IconButton } from '@/components/ui/icon-button';
import { useHasOverlay } from '@/components/ui/overlay';
import { AmbientButton } from '@/features/ambient/components/ambient-button';
import { AuroraView } from '@/features/aurora/components/aurora-view';
import { useAuroraAnimation } from '@/features/aurora/hooks/use-aurora-animation';
import { useAuroraGesture } from '@/features/aurora/hooks/use-aurora-gesture';
import { CaptureButton } from '@/features/captures/components/capture-button';
import { FrameKitsButton } from '@/features/kits/components/frame-kits-button';
import { SaveMomentButton } from '@/features/moments/components/save-moment-button';
import { usePalettePicker } from '@/features/palettes/hooks/use-palette-picker';
import { SoundToggle } from '@/features/sound/components/sound-toggle';
import { useSoundLevel } from '@/features/sound/hooks/use-sound-level';
import { useAccessibilitySettings } from '@/hooks/use-accessibility-settings';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useAdapters } from '@/services/adapters';

import { FirstLaunchHint } from './first-launch-hint';
import { LoadFailureNotice } from './load-failure-notice';
import { PausedBadge } from './paused-badge';
import { ShuffleButton } from './shuffle-button';
import { useCompositionScene } from '../hooks/use-composition-scene';
import { useIdleControls } from '../hooks/use-idle-controls';
import { useStoredPhase } from '../hooks/use-stored-phase';
import { useCanvasSettings, useCanvasStore } from '../stores/canvas-store';
import { applyPalette } from '../utils/composition';

export function CanvasScreen(): ReactElement {
  const { haptics } = useAdapters();
  const canvasStore = useCanvasStore();
  const { composition, isHintDismissed } = useCanvasSettings();
  const { width, height, padding, tabBarInset } = useWindowLayout();
  const { isMotionReduced, isScreenReaderEnabled } = useAccessibilitySettings();
  const isVisible = useIsScreenVisible();
  const hasOverlay = useHasOverlay();
  const palettePicker = usePalettePicker(composition, (palette) =>
    canvasStore.updateComposition((current) => applyPalette(current, palette)),
  );
  // Null until the user pauses or plays; until then Reduce Motion decides.
  const [isPausedByUser, setIsPausedByUser] = useState<boolean | null>(null);
  const isPaused = isPausedByUser ?? isMotionReduced;
  const isRunning = isVisible && !isPaused;

  const soundLevel = useSoundLevel(isVisible);
  const scene = useCompositionScene({ params: composition.params, colors: palettePicker.displayedColors });
  const animation = useAuroraAnimation({ scene, isRunning, soundLevel });
  useStoredPhase(animation, isRunning);

  const showControls = useIdleControls(isRunning && isHintDismissed && !hasOverlay && !isScreenReaderEnabled);
  const gesture = useAuroraGesture(animation, {
    size: { width, height },
    isEnabled: !isPaused,
    onTouch: showControls,
    onPulse: haptics.playLightImpact,
  });

  return (
    <View onTouchStart={showControls} onPointerMove={showControls} className="flex-1 bg-background">
      {isVisible && <StatusBar hidden />}
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Live aurora" collapsable={false} className="absolute inset-0">
          <AuroraView frame={animation.frame} size={{ width, height }} />
        </View>
      </GestureDetector>
      <View
        className="pointer-events-box-none absolute gap-3"
        style={{ top: padding.top, left: padding.left, right: padding.right }}
      >
        <View className="pointer-events-box-none flex-row gap-2">
          <View className="pointer-events-box-none flex-1 flex-row">{palettePicker.button}</View>
          <IconButton
            label={isPaused ? 'Play' : 'Pause'}
            icon={isPaused ? Play : Pause}
            onPress={() => setIsPausedByUser(!isPaused)}
          />
          <SoundToggle />
          <AmbientButton />
        </View>
        {isPaused && <PausedBadge isDueToReducedMotion={isPausedByUser === null} />}
      </View>
      <View
        className="pointer-events-box-none absolute items-center"
        style={{ bottom: tabBarInset, left: padding.left, right: padding.right }}
      >
        <View className="pointer-events-box-none w-full max-w-floating-bar gap-3">
          <LoadFailureNotice />
          {!isHintDismissed && <FirstLaunchHint />}
          <View className="pointer-events-box-none flex-row gap-2">
            <ShuffleButton />
            <SaveMomentButton getComposition={() => ({ ...composition, phase: animation.frame.get().phase })} />
            <CaptureButton getFrame={() => animation.frame.get()} />
            <FadingControl style={{ flex: 1 }}>
              <FrameKitsButton getFrame={() => animation.frame.get()} />
            </FadingControl>
          </View>
        </View>
      </View>
      {palettePicker.sheet}
    </View>
  );
}
