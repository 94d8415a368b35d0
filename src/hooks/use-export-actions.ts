import { Linking } from 'react-native';

import { showConfirmation, showError } from '@/components/ui/toast';
import { PhotosDeniedError } from '@/services/file-export';
import { logHandledError } from '@/utils/errors';

import { useAsyncAction } from './use-async-action';

export interface ExportActions {
  share: () => void;
  saveToPhotos: () => void;
  isSharing: boolean;
  isSaving: boolean;
}

/** Share and Save to Photos with their messages. Sharing is never confirmed, since its outcome is unknown. */
export function useExportActions(share: () => Promise<void>, saveToPhotos: () => Promise<void>): ExportActions {
  const shareAction = useAsyncAction(share, "Couldn't share. Try again.");
  const saveAction = useAsyncAction(async () => {
    try {
      await saveToPhotos();
      showConfirmation('Saved to Photos');
    } catch (error) {
      if (!(error instanceof PhotosDeniedError)) throw error;
      showError(error.message, { label: 'Settings', onPress: () => Linking.openSettings().catch(logHandledError) });
    }
  }, "Couldn't save to Photos. Try again.");

  return {
    share: shareAction.run,
    saveToPhotos: saveAction.run,
    isSharing: shareAction.isPending,
    isSaving: saveAction.isPending,
  };
}
