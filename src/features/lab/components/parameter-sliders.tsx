import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SliderRow } from '@/components/ui/slider-row';
import { PARAMETER_RANGES, type SceneParams } from '@/features/aurora/utils/scene-params';
import { formatPercent } from '@/utils/format';

import type { ParameterName } from '../hooks/use-lab-draft';

const SLIDERS: { name: ParameterName; label: string; step: number; formatValue: (value: number) => string }[] = [
  { name: 'speed', label: 'Speed', step: 0.1, formatValue: (speed) => `${speed.toFixed(1)}×` },
  { name: 'bands', label: 'Band count', step: 1, formatValue: String },
  { name: 'turbulence', label: 'Turbulence', step: 0.01, formatValue: formatPercent },
  { name: 'brightness', label: 'Brightness', step: 0.01, formatValue: formatPercent },
  { name: 'horizon', label: 'Horizon', step: 0.01, formatValue: formatPercent },
];

interface ParameterSlidersProps {
  params: SceneParams;
  onChange: (name: ParameterName, value: number) => void;
}

/** As tall as its sliders; scrolls when its parent is lower. */
export function ParameterSliders({ params, onChange }: ParameterSlidersProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} persistentScrollbar className="grow-0" contentContainerClassName="px-4">
      {SLIDERS.map(({ name, label, step, formatValue }) => (
        <SliderRow
          key={name}
          label={label}
          value={params[name]}
          valueText={formatValue(params[name])}
          step={step}
          {...PARAMETER_RANGES[name]}
          onChange={(value) => onChange(name, value)}
        />
      ))}
    </ScrollView>
  );
}
