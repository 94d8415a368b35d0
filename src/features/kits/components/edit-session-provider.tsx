import type { PropsWithChildren, ReactElement } from 'react';

export function EditSessionProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
