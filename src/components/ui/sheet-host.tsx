import { Fragment, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createId } from '@/utils/create-id';
import { createRequiredContext } from '@/utils/create-required-context';

type OpenSheet = (renderSheet: (closeSheet: () => void) => ReactElement) => void;

const [OpenSheetProvider, useOpenSheet] = createRequiredContext<OpenSheet>('OpenSheet');

export { useOpenSheet };

/**
 * Mounts the sheet passed to `useOpenSheet()`, one at a time. That sheet keeps the props it was opened with and
 * outlives its caller, so its input survives when a rotation remounts a list row.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<{ id: string; element: ReactElement } | null>(null);
  const openSheet = useCallback<OpenSheet>((renderSheet) => {
    const id = createId();
    // A slow save may close its sheet after the user has opened another.
    const closeSheet = (): void => setSheet((currentSheet) => (currentSheet?.id === id ? null : currentSheet));
    setSheet({ id, element: renderSheet(closeSheet) });
  }, []);

  return (
    <OpenSheetProvider value={openSheet}>
      {children}
      {sheet && <Fragment key={sheet.id}>{sheet.element}</Fragment>}
    </OpenSheetProvider>
  );
}
