import { format as formatDate } from 'date-fns/format';
import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useAsyncAction } from '@/hooks/use-async-action';
import { waitForForeground } from '@/utils/wait-for-foreground';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import { createWidePreview, type EditSession, type SourcePreview } from '../services/edit-session';
import type { KitSource } from '../services/kit-source';
import { CENTER_CROP, type Crop } from '../utils/crop';
import type { SourceType } from '../utils/kit';
import { KIT_FORMATS, type KitFormat } from '../utils/kit-formats';

export interface KitDraft {
  name: string;
  /** In the order of `KIT_FORMATS`. */
  formats: readonly KitFormat[];
  crop: Crop;
  sourceType: SourceType;
  previewFormat: KitFormat;
  guideOn: boolean;
  clockOn: boolean;
}

export interface KitEditor {
  draft: KitDraft;
  hasTypedName: boolean;
  /** The crop that previews show. It leads `draft.crop` during a drag, which causes no React commit. */
  liveCrop: SharedValue<Crop>;
  source: KitSource;
  preview: SourcePreview;
  updateDraft: (change: Partial<Omit<KitDraft, 'crop' | 'sourceType'>>) => void;
  setCrop: (crop: Crop) => void;
  selectSource: (sourceType: SourceType) => void;
}

function createInitialDraft(): KitDraft {
  return {
    name: `Aurora ${formatDate(new Date(), 'd MMM')}`,
    formats: KIT_FORMATS,
    crop: CENTER_CROP,
    sourceType: 'captured',
    previewFormat: 'phone',
    guideOn: false,
    clockOn: false,
  };
}

/** Holds the user's choices for the frozen frame of `session`. */
export function useKitEditor(session: EditSession): KitEditor {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [widePreview, setWidePreview] = useState<SourcePreview | null>(null);
  const liveCrop = useSharedValue(initialDraft.crop);

  function updateDraft(change: Partial<KitDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...change }));
  }

  function setCrop(crop: Crop): void {
    liveCrop.set(crop);
    updateDraft({ crop });
  }

  const selectSourceAction = useAsyncAction(async (sourceType: SourceType) => {
    if (sourceType === 'wide' && !widePreview) {
      await yieldToEventLoop();
      await waitForForeground();
      setWidePreview(createWidePreview(session));
    }
    updateDraft({ sourceType });
  }, "Couldn't draw the wide scene. Try again.");

  const isWide = draft.sourceType === 'wide' && widePreview !== null;
  return {
    draft,
    hasTypedName: ![initialDraft.name, ''].includes(draft.name.trim()),
    liveCrop,
    source: isWide ? { type: 'wide', frame: session.frame } : { type: 'captured', image: session.image },
    preview: isWide ? widePreview : session.preview,
    updateDraft,
    setCrop,
    selectSource: selectSourceAction.run,
  };
}
