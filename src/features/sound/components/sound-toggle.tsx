import type { ReactElement } from 'react';

export function SoundToggle(): ReactElement | null {
  return null;
}
