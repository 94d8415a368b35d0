import { useState, type ReactElement } from 'react';

import type { Composition } from '@/features/canvas/utils/composition';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/services/adapters';

import { PaletteEditorSheet } from './palette-editor-sheet';
import { PaletteListSheet } from './palette-list-sheet';
import { PhotoPaletteSheet } from './photo-palette-sheet';
import { usePaletteActions } from '../hooks/use-palette-actions';
import { pickPhotoPalette, type PhotoPalette } from '../services/pick-photo-palette';
import { createPaletteName, useUserPalettes } from '../stores/palette-store';
import { findCompositionPalette } from '../utils/find-palette';
import type { Palette } from '../utils/palette';

export interface PaletteSelectionProps {
  composition: Composition;
  onSelect: (palette: Palette) => Promise<void> | void;
  /** Receives unsaved colors to show on the aurora behind the sheet, then null. */
  onPreview: (colors: string[] | null) => void;
}

type SheetPage =
  | { type: 'list' }
  | { type: 'create' }
  | { type: 'edit'; palette: Palette }
  | { type: 'photo'; photoPalette: PhotoPalette };

/** Shows the list of palettes or one of its forms. Closing a form returns to the list. */
export function PaletteSheet({
  composition,
  onSelect,
  onPreview,
  onClose,
}: PaletteSelectionProps & { onClose: () => void }): ReactElement {
  const { photoPicker } = useAdapters();
  const userPalettes = useUserPalettes().records;
  const actions = usePaletteActions(composition, onSelect);
  const [page, setPage] = useState<SheetPage>({ type: 'list' });
  const photoAction = useAsyncAction(async () => {
    const photoPalette = await pickPhotoPalette(photoPicker);
    if (photoPalette) setPage({ type: 'photo', photoPalette });
  }, "Couldn't open that photo. Try again.");
  const photoProps = { isPickingPhoto: photoAction.isPending, onPickPhoto: photoAction.run };
  const formProps = { onPreview, onClose: () => setPage({ type: 'list' }) };

  switch (page.type) {
    case 'list':
      return (
        <PaletteListSheet
          {...photoProps}
          selectedId={findCompositionPalette(composition, userPalettes)?.id}
          actions={actions}
          onCreate={() => setPage({ type: 'create' })}
          onEdit={(palette) => setPage({ type: 'edit', palette })}
          onClose={onClose}
        />
      );
    case 'create':
      return (
        <PaletteEditorSheet
          {...formProps}
          title="New palette"
          initialName={createPaletteName('My palette', userPalettes)}
          initialColors={composition.colors}
          onSave={(content) => actions.addPalette(content, 'user')}
        />
      );
    case 'edit':
      return (
        <PaletteEditorSheet
          {...formProps}
          title="Edit palette"
          initialName={page.palette.name}
          initialColors={page.palette.colors}
          onSave={(content) => actions.updatePalette(page.palette, content)}
        />
      );
    case 'photo':
      return (
        <PhotoPaletteSheet
          {...formProps}
          {...photoProps}
          photoPalette={page.photoPalette}
          initialName={createPaletteName('Photo palette', userPalettes)}
          onSave={(content) => actions.addPalette(content, 'photo')}
        />
      );
  }
}
