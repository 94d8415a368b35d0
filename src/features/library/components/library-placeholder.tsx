import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, LoadingState, StorageErrorState } from '@/components/ui/empty-state';
import { SkyIllustration } from '@/components/ui/sky-illustration';
import type { LibraryTab } from '@/constants/routes';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { CollectionState } from '@/services/collection';

import { KitIllustration } from './kit-illustration';

const EMPTY_STATES = {
  kits: {
    illustration: <KitIllustration />,
    title: 'No kits yet.',
    description: 'Freeze a frame you like and get matching phone, square and desktop wallpapers.',
  },
  captures: {
    illustration: <SkyIllustration icon={Camera} />,
    title: 'No captures yet.',
    description: 'Tap the camera on the canvas to keep a still of the sky at full resolution.',
  },
};

interface LibraryPlaceholderProps {
  tab: LibraryTab;
  status: CollectionState<unknown>['status'];
  onRetry: () => void;
}

/** What a tab shows while it has no items: loading, a storage error or the empty state. */
export function LibraryPlaceholder({ tab, status, onRetry }: LibraryPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const { tabBarInset } = useWindowLayout();
  const action = { label: 'Go to the canvas', onPress: () => navigation.navigate('Canvas') };

  return (
    <View className="flex-1" style={{ paddingBottom: tabBarInset }}>
      {status === 'loading' && <LoadingState subject={tab} />}
      {status === 'error' && <StorageErrorState subject={tab} onRetry={onRetry} />}
      {status === 'ready' && <EmptyState {...EMPTY_STATES[tab]} action={action} />}
    </View>
  );
}
