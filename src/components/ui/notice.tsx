import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { MessageWithAction } from './message-with-action';
import { Text } from './text';
import { TextButton, type LabeledAction } from './text-button';

const TONES = {
  neutral: { backgroundClass: 'bg-surface', accentColor: 'success', role: 'status' },
  warning: { backgroundClass: 'bg-warning-surface', accentColor: 'warning', role: 'alert' },
  danger: { backgroundClass: 'bg-danger-surface', accentColor: 'danger', role: 'alert' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: LucideIcon;
  action?: LabeledAction;
}

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, message, icon = TriangleAlert, action }: NoticeProps): ReactElement {
  const { backgroundClass, accentColor, role } = TONES[tone];
  return (
    <View className={`min-h-touch-target flex-row items-center gap-3 rounded-field px-3.5 ${backgroundClass}`}>
      <Icon icon={icon} color={accentColor} />
      <MessageWithAction action={action && <TextButton {...action} color={accentColor} />}>
        <Text role={role} variant="caption" className="shrink py-2">
          {message}
        </Text>
      </MessageWithAction>
    </View>
  );
}
