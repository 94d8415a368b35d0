import { Fragment, useState, type ReactElement } from 'react';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { ConfirmSheet } from './confirm-sheet';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends Omit<SheetProps, 'isDismissible'> {
  /** While true, closing asks first. */
  hasChanges: boolean;
}

/** A sheet with text fields. The caller holds their state, since a rotation remounts `children`. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The library reads the screen height once per mount, and misplaces the keyboard after a rotation.
  return (
    <Fragment key={String(isLandscape)}>
      <Sheet
        {...sheetProps}
        isDismissible={!hasChanges}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="They haven't been saved yet."
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Fragment>
  );
}
