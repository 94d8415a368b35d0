import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, iconSizes, type ColorToken } from '@/constants/design-tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the accessible label. */
export function Icon({ icon: Glyph, size = 'medium', color = 'textPrimary' }: IconProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph size={iconSizes[size]} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}
