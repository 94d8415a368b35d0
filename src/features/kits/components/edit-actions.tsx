import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOpenSheet } from '@/components/ui/sheet-host';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/utils/format';
import { getNameError } from '@/utils/names';

import { DeleteKitSheet } from './delete-kit-sheet';
import type { KitDraft } from '../hooks/use-kit-editor';
import { useStoredKits } from '../hooks/use-stored-kits';
import { isKitLimitReached, KIT_LIMIT_MESSAGE } from '../utils/kit-limit';

const BUILD_FAILURE_MESSAGE = 'Build failed: nothing was saved.';

interface EditActionsProps {
  draft: KitDraft;
  hasBuildFailed: boolean;
  onDiscard: () => void;
  onBuild: () => void;
}

/** Discard and Build, below the messages that concern the build as a whole. */
export function EditActions({ draft, hasBuildFailed, onDiscard, onBuild }: EditActionsProps): ReactElement {
  const isAtLimit = isKitLimitReached(useStoredKits());
  const openSheet = useOpenSheet();
  const selectedFormatCount = draft.formats.length;
  useAnnouncement(hasBuildFailed ? BUILD_FAILURE_MESSAGE : null);

  return (
    <View className="gap-2">
      {hasBuildFailed && <Notice tone="danger" message={BUILD_FAILURE_MESSAGE} />}
      {isAtLimit && (
        <Notice
          tone="warning"
          message={KIT_LIMIT_MESSAGE}
          action={{
            label: 'Choose a kit',
            onPress: () => openSheet((closeSheet) => <DeleteKitSheet onClose={closeSheet} />),
          }}
        />
      )}
      <View className="flex-row gap-2">
        <Button label="Discard" variant="secondary" onPress={onDiscard} className="flex-1" />
        <Button
          label={selectedFormatCount === 0 ? 'Build' : `Build ${formatCount(selectedFormatCount, 'wallpaper')}`}
          isDisabled={isAtLimit || selectedFormatCount === 0 || getNameError(draft.name) !== null}
          onPress={onBuild}
          className="flex-[2]"
        />
      </View>
    </View>
  );
}
