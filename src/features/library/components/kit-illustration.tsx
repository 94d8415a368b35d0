import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkyImage } from '@/components/ui/sky-illustration';
import { KIT_FORMATS } from '@/features/kits/utils/kit-formats';

import { PreviewStrip } from './preview-strip';

/** One sky in the three formats of a kit. */
export function KitIllustration(): ReactElement {
  return (
    <View className="w-[264px]">
      <PreviewStrip formats={KIT_FORMATS} renderTile={() => <SkyImage skyName="boreal" />} />
    </View>
  );
}
