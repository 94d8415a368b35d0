import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createRequiredContext } from '@/utils/create-required-context';

import type { EditSession } from '../services/edit-session';

interface EditSessionSlot {
  session: EditSession | null;
  /** Takes ownership of the new session and disposes the previous one. Null ends the session. */
  setSession: (session: EditSession | null) => void;
}

const [SlotProvider, useEditSession] = createRequiredContext<EditSessionSlot>('EditSession');

export { useEditSession };

/** Carries the frozen frame from the canvas to the Frame Kits screen, whose route parameters cannot hold an image. */
export function EditSessionProvider({ children }: PropsWithChildren): ReactElement {
  const [session, setSession] = useState<EditSession | null>(null);
  const slot = useMemo(() => ({ session, setSession }), [session]);

  useEffect(() => () => session?.image.dispose(), [session]);

  return <SlotProvider value={slot}>{children}</SlotProvider>;
}
