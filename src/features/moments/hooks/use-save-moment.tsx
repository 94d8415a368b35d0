import { NameSheet } from '@/components/ui/name-sheet';
import { useOpenSheet } from '@/components/ui/sheet-host';
import { showConfirmation } from '@/components/ui/toast';
import type { Composition } from '@/features/canvas/utils/composition';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/services/adapters';

import { useMomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

/** Returns a function that saves under a generated name, with a haptic and a confirmation that offers Rename. */
export function useSaveMoment(): (composition: Composition) => void {
  const { haptics } = useAdapters();
  const momentStore = useMomentStore();
  const openSheet = useOpenSheet();

  function openRenameSheet({ id, name }: Moment): void {
    openSheet((closeSheet) => (
      <NameSheet
        title="Rename"
        initialName={name}
        onSave={(text) => momentStore.renameMoment(id, text)}
        onClose={closeSheet}
      />
    ));
  }

  const saveAction = useAsyncAction(async (composition: Composition) => {
    const moment = await momentStore.saveMoment(composition);
    haptics.playLightImpact();
    showConfirmation(`Saved “${moment.name}”`, { label: 'Rename', onPress: () => openRenameSheet(moment) });
  }, "Couldn't save the Moment. Try again.");

  return saveAction.run;
}
