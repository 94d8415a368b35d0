import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon } from './icon';

/** Rendered by `npm run render:assets`. */
const SKY_SOURCES = {
  boreal: require('../../../assets/sky-boreal.jpg'),
  dusk: require('../../../assets/sky-dusk.jpg'),
  glacier: require('../../../assets/sky-glacier.jpg'),
};

/** From back to front. */
const CARDS = [
  { skyName: 'dusk', transform: [{ translateX: -62 }, { translateY: 8 }, { rotate: '-10deg' }, { scale: 0.86 }] },
  { skyName: 'glacier', transform: [{ translateX: 62 }, { translateY: 8 }, { rotate: '10deg' }, { scale: 0.86 }] },
  { skyName: 'boreal', transform: [] },
] as const;

/** Fills its parent with the centre of a bundled sky. */
export function SkyImage({ skyName }: { skyName: keyof typeof SKY_SOURCES }): ReactElement {
  return <Image source={SKY_SOURCES[skyName]} contentFit="cover" style={StyleSheet.absoluteFill} />;
}

/** Three fanned skies under the icon of what is still empty. */
export function SkyIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  // The narrowest phones are also the lowest, and have to leave room for the action.
  const { isNarrow } = useWindowLayout();
  return (
    <View
      className={`h-40 w-48 items-center ${isNarrow ? '-my-6' : ''}`}
      style={{ transform: [{ scale: isNarrow ? 0.7 : 1 }] }}
    >
      {CARDS.map(({ skyName, transform }) => (
        <View
          key={skyName}
          className="absolute h-32 w-24 overflow-hidden rounded-field border border-outline bg-surface"
          style={{ transform }}
        >
          <SkyImage skyName={skyName} />
        </View>
      ))}
      <View className="absolute bottom-2 h-12 w-12 items-center justify-center rounded-full border border-outline bg-surface-raised">
        <Icon icon={icon} />
      </View>
    </View>
  );
}
