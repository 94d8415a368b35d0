import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { DetailHeader } from '@/components/layout/header';
import { SidePanelLayout } from '@/components/layout/side-panel-layout';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING_UNIT } from '@/constants/design-tokens';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { CropPreview } from './crop-preview';
import { EditControls } from './edit-controls';
import { ScaleNotice } from './scale-notice';
import type { KitEditor } from '../hooks/use-kit-editor';
import { FORMAT_LABELS, KIT_FORMATS } from '../utils/kit-formats';

const FORMAT_SEGMENTS = KIT_FORMATS.map((format) => ({ value: format, label: FORMAT_LABELS[format] }));
const GAP = 2 * SPACING_UNIT;
/** Room below the focused field for its error message. */
const FIELD_ERROR_HEIGHT = 10 * SPACING_UNIT;

/** Scrolls `children` above `actions`, and keeps both the actions and the focused field above the keyboard. */
function EditForm({ actions, children }: PropsWithChildren<{ actions: ReactNode }>): ReactElement {
  const { padding } = useWindowLayout();
  const [actionsSize, handleActionsLayout] = useMeasuredSize();
  return (
    <View className="flex-1 gap-3">
      <KeyboardAwareScrollView
        bottomOffset={(actionsSize?.height ?? 0) + GAP + FIELD_ERROR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, gap: GAP }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: padding.bottom - GAP }} onLayout={handleActionsLayout}>
        {actions}
      </KeyboardStickyView>
    </View>
  );
}

interface EditStepProps {
  editor: KitEditor;
  actions: ReactNode;
  onBack: () => void;
}

export function EditStep({ editor, actions, onBack }: EditStepProps): ReactElement {
  const { isTablet, isLandscape } = useWindowLayout();
  const { draft, updateDraft } = editor;
  // Beside a panel, an upright tablet would leave the previews no more width than a phone has.
  const isPreviewBesideForm = isLandscape;

  const header = (
    <DetailHeader
      leading={<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      title="Edit kit"
      subtitle="Drag to move the crop"
    >
      {!isTablet && (
        <IconButton
          label="Guide"
          icon={Grid3x3}
          isOn={draft.guideOn}
          onPress={() => updateDraft({ guideOn: !draft.guideOn })}
        />
      )}
    </DetailHeader>
  );
  const form = (
    <EditForm actions={actions}>
      <SegmentedControl
        label="Preview"
        segments={FORMAT_SEGMENTS}
        value={draft.previewFormat}
        onChange={(previewFormat) => updateDraft({ previewFormat })}
      />
      {!isPreviewBesideForm && <CropPreview editor={editor} />}
      <ScaleNotice editor={editor} />
      <EditControls editor={editor} />
    </EditForm>
  );

  return isPreviewBesideForm ? (
    <SidePanelLayout panel={form}>
      {header}
      <CropPreview editor={editor} />
    </SidePanelLayout>
  ) : (
    <>
      {header}
      {form}
    </>
  );
}
