import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FadingControl } from '@/components/ui/controls-visibility';
import { Notice } from '@/components/ui/notice';

import { useCanvasStore } from '../stores/canvas-store';

/** Shown while the canvas displays the default sky only because the stored one could not be read. */
export function LoadFailureNotice(): ReactElement | null {
  const canvasStore = useCanvasStore();
  if (useStore(canvasStore.state, ({ status }) => status) !== 'error') return null;
  return (
    <FadingControl>
      <Notice
        tone="warning"
        message="Couldn't load your last sky."
        action={{ label: 'Try again', onPress: canvasStore.load }}
      />
    </FadingControl>
  );
}
