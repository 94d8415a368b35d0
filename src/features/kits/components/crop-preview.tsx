import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { fitSize, type Size } from '@/utils/geometry';

import { FittedBox } from './fitted-box';
import { ClockOverlay, GuideOverlay } from './preview-overlays';
import { CroppedImage } from './source-image';
import { useCropGesture } from '../hooks/use-crop-gesture';
import type { KitEditor } from '../hooks/use-kit-editor';
import { FORMAT_LABELS, FORMAT_SIZES, KIT_FORMATS } from '../utils/kit-formats';

/** The height of the other formats' previews, as a share of the window's shorter side. */
const THUMBNAIL_HEIGHT_FRACTION = 0.2;

function DraggablePreview({ editor, size }: { editor: KitEditor; size: Size }): ReactElement {
  const { previewFormat, guideOn, clockOn } = editor.draft;
  const gesture = useCropGesture(editor, size);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`${FORMAT_LABELS[previewFormat]} preview`}
        collapsable={false}
        className="overflow-hidden rounded-field bg-surface"
      >
        <CroppedImage editor={editor} format={previewFormat} size={size} />
        {guideOn && <GuideOverlay />}
        {clockOn && previewFormat === 'phone' && <ClockOverlay height={size.height} />}
      </View>
    </GestureDetector>
  );
}

/** Shows what the shared crop does to the formats that are not selected. */
function OtherFormatPreviews({ editor }: { editor: KitEditor }): ReactElement {
  const { width, height } = useWindowLayout();
  const { previewFormat } = editor.draft;
  const bounds = { width, height: Math.min(width, height) * THUMBNAIL_HEIGHT_FRACTION };
  return (
    <View className="flex-row items-end justify-center gap-3">
      {KIT_FORMATS.filter((format) => format !== previewFormat).map((format) => (
        <Pressable
          key={format}
          role="button"
          aria-label={`${FORMAT_LABELS[format]} preview, enlarge`}
          onPress={() => editor.updateDraft({ previewFormat: format })}
          className="gap-1.5 active:opacity-pressed"
        >
          <View className="overflow-hidden rounded-field bg-surface">
            <CroppedImage editor={editor} format={format} size={fitSize(FORMAT_SIZES[format], bounds)} />
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="text-center"
          >
            {FORMAT_LABELS[format]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Fills the remaining space of its parent with the preview of the selected format. */
export function CropPreview({ editor }: { editor: KitEditor }): ReactElement {
  const { isTablet } = useWindowLayout();
  const { previewFormat, clockOn } = editor.draft;
  return (
    <View className="min-h-48 flex-1 gap-4">
      <FittedBox
        contentSize={FORMAT_SIZES[previewFormat]}
        renderContent={(size) => <DraggablePreview editor={editor} size={size} />}
      />
      {isTablet && <OtherFormatPreviews editor={editor} />}
      {!isTablet && previewFormat === 'phone' && (
        <View className="absolute bottom-0 right-0">
          <IconButton
            label="Lock-screen clock"
            icon={Clock}
            isOn={clockOn}
            onPress={() => editor.updateDraft({ clockOn: !clockOn })}
          />
        </View>
      )}
    </View>
  );
}
