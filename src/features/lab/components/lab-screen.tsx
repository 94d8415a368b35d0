import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useShowOnCanvas } from '@/features/canvas/hooks/use-show-on-canvas';
import type { Composition } from '@/features/canvas/utils/composition';
import { useSaveMoment } from '@/features/moments/hooks/use-save-moment';
import { usePalettePicker } from '@/features/palettes/hooks/use-palette-picker';
import { useAccessibilitySettings } from '@/hooks/use-accessibility-settings';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

import { LabLayout } from './lab-layout';
import { ParameterSliders } from './parameter-sliders';
import { useLabAnimation } from '../hooks/use-lab-animation';
import { useLabDraft } from '../hooks/use-lab-draft';

export function LabScreen(): ReactElement {
  const draft = useLabDraft();
  const { composition } = draft;
  const isVisible = useIsScreenVisible();
  const { isMotionReduced } = useAccessibilitySettings();
  const showOnCanvas = useShowOnCanvas();
  const saveMoment = useSaveMoment();
  const palettePicker = usePalettePicker(composition, draft.selectPalette);
  const { frame } = useLabAnimation(
    { ...composition, colors: palettePicker.displayedColors },
    draft.activeParameter,
    isVisible && !isMotionReduced,
  );
  const getComposition = (): Composition => ({ ...composition, phase: frame.get().phase });

  const toolbar = (
    <View className="flex-row gap-2">
      <View className="flex-1 flex-row">{palettePicker.button}</View>
      <IconButton label="Shuffle" icon={Shuffle} onPress={draft.shuffleParameters} />
      <IconButton label="Reset" icon={RotateCcw} isDisabled={!draft.isChanged} onPress={draft.resetDraft} />
    </View>
  );
  const actions = (
    <View className="flex-row gap-2">
      <Button
        label="Save as Moment"
        variant="secondary"
        onPress={() => saveMoment(getComposition())}
        className="shrink grow"
      />
      <Button
        label="Apply"
        onPress={() => showOnCanvas(getComposition(), 'Applied to the canvas')}
        className="grow-[3]"
      />
    </View>
  );

  return (
    <>
      <LabLayout
        frame={frame}
        toolbar={toolbar}
        sliders={<ParameterSliders params={composition.params} onChange={draft.setParameter} />}
        actions={actions}
      />
      {palettePicker.sheet}
    </>
  );
}
