import { useIsFocused, useNavigation } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useCurrentSequence } from '@/features/sequencer/hooks/use-current-sequence';
import { isPlayable } from '@/features/sequencer/utils/resolve-sequence';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsForeground } from '@/hooks/use-is-foreground';

import { AmbientAurora } from './ambient-aurora';
import { ExitHint } from './exit-hint';
import { useKeepAwake } from '../hooks/use-keep-awake';

/** Mounted for one visit, so each visit plays from the start. Opening it asks for motion, even with Reduce Motion. */
function AmbientDisplay(): ReactElement {
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const currentSequence = useCurrentSequence();
  const sequence = isPlayable(currentSequence) ? currentSequence : null;
  const exitAmbient = (): void => navigation.goBack();
  useKeepAwake(isForeground);
  useBackButton(exitAmbient);

  return (
    <Pressable
      role="button"
      aria-label="Exit Ambient"
      onPress={exitAmbient}
      onAccessibilityEscape={exitAmbient}
      className="flex-1"
    >
      <StatusBar hidden />
      <AmbientAurora sequence={sequence} isRunning={isForeground} />
      <ExitHint sequenceName={sequence?.name} />
    </Pressable>
  );
}

export function AmbientScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-black">
      {/* Stays mounted: the library keeps the last `hidden` value when its only instance unmounts. */}
      <NavigationBar hidden={isFocused} />
      {isFocused && <AmbientDisplay />}
    </View>
  );
}
