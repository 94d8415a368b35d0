import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAsyncAction } from '@/hooks/use-async-action';

import { useCanvasStore } from '../stores/canvas-store';

const BUTTON_LEGEND: [LucideIcon, string][] = [
  [Shuffle, 'New sky'],
  [BookmarkPlus, 'Save it'],
  [Camera, 'Capture'],
  [Pause, 'Pause'],
  [Mic, 'Sound'],
  [Moon, 'Ambient'],
];

export function FirstLaunchHint(): ReactElement {
  const canvasStore = useCanvasStore();
  const dismissAction = useAsyncAction(canvasStore.dismissHint, "Couldn't save that. Try again.");

  return (
    <FloatingSurface radius="card">
      <View className="px-4 pb-3.5 pt-2">
        <View className="flex-row items-center gap-3">
          <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="flex-1">
            {'Drag to bend the light.\nTap to send a pulse.'}
          </Text>
          <TextButton label="Got it" color="success" onPress={dismissAction.run} />
        </View>
        <View className="mt-2 flex-row flex-wrap justify-between gap-1">
          {BUTTON_LEGEND.map(([icon, label]) => (
            <View key={label} className="shrink items-center gap-1">
              <Icon icon={icon} size="small" />
              <Text variant="tab" color="textFloating" className="text-center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </FloatingSurface>
  );
}
