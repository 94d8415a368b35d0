import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { formatCount } from '@/utils/format';
import { getNameError } from '@/utils/names';

import { DeleteKitSheet } from './delete-kit-sheet';
import type { KitDraft } from '../hooks/use-kit-editor';
import { useKitStore } from '../stores/kit-store';
import { isKitLimitReached, KIT_LIMIT_MESSAGE } from '../utils/kit-limit';

interface EditActionsProps {
  draft: KitDraft;
  hasBuildFailed: boolean;
  onDiscard: () => void;
  onBuild: () => void;
}

/** Discard and Build, below the messages that concern the build as a whole. */
export function EditActions({ draft, hasBuildFailed, onDiscard, onBuild }: EditActionsProps): ReactElement {
  const isAtLimit = useStore(useKitStore().state, ({ records }) => isKitLimitReached(records));
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const formatTotal = draft.formats.length;

  return (
    <View className="gap-2">
      {hasBuildFailed && <Notice tone="danger" message="Build failed: nothing was saved." />}
      {isAtLimit && (
        <Notice
          tone="warning"
          message={KIT_LIMIT_MESSAGE}
          action={{ label: 'Choose a kit', onPress: () => setIsDeleteSheetOpen(true) }}
        />
      )}
      <View className="flex-row gap-2">
        <Button label="Discard" variant="secondary" onPress={onDiscard} className="flex-1" />
        <Button
          label={formatTotal === 0 ? 'Build' : `Build ${formatCount(formatTotal, 'wallpaper')}`}
          isDisabled={isAtLimit || formatTotal === 0 || getNameError(draft.name) !== null}
          onPress={onBuild}
          className="flex-[2]"
        />
      </View>
      {isDeleteSheetOpen && <DeleteKitSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </View>
  );
}
