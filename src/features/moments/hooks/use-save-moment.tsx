import { useState, type ReactNode } from 'react';

import { NameSheet } from '@/components/ui/name-sheet';
import { showConfirmation } from '@/components/ui/toast';
import type { Composition } from '@/features/canvas/utils/composition';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/services/adapters';

import { useMomentStore } from '../stores/moment-store';
import type { Moment } from '../utils/moment';

interface SaveMomentAction {
  saveMoment: (composition: Composition) => void;
  /** The sheet behind the confirmation's Rename action. The caller renders it. */
  renameSheet: ReactNode;
}

/** Saves under a generated name, with a haptic and a confirmation that offers Rename. */
export function useSaveMoment(): SaveMomentAction {
  const { haptics } = useAdapters();
  const momentStore = useMomentStore();
  const [momentToRename, setMomentToRename] = useState<Moment | null>(null);

  const saveAction = useAsyncAction(async (composition: Composition) => {
    const moment = await momentStore.saveMoment(composition);
    haptics.playLightImpact();
    showConfirmation(`Saved “${moment.name}”`, { label: 'Rename', onPress: () => setMomentToRename(moment) });
  }, "Couldn't save the Moment. Try again.");

  const renameSheet = momentToRename && (
    <NameSheet
      title="Rename"
      initialName={momentToRename.name}
      onSave={(name) => momentStore.renameMoment(momentToRename.id, name)}
      onClose={() => setMomentToRename(null)}
    />
  );

  return { saveMoment: saveAction.run, renameSheet };
}
