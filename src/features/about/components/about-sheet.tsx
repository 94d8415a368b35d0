import Constants from 'expo-constants';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const TOPICS: { icon: LucideIcon; title: string; description: string }[] = [
  {
    icon: Lock,
    title: 'Private by design',
    description:
      'Polarglow works offline, has no account and collects no data. What you make stays on this device until you share it. Sound and photos are used on the spot and never kept.',
  },
  {
    icon: TabletSmartphone,
    title: 'Set a wallpaper on iPhone or iPad',
    description: 'Save it to Photos, then open Settings › Wallpaper › Add New Wallpaper › Photos.',
  },
  {
    icon: Smartphone,
    title: 'Set a wallpaper on Android',
    description: 'Save it to Photos, then touch and hold the home screen and choose Wallpaper & style.',
  },
];

export function AboutSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="About Polarglow" onClose={onClose}>
      <Card isRaised className="gap-4 p-4">
        {TOPICS.map(({ icon, title, description }) => (
          <View key={title} className="flex-row gap-3">
            <Icon icon={icon} color="success" />
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="label">
                {title}
              </Text>
              <Text variant="detail" color="textSecondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" className="px-1">
        Set in Inter, by the Inter Project Authors, and IBM Plex Mono, by IBM, both under the SIL Open Font License 1.1.
        Icons by Lucide.
      </Text>
      <Text variant="mono" color="textSecondary" className="px-1">
        {`Version ${Constants.expoConfig?.version}`}
      </Text>
    </Sheet>
  );
}
