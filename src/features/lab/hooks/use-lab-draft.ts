import { useState } from 'react';

import { createRandomSceneParams, type PARAMETER_RANGES } from '@/features/aurora/utils/scene-params';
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

/** An in-memory copy of the canvas composition. It survives a tab switch, and starts again when the canvas changes. */
export function useLabDraft(): LabDraft {
  const base = useCanvasSettings().composition;
  const [state, setState] = useState<DraftState | null>(null);

  function getDraft(candidate: DraftState | null): DraftState {
    const isCurrent = candidate?.base.params === base.params && candidate.base.colors === base.colors;
    return isCurrent ? candidate : { base, composition: base };
  }

  function updateDraft(change: (composition: Composition) => Composition, activeParameter?: ParameterName): void {
    setState((previous) => ({ base, composition: change(getDraft(previous).composition), activeParameter }));
  }

  const draft = getDraft(state);
  return {
    composition: { ...draft.composition, phase: base.phase },
    activeParameter: draft.activeParameter,
    isChanged: draft === state,
    setParameter: (name, value) => updateDraft((current) => applySceneParams(current, { [name]: value }), name),
    selectPalette: (palette) => updateDraft((current) => applyPalette(current, palette)),
    shuffleParameters() {
      const sceneParams = createRandomSceneParams();
      updateDraft((current) => applySceneParams(current, sceneParams));
    },
    resetDraft: () => setState(null),
  };
}
