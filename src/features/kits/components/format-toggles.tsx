import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

import { NO_FORMAT_MESSAGE } from '../services/build-kit';
import { FORMAT_LABELS, KIT_FORMATS, type KitFormat } from '../utils/kit-formats';

interface FormatTogglesProps {
  formats: readonly KitFormat[];
  /** Receives the selection in the order of `KIT_FORMATS`. */
  onChange: (formats: KitFormat[]) => void;
}

export function FormatToggles({ formats, onChange }: FormatTogglesProps): ReactElement {
  function toggleFormat(toggledFormat: KitFormat): void {
    onChange(KIT_FORMATS.filter((format) => formats.includes(format) !== (format === toggledFormat)));
  }

  return (
    <View className="gap-1.5">
      <View role="group" aria-label="Formats to build" className="flex-row flex-wrap gap-1.5">
        {KIT_FORMATS.map((format) => {
          const isOn = formats.includes(format);
          return (
            <Pressable
              key={format}
              role="checkbox"
              aria-label={FORMAT_LABELS[format]}
              aria-checked={isOn}
              onPress={() => toggleFormat(format)}
              className={`min-h-touch-target grow flex-row items-center justify-center gap-1.5 rounded-full border px-1.5 active:opacity-pressed ${isOn ? 'border-transparent bg-surface-raised' : 'border-outline bg-transparent'}`}
            >
              <Icon icon={isOn ? CircleCheck : Circle} size="small" color={isOn ? 'success' : 'textSecondary'} />
              <Text
                variant="label"
                color={isOn ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {FORMAT_LABELS[format]}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {formats.length === 0 && <FieldError message={NO_FORMAT_MESSAGE} />}
    </View>
  );
}
