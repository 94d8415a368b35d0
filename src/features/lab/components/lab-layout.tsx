import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { SidePanelLayout } from '@/components/layout/side-panel-layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { AuroraPreview } from '@/features/aurora/components/aurora-preview';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { useHasPreviewSidePanel } from '@/hooks/use-has-preview-side-panel';
import { useWindowLayout } from '@/hooks/use-window-layout';

const PREVIEW_LABEL = 'Lab preview';

interface LabLayoutProps {
  frame: SharedValue<FrameState>;
  /** Floats over the top of the preview. */
  toolbar: ReactNode;
  sliders: ReactNode;
  actions: ReactNode;
}

function StackedLabLayout({ frame, toolbar, sliders, actions }: LabLayoutProps): ReactElement {
  const { padding, tabBarInset, isTablet } = useWindowLayout();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: tabBarInset }}>
      <View className="flex-1 gap-3">
        <View
          className="flex-1"
          style={{ paddingTop: padding.top, paddingLeft: padding.left, paddingRight: padding.right }}
        >
          <AuroraPreview label={PREVIEW_LABEL} frame={frame} className="rounded-b-sheet" />
          {toolbar}
        </View>
        <Card className={`max-h-[66%] pt-1 ${isTablet ? 'w-sheet self-center' : 'mx-3'}`}>
          {sliders}
          <View className="px-3 pb-3 pt-1">{actions}</View>
        </Card>
      </View>
    </View>
  );
}

function SidePanelLabLayout({ frame, toolbar, sliders, actions }: LabLayoutProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const panel = (
    <>
      <Card className={`shrink ${isTablet ? 'py-2' : ''}`}>{sliders}</Card>
      {isTablet && (
        <Text variant="caption" color="textSecondary" className="px-4">
          The canvas stays as it is until you tap Apply.
        </Text>
      )}
      <View className="mt-auto">{actions}</View>
    </>
  );
  return (
    <Screen bottom="tabBar">
      {isTablet && <TabHeader title="Composition Lab" />}
      <SidePanelLayout panel={panel}>
        <View className="flex-1 p-3">
          <AuroraPreview label={PREVIEW_LABEL} frame={frame} className="rounded-card" />
          {toolbar}
        </View>
      </SidePanelLayout>
    </Screen>
  );
}

/** No control lies over the lower part of the preview, so the horizon is visible in every window. */
export function LabLayout(props: LabLayoutProps): ReactElement {
  return useHasPreviewSidePanel() ? <SidePanelLabLayout {...props} /> : <StackedLabLayout {...props} />;
}
