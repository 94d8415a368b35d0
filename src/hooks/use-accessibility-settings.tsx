import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createRequiredContext } from '@/utils/create-required-context';
import { logHandledError } from '@/utils/errors';

interface AccessibilitySettings {
  isScreenReaderEnabled: boolean;
  isMotionReduced: boolean;
  isTransparencyReduced: boolean;
}

const SETTING_QUERIES = {
  screenReaderChanged: () => AccessibilityInfo.isScreenReaderEnabled(),
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
  reduceTransparencyChanged: async () => Platform.OS === 'ios' && AccessibilityInfo.isReduceTransparencyEnabled(),
};

function useSystemSetting(eventName: keyof typeof SETTING_QUERIES, initialValue = false): boolean {
  const [isEnabled, setIsEnabled] = useState(initialValue);

  useEffect(() => {
    SETTING_QUERIES[eventName]().then(setIsEnabled, logHandledError);
    const subscription = AccessibilityInfo.addEventListener(eventName, setIsEnabled);
    return () => subscription.remove();
  }, [eventName]);

  return isEnabled;
}

const [SettingsProvider, useAccessibilitySettings] =
  createRequiredContext<AccessibilitySettings>('AccessibilitySettings');

export { useAccessibilitySettings };

export function AccessibilitySettingsProvider({ children }: PropsWithChildren): ReactElement {
  const isScreenReaderEnabled = useSystemSetting('screenReaderChanged');
  // Reanimated reads this setting synchronously at launch, so the first frame already honours it.
  const isMotionReduced = useSystemSetting('reduceMotionChanged', useReducedMotion());
  const isTransparencyReduced = useSystemSetting('reduceTransparencyChanged');
  const settings = useMemo(
    () => ({ isScreenReaderEnabled, isMotionReduced, isTransparencyReduced }),
    [isScreenReaderEnabled, isMotionReduced, isTransparencyReduced],
  );

  return <SettingsProvider value={settings}>{children}</SettingsProvider>;
}
