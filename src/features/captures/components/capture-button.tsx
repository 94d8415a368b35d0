import type { ReactElement } from 'react';

import type { FrameState } from '@/features/aurora/utils/frame-state';

export function CaptureButton(_props: { getFrame: () => FrameState }): ReactElement | null {
  return null;
}
