import { memo, useEffect, useRef, useState, type Dispatch, type ReactElement } from 'react';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';

import { radii, sizes, SPACING_UNIT } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';

import type { ColorDraft, ColorDraftAction } from '../utils/color-draft';

const THUMB_SIZE = 28;
const PANEL_HEIGHT = 104;
/** In a tablet's sheet, and beside the fields on a rotated phone. */
const TALL_PANEL_HEIGHT = 136;

interface ColorPickerPanelProps {
  target: ColorDraft['pickerTarget'];
  dispatch: Dispatch<ColorDraftAction>;
}

/** Memoized, because the library rebuilds its gestures at every render and each drag event renders the editor. */
export const ColorPickerPanel = memo(function ColorPickerPanel({
  target,
  dispatch,
}: ColorPickerPanelProps): ReactElement {
  const pickerRef = useRef<ColorPickerRef>(null);
  const [initialColor] = useState(target.color);
  const { isWide } = useWindowLayout();

  useEffect(() => pickerRef.current?.setColor(target.color), [target]);

  return (
    <ColorPicker
      ref={pickerRef}
      value={initialColor}
      onChangeJS={({ hex }) => dispatch({ type: 'pick', color: hex })}
      boundedThumb
      thumbSize={THUMB_SIZE}
      sliderThickness={sizes.touchTarget}
      enableColorAnnouncements={false}
      style={{ gap: 2 * SPACING_UNIT }}
    >
      <Panel1
        accessibilityLabel="Saturation and brightness"
        style={{ height: isWide ? TALL_PANEL_HEIGHT : PANEL_HEIGHT, borderRadius: radii.field }}
      />
      <HueSlider accessibilityLabel="Hue" style={{ borderRadius: radii.field }} />
    </ColorPicker>
  );
});
