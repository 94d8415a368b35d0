import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { showFailure } from '@/components/ui/toast';
import { createRequiredContext } from '@/utils/create-required-context';

import { useMicrophoneLevel } from '../hooks/use-microphone-level';

export const MICROPHONE_FAILURE_MESSAGE = "Couldn't start the microphone. Another app may be using it.";

interface Sound {
  isEnabled: boolean;
  /** The caller obtains the microphone permission before it passes true. */
  setIsEnabled: (isEnabled: boolean) => void;
  /** From 0 (silence) to 1. */
  level: SharedValue<number>;
  /** Counts one more visible aurora until the returned function is called. */
  registerVisibleAurora: () => () => void;
}

const [SoundContextProvider, useSound] = createRequiredContext<Sound>('Sound');

export { useSound };

/** Runs the microphone while sound is enabled and an aurora is visible. Sound is off at every launch. */
export function SoundProvider({ children }: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  const [visibleAuroraCount, setVisibleAuroraCount] = useState(0);

  const level = useMicrophoneLevel(isEnabled && visibleAuroraCount > 0, (error) => {
    setIsEnabled(false);
    showFailure(error, MICROPHONE_FAILURE_MESSAGE);
  });

  const registerVisibleAurora = useCallback(() => {
    setVisibleAuroraCount((count) => count + 1);
    return () => setVisibleAuroraCount((count) => count - 1);
  }, []);

  const sound = useMemo(
    () => ({ isEnabled, setIsEnabled, level, registerVisibleAurora }),
    [isEnabled, level, registerVisibleAurora],
  );
  return <SoundContextProvider value={sound}>{children}</SoundContextProvider>;
}
