import { useState, type ReactElement } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { getNameError } from '@/utils/names';

import { Button } from './button';
import { FormSheet } from './form-sheet';
import { NameField } from './text-field';

interface NameSheetProps {
  title: string;
  initialName: string;
  /** Receives a valid name. If it rejects, the error is shown and the typed text stays. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, initialName, onSave, onClose }: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const isValid = getNameError(name) === null;
  const saveAction = useAsyncAction(async () => {
    await onSave(name);
    onClose();
  }, "Couldn't save the name. Try again.");

  return (
    <FormSheet title={title} onClose={onClose} hasChanges={name !== initialName}>
      <NameField value={name} onChangeText={setName} onSubmitEditing={() => isValid && saveAction.run()} autoFocus />
      <Button label="Save" isDisabled={!isValid} isBusy={saveAction.isPending} onPress={saveAction.run} />
    </FormSheet>
  );
}
