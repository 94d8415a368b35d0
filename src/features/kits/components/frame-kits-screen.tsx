import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import type { RouteParams } from '@/constants/routes';

import { useEditSession } from './edit-session-provider';
import { KitFlow } from './kit-flow';

/** Leaving this route in any way ends the edit session and removes the route from the back history. */
export function FrameKitsScreen({ navigation, route }: BottomTabScreenProps<RouteParams, 'FrameKits'>): ReactElement {
  const { session, setSession } = useEditSession();

  useEffect(() => {
    return navigation.addListener('blur', () => {
      setSession(null);
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, history: state.history.filter(({ key }) => key !== route.key) }),
      );
    });
  }, [navigation, route.key, setSession]);

  return (
    <Screen>
      {session && (
        <KitFlow
          session={session}
          onDiscard={() => navigation.goBack()}
          onBuilt={(kit) => navigation.navigate('KitDetail', { kitId: kit.id })}
        />
      )}
    </Screen>
  );
}
