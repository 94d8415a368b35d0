import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageTintContext } from '@/components/layout/screen';
import { Icon } from '@/components/ui/icon';
import { colors, opacities } from '@/constants/design-tokens';
import { KIT_FORMATS, type KitFormat } from '@/features/kits/utils/kit-formats';

import { PreviewStrip } from './preview-strip';

const FORMAT_ICONS: Record<KitFormat, LucideIcon> = { phone: Smartphone, square: Square, desktop: Monitor };

/** The three formats of a kit, lit in the current palette's tint. */
export function KitIllustration(): ReactElement {
  const tintColor = useContext(PageTintContext);
  return (
    <View className="w-[240px]">
      <PreviewStrip
        formats={KIT_FORMATS}
        renderTile={(format) => (
          <View className="flex-1 items-center justify-center bg-surface">
            <LinearGradient
              colors={[colors.surface, tintColor]}
              style={[StyleSheet.absoluteFill, { opacity: opacities.disabled }]}
            />
            <Icon icon={FORMAT_ICONS[format]} />
          </View>
        )}
      />
    </View>
  );
}
