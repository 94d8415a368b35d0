import type { PropsWithChildren, ReactElement } from 'react';

export function SoundProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
