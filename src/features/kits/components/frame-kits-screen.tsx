import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import type { RouteParams } from '@/constants/routes';

import { useEditSession } from './edit-session-provider';
import { KitFlow } from './kit-flow';

/** Leaving this route in any way ends the edit session. */
export function FrameKitsScreen({ navigation }: BottomTabScreenProps<RouteParams, 'FrameKits'>): ReactElement {
  const { session, setSession } = useEditSession();

  useEffect(() => navigation.addListener('blur', () => setSession(null)), [navigation, setSession]);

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
