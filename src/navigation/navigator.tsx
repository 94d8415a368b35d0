import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ControlsVisibilityProvider } from '@/components/ui/controls-visibility';
import { OverlayHost } from '@/components/ui/overlay';
import { hideContextualToast } from '@/components/ui/toast';
import { colors } from '@/constants/design-tokens';
import type { RouteParams } from '@/constants/routes';
import { AmbientScreen } from '@/features/ambient/components/ambient-screen';
import { CanvasScreen } from '@/features/canvas/components/canvas-screen';
import { FrameKitsScreen } from '@/features/kits/components/frame-kits-screen';
import { KitDetailScreen } from '@/features/kits/components/kit-detail-screen';
import { LabScreen } from '@/features/lab/components/lab-screen';
import { LibraryScreen } from '@/features/library/components/library-screen';
import { MomentsScreen } from '@/features/moments/components/moments-screen';
import { SequencerScreen } from '@/features/sequencer/components/sequencer-screen';

import { pruneHistory } from './prune-history';
import { TabBar } from './tab-bar';
import { hasTabButton } from './tabs';

const Tabs = createBottomTabNavigator<RouteParams>();

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** `children` are mounted beside the screens and can open overlays. */
export function Navigator({ children }: PropsWithChildren): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <ControlsVisibilityProvider>
        <OverlayHost>
          <Tabs.Navigator
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            screenListeners={({ navigation, route }) => ({
              focus() {
                navigation.dispatch(pruneHistory);
                if (!hasTabButton(route.name)) hideContextualToast();
              },
            })}
            tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
          >
            <Tabs.Screen name="Canvas" component={CanvasScreen} />
            <Tabs.Screen name="Lab" component={LabScreen} />
            <Tabs.Screen name="Moments" component={MomentsScreen} />
            <Tabs.Screen name="Sequencer" component={SequencerScreen} />
            <Tabs.Screen name="Library" component={LibraryScreen} />
            <Tabs.Screen name="FrameKits" component={FrameKitsScreen} />
            <Tabs.Screen name="KitDetail" component={KitDetailScreen} />
            <Tabs.Screen name="Ambient" component={AmbientScreen} />
          </Tabs.Navigator>
          {children}
        </OverlayHost>
      </ControlsVisibilityProvider>
    </NavigationContainer>
  );
}
