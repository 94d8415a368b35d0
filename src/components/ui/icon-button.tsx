import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/constants/design-tokens';

import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';

interface IconButtonProps extends PropsWithChildren {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** `floating` lies over artwork or a page; `filled` and `plain` lie inside a card or sheet. */
  variant?: 'floating' | 'filled' | 'plain';
  size?: 'regular' | 'large';
  /** Makes the button a switch, filled while on. */
  isOn?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** A round button. `children` are drawn behind the icon. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'floating',
  size = 'regular',
  isOn,
  isDisabled = false,
  isBusy = false,
  children,
}: IconButtonProps): ReactElement {
  const offColor = variant === 'plain' ? 'textSecondary' : 'textPrimary';
  const iconColor = isOn ? 'onPrimary' : offColor;
  const offBackgroundClass = variant === 'filled' ? 'bg-surface-raised' : 'bg-transparent';
  const button = (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={[
        'items-center justify-center rounded-full active:opacity-disabled',
        size === 'large' ? 'h-primary-button w-primary-button' : 'h-touch-target w-touch-target',
        isOn ? 'bg-primary' : offBackgroundClass,
        isDisabled ? 'opacity-disabled' : '',
      ].join(' ')}
    >
      {children}
      {isBusy ? <ActivityIndicator aria-hidden color={colors[iconColor]} /> : <Icon icon={icon} color={iconColor} />}
    </Pressable>
  );

  return variant === 'floating' ? <FloatingSurface>{button}</FloatingSurface> : button;
}
