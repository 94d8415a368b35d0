import './global.css';

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layout/error-boundary';
import { PageTintContext } from '@/components/layout/screen';
import { ToastHost } from '@/components/ui/toast';
import { colors } from '@/constants/design-tokens';
import { useCanvasSettings } from '@/features/canvas/stores/canvas-store';
import { EditSessionProvider } from '@/features/kits/components/edit-session-provider';
import { SoundProvider } from '@/features/sound/components/sound-provider';
import { AccessibilitySettingsProvider } from '@/hooks/use-accessibility-settings';
import { Navigator } from '@/navigation/navigator';
import { AdaptersProvider, type Adapters } from '@/services/adapters';
import { PreservedDataSheet } from '@/startup/preserved-data-sheet';
import { StoresProvider, type Stores } from '@/startup/stores';
import { useStartup } from '@/startup/use-startup';

function AppContent({ stores }: { stores: Stores }): ReactElement {
  const paletteColors = useCanvasSettings().composition.colors;
  const tintColor = paletteColors[Math.floor(paletteColors.length / 2)] ?? colors.success;

  return (
    <PageTintContext value={tintColor}>
      <SoundProvider>
        <EditSessionProvider>
          <Navigator>
            <PreservedDataSheet stores={stores} />
          </Navigator>
        </EditSessionProvider>
      </SoundProvider>
      <ToastHost />
    </PageTintContext>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const stores = useStartup(adapters);

  useEffect(() => {
    if (stores) hideSplashScreen();
  }, [stores]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <AccessibilitySettingsProvider>
            <AdaptersProvider value={adapters}>
              {stores && (
                <StoresProvider stores={stores}>
                  <ErrorBoundary>
                    <AppContent stores={stores} />
                  </ErrorBoundary>
                </StoresProvider>
              )}
            </AdaptersProvider>
          </AccessibilitySettingsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
