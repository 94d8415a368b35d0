import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SliderRow } from '@/components/ui/slider-row';
import { formatPercent } from '@/utils/format';

import type { KitEditor } from '../hooks/use-kit-editor';
import { computeCropTravel } from '../utils/crop';
import { FORMAT_SIZES, KIT_FORMATS } from '../utils/kit-formats';

const AXES = [
  { axis: 'x', label: 'Left–right', fixedReason: 'Your formats already use the full width.' },
  { axis: 'y', label: 'Up–down', fixedReason: 'Your formats already use the full height.' },
] as const;

/** One slider per axis of the shared crop. An axis that moves no selected format is dimmed and keeps its value. */
export function CropSliders({ editor: { draft, preview, setCrop } }: { editor: KitEditor }): ReactElement {
  const formats = draft.formats.length > 0 ? draft.formats : KIT_FORMATS;
  const travels = formats.map((format) => computeCropTravel(preview.sourceSize, FORMAT_SIZES[format]));
  return (
    <View>
      {AXES.map(({ axis, label, fixedReason }) => (
        <SliderRow
          key={axis}
          label={label}
          value={draft.crop[axis]}
          valueText={formatPercent(draft.crop[axis])}
          min={0}
          max={1}
          step={0.01}
          onChange={(value) => setCrop({ ...draft.crop, [axis]: value })}
          disabledReason={travels.some((travel) => travel[axis] > 0) ? undefined : fixedReason}
        />
      ))}
    </View>
  );
}
