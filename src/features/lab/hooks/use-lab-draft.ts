import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import {
  createRandomSceneParams,
  sceneParamsSchema,
  type PARAMETER_RANGES,
} from '@/features/aurora/utils/scene-params';
import { useCanvasSettings } from '@/features/canvas/stores/canvas-store';
import { applyPalette, applySceneParams, type Composition } from '@/features/canvas/utils/composition';
import type { Palette } from '@/features/palettes/utils/palette';

export type ParameterName = keyof typeof PARAMETER_RANGES;

interface DraftState {
  /** The canvas composition that the draft started from. */
  base: Composition;
  composition: Composition;
  /** The parameter whose slider made the latest change, if a slider made it. */
  activeParameter?: ParameterName;
}

export interface LabDraft extends Omit<DraftState, 'base'> {
  isChanged: boolean;
  setParameter: (name: ParameterName, value: number) => void;
  selectPalette: (palette: Palette) => void;
  shuffleParameters: () => void;
  resetDraft: () => void;
}

/** Replaces the draft's scene parameters if the canvas's changed since `draft.base`, and likewise its palette. */
function rebaseDraft(draft: DraftState, base: Composition): DraftState {
  const hasSameScene = shallow(sceneParamsSchema.parse(draft.base.params), sceneParamsSchema.parse(base.params));
  const sceneSource = hasSameScene ? draft.composition : base;
  const paletteSource = draft.base.colors === base.colors ? draft.composition : base;
  const params = { ...sceneSource.params, paletteId: paletteSource.params.paletteId };
  return {
    base,
    composition: { params, colors: paletteSource.colors, phase: base.phase },
    activeParameter: hasSameScene ? draft.activeParameter : undefined,
  };
}

/** An in-memory copy of the canvas composition. It survives a tab switch, and follows changes to the canvas. */
export function useLabDraft(): LabDraft {
  const base = useCanvasSettings().composition;
  const [state, setState] = useState<DraftState | null>(null);
  // Rebasing at each change, not only at an edit, lets an applied draft follow a canvas that returns to an earlier value.
  if (state && state.base !== base) setState(rebaseDraft(state, base));
  const uneditedDraft: DraftState = { base, composition: base };
  const { composition, activeParameter } = state ?? uneditedDraft;

  function updateDraft(change: (current: Composition) => Composition, parameterName?: ParameterName): void {
    setState((previous) => {
      const draft = previous ?? uneditedDraft;
      return { ...draft, composition: change(draft.composition), activeParameter: parameterName };
    });
  }

  return {
    composition,
    activeParameter,
    isChanged: !shallow(composition.params, base.params) || !shallow(composition.colors, base.colors),
    setParameter: (name, value) => updateDraft((current) => applySceneParams(current, { [name]: value }), name),
    selectPalette: (palette) => updateDraft((current) => applyPalette(current, palette)),
    shuffleParameters() {
      const sceneParams = createRandomSceneParams();
      updateDraft((current) => applySceneParams(current, sceneParams));
    },
    resetDraft: () => setState(null),
  };
}
