import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { TextButton, type LabeledAction } from './text-button';

const BACKGROUND_CLASSES = { warning: 'bg-warning-surface', danger: 'bg-danger-surface' };

interface NoticeProps {
  tone: keyof typeof BACKGROUND_CLASSES;
  message: string;
  icon?: LucideIcon;
  action?: LabeledAction;
}

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, message, icon = TriangleAlert, action }: NoticeProps): ReactElement {
  return (
    <View className={`min-h-touch-target flex-row items-center gap-3 rounded-field px-3.5 ${BACKGROUND_CLASSES[tone]}`}>
      <Icon icon={icon} color={tone} />
      <Text role="alert" aria-live="polite" variant="caption" className="flex-1 py-2">
        {message}
      </Text>
      {action && <TextButton {...action} color={tone} />}
    </View>
  );
}
