import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown> | void;
}

/** Asks before a destructive action. If `onConfirm` rejects, the error is shown and the sheet stays open. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactElement {
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  }, "That didn't work. Try again.");

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <View className="mt-2 flex-row gap-2">
        <Button label="Cancel" variant="secondary" onPress={onClose} className="flex-1" />
        <Button
          label={confirmLabel}
          variant="danger"
          isBusy={confirmAction.isPending}
          onPress={confirmAction.run}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
