import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { LibraryTab, RouteParams } from '@/constants/routes';
import { AboutButton } from '@/features/about/components/about-button';
import { useCaptureStore } from '@/features/captures/stores/capture-store';
import { useStoredKits } from '@/features/kits/hooks/use-stored-kits';
import { useKitStore } from '@/features/kits/stores/kit-store';
import { MAX_KIT_COUNT } from '@/features/kits/utils/kit';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { CapturesTab } from './captures-tab';
import { KitsTab } from './kits-tab';

const formatSegmentCount = (count: number): string | undefined => (count > 0 ? String(count) : undefined);

export function LibraryScreen({ route, navigation }: BottomTabScreenProps<RouteParams, 'Library'>): ReactElement {
  const tab = route.params?.tab ?? 'kits';
  const { isWide } = useWindowLayout();
  const areKitsLoaded = useStore(useKitStore().state, (state) => state.status === 'ready');
  const kitCount = useStoredKits().length;
  const captureCount = useStore(useCaptureStore().state, (state) => state.records.length);

  const tabs = (
    <SegmentedControl<LibraryTab>
      label="Library sections"
      segments={[
        { value: 'captures', label: 'Captures', detail: formatSegmentCount(captureCount) },
        { value: 'kits', label: 'Kits', detail: formatSegmentCount(kitCount) },
      ]}
      value={tab}
      onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
    />
  );

  return (
    <Screen bottom="edge">
      <TabHeader title="Library">
        {areKitsLoaded && (
          <Text
            variant="mono"
            color={kitCount >= MAX_KIT_COUNT ? 'warning' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="max-w-[36%] text-right"
          >
            {`${kitCount} of ${MAX_KIT_COUNT} kits`}
          </Text>
        )}
        {isWide && <View className="ml-2 w-paragraph max-w-[45%]">{tabs}</View>}
        <AboutButton />
      </TabHeader>
      {!isWide && tabs}
      {tab === 'kits' ? <KitsTab /> : <CapturesTab />}
    </Screen>
  );
}
