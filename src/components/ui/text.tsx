import type { ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorToken, type TypographyToken } from '@/constants/design-tokens';

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that sits in a control of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}

interface TextProps extends NativeTextProps {
  variant?: TypographyToken;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'textPrimary', style, ...textProps }: TextProps): ReactElement {
  const isCompact = variant === 'display' || variant === 'tab';
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
