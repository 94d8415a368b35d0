import { useCallback, useState, useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import type { Stores } from './stores';

/** Tells the user, in the launch that finds it, that some stored data could not be read and was left untouched. */
export function PreservedDataSheet({ stores }: { stores: Stores }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  const subscribeToStores = useCallback(
    (onChange: () => void) => {
      const unsubscribers = Object.values(stores).map((store) => store.state.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  const hasPreservedData = useSyncExternalStore(subscribeToStores, () =>
    Object.values(stores).some((store) => store.state.getState().hasPreservedData),
  );
  if (!hasPreservedData || isDismissed) return null;

  return (
    <Sheet title="Some saved data couldn't be read" onClose={() => setIsDismissed(true)}>
      <Text color="textSecondary">
        It may be damaged, or come from a newer version of Polarglow. It stays on this device untouched, and everything
        else is here as usual.
      </Text>
      <Button label="OK" onPress={() => setIsDismissed(true)} className="mt-2" />
    </Sheet>
  );
}
