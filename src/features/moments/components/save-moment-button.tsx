import type { ReactElement } from 'react';

import type { Composition } from '@/features/canvas/utils/composition';

export function SaveMomentButton(_props: { getComposition: () => Composition }): ReactElement | null {
  return null;
}
