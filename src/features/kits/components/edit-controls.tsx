import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { NameField } from '@/components/ui/text-field';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { CropSliders } from './crop-sliders';
import { FormatToggles } from './format-toggles';
import type { KitEditor } from '../hooks/use-kit-editor';

const SOURCE_SEGMENTS = [
  { value: 'captured', label: 'As captured' },
  { value: 'wide', label: 'Wide scene' },
] as const;

function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" className="pt-1">
      {children}
    </Text>
  );
}

/** The name, formats and crop. A tablet also has room for the source and the overlays, which a phone sets elsewhere. */
export function EditControls({ editor }: { editor: KitEditor }): ReactElement {
  const { isTablet, width, height } = useWindowLayout();
  const { draft, updateDraft, selectSource } = editor;
  const nameField = <NameField value={draft.name} onChangeText={(name) => updateDraft({ name })} />;
  const formatToggles = <FormatToggles formats={draft.formats} onChange={(formats) => updateDraft({ formats })} />;

  if (!isTablet) {
    return (
      <Card className="gap-2 px-3 pb-3 pt-0.5">
        <CropSliders editor={editor} />
        {formatToggles}
        {nameField}
      </Card>
    );
  }

  const hasColumns = width <= height;
  const cardClass = `gap-2 p-3.5 ${hasColumns ? 'flex-1' : ''}`;
  return (
    <View className={`gap-2 ${hasColumns ? 'flex-row' : ''}`}>
      <Card className={cardClass}>
        {nameField}
        <SectionLabel>Formats to build</SectionLabel>
        {formatToggles}
        <SectionLabel>Picture</SectionLabel>
        <SegmentedControl
          label="Picture"
          segments={SOURCE_SEGMENTS}
          value={draft.sourceType}
          onChange={selectSource}
          isInset
        />
      </Card>
      <Card className={`${cardClass} pb-1.5`}>
        <SectionLabel>Crop, shared by all formats</SectionLabel>
        <View>
          <CropSliders editor={editor} />
          <SwitchRow label="Guide" isOn={draft.guideOn} onChange={(guideOn) => updateDraft({ guideOn })} />
          <SwitchRow
            label="Lock-screen clock"
            isOn={draft.clockOn}
            onChange={(clockOn) => updateDraft(clockOn ? { clockOn, previewFormat: 'phone' } : { clockOn })}
          />
        </View>
      </Card>
    </View>
  );
}
