import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, type ColorToken } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', contentColor: 'onPrimary' },
  secondary: { backgroundClass: 'bg-surface-raised', contentColor: 'textPrimary' },
  danger: { backgroundClass: 'bg-danger-surface', contentColor: 'danger' },
  disabled: { backgroundClass: 'bg-surface-raised', contentColor: 'textSecondary' },
} satisfies Record<string, { backgroundClass: string; contentColor: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Drawn behind the label and clipped to the capsule, such as a progress fill. */
  background?: ReactNode;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  background,
  className = '',
}: ButtonProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  const { backgroundClass, contentColor } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-primary-button flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-1 active:opacity-pressed ${isNarrow ? 'px-2' : 'px-4'} ${backgroundClass} ${className}`}
    >
      {background}
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={contentColor} />}
      <Text
        variant="heading"
        color={contentColor}
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
