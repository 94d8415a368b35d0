import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { TAB_ROLE } from '@/utils/accessibility';

import { hasTabButton, TABS } from './tabs';

/** A capsule that floats over the screen. Routes without a tab button hide it. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { padding, isNarrow, isShort } = useWindowLayout();
  const currentRouteName = state.routes[state.index]?.name;
  if (!hasTabButton(currentRouteName)) return null;

  return (
    <View
      className="pointer-events-box-none absolute items-center"
      style={{ bottom: padding.bottom, left: padding.left, right: padding.right }}
    >
      <FloatingSurface className="w-full max-w-floating-bar">
        <View role="tablist" className={`flex-row px-1 ${isShort ? 'h-touch-target' : 'h-tab-bar'}`}>
          {TABS.map(({ routeName, icon }) => {
            const isSelected = routeName === currentRouteName;
            const color = isSelected ? 'textPrimary' : 'textFloating';
            return (
              <Pressable
                key={routeName}
                role={TAB_ROLE}
                aria-label={routeName}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
                className={`shrink grow py-1 active:opacity-pressed ${isNarrow ? 'min-w-touch-target' : 'min-w-14'}`}
              >
                <View
                  className={[
                    'flex-1 items-center justify-center rounded-full px-0.5',
                    isShort ? 'flex-row gap-1.5' : 'gap-0.5',
                    isSelected ? 'bg-highlight' : 'bg-transparent',
                  ].join(' ')}
                >
                  <Icon icon={icon} color={color} />
                  <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                    {routeName}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </FloatingSurface>
    </View>
  );
}
