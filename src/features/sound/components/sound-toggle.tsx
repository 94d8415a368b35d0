import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { showError } from '@/components/ui/toast';
import { colors, radii } from '@/constants/design-tokens';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/services/adapters';

import { MICROPHONE_FAILURE_MESSAGE, useSound } from './sound-provider';

const DISC_STYLE = { borderRadius: radii.full, backgroundColor: colors.success, pointerEvents: 'none' } as const;

/** A disc that grows from behind the icon to fill the button. */
function LevelIndicator({ level }: { level: SharedValue<number> }): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    opacity: Math.min(4 * level.get(), 1),
    transform: [{ scale: 0.45 + 0.55 * level.get() }],
  }));
  return <Animated.View testID="sound-level" style={[StyleSheet.absoluteFill, DISC_STYLE, scaleStyle]} />;
}

export function SoundToggle(): ReactElement {
  const { microphone } = useAdapters();
  const { isEnabled, setIsEnabled, level } = useSound();

  const settingsAction = useAsyncAction(async () => Linking.openSettings(), "Couldn't open Settings.");
  const enableAction = useAsyncAction(async () => {
    const { granted, canAskAgain } = await microphone.requestPermission();
    setIsEnabled(granted);
    if (granted) return;
    const action = canAskAgain ? undefined : { label: 'Open Settings', onPress: settingsAction.run };
    showError('Sound response needs the microphone.', action);
  }, MICROPHONE_FAILURE_MESSAGE);

  const isOn = isEnabled || enableAction.isPending;
  return (
    <IconButton
      label="Sound response"
      icon={isOn ? Mic : MicOff}
      isOn={isOn}
      onPress={isEnabled ? () => setIsEnabled(false) : enableAction.run}
    >
      {isEnabled && <LevelIndicator level={level} />}
    </IconButton>
  );
}
